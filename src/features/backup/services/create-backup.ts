import { pointsTable } from '@/features/days/services/tables';
import type { Core } from '@/features/days/types/core.types';
import type { Point } from '@/features/days/types/point.types';
import { readSettings } from '@/features/settings/services/settings.service';
import type { Sql } from '@/services/sqlite/sqlite.types';
import type { ProgressCallback } from '../types/backup.types';
import { MANIFEST_FILE_NAME, serializeManifest, type Manifest } from '../utils/manifest';
import { POINTS_DIRECTORY, serializePoints } from '../utils/points-csv';
import { serializeSettings, SETTINGS_FILE_NAME } from '../utils/settings-file';
import { createZipWriter } from '../utils/zip-writer';
import { countRows } from './data-summary';
import { JSON_TABLES } from './json-tables';

const POINTS_PER_FILE = 5000;
const PRIMARY_KEY = 'timestamp, source, lat, lon';

/** Reads the page after `cursor`, or the first page. Keyset pagination keeps the total time linear. */
function readPointPage(sql: Sql, cursor: Point | undefined): Promise<Point[]> {
  const pageClause = `ORDER BY ${PRIMARY_KEY} LIMIT ${POINTS_PER_FILE}`;
  if (!cursor) return pointsTable.select(sql, pageClause);
  const cursorKey = [cursor.timestamp, cursor.source, cursor.lat, cursor.lon];
  return pointsTable.select(sql, `WHERE (${PRIMARY_KEY}) > (?, ?, ?, ?) ${pageClause}`, cursorKey);
}

/** Returns all user data as a ZIP archive. A single `db.read` blocks writes, so the snapshot is consistent. */
export function createBackup(
  { db, clock }: Core,
  appVersion: string,
  onProgress?: ProgressCallback,
): Promise<Uint8Array> {
  return db.read(async (sql) => {
    const manifest: Manifest = { appVersion, createdAt: clock.now(), files: [] };
    const writer = createZipWriter(new Date(manifest.createdAt));
    await writer.addFile(SETTINGS_FILE_NAME, serializeSettings(await readSettings(sql)));

    for (const table of Object.values(JSON_TABLES)) {
      const { text, rowCount } = await table.serializeRows(sql);
      await writer.addFile(table.fileName, text);
      manifest.files.push({ name: table.fileName, rowCount });
    }

    const pageCount = Math.ceil((await countRows(sql, pointsTable.name)) / POINTS_PER_FILE);
    let cursor: Point | undefined;
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
      const fileName = `${POINTS_DIRECTORY}${String(pageNumber).padStart(4, '0')}.csv`;
      const points = await readPointPage(sql, cursor);
      cursor = points.at(-1);
      await writer.addFile(fileName, serializePoints(points));
      manifest.files.push({ name: fileName, rowCount: points.length });
      await onProgress?.(pageNumber / pageCount);
    }

    await writer.addFile(MANIFEST_FILE_NAME, serializeManifest(manifest));
    return writer.generateArchive();
  });
}
