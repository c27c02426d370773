import type { Sql, SqlValue } from '@/services/sqlite/sqlite.types';

/** How a field is stored: as it is, as 0 or 1, or as JSON text. Null stays null in each. */
export type Storage = 'plain' | 'boolean' | 'json';

/** Typed rows of one table. A `clause` is SQL written in the source; users' text goes in `values`. */
export interface Table<Row> {
  name: string;
  columns: (keyof Row & string)[];
  select(sql: Sql, clause?: string, values?: SqlValue[]): Promise<Row[]>;
  /** Gives the number of rows written. */
  insert(sql: Sql, rows: readonly Row[], onConflict?: 'ABORT' | 'IGNORE' | 'REPLACE'): Promise<number>;
  remove(sql: Sql, clause?: string, values?: SqlValue[]): Promise<number>;
}

const ROWS_PER_STATEMENT = 500;

function encode(value: unknown, storage: Storage): SqlValue {
  if (storage === 'plain' || value === null) return value as SqlValue;
  return storage === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Maps a table whose columns are named as the fields of `Row`. */
export function defineTable<Row>(name: string, storage: Record<keyof Row & string, Storage>): Table<Row> {
  const columns = Object.keys(storage) as (keyof Row & string)[];
  const encoded = columns.filter((column) => storage[column] !== 'plain');
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const placeholders = `(${columns.map(() => '?').join(',')})`;

  return {
    name,
    columns,
    async select(sql, clause = '', values = []) {
      const rows = await sql.all<Record<string, unknown>>(
        `SELECT ${columnList} FROM ${name} ${clause}`,
        values,
      );
      for (const column of encoded) {
        const isBoolean = storage[column] === 'boolean';
        for (const row of rows) {
          const value = row[column];
          if (value !== null) row[column] = isBoolean ? value === 1 : JSON.parse(value as string);
        }
      }
      return rows as Row[];
    },
    async insert(sql, rows, onConflict = 'ABORT') {
      let written = 0;
      for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
        const page = rows.slice(from, from + ROWS_PER_STATEMENT);
        const values: SqlValue[] = [];
        for (const row of page)
          for (const column of columns) values.push(encode(row[column], storage[column]));
        const tuples = page.map(() => placeholders).join(',');
        written += await sql.run(
          `INSERT OR ${onConflict} INTO ${name} (${columnList}) VALUES ${tuples}`,
          values,
        );
      }
      return written;
    },
    remove: (sql, clause = '', values = []) => sql.run(`DELETE FROM ${name} ${clause}`, values),
  };
}
