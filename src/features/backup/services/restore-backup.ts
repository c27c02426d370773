import { addPoints } from '@/features/days/services/points';
import { refreshTraces } from '@/features/days/services/traces';
import { placeFix } from '@/features/days/utils/place-fix';
import { writeSettings } from '@/features/settings/services/settings.service';
import { UserError } from '@/utils/errors';
import type { ProgressCallback, ReloadableRuntime, ValidatedBackup } from '../types/backup.types';
import { lastBackupAtState } from './backup-timestamps';
import { JSON_TABLE_KEYS, JSON_TABLES } from './json-tables';
import { clearTables } from './table-groups';

/** The approximate fraction of the total time spent inserting points. The rest rebuilds the day cache. */
const INSERTION_FRACTION = 0.8;

/** Replaces all user data with the contents of `backup` in one transaction. */
export async function restoreBackup(
  { core: { db, geo }, reload }: ReloadableRuntime,
  backup: ValidatedBackup,
  onProgress?: ProgressCallback,
): Promise<void> {
  await db.write(async (sql) => {
    await clearTables(sql, ['userData', 'cache']);
    await writeSettings(sql, { ...backup.settings, onboardingDone: true });
    // Points precede day edits, because `addPoints` skips any point inside a day edit's deletion interval.
    for (const [index, fileName] of backup.pointFileNames.entries()) {
      const points = (await backup.readPointFile(fileName)).map((point) => placeFix(geo, point, point));
      await addPoints(sql, points);
      await onProgress?.((INSERTION_FRACTION * (index + 1)) / backup.pointFileNames.length);
    }
    for (const key of JSON_TABLE_KEYS) await JSON_TABLES[key].insertRows(sql, backup.rowsByTable[key]);
    // The points were thinned at capture, and a second pass could drop more of them.
    await refreshTraces(sql, { skipThinning: true });
    await lastBackupAtState.write(sql, backup.createdAt);
  });
  await reload().catch(() => {
    throw new UserError('Your backup was restored. Close Daymark and open it again to see it.');
  });
}
