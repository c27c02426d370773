import { writeSettings } from '@/features/settings/services/settings.service';
import type { TrackingService } from '@/features/tracking/services/tracking.service';
import type { Services } from '@/services/services.types';
import type { Sql } from '@/services/sqlite/sqlite.types';
import { UserError } from '@/utils/errors';
import type { ReloadableRuntime } from '../types/backup.types';
import { clearTables } from './table-groups';

/** Removes the bytes of deleted rows from the database file and its write-ahead log. */
async function purgeDatabaseFiles(sql: Sql): Promise<void> {
  // A refresh that overlapped the deletion may have written local state derived from the old data.
  await clearTables(sql, ['installation']);
  await sql.exec('VACUUM');
  // Deleted rows remain in the write-ahead log until it is truncated, even with `secure_delete`.
  const [checkpoint] = await sql.all<{ busy: number }>('PRAGMA wal_checkpoint(TRUNCATE)');
  if (checkpoint?.busy) throw new Error('wal_checkpoint(TRUNCATE) was blocked by another connection.');
}

/** Deletes everything except the entitlement and turns tracking off. Safe to retry after a failure. */
export async function deleteAllData(
  { core: { db, settings }, tracking, reload }: ReloadableRuntime & { tracking: TrackingService },
  { exports, notifier }: Pick<Services, 'exports' | 'notifier'>,
): Promise<void> {
  const wasTrackingOn = settings.store.getState().trackingOn;
  try {
    // Waits for any fix that is being saved, so no point is inserted after the deletion.
    await tracking.setOn(false);
    await db.write(async (sql) => {
      await clearTables(sql, ['userData', 'cache', 'installation']);
      await writeSettings(sql, { onboardingDone: true, trackingOn: false });
    });
  } catch (error) {
    await tracking.setOn(wasTrackingOn);
    throw error;
  }

  // `reload` also overwrites the widget snapshot. Every step runs even if an earlier one fails.
  const cleanupSteps = [
    reload,
    () => exports.removeAll(),
    () => notifier.clear(),
    () => db.read(purgeDatabaseFiles),
  ];
  let hasFailedStep = false;
  for (const runStep of cleanupSteps) {
    try {
      await runStep();
    } catch {
      hasFailedStep = true;
    }
  }
  if (hasFailedStep) {
    throw new UserError('Your history is deleted, but some files or alerts couldn’t be erased. Try again.');
  }
}
