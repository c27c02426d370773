/** Gives the HTML itself as the PDF's bytes, so that a test can read what would be printed. */
export function fakePrinter() {
  return { toPdf: async (html) => new TextEncoder().encode(html) };
}
