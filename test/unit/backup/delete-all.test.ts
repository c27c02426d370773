import { readFileSync } from 'node:fs';
import { deleteAllData } from '@/features/backup/services/delete-all';
import { shareBackup } from '@/features/backup/services/share-backup';
import { DEFAULT_SETTINGS } from '@/features/settings/types/settings.types';
import { DAY_MS, HOUR_MS } from '@/utils/day';
import { nodeSqlite } from '../../../dev/node/sqlite';
import { seededRandom } from '../../../dev/sample/random';
import { openApp } from '../../support/app';
import {
  createFailingSqlite,
  getUserDataSnapshot,
  selectRows,
  setUpDatabasePath,
} from '../../support/backup/database';
import { openPopulatedApp, TODAY } from '../../support/backup/populate-tables';

const BERLIN = { lat: 52.52, lon: 13.405 };

const getDatabasePath = setUpDatabasePath();

/** Returns the `coordinates` present in the database or its WAL as big-endian doubles, SQLite's REAL encoding. */
function findStoredCoordinates(databasePath, coordinates) {
  const fileBytes = Buffer.concat([readFileSync(databasePath), readFileSync(`${databasePath}-wal`)]);
  return coordinates.filter((coordinate) => {
    const encoded = Buffer.alloc(8);
    encoded.writeDoubleBE(coordinate);
    return fileBytes.includes(encoded);
  });
}

test('deleted coordinates are absent from the database file and its WAL', async () => {
  const app = await openApp({ today: TODAY }, { sqlite: nodeSqlite(getDatabasePath()) });
  const random = seededRandom(11);
  const fixes = Array.from({ length: 300 }, (_, hour) => ({
    timestamp: Date.parse('2025-06-01T00:00:00Z') + hour * HOUR_MS,
    lat: BERLIN.lat + random() / 100,
    lon: BERLIN.lon + random() / 100,
  }));
  const coordinates = fixes.flatMap(({ lat, lon }) => [lat, lon]);
  // The checkpoint moves the first half into the main file. The second half exists only in the WAL.
  await app.capture(fixes.slice(0, 150));
  await selectRows(app, 'PRAGMA wal_checkpoint(TRUNCATE)');
  await app.capture(fixes.slice(150));
  expect(findStoredCoordinates(getDatabasePath(), coordinates)).toEqual(coordinates);

  await deleteAllData(app, app.services);

  expect(findStoredCoordinates(getDatabasePath(), coordinates)).toEqual([]);
  await app.core.db.close();
});

test('the running app returns to its empty state', async () => {
  const app = await openPopulatedApp();
  await deleteAllData(app, app.services);
  expect(await getUserDataSnapshot(app)).toMatchObject({
    settings: { ...DEFAULT_SETTINGS, onboardingDone: true, trackingOn: false },
    days: [],
    trips: [],
    rules: [],
    plans: [],
  });
});

test('capture stops and stays stopped after a resume', async () => {
  const app = await openPopulatedApp();
  expect(app.services.location.mode).toBe('precise');

  await deleteAllData(app, app.services);
  await app.resume();

  expect(app.services.location.mode).toBeNull();
});

test('a fix that is being saved concurrently is deleted too', async () => {
  const app = await openPopulatedApp();
  await Promise.all([app.services.location.emit(BERLIN), deleteAllData(app, app.services)]);
  expect(await selectRows(app, 'SELECT * FROM points')).toEqual([]);
});

test('exported files are removed', async () => {
  const app = await openPopulatedApp();
  await shareBackup(app.core, app.services);
  expect(app.services.exports.files.size).toBe(1);

  await deleteAllData(app, app.services);

  expect(app.services.exports.files.size).toBe(0);
});

test('scheduled and delivered notifications are removed', async () => {
  const app = await openPopulatedApp();
  const { clock, notifier } = app.services;
  await notifier.schedule({ id: 'scheduled', at: clock.now() + DAY_MS });
  await notifier.schedule({ id: 'delivered', at: null });

  await deleteAllData(app, app.services);

  expect([...notifier.pending.values(), ...notifier.shown]).toEqual([]);
});

test('the widget snapshot no longer contains travel data', async () => {
  const app = await openPopulatedApp();
  await app.services.location.emit(BERLIN);
  expect(JSON.stringify(app.services.widgets.snapshot)).toContain('Germany');

  await deleteAllData(app, app.services);

  expect(JSON.stringify(app.services.widgets.snapshot)).not.toMatch(/Germany|Schengen/);
});

test('a failed transaction keeps the data and restarts capture', async () => {
  const app = await openPopulatedApp({ sqlite: createFailingSqlite() });
  const expected = await getUserDataSnapshot(app);
  app.services.sqlite.shouldFail = (statement) => statement === 'DELETE FROM reports';

  await expect(deleteAllData(app, app.services)).rejects.toThrow('Injected failure');

  expect(await getUserDataSnapshot(app)).toEqual(expected);
  expect(app.services.location.mode).toBe('precise');
});

test('a failed cleanup step is reported after the remaining steps have run', async () => {
  const app = await openPopulatedApp();
  const { exports, notifier } = app.services;
  await notifier.schedule({ id: 'delivered', at: null });
  exports.removeAll = () => Promise.reject(new Error('Injected failure'));

  await expect(deleteAllData(app, app.services)).rejects.toThrow('some files or alerts couldn’t be erased');

  expect(notifier.shown).toEqual([]);
});
