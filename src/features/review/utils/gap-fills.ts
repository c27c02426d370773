import type { Ledger } from '@/features/days/types/day.types';
import { isForeign } from '@/features/days/utils/foreign';
import { recordOn } from '@/features/days/utils/ledger';
import type { StayDraft } from '@/features/stays/services/stay.service';
import { countryInSentence, type CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';

/** A range of gap days, with the last country of the previous day and the first country of the next day. */
export interface Gap extends DayRange {
  before: CountryCode | null;
  after: CountryCode | null;
}

export function describeGap(ledger: Ledger, range: DayRange): Gap {
  return {
    ...range,
    before: recordOn(ledger, range.start - 1)?.primaryCountry ?? null,
    after: recordOn(ledger, range.end + 1)?.countries[0] ?? null,
  };
}

/** Returns the stays that fill a gap when `moveDay`, in or adjacent to it, has both `before` and `after`. */
export function getStaysForMove({ start, end, before, after }: Gap, moveDay: Day): StayDraft[] {
  const stays: StayDraft[] = [];
  if (before && moveDay >= start) stays.push({ country: before, start, end: moveDay, ongoing: false });
  if (after && moveDay <= end) stays.push({ country: after, start: moveDay, end });
  return stays;
}

/** Returns the stays that fill all of `gap` with `gap.before`, or with `gap.after` when that is null. */
export function getStaysWithoutMove(gap: Gap): StayDraft[] {
  const { start, end, before, after } = gap;
  if (before && after && before !== after) return getStaysForMove(gap, end + 1);
  const country = before ?? after;
  return country ? [{ country, start, end }] : [];
}

/** Names the date to ask for, so that neither date of an overnight journey from or to `home` is counted as full. */
export function describeMoveDay(before: CountryCode, after: CountryCode, home: CountryCode): string {
  return isForeign(after, home)
    ? `The day you reached ${countryInSentence(after)}`
    : `The day you left ${countryInSentence(before)}`;
}
