import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { countryInSentence } from '@/utils/countries';
import { formatRange } from '@/utils/format';
import { useMapCamera, ZOOM_STEP } from '../hooks/use-map-camera';
import type { Size } from '../types/geometry.types';
import type { Camera, Scene } from '../types/map.types';
import { getCameraKey, zoomCamera } from '../utils/camera';
import { buildFrame } from '../utils/frame';
import { FrameView } from './FrameView';
import { getControlBoxes, MapControls } from './MapControls';

interface Props {
  scene: Scene;
  initialCamera: Camera;
  viewport: Size;
  onEdit?: () => void;
}

function describeScene(scene: Scene): string {
  const subject = `Map of ${countryInSentence(scene.country)}, ${formatRange(scene)}`;
  return `${subject}, with ${scene.waypoints.length > 0 ? 'your route' : 'no recorded locations'}`;
}

export function SceneView({ scene, initialCamera, viewport, onEdit }: Props): ReactNode {
  const { liveCamera, frameCamera, setFrameCamera, animateCamera, gesture } = useMapCamera(
    initialCamera,
    viewport,
  );
  const frame = buildFrame(
    scene,
    frameCamera,
    viewport,
    getControlBoxes(viewport, scene.country, onEdit !== undefined),
  );
  const hasMoved = getCameraKey(frameCamera) !== getCameraKey(initialCamera);

  /** Returns undefined at the scale limit. */
  function createZoomHandler(factor: number): (() => void) | undefined {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    if (zoomCamera(frameCamera, factor, center, viewport).scale === frameCamera.scale) return undefined;
    return () => animateCamera(zoomCamera(liveCamera.get(), factor, center, viewport));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={describeScene(scene)} style={StyleSheet.absoluteFill}>
          <FrameView
            key={getCameraKey(frameCamera)}
            frame={frame}
            frameCamera={frameCamera}
            liveCamera={liveCamera}
            viewport={viewport}
            onStale={setFrameCamera}
          />
        </View>
      </GestureDetector>
      <MapControls
        country={scene.country}
        onEdit={onEdit}
        onZoomIn={createZoomHandler(ZOOM_STEP)}
        onZoomOut={createZoomHandler(1 / ZOOM_STEP)}
        onReset={hasMoved ? () => animateCamera(initialCamera) : undefined}
      />
    </>
  );
}
