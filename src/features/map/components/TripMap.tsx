import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { getMapColors } from '@/theme/map-colors';
import { makeStyles } from '@/theme/use-theme';
import { useScene } from '../hooks/use-scene';
import type { Size } from '../types/geometry.types';
import type { MapTrip, Scene } from '../types/map.types';
import { fitScene, getCameraKey } from '../utils/camera';
import { SceneView } from './SceneView';

/** Resets the user's pan and zoom only when the framing changes, not on every reload of `scene`. */
function FittedScene({ scene, viewport }: { scene: Scene; viewport: Size }): ReactNode {
  const camera = fitScene(scene, viewport);
  return (
    <SceneView
      key={`${scene.start}:${getCameraKey(camera)}`}
      scene={scene}
      initialCamera={camera}
      viewport={viewport}
    />
  );
}

/** The offline map of `trip`. `style` must give it a size. */
export function TripMap({ trip, style }: { trip: MapTrip; style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { value: scene, error, reload } = useScene(trip);
  const [viewport, setViewport] = useState<Size>();

  function updateViewport({ width, height }: Size): void {
    // A hidden screen reports a size of 0, which must not discard the camera.
    if (width > 0 && height > 0) setViewport({ width, height });
  }

  return (
    <Card
      flush
      testID="map"
      style={[styles.card, style]}
      onLayout={(event) => updateViewport(event.nativeEvent.layout)}
    >
      {scene && viewport && <FittedScene scene={scene} viewport={viewport} />}
      {error !== undefined && (
        <>
          <Text variant="bodyStrong" role="alert" align="center">
            The map couldn’t be loaded
          </Text>
          <Button label="Try again" variant="secondary" onPress={reload} />
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    backgroundColor: getMapColors(theme).water,
  },
}));
