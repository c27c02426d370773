import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { formatLongDay } from '@/utils/format';
import type { DateOrder } from '@/utils/parse-date';
import type { AskQuestion, Choice } from '../../types/import.types';
import type { Column } from '../../types/spreadsheet.types';
import { parseDateCell } from './cells';

/** The cell that a question quotes. */
export interface CellReference {
  lineNumber: number;
  cell: string;
}

export type BlankEndMeaning = 'next-start' | 'same-day' | 'today';

const DATE_ORDER_TITLES: Record<DateOrder, string> = {
  'month-first': 'Month first',
  'day-first': 'Day first',
  'year-first': 'Year first',
};

async function askSingleChoice<Value extends string>(
  askQuestion: AskQuestion,
  title: string,
  detail: string,
  choices: Choice<Value>[],
): Promise<Value> {
  const [value] = await askQuestion({ kind: 'single', title, detail, choices });
  return value as Value;
}

export async function askColumn(
  askQuestion: AskQuestion,
  columns: readonly Column[],
  role: string,
): Promise<Column | undefined> {
  const selectedIndex = await askSingleChoice(
    askQuestion,
    `Which column holds ${role}?`,
    'The headings of this spreadsheet don’t make it clear.',
    [
      ...columns.map(({ index, label, samples }) => ({
        value: String(index),
        title: label,
        detail: samples[0],
      })),
      { value: 'none', title: 'There is no such column' },
    ],
  );
  return columns.find(({ index }) => String(index) === selectedIndex);
}

export function askDateOrder(
  askQuestion: AskQuestion,
  { lineNumber, cell }: CellReference,
  orders: readonly DateOrder[],
  reason: 'ambiguous' | 'mixed',
): Promise<DateOrder> {
  const describeResult = (order: DateOrder): string => {
    const day = parseDateCell(cell, order);
    return day === null ? `Line ${lineNumber} is left out` : formatLongDay(day);
  };
  const explanation =
    reason === 'mixed' ? 'this file has dates written both ways' : 'no date in this file settles it';
  return askSingleChoice(
    askQuestion,
    orders.includes('year-first')
      ? 'Which part of the date comes first?'
      : 'Does the day or the month come first?',
    `Line ${lineNumber} has “${cell}”, and ${explanation}.`,
    orders.map((order) => ({ value: order, title: DATE_ORDER_TITLES[order], detail: describeResult(order) })),
  );
}

export function askCountry(askQuestion: AskQuestion): Promise<CountryCode[]> {
  return askQuestion({
    kind: 'country',
    title: 'Which country are these stays in?',
    detail:
      'This spreadsheet names no country, so every row gets the one you choose. If they differ, add a Country column.',
  });
}

export function askGeorgiaMeaning(
  askQuestion: AskQuestion,
  { lineNumber, cell }: CellReference,
): Promise<CountryCode> {
  return askSingleChoice(
    askQuestion,
    'Is Georgia the country or the US state?',
    `Line ${lineNumber} has “${cell}”.`,
    [
      { value: 'GE', title: 'The country', detail: 'Its capital is Tbilisi' },
      { value: 'US', title: 'The US state', detail: 'These are days in the United States' },
    ],
  );
}

export function askRowMeaning(askQuestion: AskQuestion): Promise<'arrival' | 'day'> {
  return askSingleChoice(
    askQuestion,
    'Is each row one day or an arrival?',
    'This spreadsheet has one date in each row.',
    [
      {
        value: 'arrival',
        title: 'An arrival',
        detail: 'You stayed until the next row’s date, and are still in the last country',
      },
      { value: 'day', title: 'One day', detail: 'Dates between the rows stay empty' },
    ],
  );
}

export function askBlankEndMeaning(
  askQuestion: AskQuestion,
  lineNumber: number,
  nextStart: Day,
): Promise<BlankEndMeaning> {
  return askSingleChoice(
    askQuestion,
    'When did stays with no last day end?',
    `Line ${lineNumber} has no last day, but later stays follow it.`,
    [
      {
        value: 'next-start',
        title: 'When the next stay began',
        detail: `${formatLongDay(nextStart)} for line ${lineNumber}`,
      },
      { value: 'same-day', title: 'On the day they began', detail: 'They were day trips' },
      {
        value: 'today',
        title: 'They haven’t ended',
        detail: 'They run through today, beside the later stays',
      },
    ],
  );
}
