import type { StayDraft } from '@/features/stays/services/stay.service';
import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';
import type { AskQuestion, Diagnostics, ParsedImport, YieldControl } from './import.types';

export interface SpreadsheetContext {
  today: Day;
  askQuestion: AskQuestion;
  yieldControl: YieldControl;
}

export interface TextRow {
  /** The 1-based line on which the row starts. */
  lineNumber: number;
  cells: string[];
}

export interface Column {
  index: number;
  /** The heading as written, or "Column 3" without one. */
  label: string;
  /** The heading as lower-case ASCII words. Empty without one. */
  heading: string;
  /** The non-blank cells of the first dated rows. */
  samples: string[];
}

export interface DateColumns {
  startColumn: number;
  endColumn?: number;
  /** Whether a heading identifies the start or the end column. */
  hasDateHeadings: boolean;
  /** Whether the dates are those of leaving and returning home, as under "Departed" and "Returned". */
  isRoundTrip: boolean;
  /** Whether the end column is headed as a departure and precedes the start column. */
  isDepartureFirst: boolean;
}

export interface CountryColumns {
  countryColumn?: number;
  /** The country that a border crossing starts from. */
  originColumn?: number;
}

/** Column indexes by role. A role that the spreadsheet lacks is undefined. */
export interface SpreadsheetLayout extends DateColumns, CountryColumns {
  /** The header row's cells. Empty without a header. */
  header: string[];
  /** The rows below the header. */
  rows: TextRow[];
  /** Says whether a border crossing is an entry or an exit. */
  directionColumn?: number;
  dayCountColumn?: number;
  nightCountColumn?: number;
}

export interface ValidRow {
  isValid: true;
  lineNumber: number;
  countries: CountryCode[];
  originCountries: CountryCode[];
  start: Day;
  end: Day | 'blank' | 'ongoing';
  isExit: boolean;
  /** The row's own total, counting both end days. */
  statedDayCount: number | null;
}

export interface InvalidRow {
  isValid: false;
  lineNumber: number;
  message: string;
  /** Kept when it parsed, because it still ends the previous row's stay. */
  start: Day | null;
}

export type ParsedRow = ValidRow | InvalidRow;

/** The unvalidated dates that a row covers. */
export interface RowRange extends DayRange, Pick<ValidRow, 'lineNumber' | 'countries' | 'statedDayCount'> {
  /** Set when the row has no end date and the range was extended to today. */
  openEnd?: 'blank' | 'ongoing';
}

export interface ParsedSpreadsheet extends Diagnostics, Pick<ParsedImport, 'homeTravelDays'> {
  stays: StayDraft[];
}
