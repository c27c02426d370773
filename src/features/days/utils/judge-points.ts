import { distanceM } from '@/features/geo/utils/distance';
import type { CountryCode } from '@/utils/countries';
import { HOUR_MS, hourAt } from '@/utils/day';
import type { Point } from '../types/point.types';

export type Judgement = Pick<Point, 'verdict' | 'countedIn'>;

/** A leg longer than `metres`, covered at `speed` metres a second or faster. */
interface Pace {
  metres: number;
  speed: number;
}

const JUMP: Pace = { metres: 100_000, speed: 1300 / 3.6 };
const FLIGHT: Pace = { metres: 50_000, speed: 130 };
const FLIGHT_ALTITUDE_M = 9000;
const STRAY_REACH_MS = 48 * HOUR_MS;
/** A longer run could be the real position, with the points on both sides of it wrong. */
const MAX_STRAY_RUN_MS = 3 * HOUR_MS;
const VAGUE_REACH_MS = 12 * HOUR_MS;
const MAX_METRES_PER_DEGREE = 112_000;

/** A point and the judgement being made about it. */
interface Case extends Judgement {
  point: Point;
  open: boolean;
}

/** Consecutive points in one country. */
interface Run {
  cases: Case[];
  first: Point;
  last: Point;
}

function exceeds(pace: Pace, from: Point, to: Point): boolean {
  // Nearly every leg is short, and this bound rules those out without trigonometry.
  const degrees = Math.abs(to.lat - from.lat) + Math.abs(to.lon - from.lon);
  if (degrees * MAX_METRES_PER_DEGREE <= pace.metres) return false;
  const metres = distanceM(from, to);
  return metres > pace.metres && metres * 1000 >= pace.speed * (to.timestamp - from.timestamp);
}

/** The time that half the Earth's circumference takes at the speed of `JUMP`. No longer leg is a jump. */
export const MAX_JUMP_MS = (180 * MAX_METRES_PER_DEGREE * 1000) / JUMP.speed;

/** Whether the leg between `a` and `b`, in either order of time, is faster than an airliner. */
export function isJump(a: Point, b: Point): boolean {
  return a.timestamp <= b.timestamp ? exceeds(JUMP, a, b) : exceeds(JUMP, b, a);
}

/** Whether a case within `reachMs` on one side of `cases[index]` passes the test. */
function someNear(
  cases: Case[],
  index: number,
  step: 1 | -1,
  reachMs: number,
  test: (other: Case) => boolean,
): boolean {
  const origin = cases[index]?.point.timestamp ?? NaN;
  for (let at = index + step; ; at += step) {
    const other = cases[at];
    if (!other || Math.abs(other.point.timestamp - origin) > reachMs) return false;
    if (test(other)) return true;
  }
}

function withoutSupersededPhotos(cases: Case[]): Case[] {
  return cases.filter((item, index) => {
    if (item.open && item.point.source === 'photo') {
      const { timestamp, tzOffsetMin } = item.point;
      const outranks = ({ point }: Case): boolean =>
        point.source === 'background' &&
        hourAt(point.timestamp, tzOffsetMin) === hourAt(timestamp, tzOffsetMin);
      if (someNear(cases, index, -1, HOUR_MS, outranks) || someNear(cases, index, 1, HOUR_MS, outranks)) {
        item.verdict = 'superseded';
      }
    }
    return item.verdict !== 'superseded';
  });
}

/** Groups consecutive cases whose points have the same `countryCode`. */
function groupByCountry(cases: Case[]): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  for (const item of cases) {
    if (run?.last.countryCode === item.point.countryCode) {
      run.cases.push(item);
      run.last = item.point;
    } else {
      run = { cases: [item], first: item.point, last: item.point };
      runs.push(run);
    }
  }
  return runs;
}

/** A single point is stray when either leg is impossible. A longer run needs both, and must be short. */
function isStrayRun(before: Point, { first, last }: Run, after: Point): boolean {
  const isEnclosed =
    before.countryCode !== null &&
    before.countryCode === after.countryCode &&
    after.timestamp - before.timestamp <= STRAY_REACH_MS;
  if (!isEnclosed) return false;
  const isJumpIn = exceeds(JUMP, before, first);
  const isJumpOut = exceeds(JUMP, last, after);
  if (first === last) return isJumpIn || isJumpOut;
  return isJumpIn && isJumpOut && last.timestamp - first.timestamp <= MAX_STRAY_RUN_MS;
}

/** Marks stray points, and returns the other cases. */
function excludeStrays(cases: Case[]): Case[] {
  const runs = groupByCountry(cases);
  const counted: Case[] = [];
  runs.forEach((run, index) => {
    const before = counted.at(-1)?.point;
    const after = runs[index + 1]?.first;
    const isStray = before !== undefined && after !== undefined && isStrayRun(before, run, after);
    for (const item of run.cases) {
      if (item.open && isStray) item.verdict = 'stray';
      if (item.verdict !== 'stray') counted.push(item);
    }
  });
  return counted;
}

function isAirborne(before: Point | undefined, point: Point, after: Point | undefined): boolean {
  if ((point.altitude ?? 0) >= FLIGHT_ALTITUDE_M) return true;
  if (point.speed !== null) return point.speed >= FLIGHT.speed;
  if (point.nearAirport || !before || !after) return false;
  return exceeds(FLIGHT, before, point) && exceeds(FLIGHT, point, after);
}

/**
 * Earlier points vouch for where they count, not for where they lie. Otherwise two vague fixes that fell
 * across the border would pull a third after them.
 */
function likelierCountry(cases: Case[], index: number, point: Point): CountryCode | undefined {
  if (point.nearbyCountries === '') return undefined;
  return point.nearbyCountries
    .split(',')
    .find(
      (country) =>
        someNear(cases, index, -1, VAGUE_REACH_MS, (other) => other.countedIn === country) &&
        someNear(cases, index, 1, VAGUE_REACH_MS, (other) => other.point.countryCode === country),
    );
}

/** Judges points that are sorted by time. Those before `since` are context, and keep the judgement they have. */
export function judgePoints(points: readonly Point[], since = -Infinity): Judgement[] {
  const cases = points.map((point): Case => {
    const open = point.timestamp >= since;
    return {
      point,
      open,
      verdict: open ? 'counted' : point.verdict,
      countedIn: open ? point.countryCode : point.countedIn,
    };
  });
  const counted = excludeStrays(withoutSupersededPhotos(cases));
  const grounded = counted.filter((item, index) => {
    if (item.open && isAirborne(counted[index - 1]?.point, item.point, counted[index + 1]?.point)) {
      item.verdict = 'airborne';
    }
    return item.verdict !== 'airborne';
  });
  grounded.forEach((item, index) => {
    const country = item.open ? likelierCountry(grounded, index, item.point) : undefined;
    if (country === undefined) return;
    item.verdict = 'vague';
    item.countedIn = country;
  });
  return cases;
}
