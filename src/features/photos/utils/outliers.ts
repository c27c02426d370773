import type { Point } from '@/features/days/types/point.types';
import { distanceM, METRES_PER_LAT } from '@/features/geo/utils/distance';
import { DAY_MS, type Day } from '@/utils/day';
import { CONTEXT_DAYS } from '../constants/limits';
import type { PhotoCluster } from '../types/backfill.types';

const REGION_RADIUS_M = 3_000_000;

function isSameRegion(a: Point, b: Point): boolean {
  // The upper bound avoids the trigonometry for almost every pair.
  const upperBoundM = (Math.abs(a.lat - b.lat) + Math.abs(a.lon - b.lon)) * METRES_PER_LAT;
  return upperBoundM <= REGION_RADIUS_M || distanceM(a, b) <= REGION_RADIUS_M;
}

function getIntervalMs(a: Point, b: Point): number {
  return Math.abs(a.timestamp - b.timestamp);
}

/** Returns the candidate nearest in time to `point`, if it is within `CONTEXT_DAYS`. */
function findNearest(point: Point, candidates: (Point | undefined)[]): Point | undefined {
  return candidates
    .filter((candidate) => candidate !== undefined)
    .filter((candidate) => getIntervalMs(point, candidate) <= CONTEXT_DAYS * DAY_MS)
    .sort((a, b) => getIntervalMs(point, a) - getIntervalMs(point, b))[0];
}

/**
 * Returns the dates of each visit that lasts under 24 hours and lies outside the one region that contains the
 * points before and after it. `clusters` must be sorted by time.
 */
export function findOutlierDays(clusters: readonly PhotoCluster[]): Set<Day> {
  const outlierDays = new Set<Day>();
  let startIndex = 0;
  clusters.forEach((last, index) => {
    const next = clusters[index + 1]?.point;
    if (next && getIntervalMs(last.point, next) < DAY_MS && isSameRegion(last.point, next)) return;

    const first = clusters[startIndex] ?? last;
    const before = findNearest(first.point, [clusters[startIndex - 1]?.point, first.previousStored]);
    const after = findNearest(last.point, [next, last.nextStored]);
    startIndex = index + 1;
    if (!before || !after || getIntervalMs(first.point, last.point) >= DAY_MS) return;
    if (
      isSameRegion(before, after) &&
      !isSameRegion(before, first.point) &&
      !isSameRegion(last.point, after)
    ) {
      outlierDays.add(first.day).add(last.day);
    }
  });
  return outlierDays;
}
