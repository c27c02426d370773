export const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

export const IMPORT_LIMITS = {
  fileBytes: 2 * GIGABYTE,
  /** Bytes that a streamed file may run without completing an entry, which bounds the parser's buffer. */
  entryBytes: 16 * MEGABYTE,
  nestingDepth: 64,
  /** Counted after thinning, which keeps about one point an hour. */
  pointCount: 500_000,
  spreadsheetBytes: 10 * MEGABYTE,
  spreadsheetRowCount: 50_000,
  /** The summed length of a spreadsheet's stays. */
  spreadsheetDayCount: 100_000,
};
