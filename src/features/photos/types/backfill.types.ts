import type { DayRecord } from '@/features/days/types/day.types';
import type { Point } from '@/features/days/types/point.types';
import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';

export type PhotoSource = 'library' | 'picker';

export type SkipReason =
  'noLocation' | 'withheld' | 'unreadable' | 'noTime' | 'future' | 'implausible' | 'alreadyRecorded';

/** A reason that applies to no photo is absent. */
export type SkipCounts = Partial<Record<SkipReason, number>>;

/** One point that represents `photoCount` consecutive photos with the same hour and position. */
export interface PhotoCluster {
  point: Point;
  day: Day;
  photoCount: number;
  /** The nearest counted points in the database before and after `point`. */
  previousStored?: Point;
  nextStored?: Point;
}

/**
 * Why a day needs the user's confirmation. `conflict`: its photos contradict the day's record.
 * `outlier`: its photos imply a possible but unlikely intercontinental round trip.
 */
type DayWarning = 'conflict' | 'outlier';

/** A date that the user can accept, with the points that accepting it saves. */
export interface PhotoDay {
  day: Day;
  points: Point[];
  photoCount: number;
  /** Distinct and in chronological order. Null is a position at sea or in flight. */
  countries: (CountryCode | null)[];
  /** The record at the time of the scan. Undefined before the first recorded day. */
  record: DayRecord | undefined;
  warning: DayWarning | null;
}

export interface PhotoAnalysis {
  /** Oldest first. */
  days: PhotoDay[];
  skipCounts: SkipCounts;
}

export interface ScanResult extends PhotoAnalysis {
  source: PhotoSource;
  isAccessLimited: boolean;
}

export type ScanProgress =
  | { stage: 'reading'; readCount: number; totalCount: number }
  | { stage: 'matching' | 'counting'; fraction: number };
