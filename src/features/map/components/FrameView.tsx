import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../types/geometry.types';
import type { Camera, Frame } from '../types/map.types';
import { getFrameTransform, isFrameStale, OVERSCAN } from '../utils/camera';
import { LandLayer } from './LandLayer';
import { MapLabel } from './MapLabel';
import { RouteLayer } from './RouteLayer';

interface Props {
  frame: Frame;
  frameCamera: Camera;
  liveCamera: SharedValue<Camera>;
  viewport: Size;
  /** Called with the live camera when the frame must be redrawn before the gesture ends. */
  onStale: (camera: Camera) => void;
}

/** Must be keyed by `frameCamera`, so that a new drawing and its transform are mounted in the same commit. */
export function FrameView({ frame, frameCamera, liveCamera, viewport, onStale }: Props): ReactNode {
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = getFrameTransform(frameCamera, liveCamera.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  useAnimatedReaction(
    () => isFrameStale(frameCamera, liveCamera.get(), viewport),
    (isStale, wasStale) => {
      if (isStale && !wasStale) scheduleOnRN(onStale, { ...liveCamera.get() });
    },
  );

  const width = viewport.width + 2 * OVERSCAN;
  const height = viewport.height + 2 * OVERSCAN;
  return (
    <Animated.View aria-hidden style={[styles.canvas, { width, height }, transformStyle]}>
      <Svg width={width} height={height} viewBox={`${-OVERSCAN} ${-OVERSCAN} ${width} ${height}`}>
        <LandLayer tiles={frame.tiles} />
        <RouteLayer frame={frame} />
      </Svg>
      <View style={styles.labels}>
        {frame.labels.map((label) => (
          <MapLabel key={label.text} label={label} />
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN, pointerEvents: 'none' },
  labels: { position: 'absolute', left: OVERSCAN, top: OVERSCAN, right: OVERSCAN, bottom: OVERSCAN },
});
