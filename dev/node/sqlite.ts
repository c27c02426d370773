import { DatabaseSync } from '@photostructure/sqlite';
import type { Sqlite, SqlValue } from '@/services/sqlite/sqlite.types';

const MAX_CACHED_STATEMENTS = 64;

/** Real SQLite under Node, in memory or in a file. It is native, so it also runs under `--jitless`. */
export function nodeSqlite(path = ':memory:'): Sqlite {
  return {
    async open() {
      const database = new DatabaseSync(path);
      // The library cannot finalize a statement, so without reuse a bulk insert holds about 1 MB per 500 rows.
      const statementCache = new Map<string, ReturnType<typeof database.prepare>>();
      function prepareStatement(text: string): ReturnType<typeof database.prepare> {
        const prepared = statementCache.get(text) ?? database.prepare(text);
        if (statementCache.size >= MAX_CACHED_STATEMENTS) statementCache.clear();
        statementCache.set(text, prepared);
        return prepared;
      }
      return {
        exec: async (statements) => database.exec(statements),
        run: async (statement, values = []) => Number(prepareStatement(statement).run(...values).changes),
        all: async <Row>(statement: string, values: SqlValue[] = []) =>
          prepareStatement(statement).all(...values) as Row[],
        close: async () => database.close(),
      };
    },
  };
}
