import { DAY_MS, MINUTE_MS } from '@/utils/day';
import { ZONE_ALIASES } from '../utils/zone-aliases';

/** Short enough that no zone changes its offset twice within it. The closest two changes are a week apart. */
const SPAN_MS = 6 * DAY_MS;

interface Span {
  before: number;
  changeAt: number;
  after: number;
}

interface Zone {
  format: Intl.DateTimeFormat;
  spans: Map<number, Span>;
}

/** The offset that ships keep: an hour for each 15 degrees of longitude. */
export function nauticalOffset(lon: number): number {
  return Math.floor(lon / 15 + 0.5) * 60;
}

/** UTC offsets from the phone's zone rules. Intl is slow, so each span of time is asked about only once. */
export class ZoneOffsets {
  private readonly zones = new Map<string, Zone | null>();

  /** Minutes east of UTC; null when the phone knows the zone by neither of its names. */
  at(name: string, instant: number): number | null {
    let zone = this.zones.get(name);
    if (zone === undefined) this.zones.set(name, (zone = openZone(name)));
    if (zone === null) return null;

    const index = Math.floor(instant / SPAN_MS);
    let span = zone.spans.get(index);
    if (span === undefined) zone.spans.set(index, (span = measureSpan(zone, index)));
    return instant < span.changeAt ? span.before : span.after;
  }
}

function openZone(timeZone: string): Zone | null {
  try {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    return { format, spans: new Map() };
  } catch {
    const alias = ZONE_ALIASES[timeZone];
    return alias ? openZone(alias) : null;
  }
}

function measureSpan({ format, spans }: Zone, index: number): Span {
  let early = index * SPAN_MS;
  let late = early + SPAN_MS;
  const before = spans.get(index - 1)?.after ?? readOffset(format, early);
  const after = spans.get(index + 1)?.before ?? readOffset(format, late);
  while (before !== after && late - early > MINUTE_MS) {
    const middle = Math.floor((early + late) / 2 / MINUTE_MS) * MINUTE_MS;
    if (readOffset(format, middle) === before) early = middle;
    else late = middle;
  }
  return { before, changeAt: late, after };
}

function readOffset(format: Intl.DateTimeFormat, instant: number): number {
  const [month, date, year, hour, minute] = format.format(instant).match(/\d+/g)!.map(Number);
  // Some engines write midnight as hour 24.
  return (Date.UTC(year!, month! - 1, date, hour! % 24, minute) - instant) / MINUTE_MS;
}
