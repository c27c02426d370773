import { restoreBackup } from '@/features/backup/services/restore-backup';
import { openApp } from '../../support/app';
import { createArchive, validateArchive } from '../../support/backup/archives';
import {
  createFailingSqlite,
  dumpTables,
  getTableNames,
  getUserDataSnapshot,
} from '../../support/backup/database';
import { openPopulatedApp, TODAY } from '../../support/backup/populate-tables';

const EXISTING_HISTORY = {
  today: TODAY,
  home: 'CA',
  fixes: [{ at: '2025-04-01T12:00:00+02:00', lat: 52.52, lon: 13.405 }],
  stays: [{ country: 'BR', start: '2025-02-01', end: '2025-02-10' }],
  edits: [{ date: '2025-02-05', inTransit: true }],
  rules: [{ countries: ['BR'], maxDays: 90, windowDays: 180 }],
};

let backup;

beforeAll(async () => {
  const sourceApp = await openPopulatedApp();
  backup = await validateArchive(sourceApp, await createArchive(sourceApp));
});

const openTargetApp = () => openApp(EXISTING_HISTORY, { sqlite: createFailingSqlite() });

async function getFullSnapshot(app) {
  return { ...(await getUserDataSnapshot(app)), tables: await dumpTables(app, await getTableNames(app)) };
}

/** Returns the SQL statements of a successful restore, up to and including its COMMIT. */
async function recordRestoreStatements() {
  const app = await openTargetApp();
  app.services.sqlite.shouldFail = jest.fn(() => false);
  await restoreBackup(app, backup);
  const statements = app.services.sqlite.shouldFail.mock.calls.flat();
  return statements.slice(0, statements.indexOf('COMMIT') + 1);
}

test('a failure at any SQL statement of a restore leaves the existing data unchanged', async () => {
  const statements = await recordRestoreStatements();
  expect(statements).toEqual(expect.arrayContaining(['BEGIN IMMEDIATE', 'DELETE FROM points', 'COMMIT']));
  const app = await openTargetApp();
  const expected = await getFullSnapshot(app);

  for (const failingIndex of statements.keys()) {
    let statementIndex = -1;
    app.services.sqlite.shouldFail = () => (statementIndex += 1) === failingIndex;
    await expect(restoreBackup(app, backup)).rejects.toThrow('Injected failure');
    expect(await getFullSnapshot(app)).toEqual(expected);
  }
});

test('a failure to read a point file leaves the existing data unchanged', async () => {
  const app = await openTargetApp();
  const expected = await getFullSnapshot(app);
  const readPointFile = () => Promise.reject(new RangeError('Out of memory'));

  await expect(restoreBackup(app, { ...backup, readPointFile })).rejects.toThrow('Out of memory');

  expect(await getFullSnapshot(app)).toEqual(expected);
});

test('a restore can be retried after a failed commit', async () => {
  const app = await openTargetApp();
  app.services.sqlite.shouldFail = (statement) => statement === 'COMMIT';
  await expect(restoreBackup(app, backup)).rejects.toThrow('Injected failure');

  app.services.sqlite.shouldFail = () => false;
  await restoreBackup(app, backup);

  expect(app.planner.store.getState().plans).toMatchObject([{ country: 'IT' }]);
});

test('a failed reload after the commit reports that the backup was restored', async () => {
  const { core } = await openTargetApp();
  const reload = () => Promise.reject(new Error('Injected failure'));

  await expect(restoreBackup({ core, reload }, backup)).rejects.toThrow('Your backup was restored.');
});
