import type { Ledger } from '@/features/days/types/day.types';
import { gapsOf } from '@/features/days/utils/ledger';
import type { CountryCode } from '@/utils/countries';
import { overlap, partsOf, rangeLength, yearRange, type Day, type DayRange } from '@/utils/day';
import { formatDay, formatRange, plural } from '@/utils/format';
import { latestTrip, tripsOf, type Trip } from './trips';

interface YearItem {
  kind: 'year';
  key: string;
  year: number;
  summary: string;
}

/** A row under a year heading. `first` and `last` give its position in that year's card. */
type RowItem = { key: string; first: boolean; last: boolean } & (
  { kind: 'trip'; trip: Trip } | { kind: 'gap'; gap: DayRange }
);

export type TimelineItem = YearItem | RowItem;

function isTrip(range: DayRange): range is Trip {
  return 'country' in range;
}

function summarizeTrips(trips: readonly Trip[]): string {
  if (trips.length === 0) return '';
  const countryCount = new Set(trips.map((trip) => trip.country)).size;
  const tripSummary = plural(trips.length, 'trip');
  return countryCount > 1 ? `${tripSummary} · ${countryCount} countries` : tripSummary;
}

function buildYearItems(year: number, ranges: readonly DayRange[]): TimelineItem[] {
  const rows = ranges.map((range, index): RowItem => {
    const first = index === 0;
    const last = index === ranges.length - 1;
    return isTrip(range)
      ? { kind: 'trip', key: range.id, trip: range, first, last }
      : { kind: 'gap', key: `gap-${range.start}`, gap: range, first, last };
  });
  return [
    { kind: 'year', key: `year-${year}`, year, summary: summarizeTrips(ranges.filter(isTrip)) },
    ...rows,
  ];
}

/** Lists trips and gaps newest first, grouped by start year. Gaps are omitted when `country` is set. */
export function buildTimeline(ledger: Ledger, country: CountryCode | null): TimelineItem[] {
  const ranges: DayRange[] = country
    ? tripsOf(ledger).filter((trip) => trip.country === country)
    : [...tripsOf(ledger), ...gapsOf(ledger)].sort((a, b) => a.start - b.start);
  const groups: { year: number; end: Day; ranges: DayRange[] }[] = [];
  for (const range of ranges) {
    const currentGroup = groups.at(-1);
    if (currentGroup && range.start <= currentGroup.end) {
      currentGroup.ranges.push(range);
    } else {
      const { year } = partsOf(range.start);
      groups.push({ year, end: yearRange(year).end, ranges: [range] });
    }
  }
  return groups.reverse().flatMap((group) => buildYearItems(group.year, group.ranges.reverse()));
}

/**
 * Returns the current version of `chosenTrip`, whose dates an edit may have changed. Falls back to the latest
 * trip to `country`, then to the latest trip.
 */
export function findSelectedTrip(
  ledger: Ledger,
  chosenTrip: Trip | null,
  country: CountryCode | null,
): Trip | undefined {
  const trips = tripsOf(ledger);
  return (
    trips.find(
      (trip) => trip.country === chosenTrip?.country && rangeLength(overlap(trip, chosenTrip)) > 0,
    ) ??
    trips.findLast((trip) => trip.country === country) ??
    latestTrip(ledger)
  );
}

/** Formats "Oct 25 – 30" or "Oct 30 – today". The year heading above the row gives the start year. */
export function formatRowDates(range: DayRange, today: Day): string {
  if (range.end !== today) return formatRange(range, range.start);
  return range.start === today ? 'Today' : `${formatDay(range.start, today)} – today`;
}
