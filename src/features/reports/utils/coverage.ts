import type { Ledger } from '@/features/days/types/day.types';
import { gapsOf } from '@/features/days/utils/ledger';
import { overlap, rangeLength, sumRangeLengths, type DayRange } from '@/utils/day';
import type { Coverage } from '../types/report.types';

export function countGapDays({ gaps }: Coverage): number {
  return sumRangeLengths(gaps);
}

/** Finds the days of `range` with no data. Today is excluded, because it can still receive a fix. */
export function getCoverage(ledger: Ledger, range: DayRange): Coverage {
  const pastRange = { start: range.start, end: Math.min(range.end, ledger.today - 1) };
  const beforeRecord = { start: range.start, end: Math.min(pastRange.end, ledger.firstDay - 1) };
  return {
    gaps: gapsOf(ledger)
      .map((gap) => overlap(gap, pastRange))
      .filter((gap) => rangeLength(gap) > 0),
    beforeRecord: rangeLength(beforeRecord) > 0 ? beforeRecord : null,
  };
}
