import type { Ledger } from '@/features/days/types/day.types';
import { countryTotals } from '@/features/trips/utils/trips';
import { COUNTRY_COLORS, HOME_COLOR, OTHER_COLOR } from '@/theme/country-colors';
import type { CountryCode } from '@/utils/countries';
import { yearRange } from '@/utils/day';

export type ColorOf = (country: CountryCode) => string;

/** One colour a country for a whole year, so that its months and its totals agree. */
export function colorCountries(ledger: Ledger, year: number): ColorOf {
  const abroad = countryTotals(ledger, yearRange(year))
    .map((total) => total.country)
    .filter((country) => country !== ledger.home);
  return (country) =>
    country === ledger.home ? HOME_COLOR : (COUNTRY_COLORS[abroad.indexOf(country)] ?? OTHER_COLOR);
}
