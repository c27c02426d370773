import type { Database } from '@/db/database';
import type { Core } from '@/features/days/types/core.types';
import type { Exports } from '@/services/exports/exports.types';
import type { Sql } from '@/services/sqlite/sqlite.types';
import type { Report, ReportFile } from '../types/report.types';
import { reportsTable } from './tables';

/** Returns every saved report, newest first. */
export function readReports(sql: Sql): Promise<Report[]> {
  return reportsTable.select(sql, 'ORDER BY createdAt DESC, rowid DESC');
}

/** Deletes the file before its row, so that a failure cannot orphan the file. */
export async function deleteReport(db: Database, files: Exports, { id, path }: Report): Promise<void> {
  await files.remove(path);
  await db.write((sql) => reportsTable.remove(sql, 'WHERE id = ?', [id]));
}

/** Saves the file, inserts its row and opens the share sheet. If a step fails, both are deleted. */
export async function exportReport(
  { db, clock, newId }: Core,
  files: Exports,
  { kind, title, range, name, bytes }: ReportFile,
): Promise<void> {
  const path = await files.save(name, bytes);
  const report = {
    id: newId(),
    kind,
    title,
    rangeStart: range.start,
    rangeEnd: range.end,
    createdAt: clock.now(),
    path,
  };
  try {
    await db.write((sql) => reportsTable.insert(sql, [report]));
    await files.share(path);
  } catch (error) {
    await deleteReport(db, files, report);
    throw error;
  }
}
