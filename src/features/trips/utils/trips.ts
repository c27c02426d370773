import type { DayRecord, Ledger } from '@/features/days/types/day.types';
import { recordsIn } from '@/features/days/utils/ledger';
import type { CountryCode } from '@/utils/countries';
import type { DayRange } from '@/utils/day';
import { memoize } from '@/utils/memoize';

/** A run of consecutive dates that hold one country. Both ends count, so a travel day is in two trips. */
export interface Trip extends DayRange {
  id: string;
  country: CountryCode;
  days: number;
}

export interface CountryTotal {
  country: CountryCode;
  days: number;
}

/** Every trip, in the order it began. */
export const tripsOf = memoize((ledger: Ledger): Trip[] => {
  const trips: Trip[] = [];
  const latest: Record<CountryCode, Trip | undefined> = {};
  for (const { day, countries } of ledger.days) {
    for (let index = 0; index < countries.length; index += 1) {
      const country = countries[index] as CountryCode;
      const trip = latest[country];
      if (trip?.end === day - 1) {
        trip.end = day;
        trip.days += 1;
      } else {
        trips.push((latest[country] = { id: `${country}-${day}`, country, start: day, end: day, days: 1 }));
      }
    }
  }
  return trips;
});

/** Returns the latest record that has a country. */
export function findLastLocatedDay(ledger: Ledger): DayRecord | undefined {
  return ledger.days.findLast((record) => record.primaryCountry !== null);
}

/** The trip in which the latest day with a country ended. It is today's only if it ends today. */
export function latestTrip(ledger: Ledger): Trip | undefined {
  const country = findLastLocatedDay(ledger)?.primaryCountry;
  return tripsOf(ledger).findLast((trip) => trip.country === country);
}

/** Days with any presence in each country within a range, most first. */
export function countryTotals(ledger: Ledger, range: DayRange): CountryTotal[] {
  const totals = new Map<CountryCode, number>();
  for (const { countries } of recordsIn(ledger, range)) {
    for (const country of countries) totals.set(country, (totals.get(country) ?? 0) + 1);
  }
  return [...totals].map(([country, days]) => ({ country, days })).sort((a, b) => b.days - a.days);
}
