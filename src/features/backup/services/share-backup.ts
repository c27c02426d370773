import type { Core } from '@/features/days/types/core.types';
import { deleteReport, exportReport, readReports } from '@/features/reports/services/reports.service';
import type { Services } from '@/services/services.types';
import { toIso } from '@/utils/day';
import type { ProgressCallback } from '../types/backup.types';
import { lastBackupAtState } from './backup-timestamps';
import { createBackup } from './create-backup';

/**
 * Creates a backup, opens the share sheet, and deletes earlier backups from the app's own storage.
 * Returns the timestamp to pass to `confirmBackup`.
 */
export async function shareBackup(
  core: Core,
  { device, exports }: Pick<Services, 'device' | 'exports'>,
  onProgress?: ProgressCallback,
): Promise<number> {
  const { db, clock, journal } = core;
  const { firstDay, today } = journal.store.getState();
  const createdAt = clock.now();
  const previousBackups = (await db.read(readReports)).filter((report) => report.kind === 'backup');
  await exportReport(core, exports, {
    kind: 'backup',
    title: 'Backup',
    range: { start: Math.min(firstDay, today), end: today },
    name: `daymark-backup-${toIso(today)}.zip`,
    bytes: await createBackup(core, device.appVersion, onProgress),
  });
  // A failed deletion does not fail the backup, and the next backup retries it.
  await Promise.allSettled(previousBackups.map((report) => deleteReport(db, exports, report)));
  return createdAt;
}

/** Records a backup that the user says is saved. The share sheet resolves even when it is cancelled. */
export async function confirmBackup({ db }: Core, createdAt: number): Promise<void> {
  await db.write((sql) => lastBackupAtState.write(sql, createdAt));
}
