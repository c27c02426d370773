import type { CountryCode } from '@/utils/countries';

/** US soil with ISO codes of its own. */
export const US_TERRITORIES: readonly CountryCode[] = ['PR', 'GU', 'VI', 'AS', 'MP', 'UM'];

const NOT_FOREIGN_TO_US = new Set([...US_TERRITORIES, 'AQ']);

/** Null stands for international waters, which are not foreign. */
export function isForeign(country: CountryCode | null, home: CountryCode): boolean {
  return country !== null && country !== home && !(home === 'US' && NOT_FOREIGN_TO_US.has(country));
}
