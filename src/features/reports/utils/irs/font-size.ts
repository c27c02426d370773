import type { PDFFont } from 'pdf-lib';

/** The font size of the form's own fields, in points. */
export const FONT_SIZE = 8;
export const CELL_PADDING = 3;

/** Returns the largest font size, up to `FONT_SIZE`, at which `text` fits `boxWidth` on one line. */
export function fitFontSize(font: PDFFont, text: string, boxWidth: number): number {
  const exactFit = (boxWidth - 2 * CELL_PADDING) / font.widthOfTextAtSize(text, 1);
  return Math.min(FONT_SIZE, Math.floor(exactFit * 10) / 10);
}
