import { UserError } from '@/utils/errors';
import { ERROR_MESSAGES } from '../../constants/error-messages';
import type { AskQuestion } from '../../types/import.types';
import type { Column, SpreadsheetLayout, TextRow } from '../../types/spreadsheet.types';
import { hasCountry, isBlank, isDate, parseDirection } from './cells';
import { findCountryColumns } from './country-columns';
import { findDateColumns } from './date-columns';
import { findColumn, HEADINGS, isKnownHeading, normalizeHeading } from './headings';

const SAMPLE_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 100;

const hasDate = ({ cells }: TextRow): boolean => cells.some(isDate);
/** Two-letter cells count as labels, because headings such as "Do" and "Al" are also country codes. */
const hasOnlyLabels = ({ cells }: TextRow): boolean =>
  !cells.some((cell) => /\d/.test(cell) || (cell.length > 2 && hasCountry(cell)));

/**
 * Returns the index of the row with the most known headings, or -1. A title row may contain dates, so the search
 * ends only at a row with both a date and a country, or once half of the dated rows have been passed.
 */
function findHeaderIndex(rows: readonly TextRow[]): number {
  const datedRowCount = rows.filter(hasDate).length;
  let passedDatedRowCount = 0;
  let best = { index: -1, headingCount: -1 };
  for (const [index, row] of rows.entries()) {
    if (hasDate(row)) {
      passedDatedRowCount += 1;
      if (row.cells.some(hasCountry) || passedDatedRowCount * 2 > datedRowCount) break;
    } else if (row.cells.filter(Boolean).length > 1) {
      const headingCount = row.cells.filter(isKnownHeading).length;
      const mayBeHeader = headingCount > 0 || (passedDatedRowCount === 0 && hasOnlyLabels(row));
      if (mayBeHeader && headingCount > best.headingCount) best = { index, headingCount };
    }
  }
  return best.index;
}

function sampleColumns(header: readonly string[], rows: readonly TextRow[]): Column[] {
  const columnCount = Math.max(header.length, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => ({
    index,
    label: header[index] || `Column ${index + 1}`,
    heading: normalizeHeading(header[index] ?? ''),
    samples: rows.map(({ cells }) => cells[index] ?? '').filter((cell) => !isBlank(cell)),
  }));
}

function isDirectionColumn({ samples }: Column, sampleRowCount: number): boolean {
  const directions = samples.map(parseDirection).filter((direction) => direction !== null);
  return directions.includes('exit') && directions.length * 2 > sampleRowCount;
}

/** Assigns a role to each relevant column, from the header and from the first rows' contents. */
export async function detectLayout(
  allRows: readonly TextRow[],
  askQuestion: AskQuestion,
): Promise<SpreadsheetLayout> {
  const headerIndex = findHeaderIndex(allRows.slice(0, SAMPLE_ROW_COUNT));
  const header = allRows[headerIndex]?.cells ?? [];
  const rows = allRows.slice(headerIndex + 1);
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT).filter(hasDate);
  if (sampleRows.length === 0) throw new UserError(ERROR_MESSAGES.noDates);

  const columns = sampleColumns(header, sampleRows);
  return {
    header,
    rows,
    ...(await findCountryColumns(columns, sampleRows.length, askQuestion)),
    ...(await findDateColumns(columns, askQuestion)),
    directionColumn: columns.find((column) => isDirectionColumn(column, sampleRows.length))?.index,
    dayCountColumn: findColumn(columns, HEADINGS.dayCount)?.index,
    nightCountColumn: findColumn(columns, HEADINGS.nightCount)?.index,
  };
}
