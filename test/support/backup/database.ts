import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TABLE_GROUPS } from '@/features/backup/services/table-groups';
import { presenceOf } from '@/features/presence/utils/presence';
import { tripsOf } from '@/features/trips/utils/trips';
import { nodeSqlite } from '../../../dev/node/sqlite';

export const selectRows = (app, query) => app.core.db.read((sql) => sql.all(query));

export async function getTableNames(app) {
  const tables = await selectRows(app, "SELECT name FROM sqlite_schema WHERE type = 'table'");
  return tables.map((table) => table.name);
}

export async function dumpTables(app, tableNames) {
  const rowsByTable = {};
  for (const tableName of tableNames)
    rowsByTable[tableName] = await selectRows(app, `SELECT * FROM ${tableName}`);
  return rowsByTable;
}

/** Captures the stored user data and everything the app derives from it. */
export async function getUserDataSnapshot(app) {
  // The settings table omits keys that have their default value, so settings are compared through the store.
  const tableNames = TABLE_GROUPS.userData.filter((tableName) => tableName !== 'settings');
  return {
    tables: await dumpTables(app, tableNames),
    settings: app.core.settings.store.getState(),
    days: app.ledger().days,
    trips: tripsOf(app.ledger()),
    presence: presenceOf(app.ledger()),
    rules: app.visas.store.getState().rules,
    plans: app.planner.store.getState().plans,
  };
}

/** Registers hooks that give each test a temporary directory. Returns a getter for a database path in it. */
export function setUpDatabasePath() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'daymark-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return () => join(directory, 'daymark.db');
}

/** Real SQLite that rejects each statement for which the assignable `shouldFail` predicate returns true. */
export function createFailingSqlite() {
  const sqlite = {
    shouldFail: () => false,
    async open() {
      const connection = await nodeSqlite().open();
      const intercept = (method) => async (statement, values) => {
        if (sqlite.shouldFail(statement)) throw new Error('Injected failure');
        return connection[method](statement, values);
      };
      return { ...connection, exec: intercept('exec'), run: intercept('run'), all: intercept('all') };
    },
  };
  return sqlite;
}
