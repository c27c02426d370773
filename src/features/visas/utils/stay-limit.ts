import type { Day } from '@/utils/day';
import type { RuleFields } from '../types/rule.types';
import type { Itinerary } from '../types/status.types';
import { areaTest } from './area';
import { usageIn, type Usage } from './usage';
import { calendarCutoff, endedOutside, nextCountable, windowOn } from './window';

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

/** The first date from `from` on that can begin a stay of `length` days. Null when that is longer than the limit. */
export function earliestEntry(
  itinerary: Itinerary,
  rule: RuleFields,
  from: Day,
  length: number,
  withUnknown = false,
): Day | null {
  if (length > rule.maxDays) return null;
  const usage = usageIn(itinerary, rule, windowOn(itinerary, rule, from));
  const spent = spentBy(itinerary, rule, from, usage, withUnknown);
  let entry = from;
  while (firstDayOverFrom(rule, spent, entry) - entry < length) {
    entry += 1;
    // A day away ends a visit.
    if (rule.kind === 'visit') break;
  }
  return entry;
}
