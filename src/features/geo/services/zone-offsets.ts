import { DAY_MS, MINUTE_MS } from '@/utils/day';
import { createZoneOffsetReader } from '@/utils/zone-offset';
import { ZONE_ALIASES } from '../utils/zone-aliases';

/** An interval holds at most one offset transition: the closest two in any zone are about 7 days apart. */
const INTERVAL_MS = 6 * DAY_MS;

interface Interval {
  startOffset: number;
  transitionInstant: number;
  endOffset: number;
}

interface ZoneCache {
  readOffset: (instant: number) => number;
  intervals: Map<number, Interval>;
}

/** Returns the UTC offset in minutes of the nautical time zone: one hour per 15 degrees of `lon`. */
export function getNauticalOffset(lon: number): number {
  return Math.floor(lon / 15 + 0.5) * 60;
}

/** UTC offsets from the system's time zone database, cached per interval because Intl calls are slow. */
export class ZoneOffsets {
  private readonly caches = new Map<string, ZoneCache | null>();

  /** Returns minutes east of UTC, or null if the system supports neither `timeZone` nor its alias. */
  getOffset(timeZone: string, instant: number): number | null {
    let cache = this.caches.get(timeZone);
    if (cache === undefined) {
      cache = createZoneCache(timeZone);
      this.caches.set(timeZone, cache);
    }
    if (cache === null) return null;

    const index = Math.floor(instant / INTERVAL_MS);
    let interval = cache.intervals.get(index);
    if (interval === undefined) {
      interval = computeInterval(cache, index);
      cache.intervals.set(index, interval);
    }
    return instant < interval.transitionInstant ? interval.startOffset : interval.endOffset;
  }
}

function createZoneCache(timeZone: string): ZoneCache | null {
  try {
    return { readOffset: createZoneOffsetReader(timeZone), intervals: new Map() };
  } catch {
    const alias = ZONE_ALIASES[timeZone];
    return alias ? createZoneCache(alias) : null;
  }
}

/** Reads the offsets at both ends of interval `index`, and finds any transition by binary search. */
function computeInterval({ readOffset, intervals }: ZoneCache, index: number): Interval {
  let low = index * INTERVAL_MS;
  let high = low + INTERVAL_MS;
  const startOffset = intervals.get(index - 1)?.endOffset ?? readOffset(low);
  const endOffset = intervals.get(index + 1)?.startOffset ?? readOffset(high);
  while (startOffset !== endOffset && high - low > MINUTE_MS) {
    const middle = Math.floor((low + high) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffset(middle) === startOffset) low = middle;
    else high = middle;
  }
  return { startOffset, transitionInstant: high, endOffset };
}
