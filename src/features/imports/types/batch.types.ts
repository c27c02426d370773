import type { Ledger } from '@/features/days/types/day.types';
import type { Point } from '@/features/days/types/point.types';
import type { StayDraft } from '@/features/stays/services/stay.service';
import type { DayRange } from '@/utils/day';

export type BatchKind = 'file' | 'photos';

/** Instants in milliseconds. Both ends are included. */
export interface Interval {
  from: number;
  to: number;
}

/** One saved import or photo scan. Its points and stays carry its id. */
export interface Batch extends DayRange {
  id: string;
  /** Its place in the order of saving. */
  sequence: number;
  kind: BatchKind;
  title: string;
  pointCount: number;
  /** Times in which it held every point of earlier batches too. It inherits those points if they are undone. */
  repeats: Interval[];
  /** Its stays as they were read, so that one edited or deleted since is not imported again. */
  stayKeys: string[];
  createdAt: number;
}

/** What was found and is not saved yet. Saving gives the points and stays their `batchId`. */
export interface BatchDraft extends Pick<Batch, 'kind' | 'title'> {
  /** Placed, and all from one source. */
  points?: readonly Point[];
  stays?: readonly StayDraft[];
}

/** What a draft holds that the history does not. */
export interface Additions {
  addedPoints: number;
  addedStays: number;
}

export interface BatchPreview extends Additions {
  /** The dates that the draft spans. */
  range: DayRange;
  before: Ledger;
  after: Ledger;
}
