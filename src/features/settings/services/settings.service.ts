import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import { defineTable } from '@/db/table';
import type { Sql } from '@/services/sqlite/sqlite.types';
import { DEFAULT_SETTINGS, type Settings } from '../types/settings.types';

export interface SettingsService {
  store: StoreApi<Settings>;
  update(changes: Partial<Settings>): Promise<void>;
  reload(): Promise<void>;
}

const settingsTable = defineTable<{ key: string; value: unknown }>('settings', {
  key: 'plain',
  value: 'json',
});

export async function readSettings(sql: Sql): Promise<Settings> {
  const rows = await settingsTable.select(sql);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map(({ key, value }) => [key, value])) };
}

export async function writeSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({ key, value }));
  await settingsTable.insert(sql, rows, 'REPLACE');
}

export async function createSettings(db: Database): Promise<SettingsService> {
  const saved = await db.read(readSettings);
  const store = createStore<Settings>(() => saved);
  return {
    store,
    async update(changes) {
      await db.write((sql) => writeSettings(sql, changes));
      store.setState(changes);
    },
    async reload() {
      store.setState(await db.read(readSettings));
    },
  };
}
