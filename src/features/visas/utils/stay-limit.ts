import type { Day } from '@/utils/day';
import type { RuleFields } from '../types/rule.types';
import type { Itinerary } from '../types/status.types';
import { areaTest } from './area';
import { usageIn, type Usage } from './usage';
import { calendarCutoff, endedOutside, nextCountable, windowOn } from './window';

/** Long enough to include a yearly rule's next reset. */
const MIN_SEARCH_DAYS = 366;

/** The first date over the limit for someone who has used the dates in `spent` and is there from `entry` on. */
export function firstDayOverFrom(rule: RuleFields, spent: readonly Day[], entry: Day): Day {
  const { maxDays } = rule;
  const cutoff = calendarCutoff(rule);
  const hasExemptions = rule.exemptions.length > 0;
  const used = spent.slice();
  while ((used.at(-1) ?? -Infinity) >= entry) used.pop();
  let oldest = 0;
  for (let day = nextCountable(rule, entry); ; day = hasExemptions ? nextCountable(rule, day + 1) : day + 1) {
    const first = cutoff(day);
    const total = used.push(day);
    while ((used[oldest] as Day) < first) oldest += 1;
    if (total - oldest > maxDays) return day;
  }
}

/**
 * The dates that weigh on a stay from `entry`, with or without the unknown ones. `usage` is that of the
 * window on `entry`.
 */
export function spentBy(
  itinerary: Itinerary,
  rule: RuleFields,
  entry: Day,
  usage: Usage,
  withUnknown = false,
): Day[] {
  const place = itinerary.days[entry - itinerary.firstDay];
  if (rule.kind === 'visit' && endedOutside(place, areaTest(rule))) return [];
  const spent = usage.used.concat(usage.pending);
  return withUnknown ? [...new Set(Int32Array.from(spent.concat(usage.unknown)).sort())] : spent;
}

/**
 * Returns the first day from `from` on that can start a stay of `stayLength` days, or null if there is none.
 * `stayLength` can exceed `rule.maxDays` when the stay spans a yearly reset or an exempt period.
 */
export function findEarliestEntry(
  itinerary: Itinerary,
  rule: RuleFields,
  from: Day,
  stayLength: number,
  withUnknown = false,
): Day | null {
  const usage = usageIn(itinerary, rule, windowOn(itinerary, rule, from));
  const usedDays = spentBy(itinerary, rule, from, usage, withUnknown);
  const lastEntry = from + Math.max(rule.windowDays ?? 0, MIN_SEARCH_DAYS);
  for (let entry = from; entry <= lastEntry; entry += 1) {
    const isNewVisit = rule.kind === 'visit' && entry > from;
    if (firstDayOverFrom(rule, isNewVisit ? [] : usedDays, entry) - entry >= stayLength) return entry;
  }
  return null;
}
