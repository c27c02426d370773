import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, Card, Loading, Text } from '@/components/ui';
import { getMapColors } from '@/theme/map-colors';
import { makeStyles } from '@/theme/use-theme';
import { useScene } from '../hooks/use-scene';
import type { Size } from '../types/geometry.types';
import type { MapTrip } from '../types/map.types';
import { fitScene, getCameraKey } from '../utils/camera';
import { SceneView } from './SceneView';

interface Props {
  trip: MapTrip;
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
  /** Adds an edit button to the map's controls. */
  onEdit?: () => void;
}

/** The offline map of `trip`. */
export function TripMap({ trip, style, onEdit }: Props): ReactNode {
  const styles = useStyles();
  const { value: scene, error, reload } = useScene(trip);
  const [viewport, setViewport] = useState<Size>();
  const camera = scene && viewport && fitScene(scene, viewport);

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
      {camera && (
        <SceneView
          // The key resets the user's pan and zoom when the framing changes, not on every reload of the scene.
          key={`${scene.start}:${getCameraKey(camera)}`}
          scene={scene}
          initialCamera={camera}
          viewport={viewport}
          onEdit={onEdit}
        />
      )}
      {!scene && error === undefined && <Loading label="Loading the map" />}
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
