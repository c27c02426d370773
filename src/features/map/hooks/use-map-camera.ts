import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../types/geometry.types';
import type { Camera } from '../types/map.types';
import { panCamera, zoomCamera } from '../utils/camera';

export const ZOOM_STEP = 2;
const ANIMATION_MS = 280;
/** A released pan continues by the distance that its velocity covers in this time. */
const FLING_SECONDS = 0.09;
/** In points per second. A slower release stops at once. */
const MIN_FLING_SPEED = 250;

interface MapCamera {
  /** Updated on the UI thread for every gesture event. */
  liveCamera: SharedValue<Camera>;
  /** The camera that the current frame is drawn for. */
  frameCamera: Camera;
  setFrameCamera: (camera: Camera) => void;
  animateCamera: (target: Camera) => void;
  gesture: ComposedGesture;
}

/** Gestures only transform the drawn frame, so no JavaScript-thread work is needed while they run. */
export function useMapCamera(initialCamera: Camera, viewport: Size): MapCamera {
  const liveCamera = useSharedValue(initialCamera);
  const [frameCamera, setFrameCamera] = useState(initialCamera);

  const animateCamera = (target: Camera): void => {
    'worklet';
    const config = { duration: ANIMATION_MS, easing: Easing.out(Easing.cubic) };
    liveCamera.set(
      withTiming({ ...target }, config, (finished) => {
        'worklet';
        if (finished) scheduleOnRN(setFrameCamera, target);
      }),
    );
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }, viewport));
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const seconds = Math.hypot(velocityX, velocityY) >= MIN_FLING_SPEED ? FLING_SECONDS : 0;
      animateCamera(
        panCamera(liveCamera.get(), { x: velocityX * seconds, y: velocityY * seconds }, viewport),
      );
    });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, { x: focalX, y: focalY }, viewport));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setFrameCamera, liveCamera.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      'worklet';
      animateCamera(zoomCamera(liveCamera.get(), ZOOM_STEP, { x, y }, viewport));
    });

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), doubleTap);
  return { liveCamera, frameCamera, setFrameCamera, animateCamera, gesture };
}
