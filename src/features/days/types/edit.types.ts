import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';
import type { PointSource } from './point.types';

/** A stay entered by hand or read from a spreadsheet. */
export interface Stay extends DayRange {
  id: string;
  /** Its place in the order of entry, which decides overlaps. */
  sequence: number;
  country: CountryCode;
  /** The days between `start` and `end` that this stay marks in transit. */
  transitDays: Day[];
  /** It ended on the day it was saved, and the user had not left. */
  ongoing: boolean;
  /** The user chose to replace what was known about the days strictly inside it. */
  replaces: boolean;
  /** The import that brought it. */
  batchId: string | null;
  savedAt: number;
}

/** The times of deleted points, kept without positions so that the same points cannot come back. */
export interface Deletion {
  source: PointSource;
  country: CountryCode | null;
  from: number;
  to: number;
}

/** What the user changed about one date. */
export interface DayEdit {
  day: Day;
  overrideCountry: CountryCode | null;
  overriddenAt: number | null;
  /** Null leaves the question to stays and points. */
  inTransit: boolean | null;
  claimed: boolean;
  deletions: Deletion[];
}

/** Stays and the day's edit, combined for one date. */
export interface HandDay {
  /** The day's countries when it has no points, in order, ending where the day ended. */
  countries: readonly CountryCode[];
  /** Those of them that also stand beside points: a stay's end day, or an override. */
  besidePoints: readonly CountryCode[];
  /** A stay in the last of `countries` goes on into the next date. */
  continues: boolean;
  /** When the user said that they were still in the last of `countries`. */
  ongoingAt: number | null;
  /** Points up to this instant are set aside. */
  asideUntil: number | null;
  overrideCountry: CountryCode | null;
  inTransit: boolean | null;
  claimed: boolean;
  pointsDeleted: boolean;
}

/** Takes back a saved change. */
export type Undo = () => Promise<unknown>;
