import { defineLocalState } from '@/db/local-state';
import { pointsTable, staysTable } from '@/features/days/services/tables';
import type { Sql } from '@/services/sqlite/sqlite.types';
import type { BackupTimestamps } from '../types/backup.types';

export const lastBackupAtState = defineLocalState<number | null>('lastBackupAt', null);
export const offerDismissedAtState = defineLocalState<number | null>('backupOfferDismissedAt', null);

export async function readBackupTimestamps(sql: Sql): Promise<BackupTimestamps> {
  // Orders by the primary key, because `min(createdAt)` would scan the whole points table.
  const [point] = await pointsTable.select(sql, 'ORDER BY timestamp LIMIT 1');
  const [stay] = await staysTable.select(sql, 'ORDER BY savedAt LIMIT 1');
  return {
    lastBackupAt: await lastBackupAtState.read(sql),
    offerDismissedAt: await offerDismissedAtState.read(sql),
    firstSavedAt: point || stay ? Math.min(point?.createdAt ?? Infinity, stay?.savedAt ?? Infinity) : null,
  };
}
