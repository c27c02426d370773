import { loadScene } from '@/features/map/services/scene.service';
import { toViewportPosition } from '@/features/map/utils/camera';
import { containsPosition, getViewportBox, wrapX } from '@/features/map/utils/geometry';
import { projectPosition } from '@/features/map/utils/projection';
import { tripsOf } from '@/features/trips/utils/trips';
import { openApp } from '../../support/app';

export const VIEWPORT = { width: 350, height: 240 };

/** Loads the scene of the latest trip to `country` in `scenario`. */
export async function loadTripScene(country, scenario) {
  const app = await openApp({ today: '2025-06-30', ...scenario });
  const trip = tripsOf(app.ledger()).findLast((other) => other.country === country);
  return loadScene(app.core, app.services.assets, app.ledger(), trip);
}

export function isInViewport(camera, lat, lon) {
  const { x, y } = projectPosition(lat, lon);
  const position = toViewportPosition({ x: wrapX(x, camera.x), y }, camera, VIEWPORT);
  return containsPosition(getViewportBox(VIEWPORT, 0), position);
}

export const getLongitudeSpan = (camera) => (360 * VIEWPORT.width) / camera.scale;
