import type { Notice } from '@/services/notifier/notifier.types';
import type { Day } from '@/utils/day';

/** A notification that the current ledger calls for, before it is deduplicated and given a timestamp. */
export interface Alert extends Omit<Notice, 'at'> {
  /** The local date of delivery. */
  dueDay: Day;
  /** The first date of the reported event. The alert is a duplicate if its `id` was sent on or after it. */
  eventStartDay: Day;
  /** True to deliver at once instead of at the configured hour. */
  isImmediate: boolean;
}

export interface ScheduledAlert extends Alert {
  /** The delivery time in epoch milliseconds. */
  at: number;
}

/** The persisted delivery state. It contains no notification text. */
export interface AlertLog {
  /** Maps an alert `id` to the `dueDay` of its latest delivery. */
  sentDays: Record<string, Day>;
  /** The alerts handed to the OS for later delivery. */
  pending: Pick<ScheduledAlert, 'id' | 'dueDay' | 'at'>[];
}
