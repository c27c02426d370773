import type { Point } from '@/features/days/types/point.types';
import type { FixFault } from '@/features/days/utils/place-fix';
import type { Fix } from '@/services/location/fix.types';
import type { Interval } from './batch.types';

export type SkipReason = FixFault | 'unset-clock' | 'saved-place';

/** The device that recorded a Takeout location. */
export interface SourceDevice {
  /** Empty for formats that do not identify devices. */
  tag: string;
  /** Google's value, such as "PHONE" or "TABLET". Empty when absent. */
  formFactor: string;
}

export interface DevicePoints {
  device: SourceDevice;
  /** Sorted by time, and never empty. */
  points: Point[];
}

/** Receives a reader's output in any order. A numeric field that failed to parse is NaN. */
export interface LocationSink {
  addFix(fix: Fix, device?: SourceDevice): void;
  /** An uninterrupted stay at one position. */
  addVisit(arrival: Fix, departure: Fix): void;
  addFlight(interval: Interval): void;
  countSkipped(reason: SkipReason): void;
}

/** Parses one file incrementally. Both methods throw a `UserError` for invalid input. */
export interface StreamReader {
  /** Returns whether `chunk` completed at least one entry. */
  writeChunk(chunk: Uint8Array): boolean;
  endStream(): void;
}
