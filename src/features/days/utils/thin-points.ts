import { distanceM } from '@/features/geo/utils/distance';
import { hourAt } from '@/utils/day';
import type { Point } from '../types/point.types';
import { dateOf } from './place-fix';

/** Half the shortest leg that any point rule looks at, so dropping a point neither makes nor breaks such a leg. */
const SAME_PLACE_M = 25_000;

function saysTheSame(kept: Point, point: Point): boolean {
  return (
    point.verdict === kept.verdict &&
    point.source === kept.source &&
    point.countryCode === kept.countryCode &&
    point.nearbyCountries === kept.nearbyCountries &&
    dateOf(point, 'device') === dateOf(kept, 'device') &&
    dateOf(point, 'position') === dateOf(kept, 'position') &&
    distanceM(kept, point) <= SAME_PLACE_M
  );
}

/**
 * Whether `point` adds nothing between the last point kept and the next one. What stays is each hour's
 * first point, each date's first and last, and both sides of every change of country.
 */
export function isRedundant(kept: Point, point: Point, next: Point): boolean {
  return (
    hourAt(point.timestamp, point.tzOffsetMin) === hourAt(kept.timestamp, point.tzOffsetMin) &&
    saysTheSame(kept, point) &&
    saysTheSame(kept, next)
  );
}

/** The points to drop from a list sorted by time. */
export function redundantPoints(points: readonly Point[]): Set<Point> {
  const redundant = new Set<Point>();
  let kept: Point | undefined;
  points.forEach((point, index) => {
    const next = points[index + 1];
    if (kept && next && isRedundant(kept, point, next)) redundant.add(point);
    else kept = point;
  });
  return redundant;
}
