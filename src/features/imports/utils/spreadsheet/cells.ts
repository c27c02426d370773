import { ALPHA_3_TO_ALPHA_2 } from '@/constants/country-aliases';
import { US_STATE_NAMES } from '@/constants/us-states';
import { findCountry, type CountryCode } from '@/utils/countries';
import { dayOf, type Day } from '@/utils/day';
import { parseDate, type DateOrder } from '@/utils/parse-date';

export const DATE_ORDERS: readonly DateOrder[] = ['month-first', 'day-first', 'year-first'];
/** A spreadsheet serial date from 1954 to 2091: days since `SERIAL_EPOCH`, with an optional fraction. */
const SERIAL_DATE = /^([2-6]\d{4})([.,]\d+)?$/;
const SERIAL_EPOCH = dayOf(1899, 12, 30);
const MIN_DAY = dayOf(1900, 1, 1);
/** A time of day with an optional zone: "T08:00:00.000Z", " 8:00 PM" or " 08:00:00 GMT+0100". */
const TIME_OF_DAY =
  /(T|\s(at\s)?)\d\d?:\d\d(:\d\d([.,]\d+)?)?(\s?[ap]\.?m\.?)?(\s?(Z|UTC|GMT))?(\s?[+-]\d\d(:?\d\d)?)?/i;
/** A flag emoji: two regional indicator symbols. */
const FLAG_EMOJI = /^(?:\uD83C[\uDDE6-\uDDFF]){2}$/;
const REGIONAL_INDICATOR_OFFSET = 0xdde6 - 'A'.charCodeAt(0);

export function isSerialDate(cell: string): boolean {
  return SERIAL_DATE.test(cell);
}

/** Returns the date as written, ignoring any time of day, or null when `cell` is not a date from 1900 on. */
export function parseDateCell(cell: string, order: DateOrder): Day | null {
  const serial = SERIAL_DATE.exec(cell);
  const day = serial ? SERIAL_EPOCH + Number(serial[1]) : parseDate(cell.replace(TIME_OF_DAY, ' '), order);
  return day !== null && day >= MIN_DAY ? day : null;
}

export function isDate(cell: string): boolean {
  return DATE_ORDERS.some((order) => parseDateCell(cell, order) !== null);
}

/** Also matches invalid and partial dates, such as "2025-02-30" and "April 2025". */
export function resemblesDate(cell: string): boolean {
  return /\d\D+\d|\d.*[a-z]{3}|[a-z]{3}.*\d/i.test(cell);
}

/** "NA" is not blank, because it is Namibia's code. */
export function isBlank(cell: string): boolean {
  return /^([-–—]*|#?n\/a|null|none|nan)$/i.test(cell);
}

export function isOngoing(cell: string): boolean {
  return /^((to |until )?(present|now|today)|to date|ongoing|current(ly)?|still (here|there))$/i.test(cell);
}

export function parseDirection(cell: string): 'entry' | 'exit' | null {
  if (/^(in|entry|enter(ed)?|arriv(al|ed?))$/i.test(cell)) return 'entry';
  return /^(out|exit(ed)?|depart(ure|ed)?|left|leave)$/i.test(cell) ? 'exit' : null;
}

/** Accepts a name, an alias, a two- or three-letter ISO code, or a flag emoji. */
function parseCountry(text: string): CountryCode | null {
  const name = text.trim();
  if (FLAG_EMOJI.test(name)) {
    const getLetter = (index: number): string =>
      String.fromCharCode(name.charCodeAt(index) - REGIONAL_INDICATOR_OFFSET);
    return findCountry(getLetter(1) + getLetter(3));
  }
  return findCountry(name) ?? ALPHA_3_TO_ALPHA_2.get(name.toUpperCase()) ?? null;
}

/** Accepts a name with its qualifier last, as in "Korea, Republic of" or "Samoa (American)". */
function parseInvertedName(text: string): CountryCode | null {
  const [name, qualifier, ...rest] = text.split(/[,(]/);
  return qualifier && rest.length === 0 ? findCountry(`${qualifier} ${name}`) : null;
}

/** Within an address, a code is more likely a state or an airport: "Los Angeles, CA", "Frankfurt (FRA)". */
function parseAddressPart(text: string): CountryCode | null {
  const part = text.replace(')', '').trim();
  const isAmbiguousCode = /^[a-z]{2,3}$/i.test(part) && !/^(UK|USA?|UAE)$/i.test(part);
  return isAmbiguousCode ? null : parseCountry(part);
}

function endsWithUsState(cell: string): boolean {
  return US_STATE_NAMES.has(
    cell
      .slice(cell.lastIndexOf(',') + 1)
      .trim()
      .toLowerCase(),
  );
}

/** Returns the countries in a cell such as "FR", "Paris, France", "France (Paris)", "France / Spain" or "Texas". */
export function parseCountries(cell: string): CountryCode[] {
  const country = parseCountry(cell) ?? parseInvertedName(cell);
  if (country) return [country];
  if (endsWithUsState(cell)) return ['US'];

  const listItems = cell.split(/[;/|+>→]/).map(parseCountry);
  if (listItems.every((item) => item !== null)) return [...new Set(listItems)];

  const addressParts = cell.split(/[,(]| [-–—] /).map(parseAddressPart);
  if (addressParts.includes('GE') && addressParts.includes('US')) return ['US'];
  // Only the last part of a comma-separated address is a country: "Lebanon, NH" names none.
  const candidates =
    cell.includes(',') && addressParts.includes(null) ? addressParts.slice(-1) : addressParts;
  return [...new Set(candidates.filter((candidate) => candidate !== null))];
}

export function hasCountry(cell: string): boolean {
  return parseCountries(cell).length > 0;
}
