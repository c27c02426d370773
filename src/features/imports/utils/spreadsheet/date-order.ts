import type { DateOrder } from '@/utils/parse-date';
import type { SpreadsheetContext, SpreadsheetLayout } from '../../types/spreadsheet.types';
import { parseDateCell } from './cells';
import { askDateOrder, type CellReference } from './questions';

/** Decides one order for the whole file: the one that some date requires, or else the one that the user selects. */
export async function detectDateOrder(
  { rows, startColumn, endColumn }: SpreadsheetLayout,
  { askQuestion, yieldControl }: SpreadsheetContext,
): Promise<DateOrder> {
  let dayFirstCell: CellReference | undefined;
  let monthFirstCell: CellReference | undefined;
  let ambiguousCell: CellReference | undefined;
  for (const { lineNumber, cells } of rows) {
    for (const cell of cells.filter((_, index) => index === startColumn || index === endColumn)) {
      const dayFirst = parseDateCell(cell, 'day-first');
      const monthFirst = parseDateCell(cell, 'month-first');
      if (dayFirst === monthFirst) continue;
      if (monthFirst === null) dayFirstCell ??= { lineNumber, cell };
      else if (dayFirst === null) monthFirstCell ??= { lineNumber, cell };
      else ambiguousCell ??= { lineNumber, cell };
    }
    await yieldControl(0);
  }
  if (dayFirstCell && monthFirstCell)
    return askDateOrder(askQuestion, ambiguousCell ?? dayFirstCell, 'mixed');
  if (dayFirstCell) return 'day-first';
  if (ambiguousCell && !monthFirstCell) return askDateOrder(askQuestion, ambiguousCell, 'ambiguous');
  return 'month-first';
}
