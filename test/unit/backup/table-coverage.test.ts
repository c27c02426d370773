import { deleteAllData } from '@/features/backup/services/delete-all';
import { JSON_TABLES } from '@/features/backup/services/json-tables';
import { shareBackup } from '@/features/backup/services/share-backup';
import { TABLE_GROUPS } from '@/features/backup/services/table-groups';
import { markStale } from '@/features/days/services/points';
import { DEFAULT_SETTINGS } from '@/features/settings/types/settings.types';
import { createArchive, unzipFiles } from '../../support/backup/archives';
import { dumpTables, getTableNames, selectRows } from '../../support/backup/database';
import { openPopulatedApp } from '../../support/backup/populate-tables';

/** A restore recomputes these from the boundary file and the neighbouring points. */
const DERIVED_POINT_COLUMNS = [
  'countryCode',
  'nearbyCountries',
  'nearAirport',
  'zoneOffsetMin',
  'verdict',
  'countedIn',
];

let app;
let files;

beforeAll(async () => {
  app = await openPopulatedApp();
  files = await unzipFiles(await createArchive(app));
});

async function getColumnNames(tableName) {
  return (await selectRows(app, `PRAGMA table_info(${tableName})`)).map((column) => column.name).sort();
}

async function getNonEmptyTableNames(targetApp) {
  const rowsByTable = await dumpTables(targetApp, await getTableNames(targetApp));
  return Object.keys(rowsByTable).filter((tableName) => rowsByTable[tableName].length > 0);
}

test('every table is in exactly one of TABLE_GROUPS', async () => {
  expect(Object.values(TABLE_GROUPS).flat().sort()).toEqual((await getTableNames(app)).sort());
});

test.each(TABLE_GROUPS.userData)('openPopulatedApp sets every column of %s', async (tableName) => {
  const rows = await selectRows(app, `SELECT * FROM ${tableName}`);
  const columnNames = await getColumnNames(tableName);
  expect(columnNames.filter((name) => rows.every((row) => row[name] === null))).toEqual([]);
});

describe.each(Object.values(JSON_TABLES))('$fileName', ({ fileName, tableName, parseRows }) => {
  test(`exports every column of ${tableName}`, async () => {
    const [row] = JSON.parse(files[fileName]);
    expect(Object.keys(row).sort()).toEqual(await getColumnNames(tableName));
  });

  test(`validates every column of ${tableName}`, async () => {
    const [row] = JSON.parse(files[fileName]);
    for (const columnName of await getColumnNames(tableName)) {
      const text = JSON.stringify([{ ...row, [columnName]: undefined }]);
      expect(() => parseRows(text)).toThrow('is missing or not valid');
    }
  });
});

test('every column of points is either exported or derived', async () => {
  const exportedColumns = files['points/0001.csv'].split('\r\n')[0].split(',');
  expect([...exportedColumns, ...DERIVED_POINT_COLUMNS].sort()).toEqual(await getColumnNames('points'));
});

test('every setting except onboardingDone is exported', () => {
  const exportedKeys = Object.keys(JSON.parse(files['settings.json']));
  expect([...exportedKeys, 'onboardingDone'].sort()).toEqual(Object.keys(DEFAULT_SETTINGS).sort());
});

test('deleteAllData empties every table except settings and entitlement', async () => {
  const deletedApp = await openPopulatedApp();
  await shareBackup(deletedApp.core, deletedApp.services);
  await deletedApp.core.db.write(markStale);
  expect(await getNonEmptyTableNames(deletedApp)).toEqual(await getTableNames(deletedApp));

  await deleteAllData(deletedApp, deletedApp.services);

  expect(await getNonEmptyTableNames(deletedApp)).toEqual(['settings', 'entitlement']);
});
