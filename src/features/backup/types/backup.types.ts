import type { Core } from '@/features/days/types/core.types';
import type { Origin } from '@/features/days/utils/place-fix';
import type { Settings } from '@/features/settings/types/settings.types';
import type { Fix } from '@/services/location/fix.types';
import type { DayRange } from '@/utils/day';

/** Identifies a table that a backup stores as a JSON array. */
export type JsonTableKey = 'stays' | 'dayEdits' | 'rules' | 'plans' | 'taxAnswers' | 'batches';

export type RowCounts = Record<JsonTableKey | 'points', number>;

/** Summarizes the user data in the database or in a backup. */
export interface DataSummary {
  rowCounts: RowCounts;
  /** From the first to the last date with a point or a stay. Null when there are none. */
  dateRange: DayRange | null;
}

/** A point's recorded fields. A restore derives the others, such as `countryCode` and `verdict`. */
export type BackupPoint = Required<Fix> & Origin & { tzOffsetMin: number };

export type BackupSettings = Omit<Settings, 'onboardingDone'>;

/** A backup whose files and rows have all passed validation. */
export interface ValidatedBackup extends DataSummary {
  createdAt: number;
  settings: BackupSettings;
  rowsByTable: Record<JsonTableKey, unknown[]>;
  pointFileNames: string[];
  /** Parses one of `pointFileNames` on demand, so that only one file's points are in memory at a time. */
  readPointFile(fileName: string): Promise<BackupPoint[]>;
}

/** The part of the runtime needed to replace the database's contents. */
export interface ReloadableRuntime {
  core: Core;
  reload(): Promise<void>;
}

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressCallback = (fraction: number) => void | Promise<void>;

/** Epoch milliseconds. Each is null until the event has occurred. */
export interface BackupTimestamps {
  lastBackupAt: number | null;
  offerDismissedAt: number | null;
  /** When the earliest point or the first stay was saved. */
  firstSavedAt: number | null;
}
