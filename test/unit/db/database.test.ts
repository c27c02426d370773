import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openDatabase } from '@/db/database';
import { defineLocalState } from '@/db/local-state';
import { launch } from '../../../app/runtime/launch';
import { nodeSqlite } from '../../../dev/node/sqlite';
import { testServices } from '../../support/app';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'daymark-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

const counter = defineLocalState('counter', 0);
const incrementCounter = async (sql) => counter.write(sql, (await counter.read(sql)) + 1);

test('concurrent writes are serialized', async () => {
  const db = await openDatabase(nodeSqlite());
  await Promise.all([db.write(incrementCounter), db.write(incrementCounter)]);
  expect(await db.read(counter.read)).toBe(2);
});

test('a failed write is rolled back', async () => {
  const db = await openDatabase(nodeSqlite());
  const failedWrite = db.write(async (sql) => {
    await incrementCounter(sql);
    throw new Error('Disk full');
  });
  await expect(failedWrite).rejects.toThrow('Disk full');
  expect(await db.read(counter.read)).toBe(0);
});

test('rehearse rolls back its writes', async () => {
  const db = await openDatabase(nodeSqlite());
  await db.rehearse(incrementCounter);
  expect(await db.read(counter.read)).toBe(0);
});

test('a corrupt database file fails to open and is not modified', async () => {
  const path = join(temporaryDirectory, 'corrupt.db');
  const bytes = Buffer.alloc(8192, 'not a database');
  writeFileSync(path, bytes);
  await expect(openDatabase(nodeSqlite(path))).rejects.toMatchObject({
    message: expect.stringContaining('not a database'),
  });
  expect(readFileSync(path)).toEqual(bytes);
});

test('a database with a newer schema version is rejected', async () => {
  const sqlite = nodeSqlite(join(temporaryDirectory, 'newer.db'));
  const db = await openDatabase(sqlite);
  await db.write((sql) => sql.exec('PRAGMA user_version = 999'));
  await db.close();
  await expect(openDatabase(sqlite)).rejects.toThrow('newer version of Daymark');
});

test('the runtime opens on a retry after the database failed to open', async () => {
  const open = jest.fn(nodeSqlite().open).mockRejectedValueOnce(new Error('Locked'));
  const { runtime } = launch(testServices(undefined, { sqlite: { open } }));
  await expect(runtime()).rejects.toThrow('Locked');
  await expect(runtime()).resolves.toHaveProperty('core');
});
