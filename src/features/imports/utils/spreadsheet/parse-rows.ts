import type { CountryCode } from '@/utils/countries';
import { UserError } from '@/utils/errors';
import type { DateOrder } from '@/utils/parse-date';
import { ERROR_MESSAGES } from '../../constants/error-messages';
import type { AskQuestion } from '../../types/import.types';
import type {
  InvalidRow,
  ParsedRow,
  SpreadsheetContext,
  SpreadsheetLayout,
  TextRow,
  ValidRow,
} from '../../types/spreadsheet.types';
import {
  hasCountry,
  isBlank,
  isDate,
  isOngoing,
  parseCountries,
  parseDateCell,
  parseDirection,
} from './cells';
import { detectDateOrder } from './date-order';
import { askCountry, askGeorgiaMeaning } from './questions';

type ResolveCountries = (row: TextRow, column: number | undefined) => Promise<CountryCode[]>;

const MAX_QUOTE_LENGTH = 40;
/** The header of the app's own trip export, in which "Georgia" is always the country. */
const TRIP_EXPORT_HEADER = 'country,start,end,days';
const REPLACEMENT_CHARACTER = '\ufffd';

function getCell({ cells }: TextRow, column: number | undefined): string {
  return column === undefined ? '' : (cells[column] ?? '');
}

function quoteCell(cell: string): string {
  return `“${cell.length > MAX_QUOTE_LENGTH ? `${cell.slice(0, MAX_QUOTE_LENGTH)}…` : cell}”`;
}

function describeInvalidCountry(cell: string): string {
  return isBlank(cell) ? 'The country is missing.' : `${quoteCell(cell)} isn’t a country that Daymark knows.`;
}

/** Whether `row` is a section title, a repeated header, a total or an unused template row. These are not reported. */
function isNonDataRow(row: TextRow, layout: SpreadsheetLayout): boolean {
  if (row.cells.join() === layout.header.join()) return true;
  if (row.cells.some(isDate)) return false;
  if (row.cells.some((cell) => /^((sub|grand )?totals?|sum)\b/i.test(cell))) return true;
  if (hasCountry(getCell(row, layout.countryColumn))) return false;
  // Three numbers in one cell suggest a data row that was written with another delimiter.
  if (row.cells.some((cell) => /\d\D+\d+\D+\d/.test(cell))) return false;
  const requiredCells = [layout.countryColumn, layout.startColumn, layout.endColumn].map((column) =>
    getCell(row, column),
  );
  return requiredCells.every(isBlank) || row.cells.filter(Boolean).length === 1;
}

/** Caches the result per distinct cell, so that each spelling of "Georgia" prompts only once. */
function createCountryResolver({ header }: SpreadsheetLayout, askQuestion: AskQuestion): ResolveCountries {
  const isTripExport = header.filter(Boolean).join() === TRIP_EXPORT_HEADER;
  const cache = new Map<string, CountryCode[]>();
  return async (row, column) => {
    const cell = getCell(row, column);
    const key = cell.toLowerCase();
    const cached = cache.get(key);
    if (cached) return cached;

    let countries = parseCountries(cell);
    if (countries.length === 0 && cell.includes(REPLACEMENT_CHARACTER))
      throw new UserError(ERROR_MESSAGES.notText);
    const mayBeUsState = key.includes('georgia') && !/tbilisi|batumi|country|republic/.test(key);
    if (countries.includes('GE') && mayBeUsState && !isTripExport) {
      const answer = await askGeorgiaMeaning(askQuestion, { lineNumber: row.lineNumber, cell });
      countries = countries.map((country) => (country === 'GE' ? answer : country));
    }
    cache.set(key, countries);
    return countries;
  };
}

function parseEndCell(cell: string, order: DateOrder): ValidRow['end'] | null {
  if (isBlank(cell)) return 'blank';
  return isOngoing(cell) ? 'ongoing' : parseDateCell(cell, order);
}

/** Accepts "22", "22.0" and "22 days". A number of nights is converted to days. */
function parseDayCount(row: TextRow, { dayCountColumn, nightCountColumn }: SpreadsheetLayout): number | null {
  const match = /^(\d+)([.,]0{1,2})?( ?(d|days?|nights?))?$/i.exec(
    getCell(row, dayCountColumn ?? nightCountColumn),
  );
  if (!match) return null;
  const isNightCount = dayCountColumn === undefined || /night/i.test(match[0]);
  return Number(match[1]) + (isNightCount ? 1 : 0);
}

/** Parses the cells of each data row, asking about the date order and countries where they are ambiguous. */
export async function parseRows(
  layout: SpreadsheetLayout,
  context: SpreadsheetContext,
): Promise<ParsedRow[]> {
  const order = await detectDateOrder(layout, context);
  const defaultCountries =
    layout.countryColumn === undefined ? await askCountry(context.askQuestion) : undefined;
  const resolveCountries = createCountryResolver(layout, context.askQuestion);

  async function parseRow(row: TextRow): Promise<ParsedRow> {
    const { lineNumber } = row;
    const startCell = getCell(row, layout.startColumn);
    const endCell = getCell(row, layout.endColumn);
    const start = parseDateCell(startCell, order);
    const end = parseEndCell(endCell, order);
    const rejectRow = (message: string): InvalidRow => ({ isValid: false, lineNumber, message, start });

    if (isBlank(startCell)) return rejectRow('The first day is missing.');
    if (start === null) return rejectRow(`${quoteCell(startCell)} isn’t a date.`);
    if (end === null) return rejectRow(`${quoteCell(endCell)} isn’t a date.`);
    const countries = defaultCountries ?? (await resolveCountries(row, layout.countryColumn));
    if (countries.length === 0) return rejectRow(describeInvalidCountry(getCell(row, layout.countryColumn)));
    const originCell = getCell(row, layout.originColumn);
    const originCountries = await resolveCountries(row, layout.originColumn);
    const isCrossing = layout.endColumn === undefined && !isBlank(originCell);
    if (isCrossing && originCountries.length === 0) return rejectRow(describeInvalidCountry(originCell));
    return {
      isValid: true,
      lineNumber,
      countries,
      originCountries,
      start,
      end,
      isExit: parseDirection(getCell(row, layout.directionColumn)) === 'exit',
      statedDayCount: parseDayCount(row, layout),
    };
  }

  const parsedRows: ParsedRow[] = [];
  for (const [index, row] of layout.rows.entries()) {
    const parsedRow = await parseRow(row);
    if (parsedRow.isValid || !isNonDataRow(row, layout)) parsedRows.push(parsedRow);
    await context.yieldControl(index / layout.rows.length);
  }
  return parsedRows;
}
