import { countryInSentence, countryName, type CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { formatList } from '@/utils/format';
import { memoize } from '@/utils/memoize';
import { ZONES } from '../constants/zones';
import type { RuleFields } from '../types/rule.types';

export type Area = Pick<RuleFields, 'zone' | 'countryCodes'>;

/** Whether a country lies in an area on a date. */
export type AreaTest = (country: CountryCode | null, day: Day) => boolean;

export const areaTest = memoize(({ zone, countryCodes }: Area): AreaTest => {
  const since = new Map<CountryCode | null, Day>();
  if (zone) {
    const { members, openBorders, joined } = ZONES[zone];
    for (const country of [...members, ...openBorders]) since.set(country, joined[country] ?? -Infinity);
  }
  for (const country of countryCodes) if (!since.has(country)) since.set(country, -Infinity);
  return (country, day) => day >= (since.get(country) ?? Infinity);
});

/** The code of the flag that stands for a rule's area. */
export function areaFlag({ zone, countryCodes }: Area): string {
  return zone ? ZONES[zone].flag : (countryCodes[0] ?? '');
}

function shortList(names: readonly string[]): string {
  return formatList(names.length > 2 ? [...names.slice(0, 1), `${names.length - 1} more`] : names);
}

/** "Schengen Area", "Spain and Portugal", "Guatemala and 3 more". */
export function areaName({ zone, countryCodes }: Area): string {
  return shortList([...(zone ? [ZONES[zone].name] : []), ...countryCodes.map(countryName)]);
}

/** "the Schengen Area", "Japan", "these countries". */
export function areaInSentence({ zone, countryCodes }: Area): string {
  if (zone) return `the ${ZONES[zone].name}`;
  const [only, ...others] = countryCodes;
  return only && others.length === 0 ? countryInSentence(only) : 'these countries';
}
