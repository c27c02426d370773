import type { Ledger } from '@/features/days/types/day.types';
import { gapsOf } from '@/features/days/utils/ledger';
import type { CountryCode } from '@/utils/countries';
import { partsOf, yearRange, type Day, type DayRange } from '@/utils/day';
import { formatDay, formatRange, plural } from '@/utils/format';
import { tripsOf, type Trip } from './trips';

export interface YearItem {
  kind: 'year';
  key: string;
  year: number;
  summary: string;
}

/** A row under a year, and whether it opens or closes that year's card. */
export type RowItem = { key: string; first: boolean; last: boolean } & (
  { kind: 'trip'; trip: Trip } | { kind: 'gap'; gap: DayRange }
);

export type TimelineItem = YearItem | RowItem;

function isTrip(range: DayRange): range is Trip {
  return 'country' in range;
}

function yearItems(year: number, ranges: readonly DayRange[]): TimelineItem[] {
  const trips = ranges.filter(isTrip);
  const countries = new Set(trips.map((trip) => trip.country)).size;
  const summary =
    plural(trips.length, 'trip') + (countries > 1 ? ` · ${plural(countries, 'country', 'countries')}` : '');
  const rows = ranges.map((range, index): RowItem => {
    const first = index === 0;
    const last = index === ranges.length - 1;
    return isTrip(range)
      ? { kind: 'trip', key: range.id, trip: range, first, last }
      : { kind: 'gap', key: `gap-${range.start}`, gap: range, first, last };
  });
  return [{ kind: 'year', key: `year-${year}`, year, summary }, ...rows];
}

/** Trips and the gaps between them, newest first, under the year each began in. One country's list has no gaps. */
export function timelineOf(ledger: Ledger, country: CountryCode | null): TimelineItem[] {
  const ranges: DayRange[] = country
    ? tripsOf(ledger).filter((trip) => trip.country === country)
    : [...tripsOf(ledger), ...gapsOf(ledger)].sort((a, b) => a.start - b.start);
  const years: { year: number; end: Day; ranges: DayRange[] }[] = [];
  for (const range of ranges) {
    const open = years.at(-1);
    if (open && range.start <= open.end) {
      open.ranges.push(range);
    } else {
      const { year } = partsOf(range.start);
      years.push({ year, end: yearRange(year).end, ranges: [range] });
    }
  }
  return years.reverse().flatMap((group) => yearItems(group.year, group.ranges.reverse()));
}

/** "Oct 25 – 30" or "Oct 30 – today", for a row whose heading gives the year it began in. */
export function formatRowDates(range: DayRange, today: Day): string {
  if (range.end !== today) return formatRange(range, range.start);
  return range.start === today ? 'Today' : `${formatDay(range.start, today)} – today`;
}
