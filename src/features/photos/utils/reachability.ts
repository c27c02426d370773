import type { Point } from '@/features/days/types/point.types';
import { distanceM, METRES_PER_LAT, type Position } from '@/features/geo/utils/distance';
import { HOUR_MS } from '@/utils/day';

const MAX_METRES_PER_MS = 1_300_000 / HOUR_MS;
/** A displacement up to this distance can be a positioning or clock error. */
const TOLERANCE_M = 100_000;

/** Any two positions on Earth are reachable from each other in this time. */
export const MAX_TRAVEL_MS = (180 * METRES_PER_LAT) / MAX_METRES_PER_MS;

export function isWithinDistance(a: Position, b: Position, limitM: number): boolean {
  // The upper bound avoids the trigonometry for almost every pair.
  const upperBoundM = (Math.abs(a.lat - b.lat) + Math.abs(a.lon - b.lon)) * METRES_PER_LAT;
  return upperBoundM <= limitM || distanceM(a, b) <= limitM;
}

/** Whether one person could have been at both points, travelling no faster than an airliner. */
export function isReachable(a: Point, b: Point): boolean {
  const rangeM = Math.abs(a.timestamp - b.timestamp) * MAX_METRES_PER_MS;
  return isWithinDistance(a, b, Math.max(TOLERANCE_M, rangeM));
}
