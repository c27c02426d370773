import type { Ledger } from '@/features/days/types/day.types';
import { latestTrip, tripsOf, type Trip } from '@/features/trips/utils/trips';
import { countryName } from '@/utils/countries';
import { overlap, rangeLength, toIso, type DayRange } from '@/utils/day';
import { toCsv } from './csv';

/** The trips that touch a range, oldest first. Each keeps its real dates, which is what a border form asks for. */
export function tripsIn(ledger: Ledger, range: DayRange): Trip[] {
  return tripsOf(ledger).filter((trip) => rangeLength(overlap(trip, range)) > 0);
}

/** Returns the latest trip if it reaches today or yesterday. Today may not have a fix yet. */
export function findOngoingTrip(ledger: Ledger): Trip | undefined {
  const trip = latestTrip(ledger);
  return trip && trip.end >= ledger.today - 1 ? trip : undefined;
}

/** A header and one row a trip. */
export function tripsCsv(trips: readonly Trip[]): string {
  return toCsv([
    ['country', 'start', 'end', 'days'],
    ...trips.map(({ country, start, end, days }) => [countryName(country), toIso(start), toIso(end), days]),
  ]);
}
