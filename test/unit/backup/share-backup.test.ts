import { readBackupTimestamps } from '@/features/backup/services/backup-timestamps';
import { confirmBackup, shareBackup } from '@/features/backup/services/share-backup';
import { DAY_MS } from '@/utils/day';
import { openApp } from '../../support/app';
import { createArchive, restoreArchive } from '../../support/backup/archives';

const getLastBackupAt = async (app) => (await app.core.db.read(readBackupTimestamps)).lastBackupAt;

test('shares a ZIP named for the current date', async () => {
  const app = await openApp({ today: '2026-03-04' });
  await shareBackup(app.core, app.services);
  expect(app.services.exports.shared).toMatchObject([{ name: 'daymark-backup-2026-03-04.zip' }]);
});

test('records no time until the user confirms that the file is saved', async () => {
  const app = await openApp();
  await shareBackup(app.core, app.services);
  expect(await getLastBackupAt(app)).toBeNull();
});

test('a later confirmation records the time at which the backup was created', async () => {
  const app = await openApp({ today: '2026-03-04' });
  const createdAt = await shareBackup(app.core, app.services);
  app.services.clock.instant += DAY_MS;
  await confirmBackup(app.core, createdAt);
  expect(await getLastBackupAt(app)).toBe(Date.parse('2026-03-04T23:00:00Z'));
});

test('keeps the previous backup when the new file cannot be saved', async () => {
  const app = await openApp();
  await shareBackup(app.core, app.services);
  app.services.exports.diskIsFull = true;
  await expect(shareBackup(app.core, app.services)).rejects.toThrow();
  expect(app.services.exports.files.size).toBe(1);
});

test('keeps only the newest backup in the app’s storage', async () => {
  const app = await openApp({ today: '2026-03-04' });
  await shareBackup(app.core, app.services);
  app.services.clock.instant += DAY_MS;
  await app.resume();

  await shareBackup(app.core, app.services);

  expect([...app.services.exports.files.keys()]).toEqual([expect.stringContaining('2026-03-05.zip')]);
});

test('a restore sets the last backup time to the archive’s creation time', async () => {
  const archive = await createArchive(await openApp({ today: '2026-03-04' }));
  const app = await openApp({ today: '2026-09-01' });
  await restoreArchive(app, archive);
  expect(await getLastBackupAt(app)).toBe(Date.parse('2026-03-04T23:00:00Z'));
});
