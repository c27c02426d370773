import { toRanges, type Day, type DayRange } from '@/utils/day';
import { memoize } from '@/utils/memoize';
import type { DayRecord, Ledger } from '../types/day.types';

/** The history as it stands on `today`, or will stand if nothing more is recorded by then. */
export function ledgerOn(
  { home, taxHomeStart, resolved }: Pick<Ledger, 'home' | 'taxHomeStart' | 'resolved'>,
  today: Day,
): Ledger {
  const firstDay = Math.min(resolved[0]?.day ?? Infinity, today + 1);
  const days = resolved.slice(0, today - firstDay + 1);
  const silent = resolved.at(-1);
  for (let day = firstDay + days.length; silent && day <= today; day += 1) days.push({ ...silent, day });
  return { today, home, taxHomeStart, firstDay, days, resolved };
}

/** Undefined before the first recorded day and after today. */
export function recordOn(ledger: Ledger, day: Day): DayRecord | undefined {
  return ledger.days[day - ledger.firstDay];
}

/** The records that exist within a range. */
export function recordsIn({ days, firstDay }: Ledger, { start, end }: DayRange): DayRecord[] {
  return days.slice(Math.max(0, start - firstDay), Math.max(0, end - firstDay + 1));
}

/** Whether a day is in the 330: full, over, and not before the tax home began. */
export function isCounted({ today, taxHomeStart }: Ledger, { day, isFullForeignDay }: DayRecord): boolean {
  return isFullForeignDay && day < today && (taxHomeStart === null || day >= taxHomeStart);
}

/** Each run of gap days, oldest first. */
export const gapsOf = memoize((ledger: Ledger): DayRange[] =>
  toRanges(ledger.days.filter((record) => record.isGap).map((record) => record.day)),
);

/** Past days that the user may count and has not, oldest first. */
export const claimableDaysOf = memoize(({ days, today, taxHomeStart }: Ledger): DayRecord[] =>
  days.filter(
    ({ claim, reason, day }) =>
      claim !== null && reason !== 'claimed' && day < today && day >= (taxHomeStart ?? day),
  ),
);
