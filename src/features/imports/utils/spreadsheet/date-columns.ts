import { UserError } from '@/utils/errors';
import { ERROR_MESSAGES } from '../../constants/error-messages';
import type { AskQuestion } from '../../types/import.types';
import type { Column, DateColumns } from '../../types/spreadsheet.types';
import { isDate, isOngoing, isSerialDate, resemblesDate } from './cells';
import { findColumn, HEADINGS, isKnownHeading } from './headings';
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

/** A departure column to the left of `start` ranks last, because it can be the departure from home. */
function findEndColumn(candidates: readonly Column[], start: Column | undefined): Column | undefined {
  const others = candidates.filter((column) => column !== start);
  const laterColumns = others.filter(({ index }) => index > (start?.index ?? -1));
  return (
    findColumn(others, HEADINGS.end) ??
    findColumn(laterColumns, HEADINGS.departure) ??
    findColumn(others, HEADINGS.return) ??
    findColumn(others, HEADINGS.departure)
  );
}

function matchHeadings(columns: readonly Column[]): HeadingMatch {
  // A column of invalid dates remains a candidate, so that its rows are reported instead of read as open-ended.
  const candidates = columns.filter(
    ({ samples }) => samples.some(isDateValue) || samples.every(resemblesDate),
  );
  const returnColumn = findColumn(candidates, HEADINGS.return);
  // Only the end column may be entirely blank.
  const startCandidates = candidates.filter((column) => column.samples.length > 0 && column !== returnColumn);
  const departureColumn = findColumn(startCandidates, HEADINGS.departure);
  const start = findColumn(
    startCandidates.filter((column) => column !== departureColumn),
    HEADINGS.start,
  );
  if (!start && departureColumn && returnColumn) {
    return { start: departureColumn, end: returnColumn, isRoundTrip: true };
  }
  return { start, end: findEndColumn(candidates, start), isRoundTrip: false };
}

/** Identifies the start and end columns by heading, then by content, and asks when that leaves a doubt. */
export async function findDateColumns(
  allColumns: readonly Column[],
  askQuestion: AskQuestion,
): Promise<DateColumns> {
  const columns = allColumns.filter(({ heading }) => !HEADINGS.unrelatedDate.test(heading));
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
    const isAmbiguous = candidates.length > (end ? 1 : 2);
    start = isAmbiguous ? await askColumn(askQuestion, candidates, 'each stay’s first day') : candidates[0];
  }
  if (!start) throw new UserError(ERROR_MESSAGES.noDates);
  if (!end) {
    const candidates = getUnassigned();
    // When the start's heading is understood, an unrecognized heading next to it may mean something other than the end.
    const isAmbiguous = candidates.length > (isKnownHeading(start.heading) ? 0 : 1);
    end = isAmbiguous ? await askColumn(askQuestion, candidates, 'each stay’s last day') : candidates[0];
  }
  return {
    startColumn: start.index,
    endColumn: end?.index,
    hasDateHeadings: match.start !== undefined || match.end !== undefined,
    isRoundTrip: match.isRoundTrip,
    isDepartureFirst: end !== undefined && end.index < start.index && HEADINGS.departure.test(end.heading),
  };
}
