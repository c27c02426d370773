/** US Letter, in points. */
export const PAPER = { width: 612, height: 792, margin: 36 };

export interface Printer {
  /** Lays a self-contained HTML document out on `PAPER`, and gives the PDF's bytes. */
  toPdf(html: string): Promise<Uint8Array>;
}
