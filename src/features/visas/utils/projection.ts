import type { DayRecord, Ledger } from '@/features/days/types/day.types';
import { recordOn } from '@/features/days/utils/ledger';
import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';
import type { Itinerary, RuleStatus, Whereabouts } from '../types/status.types';
import { areaTest, type Area } from './area';

/** A hypothetical stay. It is never written to the ledger. */
export interface ProjectedStay extends DayRange {
  country: CountryCode;
}

/** A user-assigned ISO 3166 code, so no area contains it. */
const OUTSIDE: CountryCode = 'ZZ';
const OUTSIDE_ONLY = [OUTSIDE];

/** Returns today's recorded or presumed country, or null if it is unknown. */
export function getCurrentCountry(ledger: Ledger): CountryCode | null {
  const record = recordOn(ledger, ledger.today);
  return record?.primaryCountry ?? record?.presumedIn?.[0] ?? null;
}

/** Returns the current stay extended through `departure`, or no stay if the user is outside the rule's area. */
export function projectCurrentStay(ledger: Ledger, status: RuleStatus, departure: Day): ProjectedStay[] {
  const country = getCurrentCountry(ledger);
  return status.inArea && country ? [{ country, start: ledger.today, end: departure }] : [];
}

/** A stay's last day ends in `OUTSIDE` unless another stay covers the next day. */
function groupCountriesByDay(stays: readonly ProjectedStay[]): Map<Day, readonly CountryCode[]> {
  const countriesByDay = new Map<Day, readonly CountryCode[]>();
  const appendCountries = (day: Day, countries: readonly CountryCode[]): void => {
    countriesByDay.set(day, countriesByDay.get(day)?.concat(countries) ?? countries);
  };
  for (const { country, start, end } of stays) {
    const countries = [country];
    for (let day = start; day <= end; day += 1) appendCountries(day, countries);
  }
  for (const { end } of stays) if (!countriesByDay.has(end + 1)) appendCountries(end, OUTSIDE_ONLY);
  return countriesByDay;
}

/** Appends `countries` to those of `record`. */
function projectDay(day: Day, countries: readonly CountryCode[], record?: DayRecord): Whereabouts {
  return {
    day,
    countries: record ? record.countries.concat(countries) : countries,
    primaryCountry: countries.at(-1) ?? null,
    carriedCountry: record?.carriedCountry ?? null,
    presumedIn: null,
    isGap: false,
    source: 'manual',
  };
}

/**
 * Extends the ledger with `stays`, which must be in travel order. The result is valid within `range`. Future
 * days without a stay are outside every area. A stay changes a past day only if the day is a gap and the
 * stay is in `area`.
 */
export function projectItinerary(
  ledger: Ledger,
  area: Area,
  stays: readonly ProjectedStay[],
  range: DayRange,
): Itinerary {
  const { today } = ledger;
  const countriesByDay = groupCountriesByDay(stays.filter((stay) => stay.end >= range.start));
  const futureDays: Whereabouts[] = [];
  for (let day = Math.max(today + 1, range.start); day <= range.end; day += 1) {
    futureDays.push(projectDay(day, countriesByDay.get(day) ?? OUTSIDE_ONLY));
  }
  if (range.start > today) return { firstDay: range.start, days: futureDays };

  const isInArea = areaTest(area);
  const firstChangedDay = Math.min(today, ...stays.map((stay) => stay.start));
  const days: Whereabouts[] = ledger.days.slice(0, Math.max(0, firstChangedDay - ledger.firstDay));
  for (let day = firstChangedDay; day <= today; day += 1) {
    const record = recordOn(ledger, day);
    const countries = countriesByDay.get(day);
    const fillsGap = (record?.isGap ?? true) && countries?.some((country) => isInArea(country, day));
    if (countries && (day === today || fillsGap)) days.push(projectDay(day, countries, record));
    else days.push(record ?? projectDay(day, OUTSIDE_ONLY));
  }
  return { firstDay: Math.min(firstChangedDay, ledger.firstDay), days: days.concat(futureDays) };
}
