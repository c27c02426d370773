import type { Ledger } from '@/features/days/types/day.types';
import { isForeign } from '@/features/days/utils/foreign';
import { recordOn, recordsIn } from '@/features/days/utils/ledger';
import { countryInSentence, type CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { formatDay, formatList, plural } from '@/utils/format';
import type { StayFields } from './stay-schema';

export type NoteKind = 'filled' | 'replaced' | 'emptied' | 'shared' | 'kept' | 'uncounted';

export interface Note {
  kind: NoteKind;
  text: string;
}

/** For each of some days, the countries that are in question on it. */
type CountryDays = (readonly CountryCode[])[];

const MAX_NAMED = 3;

/** "3 days in Spain and France". */
function daysIn(days: CountryDays): string {
  const countries = [...new Set(days.flat())];
  const where =
    countries.length > MAX_NAMED
      ? plural(countries.length, 'country', 'countries')
      : formatList(countries.map(countryInSentence));
  return `${plural(days.length, 'day')} in ${where}`;
}

function countriesOn(ledger: Ledger, day: Day): readonly CountryCode[] {
  return recordOn(ledger, day)?.countries ?? [];
}

/** The days strictly inside a stay that hold other countries, in words. Null when there are none to replace. */
export function describeKept(after: Ledger, { country, start, end }: StayFields): string | null {
  const kept = recordsIn(after, { start: start + 1, end: end - 1 })
    .map((record) => record.countries.filter((other) => other !== country))
    .filter((others) => others.length > 0);
  return kept.length > 0 ? daysIn(kept) : null;
}

/** Looks at every date, since a stay can also end an assumption about days outside it. */
function compare(
  before: Ledger,
  after: Ledger,
): { filled: number; replaced: CountryDays; emptied: CountryDays } {
  const change = { filled: 0, replaced: [] as CountryDays, emptied: [] as CountryDays };
  for (let day = Math.min(before.firstDay, after.firstDay); day <= after.today; day += 1) {
    const had = countriesOn(before, day);
    const has = countriesOn(after, day);
    const lost = had.filter((country) => !has.includes(country));
    if (had.length === 0 && has.length > 0) change.filled += 1;
    if (lost.length > 0) change[has.length > 0 ? 'replaced' : 'emptied'].push(lost);
  }
  return change;
}

/** What saving a stay does to the history, a sentence at a time. */
export function describeChange(before: Ledger, after: Ledger, stay: StayFields): Note[] {
  const { today, home, taxHomeStart } = after;
  const { filled, replaced, emptied } = compare(before, after);
  const kept = describeKept(after, stay);
  const notes: Note[] = [];
  const note = (kind: NoteKind, text: string): number => notes.push({ kind, text });

  if (filled > 0) note('filled', `Fills ${plural(filled, 'day')} that had no country.`);
  if (replaced.length > 0) note('replaced', `Replaces ${daysIn(replaced)}.`);
  if (emptied.length > 0) note('emptied', `${daysIn(emptied)} will have no record.`);
  if (kept) note('kept', `Keeps ${kept} that you already have.`);
  for (const day of new Set([stay.start, stay.end])) {
    const others = countriesOn(after, day).filter((country) => country !== stay.country);
    if (others.length > 0) {
      const names = formatList(others.map(countryInSentence));
      note('shared', `${formatDay(day, today)} is a travel day, shared with ${names}.`);
    }
  }
  const transitDates = recordsIn(after, { start: stay.start - 1, end: stay.end + 1 })
    .filter(({ day, inTransit }) => inTransit && !recordOn(before, day)?.inTransit)
    .map(({ day }) => formatDay(day, today));
  if (transitDates.length > 0) {
    note('uncounted', `${formatList(transitDates)} will be in transit and won’t count.`);
  }
  if (!isForeign(stay.country, home)) {
    note('uncounted', `Days in ${countryInSentence(stay.country)} don’t count toward 330.`);
  } else if (taxHomeStart !== null && stay.start < taxHomeStart) {
    note('uncounted', `Days before your tax home began on ${formatDay(taxHomeStart, today)} don’t count.`);
  } else if (stay.end === today && recordOn(after, today)?.isFullForeignDay) {
    note('uncounted', 'Today joins the count at midnight.');
  }
  return notes;
}
