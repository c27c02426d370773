import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';
import type { TaxTest } from './tax.types';

type ReportKind = 'trips' | TaxTest | 'backup';

/** An exported file. It lives on this device only, so a backup does not carry it. */
export interface Report {
  id: string;
  kind: ReportKind;
  title: string;
  rangeStart: Day;
  rangeEnd: Day;
  createdAt: number;
  /** As `Exports.save` gave it. */
  path: string;
}

/** A file that is ready to be kept. */
export interface ReportFile {
  kind: ReportKind;
  title: string;
  range: DayRange;
  name: string;
  bytes: Uint8Array;
}

/** The past days of a range that have no data. */
export interface Coverage {
  gaps: DayRange[];
  /** The days before `ledger.firstDay`. */
  beforeRecord: DayRange | null;
}

/** `trips` has one row per trip; `absences` has one row per absence from a base country. */
export const TRAVEL_LAYOUTS = ['trips', 'absences'] as const;

export interface TravelQuery extends DayRange {
  layout: (typeof TRAVEL_LAYOUTS)[number];
  baseCountry: CountryCode;
}

export type FileFormat = 'pdf' | 'csv' | 'zip';

/** A formatted headline number, shared by the screens and the PDFs. */
export interface Figure {
  label: string;
  value: string;
}
