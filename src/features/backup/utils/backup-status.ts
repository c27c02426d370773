import type { Day } from '@/utils/day';
import type { BackupTimestamps } from '../types/backup.types';

export interface BackupStatus {
  lastBackupDay: Day | null;
  isRecent: boolean;
  /** Whether Home shows its backup offer. */
  isOfferDue: boolean;
}

const FIRST_OFFER_DELAY_DAYS = 7;
const OFFER_INTERVAL_DAYS = 30;

export function getBackupStatus(
  { lastBackupAt, offerDismissedAt, firstSavedAt }: BackupTimestamps,
  today: Day,
  toLocalDay: (timestamp: number) => Day,
): BackupStatus {
  const isWithinDays = (timestamp: number | null, dayCount: number): boolean =>
    timestamp !== null && today - toLocalDay(timestamp) < dayCount;
  const isRecent = isWithinDays(lastBackupAt, OFFER_INTERVAL_DAYS);
  const isDismissed = isWithinDays(offerDismissedAt, OFFER_INTERVAL_DAYS);
  const isPastFirstDelay = firstSavedAt !== null && !isWithinDays(firstSavedAt, FIRST_OFFER_DELAY_DAYS);
  return {
    lastBackupDay: lastBackupAt === null ? null : toLocalDay(lastBackupAt),
    isRecent,
    isOfferDue: isPastFirstDelay && !isRecent && !isDismissed,
  };
}
