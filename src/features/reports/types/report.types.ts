import type { Day, DayRange } from '@/utils/day';
import type { TaxTest } from './tax.types';

export type ReportKind = 'trips' | TaxTest | 'backup';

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
