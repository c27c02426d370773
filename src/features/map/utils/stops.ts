import type { Size, XY } from '../types/geometry.types';
import type { Camera, Stop, Waypoint } from '../types/map.types';
import { OVERSCAN, toViewportPosition } from './camera';
import { containsPosition, getDistance, getViewportBox } from './geometry';

/** The smallest distance, in points, between two markers. */
const MARKER_SPACING = 11;
const MAX_MARKER_COUNT = 80;

/** Merges each run of waypoints within `MARKER_SPACING` of the run's latest waypoint. */
export function groupStops(waypoints: readonly Waypoint[], camera: Camera, viewport: Size): Stop[] {
  const stops: Stop[] = [];
  let stop: Stop | undefined;
  // Iterating backward puts the last stop exactly on the last waypoint.
  for (const waypoint of [...waypoints].reverse()) {
    const position = toViewportPosition(waypoint, camera, viewport);
    if (stop && getDistance(stop, position) < MARKER_SPACING) {
      stop.firstDay = waypoint.day;
    } else {
      stop = { x: position.x, y: position.y, firstDay: waypoint.day, lastDay: waypoint.day };
      stops.push(stop);
    }
  }
  return stops.reverse();
}

export function sortLongestFirst(stops: readonly Stop[]): Stop[] {
  return [...stops].sort((a, b) => b.lastDay - b.firstDay - (a.lastDay - a.firstDay));
}

/** Selects drawn stops that overlap neither each other nor the last stop, preferring the first and longest. */
export function selectMarkers(stops: readonly Stop[], viewport: Size): XY[] {
  const canvasBox = getViewportBox(viewport, OVERSCAN);
  const selected: XY[] = stops.slice(-1);
  for (const stop of [...stops.slice(0, 1), ...sortLongestFirst(stops)]) {
    if (selected.length > MAX_MARKER_COUNT) break;
    if (
      containsPosition(canvasBox, stop) &&
      selected.every((other) => getDistance(stop, other) >= MARKER_SPACING)
    ) {
      selected.push(stop);
    }
  }
  return selected.slice(1);
}
