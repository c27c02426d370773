import type { Sql, Sqlite } from '@/services/sqlite/sqlite.types';
import { UserError } from '@/utils/errors';
import { createQueue } from '@/utils/queue';
import { MIGRATIONS } from './migrations';

export type Work<T> = (sql: Sql) => Promise<T>;

/** Screens and background tasks share one connection and take turns, so never call these from inside a `Work`. */
export interface Database {
  /** Runs outside a transaction. */
  read<T>(work: Work<T>): Promise<T>;
  /** Runs as one transaction. */
  write<T>(work: Work<T>): Promise<T>;
  /** Runs as one transaction that is always rolled back. */
  rehearse<T>(work: Work<T>): Promise<T>;
  close(): Promise<void>;
}

/** `page_size` must precede `journal_mode`. Large pages reduce the number of reads that load the days at start-up. */
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;`;

async function transact<T>(sql: Sql, work: Work<T>, ending: 'COMMIT' | 'ROLLBACK'): Promise<T> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.exec(ending);
    return result;
  } catch (error) {
    // After some failures, such as a full disk, SQLite has already rolled back.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new UserError('Your history was saved by a newer version of Daymark. Update the app to open it.');
  }
  if (version === MIGRATIONS.length) return;
  const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length};`];
  await transact(sql, () => sql.exec(steps.join('\n')), 'COMMIT');
}

/** Opens and migrates the database. One that fails to open is left as it is. */
export async function openDatabase(sqlite: Sqlite): Promise<Database> {
  const sql = await sqlite.open();
  try {
    await sql.exec(CONNECTION_PRAGMAS);
    await migrate(sql);
  } catch (error) {
    await sql.close();
    throw error;
  }
  const enqueue = createQueue();
  return {
    read: (work) => enqueue(() => work(sql)),
    write: (work) => enqueue(() => transact(sql, work, 'COMMIT')),
    rehearse: (work) => enqueue(() => transact(sql, work, 'ROLLBACK')),
    close: () => enqueue(() => sql.close()),
  };
}
