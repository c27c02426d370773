import { grayscale, type PDFDocument, type PDFFont, type PDFPage } from 'pdf-lib';
import { PAPER } from '@/services/printer/printer.types';
import type { Filing } from '../../types/filing.types';
import type { TaxTest } from '../../types/tax.types';
import { VISIT_TABLES } from '../form-lines';
import { CELL_PADDING, fitFontSize, FONT_SIZE } from './font-size';

// Dimensions are in points, with the origin at the bottom left of the page.
const COLUMN_WIDTHS: Record<TaxTest, number[]> = {
  presence: [124, 68, 56, 100, 92, 100],
  residence: [135, 135, 135, 135],
};
const LEFT = PAPER.margin;
const WIDTH = PAPER.width - 2 * PAPER.margin;
const TOP = PAPER.height - PAPER.margin;
const TABLE_TOP = TOP - 84;
const NAME_WIDTH = 410;
const ROW_HEIGHT = 16;
const ROWS_PER_SHEET = 36;
const CAPTION_SIZE = 6.5;

function drawRule(page: PDFPage, y: number, thickness: number): void {
  page.drawLine({ start: { x: LEFT, y }, end: { x: LEFT + WIDTH, y }, thickness });
}

function drawRow(page: PDFPage, font: PDFFont, y: number, widths: number[], cells: string[]): void {
  let x = LEFT;
  widths.forEach((width, index) => {
    const text = cells[index];
    if (text) page.drawText(text, { x: x + CELL_PADDING, y: y + 5, size: fitFontSize(font, text, width) });
    x += width;
  });
  drawRule(page, y, 0.4);
}

function drawHeading(page: PDFPage, font: PDFFont, { year, test, answers }: Filing): void {
  const title = `Form 2555 (${year}), line ${VISIT_TABLES[test].line}: continuation sheet`;
  page.drawText(title, { x: LEFT, y: TOP - 14, size: 14 });
  drawRule(page, TOP - 24, 1.2);
  const caption = { y: TOP - 34, size: CAPTION_SIZE };
  page.drawText('Name shown on Form 1040 or 1040-SR', { ...caption, x: LEFT + CELL_PADDING });
  page.drawText('Your social security number', { ...caption, x: LEFT + NAME_WIDTH });
  drawRow(page, font, TOP - 52, [NAME_WIDTH], [answers.filerName]);
}

function drawTable(page: PDFPage, font: PDFFont, test: TaxTest, rows: string[][]): void {
  const header = VISIT_TABLES[test].columns.map((label, index) => `(${'abcdef'[index]}) ${label}`);
  page.drawRectangle({ x: LEFT, y: TABLE_TOP, width: WIDTH, height: ROW_HEIGHT, color: grayscale(0.92) });
  [header, ...rows].forEach((cells, index) =>
    drawRow(page, font, TABLE_TOP - index * ROW_HEIGHT, COLUMN_WIDTHS[test], cells),
  );
}

/** Appends pages for `rows`, the rows of line 14 or 18 that do not fit on the form. */
export function addContinuationSheets(
  pdf: PDFDocument,
  font: PDFFont,
  filing: Filing,
  rows: string[][],
): void {
  const sheetCount = Math.ceil(rows.length / ROWS_PER_SHEET);
  // The IRS requires the SSN on each attachment. The app never stores it, so the sheets share one empty field.
  const ssnField = pdf.getForm().createTextField('continuationSsn');
  const ssnBox = { x: LEFT + NAME_WIDTH, y: TOP - 50, width: WIDTH - NAME_WIDTH, height: 13, borderWidth: 0 };

  for (let sheetNumber = 1; sheetNumber <= sheetCount; sheetNumber += 1) {
    const sheetRows = rows.slice((sheetNumber - 1) * ROWS_PER_SHEET, sheetNumber * ROWS_PER_SHEET);
    const page = pdf.addPage([PAPER.width, PAPER.height]);
    page.setFont(font);
    drawHeading(page, font, filing);
    ssnField.addToPage(page, ssnBox);
    drawTable(page, font, filing.test, sheetRows);
    if (sheetNumber === sheetCount && filing.test === 'presence') {
      const total = `Full days in foreign countries, with the rows on the form: ${filing.period.fullDays}. Column (d) counts only days within the period on line 16.`;
      drawRow(page, font, TABLE_TOP - (sheetRows.length + 1) * ROW_HEIGHT, [WIDTH], [total]);
    }
    page.drawText(`Sheet ${sheetNumber} of ${sheetCount}`, { x: LEFT, y: PAPER.margin, size: FONT_SIZE });
  }
  ssnField.setFontSize(FONT_SIZE);
}
