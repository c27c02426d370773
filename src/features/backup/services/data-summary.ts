import { pointsTable, staysTable } from '@/features/days/services/tables';
import type { Sql } from '@/services/sqlite/sqlite.types';
import type { DataSummary, RowCounts } from '../types/backup.types';
import { getDateRange } from '../utils/date-range';
import { JSON_TABLE_KEYS, JSON_TABLES } from './json-tables';

export async function countRows(sql: Sql, tableName: string): Promise<number> {
  const [result] = await sql.all<{ rowCount: number }>(`SELECT count(*) AS rowCount FROM ${tableName}`);
  return result?.rowCount ?? 0;
}

export async function readDataSummary(sql: Sql): Promise<DataSummary> {
  const rowCounts = { points: await countRows(sql, pointsTable.name) } as RowCounts;
  for (const key of JSON_TABLE_KEYS) rowCounts[key] = await countRows(sql, JSON_TABLES[key].tableName);
  const boundaryPoints = [
    ...(await pointsTable.select(sql, 'ORDER BY timestamp LIMIT 1')),
    ...(await pointsTable.select(sql, 'ORDER BY timestamp DESC LIMIT 1')),
  ];
  return { rowCounts, dateRange: getDateRange(await staysTable.select(sql), boundaryPoints) };
}
