import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import { useFocusQuery } from '@/features/reports/hooks/use-focus-query';
import { dayAt, type Day } from '@/utils/day';
import { readBackupTimestamps } from '../services/backup-timestamps';
import { getBackupStatus, type BackupStatus } from '../utils/backup-status';

/** `status` is undefined until the query completes. */
export function useBackupStatus(): { status: BackupStatus | undefined; reload: () => void } {
  const { clock } = useCore();
  const { today } = useLedger();
  const { value: timestamps, reload } = useFocusQuery(readBackupTimestamps);
  const toLocalDay = (timestamp: number): Day => dayAt(timestamp, clock.readZone()(timestamp));
  return { status: timestamps && getBackupStatus(timestamps, today, toLocalDay), reload };
}
