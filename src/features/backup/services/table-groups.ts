import { pointsTable } from '@/features/days/services/tables';
import type { Sql } from '@/services/sqlite/sqlite.types';
import { JSON_TABLES } from './json-tables';

/** Classifies every database table. A test fails for a table that is in no group. */
export const TABLE_GROUPS = {
  /** Exported by a backup, replaced by a restore and cleared by delete-all. */
  userData: ['settings', pointsTable.name, ...Object.values(JSON_TABLES).map((table) => table.tableName)],
  /** Derived from `userData`. Rebuilt by a restore and cleared by delete-all. */
  cache: ['days', 'stale_days'],
  /** Specific to this installation. Kept by a restore and cleared by delete-all. */
  installation: ['local_state', 'reports'],
  /** Never exported, restored or cleared. */
  purchase: ['entitlement'],
};

export async function clearTables(sql: Sql, groups: readonly (keyof typeof TABLE_GROUPS)[]): Promise<void> {
  const tableNames = groups.flatMap((group) => TABLE_GROUPS[group]);
  for (const tableName of tableNames) await sql.run(`DELETE FROM ${tableName}`);
}
