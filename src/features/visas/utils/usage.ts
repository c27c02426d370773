import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';
import type { RuleFields } from '../types/rule.types';
import type { Itinerary, Whereabouts } from '../types/status.types';
import { areaTest, type AreaTest } from './area';
import { calendarCutoff, nextCountable, startsAfresh, windowOn } from './window';

/** A date as an area sees it. `left` began or passed there and ended outside; `adrift` has no country and is no gap. */
export type Standing = 'there' | 'presumed' | 'left' | 'away' | 'adrift' | 'unknown';

/** The dates of one window, each list in order. */
export interface Usage {
  used: Day[];
  /** Those of `used` that have no record. */
  presumed: Day[];
  unknown: Day[];
  /** Dates with no country since the user was last seen on a visit. They are used if the visit goes on. */
  pending: Day[];
}

export function standingOf(place: Whereabouts | undefined, inside: AreaTest): Standing {
  if (!place) return 'away';
  const { day, countries, presumedIn } = place;
  if (countries.length === 0) {
    if (presumedIn && countInside(presumedIn, day, inside) === presumedIn.length) return 'presumed';
    return place.isGap ? 'unknown' : 'adrift';
  }
  if (inside(place.primaryCountry, day)) return place.source === 'assumed' ? 'presumed' : 'there';
  return countries.length > 1 && countInside(countries, day, inside) > 0 ? 'left' : 'away';
}

function countInside(countries: readonly CountryCode[], day: Day, inside: AreaTest): number {
  return countries.filter((country) => inside(country, day)).length;
}

/** Sorts the dates of a range. For a per-visit rule the range must lie within one visit's window. */
export function usageIn({ days, firstDay }: Itinerary, rule: RuleFields, range: DayRange): Usage {
  const inside = areaTest(rule);
  const skipsDays = rule.countFrom !== null || rule.exemptions.length > 0;
  const usage: Usage = { used: [], presumed: [], unknown: [], pending: [] };
  const { used, presumed, unknown, pending } = usage;
  const end = Math.min(range.end, firstDay + days.length - 1);
  let onVisit = false;

  for (let day = Math.max(range.start, firstDay); day <= end; day += 1) {
    const standing = standingOf(days[day - firstDay], inside);
    if (standing === 'away') continue;
    const counts = !skipsDays || nextCountable(rule, day) === day;
    if (standing === 'unknown' || standing === 'adrift') {
      if (counts && standing === 'unknown') unknown.push(day);
      if (counts && onVisit) pending.push(day);
      continue;
    }
    onVisit = rule.kind === 'visit';
    if (pending.length > 0) presumePending(usage);
    if (!counts || (standing === 'left' && rule.counting === 'midnight')) continue;
    used.push(day);
    if (standing === 'presumed') presumed.push(day);
  }
  return usage;
}

/** A gap never ends a visit, so the clock ran through one that has the visit on both sides. */
function presumePending({ used, presumed, unknown, pending }: Usage): void {
  const since = pending[0] ?? Infinity;
  while ((unknown.at(-1) ?? -Infinity) >= since) unknown.pop();
  for (const day of pending.splice(0)) {
    used.push(day);
    presumed.push(day);
  }
}

/** Splits a range wherever travel starts the count again. */
function stretchesIn(itinerary: Itinerary, rule: RuleFields, range: DayRange): DayRange[] {
  if (rule.kind !== 'visit') return [range];
  const inside = areaTest(rule);
  const stretches: DayRange[] = [];
  let start = range.start;
  for (let day = start; day <= range.end; day += 1) {
    if (day < range.end && !startsAfresh(itinerary, inside, day + 1)) continue;
    if (standingOf(itinerary.days[start - itinerary.firstDay], inside) !== 'away')
      stretches.push({ start, end: day });
    start = day + 1;
  }
  return stretches;
}

/** Days used as of each date of a range, in one pass. */
export function dailyCounts(itinerary: Itinerary, rule: RuleFields, { start, end }: DayRange): number[] {
  const counts = new Array<number>(Math.max(0, end - start + 1)).fill(0);
  const cutoff = calendarCutoff(rule);
  for (const stretch of stretchesIn(itinerary, rule, {
    start: windowOn(itinerary, rule, start).start,
    end,
  })) {
    const { used } = usageIn(itinerary, rule, stretch);
    let oldest = 0;
    let next = 0;
    for (let day = Math.max(start, stretch.start); day <= stretch.end; day += 1) {
      const first = cutoff(day);
      while (next < used.length && (used[next] as Day) <= day) next += 1;
      while (oldest < next && (used[oldest] as Day) < first) oldest += 1;
      counts[day - start] = next - oldest;
    }
  }
  return counts;
}
