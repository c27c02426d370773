import type { Sql } from '@/services/sqlite/sqlite.types';
import { defineTable } from './table';

/** Bookkeeping that belongs to this installation. A backup leaves it out. */
const localStateTable = defineTable<{ key: string; value: unknown }>('local_state', {
  key: 'plain',
  value: 'json',
});

export interface LocalState<Value> {
  read(sql: Sql): Promise<Value>;
  write(sql: Sql, value: Value): Promise<void>;
}

export function defineLocalState<Value>(key: string, initial: Value): LocalState<Value> {
  return {
    async read(sql) {
      const [row] = await localStateTable.select(sql, 'WHERE key = ?', [key]);
      return row ? (row.value as Value) : initial;
    },
    async write(sql, value) {
      await localStateTable.insert(sql, [{ key, value }], 'REPLACE');
    },
  };
}
