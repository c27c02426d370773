import type { Ledger } from '@/features/days/types/day.types';
import { recordOn } from '@/features/days/utils/ledger';
import type { StayFields } from '@/features/stays/utils/stay-schema';
import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';

/** A run of gap days, with where the day before it ended and where the day after it began. */
export interface Gap extends DayRange {
  before: CountryCode | null;
  after: CountryCode | null;
}

export function withNeighbours(ledger: Ledger, range: DayRange): Gap {
  return {
    ...range,
    before: recordOn(ledger, range.start - 1)?.primaryCountry ?? null,
    after: recordOn(ledger, range.end + 1)?.countries[0] ?? null,
  };
}

/** The stays for a move from `before` to `after` on a day in or beside the gap. That day holds both countries. */
export function movedOn({ start, end, before, after }: Gap, day: Day): StayFields[] {
  return [
    ...(before && day >= start ? [{ country: before, start, end: day }] : []),
    ...(after && day <= end ? [{ country: after, start: day, end }] : []),
  ];
}

/** The stays for a whole gap spent in the country before it or, when there is none, in the one after it. */
export function stayedPut(gap: Gap): StayFields[] {
  const { start, end, before, after } = gap;
  if (before && after && before !== after) return movedOn(gap, end + 1);
  const country = before ?? after;
  return country ? [{ country, start, end }] : [];
}
