import type { Ledger } from '@/features/days/types/day.types';
import { recordOn } from '@/features/days/utils/ledger';
import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';
import type { RuleFields } from '../types/rule.types';
import { areaTest } from './area';
import { usageIn } from './usage';
import { nextCountable, windowOn } from './window';

/** Consecutive used days in one country. */
interface CountedTrip extends DayRange {
  /** Null for presumed days that have no country. */
  country: CountryCode | null;
  presumedDays: number;
}

function getLastCountryInArea(ledger: Ledger, rule: RuleFields, day: Day): CountryCode | null {
  const record = recordOn(ledger, day);
  const countries = record ? [...record.countries, record.primaryCountry] : [];
  return countries.findLast((country) => areaTest(rule)(country, day)) ?? null;
}

/** Groups the used days of today's window into trips, newest first. Each day is in exactly one trip. */
export function listCountedTrips(ledger: Ledger, rule: RuleFields): CountedTrip[] {
  const usage = usageIn(ledger, rule, windowOn(ledger, rule, ledger.today));
  const presumedDays = new Set(usage.presumed);
  const trips: CountedTrip[] = [];
  for (const day of usage.used) {
    const country = getLastCountryInArea(ledger, rule, day);
    let trip = trips.at(-1);
    if (trip?.country !== country || trip.end !== day - 1) {
      trip = { country, start: day, end: day, presumedDays: 0 };
      trips.push(trip);
    }
    trip.end = day;
    if (presumedDays.has(day)) trip.presumedDays += 1;
  }
  return trips.reverse();
}

/** Whether travel before the ledger's first day could add to the count on `day`, which must not be past. */
export function isWindowIncomplete(ledger: Ledger, rule: RuleFields, day = ledger.today): boolean {
  const window = windowOn(ledger, rule, day);
  if (rule.kind !== 'visit') return nextCountable(rule, window.start) < ledger.firstDay;
  const previousDay = ledger.firstDay - 1;
  return (
    usageIn(ledger, rule, window).used[0] === ledger.firstDay &&
    nextCountable(rule, previousDay) === previousDay
  );
}
