import type { Ledger } from '@/features/days/types/day.types';
import { recordOn } from '@/features/days/utils/ledger';
import type { Day } from '@/utils/day';
import { memoize } from '@/utils/memoize';
import { bestPeriod, countFullDays, earliestStart, REQUIRED_DAYS, type Period } from './period';

/** The user's standing in the physical presence test. */
interface Presence {
  /** All counted days ever. */
  fullDays: number;
  best: Period | null;
  /** The best period ended before today, so it is not today's standing. */
  bestHasClosed: boolean;
  qualified: boolean;
  daysToGo: number;
  /** Full days among the 365 that ended yesterday. */
  trailingDays: number;
  homeDaysLeft: number;
  qualifiesOn: Day | null;
  /** Days that can still be lost in the best period with 330 in reach; null once it has closed or is out of reach. */
  spareDays: number | null;
}

/** Whether today's own record already keeps it from being full. A day with no record yet is not spoiled. */
export function isTodaySpoiled(ledger: Ledger): boolean {
  const record = recordOn(ledger, ledger.today);
  return record !== undefined && !record.isGap && !record.isFullForeignDay;
}

/**
 * The earliest date on which a period that has not ended reaches 330, if today and every later day is
 * full except those that `isLost` names. Null when such a period has 330 already.
 */
export function qualifyingDate(ledger: Ledger, isLost: (day: Day) => boolean = () => false): Day | null {
  const { today, taxHomeStart } = ledger;
  const earnedSince = (start: Day): number => countFullDays(ledger, { start, end: today });
  const earned = earnedSince(earliestStart(today));
  if (earned >= REQUIRED_DAYS) return null;

  const projected: Day[] = [];
  for (let day = Math.max(isTodaySpoiled(ledger) ? today + 1 : today, taxHomeStart ?? today); ; day += 1) {
    if (isLost(day)) continue;
    projected.push(day);
    if (earned + projected.length < REQUIRED_DAYS) continue;
    const start = earliestStart(day);
    while ((projected[0] ?? start) < start) projected.shift();
    if (earnedSince(start) + projected.length >= REQUIRED_DAYS) return day;
  }
}

function spareDaysIn(ledger: Ledger, { end, fullDays }: Period): number | null {
  const stillToCome = end - ledger.today + (isTodaySpoiled(ledger) ? 0 : 1);
  const spare = fullDays + stillToCome - REQUIRED_DAYS;
  return end >= ledger.today && spare >= 0 ? spare : null;
}

export const presenceOf = memoize((ledger: Ledger): Presence => {
  const { today, firstDay } = ledger;
  const best = bestPeriod(ledger);
  const daysToGo = Math.max(0, REQUIRED_DAYS - (best?.fullDays ?? 0));
  const trailingDays = countFullDays(ledger, { start: today - 365, end: today - 1 });
  return {
    fullDays: countFullDays(ledger, { start: firstDay, end: today }),
    best,
    bestHasClosed: best !== null && best.end < today,
    qualified: daysToGo === 0,
    daysToGo,
    trailingDays,
    homeDaysLeft: Math.max(0, trailingDays - REQUIRED_DAYS),
    qualifiesOn: qualifyingDate(ledger),
    spareDays: best && spareDaysIn(ledger, best),
  };
});
