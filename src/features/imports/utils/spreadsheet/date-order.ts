import type { Day } from '@/utils/day';
import type { DateOrder } from '@/utils/parse-date';
import type { SpreadsheetContext, SpreadsheetLayout } from '../../types/spreadsheet.types';
import { DATE_ORDERS, parseDateCell } from './cells';
import { askDateOrder, type CellReference } from './questions';

/** A cell whose date depends on the order. A value in `days` is null when that order gives no valid date. */
interface OrderDependentCell extends CellReference {
  days: Record<DateOrder, Day | null>;
}

const YEAR_LAST_ORDERS: readonly DateOrder[] = ['month-first', 'day-first'];
const YEAR_DAYS = 365;
const RECENT_DAYS = 10 * YEAR_DAYS;

async function findOrderDependentCells(
  { rows, startColumn, endColumn }: SpreadsheetLayout,
  { yieldControl }: SpreadsheetContext,
): Promise<OrderDependentCell[]> {
  const results: OrderDependentCell[] = [];
  for (const { lineNumber, cells } of rows) {
    for (const cell of cells.filter((_, index) => index === startColumn || index === endColumn)) {
      const days = {
        'month-first': parseDateCell(cell, 'month-first'),
        'day-first': parseDateCell(cell, 'day-first'),
        'year-first': parseDateCell(cell, 'year-first'),
      };
      if (new Set(Object.values(days)).size > 1) results.push({ lineNumber, cell, days });
    }
    await yieldControl(0);
  }
  return results;
}

/** Counts the cells that `order` makes invalid, or puts a year or more from the previous cell. */
function countAnomalies(cells: readonly OrderDependentCell[], order: DateOrder): number {
  const days = cells.map((cell) => cell.days[order]);
  return days.filter((day, index) => day === null || Math.abs(day - (days[index - 1] ?? day)) >= YEAR_DAYS)
    .length;
}

/**
 * "25-04-23" is valid with the year at either end, but the wrong reading scatters a file's dates over decades.
 * Year-first is ruled out only by an order that gives both fewer anomalies and a recent date.
 */
function isYearClearlyLast(cells: readonly OrderDependentCell[], today: Day): boolean {
  const yearFirstAnomalyCount = countAnomalies(cells, 'year-first');
  const isRecent = (day: Day | null): boolean => day !== null && day <= today && day > today - RECENT_DAYS;
  return YEAR_LAST_ORDERS.some(
    (order) =>
      countAnomalies(cells, order) < yearFirstAnomalyCount && cells.some(({ days }) => isRecent(days[order])),
  );
}

/** Decides one order for the whole file: the one that its dates require, or else the one that the user selects. */
export async function detectDateOrder(
  layout: SpreadsheetLayout,
  context: SpreadsheetContext,
): Promise<DateOrder> {
  const { askQuestion, today } = context;
  const cells = await findOrderDependentCells(layout, context);

  const yearFirstCell = cells.find(
    ({ days }) => days['year-first'] !== null && days['year-first'] !== days['day-first'],
  );
  if (yearFirstCell && !isYearClearlyLast(cells, today)) {
    const orders = DATE_ORDERS.filter((order) => cells.some(({ days }) => days[order] !== null));
    return orders.length === 1 ? 'year-first' : askDateOrder(askQuestion, yearFirstCell, orders, 'ambiguous');
  }

  const yearLastCells = cells.filter(({ days }) => days['day-first'] !== days['month-first']);
  const dayFirstCell = yearLastCells.find(({ days }) => days['month-first'] === null);
  const monthFirstCell = yearLastCells.find(({ days }) => days['day-first'] === null);
  const ambiguousCell = yearLastCells.find(({ days }) =>
    YEAR_LAST_ORDERS.every((order) => days[order] !== null),
  );
  if (dayFirstCell && monthFirstCell)
    return askDateOrder(askQuestion, ambiguousCell ?? dayFirstCell, YEAR_LAST_ORDERS, 'mixed');
  if (dayFirstCell) return 'day-first';
  if (ambiguousCell && !monthFirstCell)
    return askDateOrder(askQuestion, ambiguousCell, YEAR_LAST_ORDERS, 'ambiguous');
  return 'month-first';
}
