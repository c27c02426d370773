import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import type {
  ParsedRow,
  RowRange,
  SpreadsheetContext,
  SpreadsheetLayout,
  ValidRow,
} from '../../types/spreadsheet.types';
import { askBlankEndMeaning, askRowMeaning, type BlankEndMeaning } from './questions';
import { hasEndDate } from './reversed-dates';

type DatedRow = ParsedRow & { start: Day };

/** A file with one date per row is a daily log when fewer than this fraction of its rows skip a date. */
const MAX_DAILY_GAP_FRACTION = 0.1;

const isValidRow = (row: ParsedRow): row is ValidRow => row.isValid;

function toRange({ lineNumber, countries, statedDayCount, start }: ValidRow, end: Day): RowRange {
  return { lineNumber, countries, statedDayCount, start, end };
}

function toOpenRange(row: ValidRow, today: Day): RowRange {
  const openEnd = row.end === 'ongoing' ? 'ongoing' : 'blank';
  return { ...toRange(row, Math.max(today, row.start)), statedDayCount: null, openEnd };
}

function toSingleDayRange(lineNumber: number, countries: CountryCode[], day: Day): RowRange {
  return { lineNumber, countries, statedDayCount: null, start: day, end: day };
}

/** Sorts oldest first. Rows of one date keep their order, which is reversed for a file that is sorted newest first. */
function sortRows(rows: readonly ParsedRow[]): DatedRow[] {
  const datedRows = rows.filter((row): row is DatedRow => row.start !== null);
  if ((datedRows[0]?.start ?? 0) > (datedRows.at(-1)?.start ?? 0)) datedRows.reverse();
  return datedRows.sort((a, b) => a.start - b.start);
}

function deriveEndFromDayCount(row: DatedRow): DatedRow {
  return row.isValid && row.statedDayCount ? { ...row, end: row.start + row.statedDayCount - 1 } : row;
}

/** One row per stay. A blank end means ongoing for the latest stay, and is ambiguous for any earlier one. */
async function resolveStays(
  rows: readonly DatedRow[],
  { askQuestion, today }: SpreadsheetContext,
): Promise<RowRange[]> {
  const starts = [...new Set(rows.map((row) => row.start))].filter((start) => start <= today);
  const nextStarts = new Map(starts.map((start, index) => [start, starts[index + 1]]));
  const ranges: RowRange[] = [];
  let meaning: BlankEndMeaning | undefined;
  for (const row of rows.filter(isValidRow)) {
    const nextStart = nextStarts.get(row.start);
    if (typeof row.end === 'number') {
      ranges.push(toRange(row, row.end));
    } else if (row.end === 'ongoing' || nextStart === undefined) {
      ranges.push(toOpenRange(row, today));
    } else {
      meaning ??= await askBlankEndMeaning(askQuestion, row.lineNumber, nextStart);
      const endsByMeaning = { 'next-start': nextStart, 'same-day': row.start, today };
      ranges.push(toRange(row, endsByMeaning[meaning]));
    }
  }
  return ranges;
}

/** In a list of journeys, `start` holds the arrival date and `end` the departure date. */
function getDepartureDay(row: DatedRow): Day {
  return hasEndDate(row) ? row.end : row.start;
}

/** One row per border crossing. Each arrival lasts until the next crossing, including an invalid one. */
function resolveCrossings(rows: readonly DatedRow[], today: Day): RowRange[] {
  const ranges: RowRange[] = [];
  for (const [index, row] of rows.entries()) {
    if (!row.isValid) continue;
    const previous = rows[index - 1];
    const next = rows[index + 1];
    // A country that is left without a recorded arrival is known only for the day of departure.
    const enteredCountries = previous?.isValid && !previous.isExit ? previous.countries : [];
    const exitedCountries = row.isExit ? row.countries : row.originCountries;
    const unmatchedCountries = exitedCountries.filter((country) => !enteredCountries.includes(country));
    if (unmatchedCountries.length > 0)
      ranges.push(toSingleDayRange(row.lineNumber, unmatchedCountries, getDepartureDay(row)));
    if (!row.isExit) ranges.push(next ? toRange(row, getDepartureDay(next)) : toOpenRange(row, today));
  }
  return ranges;
}

/** One row per day. Consecutive days in one country merge into one range. */
function resolveDailyRows(rows: readonly ValidRow[]): RowRange[] {
  const ranges: RowRange[] = [];
  const latestRanges = new Map<CountryCode, RowRange>();
  for (const { lineNumber, countries, start: day } of rows) {
    for (const country of countries) {
      const latestRange = latestRanges.get(country);
      if (latestRange && latestRange.end >= day - 1) {
        latestRange.end = day;
      } else {
        const range = toSingleDayRange(lineNumber, [country], day);
        ranges.push(range);
        latestRanges.set(country, range);
      }
    }
  }
  return ranges;
}

function isDailyLog(rows: readonly DatedRow[]): boolean {
  const gapCount = rows.filter((row, index) => row.start - (rows[index - 1] ?? row).start > 1).length;
  return rows.length > 1 && gapCount < rows.length * MAX_DAILY_GAP_FRACTION;
}

/** Converts rows to date ranges, according to whether each row is a stay, a border crossing or a single day. */
export async function resolveRanges(
  layout: SpreadsheetLayout,
  parsedRows: readonly ParsedRow[],
  context: SpreadsheetContext,
): Promise<RowRange[]> {
  const { today } = context;
  const rows = sortRows(parsedRows);
  const validRows = rows.filter(isValidRow);
  if (validRows.length === 0) return [];

  const hasOrigin = layout.originColumn !== undefined;
  if (layout.endColumn !== undefined) {
    const isJourneyList = hasOrigin && validRows.filter(hasEndDate).every(({ start, end }) => end <= start);
    return isJourneyList ? resolveCrossings(rows, today) : resolveStays(rows, context);
  }
  if (hasOrigin || layout.directionColumn !== undefined) return resolveCrossings(rows, today);
  if (validRows.some((row) => row.statedDayCount) && (layout.hasDateHeadings || !isDailyLog(rows))) {
    return resolveStays(rows.map(deriveEndFromDayCount), context);
  }
  const meaning = isDailyLog(rows) ? 'day' : await askRowMeaning(context.askQuestion);
  return meaning === 'day' ? resolveDailyRows(validRows) : resolveCrossings(rows, today);
}
