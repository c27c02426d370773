import { realDay, type Day } from './day';
import { MONTH_NAMES } from './format';

/** Which of day and month comes first in a date written in numbers alone. */
export type DateOrder = 'day-first' | 'month-first';

const FILLER = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b/g;
const TWO_DIGIT_YEAR_PIVOT = 70;

function fullYear(token: string): number {
  if (token.length === 4) return Number(token);
  if (token.length !== 2) return NaN;
  return Number(token) + (Number(token) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

function monthNumber(token: string): number {
  if (/^\d/.test(token)) return Number(token);
  return token.length < 3 ? NaN : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(token)) + 1;
}

/**
 * Reads a date as people write it: 2025-04-23, 23.04.2025, 4/23/25, 23 Apr 2025, April 23rd, 2025.
 * `order` decides only when the text has no month name and does not start with its year.
 */
export function parseDate(text: string, order: DateOrder): Day | null {
  const tokens = text
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(FILLER, '')
    .match(/\d+|[a-z]+/g);
  const [first, second, third] = tokens ?? [];
  if (!first || !second || !third || tokens?.length !== 3) return null;
  if (/^\d{4}$/.test(first)) return realDay(Number(first), monthNumber(second), Number(third));
  const monthLeads = /^[a-z]/.test(first) || (/^\d/.test(second) && order === 'month-first');
  const [month, date] = monthLeads ? [first, second] : [second, first];
  return realDay(fullYear(third), monthNumber(month), Number(date));
}
