import type { Ledger } from '@/features/days/types/day.types';
import { isCounted } from '@/features/days/utils/ledger';
import { dayOf, partsOf, type Day, type DayRange } from '@/utils/day';
import { memoize } from '@/utils/memoize';

export const REQUIRED_DAYS = 330;

/** Twelve calendar months and the full foreign days counted in them. */
export interface Period extends DayRange {
  fullDays: number;
}

/** The day before the anniversary. A period that starts on February 29 ends on February 28. */
function periodEnd(start: Day): Day {
  const { year, month, date } = partsOf(start);
  return dayOf(year + 1, month, date) - 1;
}

/** The first day of the earliest period that still holds `day`. */
export function earliestStart(day: Day): Day {
  return periodEnd(day - 365) >= day ? day - 365 : day - 364;
}

/** Entry N is the number of counted days among the ledger's first N. */
const runningCount = memoize((ledger: Ledger): Int32Array => {
  const counts = new Int32Array(ledger.days.length + 1);
  let total = 0;
  ledger.days.forEach((record, index) => {
    if (isCounted(ledger, record)) total += 1;
    counts[index + 1] = total;
  });
  return counts;
});

/** The counted days in any range, in constant time. */
export function countFullDays(ledger: Ledger, { start, end }: DayRange): number {
  const counts = runningCount(ledger);
  const before = (day: Day): number =>
    counts[Math.min(Math.max(day - ledger.firstDay, 0), ledger.days.length)] ?? 0;
  return Math.max(0, before(end + 1) - before(start));
}

export function periodFrom(ledger: Ledger, start: Day): Period {
  const range = { start, end: periodEnd(start) };
  return { ...range, fullDays: countFullDays(ledger, range) };
}

/** The period with the most full days; among equals, the latest that starts on one. */
export function bestPeriod(ledger: Ledger): Period | null {
  const counts = runningCount(ledger);
  const total = counts[ledger.days.length] ?? 0;
  let most = 0;
  let bestStart: Day | null = null;
  for (let index = ledger.days.length - 1; index >= 0; index -= 1) {
    const before = counts[index] ?? 0;
    const in366 = (counts[index + 366] ?? total) - before;
    if (in366 <= most || counts[index + 1] === before) continue;
    // The calendar is asked only when the period's length decides the count.
    const start = ledger.firstDay + index;
    const in365 = (counts[index + 365] ?? total) - before;
    const fullDays = in365 < in366 && periodEnd(start) === start + 365 ? in366 : in365;
    if (fullDays > most) {
      most = fullDays;
      bestStart = start;
    }
  }
  return bestStart === null ? null : periodFrom(ledger, bestStart);
}
