import { COUNTRY_ALIASES } from '@/constants/country-aliases';
import names from '@/constants/country-names.generated.json';
import { once } from './memoize';

/** An ISO 3166-1 alpha-2 code, or XK for Kosovo. */
export type CountryCode = string;

const NAMES = new Map<CountryCode, string>(Object.entries(names));
const TAKES_THE =
  /^United |Islands$|Republic|Territor|Netherlands$|^(Bahamas|Gambia|Maldives|Philippines|Isle of Man)$/;

export function isCountryCode(text: string): boolean {
  return NAMES.has(text);
}

export function countryName(code: CountryCode): string {
  return NAMES.get(code) ?? code;
}

/** The name as it reads inside a sentence: "Spain", "the United Kingdom". */
export function countryInSentence(code: CountryCode): string {
  const name = countryName(code);
  return TAKES_THE.test(name) ? `the ${name}` : name;
}

function fold(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(/^the /, '')
    .replace(/\bst /g, 'saint ');
}

const spellings = once(() =>
  [...NAMES]
    .map(([code, name]) => ({
      code,
      key: fold(name),
      names: [name, ...(COUNTRY_ALIASES[code] ?? [])].map(fold),
    }))
    .sort((a, b) => (a.key < b.key ? -1 : 1)),
);

/** The country that a code, name or common other name stands for, in any case and with or without accents. */
export function findCountry(text: string): CountryCode | null {
  const wanted = fold(text);
  if (isCountryCode(wanted.toUpperCase())) return wanted.toUpperCase();
  return spellings().find((country) => country.names.includes(wanted))?.code ?? null;
}

/** Countries with a word that starts with the query, best first. An empty query gives all, by name. */
export function searchCountries(query: string): CountryCode[] {
  const wanted = fold(query);
  const exact = findCountry(query);
  const matching = (test: (name: string) => boolean): CountryCode[] =>
    spellings()
      .filter((country) => country.names.some(test))
      .map((country) => country.code);
  return [
    ...new Set([
      ...(exact ? [exact] : []),
      ...matching((name) => name.startsWith(wanted)),
      ...matching((name) => name.includes(` ${wanted}`)),
    ]),
  ];
}
