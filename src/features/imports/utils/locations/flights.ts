import type { Point } from '@/features/days/types/point.types';
import { distanceM, METRES_PER_LAT } from '@/features/geo/utils/distance';
import { MINUTE_MS } from '@/utils/day';
import type { Interval } from '../../types/batch.types';

/** Speeds in metres per second. */
const SPEED = {
  /** Below an airliner's landing speed. */
  approach: 50,
  /** Above any train's speed. */
  flight: 130,
  cruise: 230,
  /** Above any airliner's ground speed, so it indicates a wrong position. */
  implausible: 400,
};
/** Over a shorter leg, position error dominates the computed speed. */
const MIN_LEG_MS = 20_000;
/** Too short for a landing and a take-off, or for leaving the airport. */
const SHORT_LEG_MS = 12 * MINUTE_MS;
/** A flight track that starts or ends below this altitude may do so on an airstrip. */
const MAX_AIRSTRIP_ALTITUDE_M = 1000;

/** Returns a leg's speed, or 0 when it is too slow or too fast to have been flown. */
function getFlightSpeed(from: Point, to: Point): number {
  const seconds = Math.abs(to.timestamp - from.timestamp) / 1000;
  // An upper bound on the distance rejects most legs without trigonometry.
  const degrees = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon);
  if (degrees * METRES_PER_LAT < SPEED.approach * seconds) return 0;
  const speed = (distanceM(from, to) - (from.accuracyM ?? 0) - (to.accuracyM ?? 0)) / seconds;
  return speed >= SPEED.approach && speed < SPEED.implausible ? speed : 0;
}

const isShortLeg = (from: Point, to: Point): boolean =>
  Math.abs(to.timestamp - from.timestamp) <= SHORT_LEG_MS;
const isFastLeg = (from: Point, to: Point): boolean => getFlightSpeed(from, to) >= SPEED.flight;

function isFlightLeg(from: Point | undefined, to: Point | undefined): boolean {
  return from !== undefined && to !== undefined && isShortLeg(from, to) && getFlightSpeed(from, to) > 0;
}

/** The end-to-end speed check excludes a jump to a distant cell tower and back. */
function isCruising(points: readonly Point[], index: number): boolean {
  const previous = points[index - 1];
  const point = points[index];
  const next = points[index + 1];
  if (!previous || !point || !next) return false;
  if (!isFastLeg(previous, point) || !isFastLeg(point, next) || !isFastLeg(previous, next)) return false;
  return (
    (isShortLeg(previous, point) && isShortLeg(point, next)) || (point.speed === null && !point.nearAirport)
  );
}

function mayBeOnGround({ nearAirport, altitude, speed }: Point): boolean {
  return (
    nearAirport || (altitude ?? Infinity) < MAX_AIRSTRIP_ALTITUDE_M || (speed ?? Infinity) < SPEED.approach
  );
}

/** Walks from `cruiseIndex` through the climb (`step` -1) or descent (1) to the outermost airborne point. */
function findOutermostAirborneIndex(points: readonly Point[], cruiseIndex: number, step: 1 | -1): number {
  let index = cruiseIndex;
  while (isFlightLeg(points[index], points[index + step])) index += step;
  return index !== cruiseIndex && mayBeOnGround(points[index] as Point) ? index - step : index;
}

function downsamplePoints(sortedPoints: readonly Point[]): Point[] {
  const samples: Point[] = [];
  let nextSampleTime = -Infinity;
  for (const point of sortedPoints) {
    if (point.timestamp < nextSampleTime) continue;
    samples.push(point);
    nextSampleTime = point.timestamp + MIN_LEG_MS;
  }
  return samples;
}

/** Infers flights from the speed between points. `judgePoints` needs 50 km legs, which a dense track lacks. */
export function findFlights(sortedPoints: readonly Point[]): Interval[] {
  const points = downsamplePoints(sortedPoints);
  const flights: Interval[] = [];
  for (let index = 0; index < points.length; index += 1) {
    if (!isCruising(points, index)) continue;
    const from = (points[findOutermostAirborneIndex(points, index, -1)] as Point).timestamp;
    index = findOutermostAirborneIndex(points, index, 1);
    // The interval also covers the points that downsampling dropped after the last sample.
    const to = (points[index] as Point).timestamp + MIN_LEG_MS - 1;
    const previousFlight = flights.at(-1);
    if (previousFlight && from - previousFlight.to <= SHORT_LEG_MS) previousFlight.to = to;
    else flights.push({ from, to });
  }
  return flights;
}

/** Sets a cruising `speed` on each point inside one of `flights`, so that `judgePoints` treats it as airborne. */
export function markAirbornePoints(sortedPoints: readonly Point[], flights: readonly Interval[]): void {
  const remainingFlights = [...flights].sort((a, b) => b.from - a.from);
  let nextFlight = remainingFlights.pop();
  let landingTime = -Infinity;
  for (const point of sortedPoints) {
    while (nextFlight && nextFlight.from <= point.timestamp) {
      landingTime = Math.max(landingTime, nextFlight.to);
      nextFlight = remainingFlights.pop();
    }
    if (point.timestamp <= landingTime && (point.speed ?? 0) < SPEED.flight) point.speed = SPEED.cruise;
  }
}
