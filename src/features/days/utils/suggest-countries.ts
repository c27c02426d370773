import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import type { Ledger } from '../types/day.types';
import { recordsIn } from './ledger';

const NEARBY_DAYS = 14;

/** Returns likely countries for `day`: the last before it, the first after it, any within `NEARBY_DAYS`, and home. */
export function suggestCountries(ledger: Ledger, day: Day): CountryCode[] {
  const previous = ledger.days.findLast((record) => record.day < day && record.countries.length > 0);
  const next = ledger.days.find((record) => record.day > day && record.countries.length > 0);
  const nearby = recordsIn(ledger, { start: day - NEARBY_DAYS, end: day + NEARBY_DAYS });
  const countries = [previous, next, ...nearby].flatMap((record) => record?.countries ?? []);
  return [...new Set([...countries, ledger.home])];
}
