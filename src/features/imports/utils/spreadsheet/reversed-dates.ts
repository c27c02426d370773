import type { Day } from '@/utils/day';
import type { ParsedRow, SpreadsheetLayout, ValidRow } from '../../types/spreadsheet.types';

export function hasEndDate(row: ParsedRow): row is ValidRow & { end: Day } {
  return row.isValid && typeof row.end === 'number';
}

/**
 * Whether most rows end before they start in a layout that allows the opposite reading: one without date
 * headings, or "Departure, Arrival", which then means leaving home and arriving back.
 */
export function hasReversedDates(layout: SpreadsheetLayout, rows: readonly ParsedRow[]): boolean {
  const mayBeRoundTrip = layout.isDepartureFirst && layout.originColumn === undefined;
  if (layout.hasDateHeadings && !mayBeRoundTrip) return false;
  const datedRows = rows.filter(hasEndDate);
  const reversedCount = datedRows.filter(({ start, end }) => end < start).length;
  return reversedCount > datedRows.filter(({ start, end }) => end > start).length;
}

export function swapDates(row: ParsedRow): ParsedRow {
  return hasEndDate(row) ? { ...row, start: row.end, end: row.start } : row;
}
