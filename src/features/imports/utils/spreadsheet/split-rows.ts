import { parse } from 'papaparse';
import { UserError } from '@/utils/errors';
import { ERROR_MESSAGES } from '../../constants/error-messages';
import { IMPORT_LIMITS } from '../../constants/limits';
import type { TextRow } from '../../types/spreadsheet.types';
import { isDate } from './cells';

/** In order of precedence. The comma is last because it also occurs inside dates and names. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 60;
/** Longer than any date or country. Truncating bounds the cost of matching patterns against a long note. */
const MAX_CELL_LENGTH = 200;

/** Normalizes whitespace and full-width characters, and removes the ="…" wrapper or leading apostrophe that forces a cell to be text. */
function cleanCell(cell: string): string {
  return cell
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/^=?"(.*)"$/, '$1')
    .replace(/^'/, '');
}

/** Picks the delimiter that isolates the most dates. Papa's own detection is misled by title rows and "Apr 2, 2025". */
function detectDelimiter(text: string): string | undefined {
  const sample = text
    .slice(0, SAMPLE_LENGTH)
    .split('\n')
    .filter((line) => /\d/.test(line))
    .join('\n');
  const dateCounts = DELIMITERS.map((delimiter) => {
    const rows = parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT }).data;
    return rows
      .filter((cells) => cells.length > 1)
      .flat()
      .map(cleanCell)
      .filter(isDate).length;
  });
  return DELIMITERS[dateCounts.indexOf(Math.max(...dateCounts))];
}

/** Splits CSV or TSV text into its non-empty rows. */
export function splitRows(fileText: string): TextRow[] {
  // Papa recognizes an opening quotation mark only directly after the delimiter.
  const text = fileText.replace(/\r\n?/g, '\n').replace(/([,;|]) +"/g, '$1"');
  const rows: TextRow[] = [];
  let lineNumber = 1;
  parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    newline: '\n',
    step({ data, errors }) {
      const lineCount = data.join('').split('\n').length;
      if (errors.length > 0 && lineCount > 1) {
        throw new UserError(
          `Line ${lineNumber} has a quotation mark that isn’t closed, which hides the rows after it.`,
        );
      }
      const cells = data.map(cleanCell);
      if (cells.some((cell) => cell !== '')) rows.push({ lineNumber, cells });
      if (rows.length > IMPORT_LIMITS.spreadsheetRowCount) throw new UserError(ERROR_MESSAGES.tooManyRows);
      lineNumber += lineCount;
    },
  });
  return rows;
}
