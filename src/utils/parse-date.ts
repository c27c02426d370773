import { realDay, type Day } from './day';

/** Which part comes first in an all-numeric date. */
export type DateOrder = 'day-first' | 'month-first' | 'year-first';

/** Each month's unaccented name in English, German, French, Spanish, Portuguese, Italian and Dutch. */
const MONTH_SPELLINGS = [
  'january januar janvier enero janeiro gennaio januari',
  'february februar fevrier febrero fevereiro febbraio februari',
  'march marz mrz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maio maggio mei',
  'june juni juin junio junho giugno',
  'july juli juillet julio julho luglio',
  'august aout agosto augustus',
  'september septembre septiembre setembro settembre',
  'october oktober octobre octubre outubro ottobre',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dezembro dicembre',
].map((spellings) => spellings.split(' '));

const IGNORED_WORDS = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(of|de)\b/g;
const MIN_MONTH_PREFIX_LENGTH = 3;
const TWO_DIGIT_YEAR_PIVOT = 70;

function parseYear(token: string): number {
  if (token.length === 4) return Number(token);
  if (token.length !== 2) return NaN;
  return Number(token) + (Number(token) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

/** Accepts a number, or a prefix of exactly one month's name. Returns NaN otherwise. */
function parseMonth(token: string): number {
  if (/^\d/.test(token)) return Number(token);
  if (token.length < MIN_MONTH_PREFIX_LENGTH) return NaN;
  const months = MONTH_SPELLINGS.flatMap((names, index) =>
    names.some((name) => name.startsWith(token)) ? [index + 1] : [],
  );
  return months.length === 1 ? Number(months[0]) : NaN;
}

function tokenizeDate(text: string): string[] {
  const tokens = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/^\s*((?:19|20)\d\d)(\d\d)(\d\d)\s*$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(IGNORED_WORDS, '')
    .match(/\d+|[a-z]+/g);
  return tokens ?? [];
}

/**
 * Parses a date such as 2025-04-23, 20250423, 23.04.2025, 4/23/25, 23 Apr 2025 or April 23rd, 2025.
 * `order` applies only when `text` has no month name and does not start with a four-digit year.
 */
export function parseDate(text: string, order: DateOrder): Day | null {
  const [first, second, third, ...rest] = tokenizeDate(text);
  if (!first || !second || !third || rest.length > 0) return null;
  const isNumeric = /^\d+$/.test(first + second + third);
  const isYearFirst = /^\d{4}$/.test(first) || (isNumeric && order === 'year-first');
  if (isYearFirst) return realDay(parseYear(first), parseMonth(second), Number(third));
  const isMonthFirst = /^[a-z]/.test(first) || (isNumeric && order === 'month-first');
  const [month, date] = isMonthFirst ? [first, second] : [second, first];
  return realDay(parseYear(third), parseMonth(month), Number(date));
}
