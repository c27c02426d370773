import type { Printer } from '@/services/printer/printer.types';

/** A page cannot ask the browser for a PDF's bytes, so this keeps the document as the HTML that a phone prints. */
export const browserPrinter: Printer = {
  toPdf: async (html) => new TextEncoder().encode(html),
};
