import { UserError } from '@/utils/errors';
import { ERROR_MESSAGES } from '../../constants/error-messages';
import type { AskQuestion } from '../../types/import.types';
import type { Column, DateColumns } from '../../types/spreadsheet.types';
import { isDate, isOngoing, isSerialDate, resemblesDate } from './cells';
import { findColumn, HEADINGS } from './headings';
import { askColumn } from './questions';

interface HeadingMatch {
  start?: Column;
  end?: Column;
  isRoundTrip: boolean;
}

const isDateValue = (cell: string): boolean => isDate(cell) || isOngoing(cell);
const hasFormattedDate = ({ samples }: Column): boolean =>
  samples.some((cell) => isDateValue(cell) && !isSerialDate(cell));

function isMostlyDates({ samples }: Column): boolean {
  return samples.length > 0 && samples.filter(isDateValue).length * 2 >= samples.length;
}

function matchHeadings(columns: readonly Column[]): HeadingMatch {
  // A column of invalid dates remains a candidate, so that its rows are reported instead of read as open-ended.
  const candidates = columns.filter(
    ({ samples }) => samples.some(isDateValue) || samples.every(resemblesDate),
  );
  // Only the end column may be entirely blank.
  const startCandidates = candidates.filter(({ samples }) => samples.length > 0);
  const departureColumn = findColumn(startCandidates, HEADINGS.departure);
  const returnColumn = findColumn(candidates, HEADINGS.return);
  if (departureColumn && returnColumn && departureColumn !== returnColumn) {
    return { start: departureColumn, end: returnColumn, isRoundTrip: true };
  }
  const start = findColumn(startCandidates, HEADINGS.start);
  const others = candidates.filter((column) => column !== start);
  const end =
    findColumn(others, HEADINGS.end) ??
    findColumn(others, HEADINGS.return) ??
    findColumn(others, HEADINGS.departure);
  return { start, end, isRoundTrip: false };
}

/** Identifies the start and end columns by heading, then by content, and asks when several columns qualify. */
export async function findDateColumns(
  columns: readonly Column[],
  askQuestion: AskQuestion,
): Promise<DateColumns> {
  const match = matchHeadings(columns);
  const dateColumns = columns.filter(isMostlyDates);
  // Next to formatted dates, five-digit numbers are amounts and not serial dates.
  const plausibleColumns = dateColumns.some(hasFormattedDate)
    ? dateColumns.filter(hasFormattedDate)
    : dateColumns;

  let { start, end } = match;
  const getUnassigned = (): Column[] =>
    plausibleColumns.filter((column) => column !== start && column !== end);
  if (!start) {
    const candidates = getUnassigned();
    const missingCount = end ? 1 : 2;
    start =
      candidates.length > missingCount
        ? await askColumn(askQuestion, candidates, 'each stay’s first day')
        : candidates[0];
  }
  if (!end) {
    const candidates = getUnassigned();
    end =
      candidates.length > 1
        ? await askColumn(askQuestion, candidates, 'each stay’s last day')
        : candidates[0];
  }
  if (!start) throw new UserError(ERROR_MESSAGES.noDates);
  return {
    startColumn: start.index,
    endColumn: end?.index,
    hasDateHeadings: match.start !== undefined || match.end !== undefined,
    isRoundTrip: match.isRoundTrip,
  };
}
