import { unparse } from 'papaparse';

export type CsvRow = (string | number)[];

// Papa's own pattern misses a formula that runs over several lines.
const FORMULA = /^[=+\-@\t\r]/;

/**
 * Text that a spreadsheet would run as a formula gets a leading apostrophe. Excel reads accents rightly only
 * after a byte order mark, so a file that has any starts with one.
 */
export function toCsv(rows: CsvRow[]): string {
  const text = `${unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
  return /[\u0080-\uffff]/.test(text) ? `\ufeff${text}` : text;
}
