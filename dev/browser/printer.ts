import type { Printer } from '@/services/printer/printer.types';

/** Browsers have no print-to-file API, so this stand-in assembles the PDF with pdf-lib. */
export const browserPrinter: Printer = {
  async toPdf(html) {
    const { convertHtmlToPdf } = await import('./html-to-pdf');
    return convertHtmlToPdf(html);
  },
};
