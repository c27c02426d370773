import type { StayDraft } from '@/features/stays/services/stay.service';
import { rangeLength, sumRangeLengths, type Day } from '@/utils/day';
import { UserError } from '@/utils/errors';
import { formatDay, formatRange, plural } from '@/utils/format';
import { ERROR_MESSAGES } from '../../constants/error-messages';
import { IMPORT_LIMITS } from '../../constants/limits';
import type { Diagnostic } from '../../types/import.types';
import type {
  InvalidRow,
  ParsedSpreadsheet,
  RowRange,
  SpreadsheetContext,
} from '../../types/spreadsheet.types';
import { detectLayout } from './detect-layout';
import { parseRows } from './parse-rows';
import { resolveRanges } from './resolve-ranges';
import { hasReversedDates, swapDates } from './reversed-dates';
import { splitRows } from './split-rows';

type LineMessage = Pick<InvalidRow, 'lineNumber' | 'message'>;

function getRangeError({ start, end, countries }: RowRange, today: Day): string | null {
  if (end < start) return `The last day, ${formatDay(end)}, is before the first, ${formatDay(start)}.`;
  if (start > today) return `${formatDay(start)} is in the future.`;
  if (countries.length > 1 && end > start) return 'It names several countries. Give each a row of its own.';
  return null;
}

function getRangeWarning(range: RowRange, today: Day): string | null {
  const { end, openEnd, statedDayCount } = range;
  if (openEnd === 'blank') return 'It has no last day, so it runs through today.';
  if (end > today) return `It ends on ${formatDay(end)}, so only the days through today are added.`;
  if (statedDayCount === null || statedDayCount === rangeLength(range)) return null;
  return `The file says ${plural(statedDayCount, 'day')}, but ${formatRange(range)} is ${plural(rangeLength(range), 'day')} with both ends counted.`;
}

function toDiagnostics(messages: LineMessage[]): Diagnostic[] {
  return messages
    .sort((a, b) => a.lineNumber - b.lineNumber)
    .map(({ lineNumber, message }) => ({ subject: `Line ${lineNumber}`, message }));
}

/** Parses a CSV or TSV of stays, border crossings or days. Throws a `UserError` when the whole file is unusable. */
export async function readSpreadsheet(text: string, context: SpreadsheetContext): Promise<ParsedSpreadsheet> {
  const { today } = context;
  const layout = await detectLayout(splitRows(text), context.askQuestion);
  const parsedRows = await parseRows(layout, context);
  const isReversed = hasReversedDates(layout, parsedRows);
  const rows = isReversed ? parsedRows.map(swapDates) : parsedRows;
  const isRoundTrip = layout.isRoundTrip || (isReversed && layout.isDepartureFirst);
  const skipped: LineMessage[] = rows.filter((row) => !row.isValid);
  const warnings: LineMessage[] = [];
  const stays: StayDraft[] = [];
  const homeTravelDays: Day[] = [];

  for (const range of await resolveRanges(layout, rows, context)) {
    const { lineNumber, start, end, countries, openEnd } = range;
    const error = getRangeError(range, today);
    if (error) {
      skipped.push({ lineNumber, message: error });
      continue;
    }
    const warning = getRangeWarning(range, today);
    if (warning) warnings.push({ lineNumber, message: warning });
    for (const country of countries) stays.push({ country, start, end: Math.min(end, today) });
    if (isRoundTrip) homeTravelDays.push(...(openEnd ? [start] : [start, end]));
  }

  const dayCount = sumRangeLengths(stays);
  if (dayCount > IMPORT_LIMITS.spreadsheetDayCount) throw new UserError(ERROR_MESSAGES.tooManyDays);
  stays.sort((a, b) => a.start - b.start || a.end - b.end);
  return { stays, homeTravelDays, skipped: toDiagnostics(skipped), warnings: toDiagnostics(warnings) };
}
