import type { Ledger } from '@/features/days/types/day.types';
import { overlap, rangeLength, yearRange, type Day } from '@/utils/day';
import { earliestStart, periodFrom, REQUIRED_DAYS, type Period } from './period';

export interface TaxPeriod extends Period {
  qualified: boolean;
  /** Every day of the period inside the tax year, which is line 38 of Form 2555. */
  daysInYear: number;
}

export function taxPeriodFrom(ledger: Ledger, year: number, start: Day): TaxPeriod {
  const period = periodFrom(ledger, start);
  return {
    ...period,
    qualified: period.fullDays >= REQUIRED_DAYS,
    daysInYear: rangeLength(overlap(period, yearRange(year))),
  };
}

function isBetter(a: TaxPeriod, b: TaxPeriod): boolean {
  if (a.qualified !== b.qualified) return a.qualified;
  const byYear = a.daysInYear - b.daysInYear;
  const byFullDays = a.fullDays - b.fullDays;
  return (a.qualified ? byYear || byFullDays : byFullDays || byYear) > 0;
}

/**
 * The qualifying period with the most days inside the year, then the most full days, then the earliest.
 * When none qualifies, the fullest.
 */
export function proposeTaxPeriod(ledger: Ledger, year: number): TaxPeriod {
  const { start: newYear, end: yearEnd } = yearRange(year);
  let best = taxPeriodFrom(ledger, year, earliestStart(newYear));
  for (let start = best.start + 1; start <= yearEnd; start += 1) {
    const period = taxPeriodFrom(ledger, year, start);
    if (isBetter(period, best)) best = period;
  }
  return best;
}
