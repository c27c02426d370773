import { DatabaseSync } from '@photostructure/sqlite';
import type { Sqlite, SqlValue } from '@/services/sqlite/sqlite.types';

/** Real SQLite under Node, in memory or in a file. It is native, so it also runs under `--jitless`. */
export function nodeSqlite(path = ':memory:'): Sqlite {
  return {
    async open() {
      const database = new DatabaseSync(path);
      return {
        exec: async (statements) => database.exec(statements),
        run: async (statement, values = []) => Number(database.prepare(statement).run(...values).changes),
        all: async <Row>(statement: string, values: SqlValue[] = []) =>
          database.prepare(statement).all(...values) as Row[],
        close: async () => database.close(),
      };
    },
  };
}
