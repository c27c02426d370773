import type { Stay } from '@/features/days/types/edit.types';
import type { PickedFile } from '@/services/file-picker/file-picker.types';
import { formatNumber, plural } from '@/utils/format';
import type { BackupPoint, ProgressCallback, RowCounts, ValidatedBackup } from '../types/backup.types';
import { createDamagedError } from '../utils/backup-errors';
import { getDateRange } from '../utils/date-range';
import { MANIFEST_FILE_NAME, parseManifest } from '../utils/manifest';
import { parsePoints, POINTS_DIRECTORY } from '../utils/points-csv';
import { parseSettings, SETTINGS_FILE_NAME } from '../utils/settings-file';
import { assertSizeWithinLimit } from '../utils/size-limits';
import { openZipReader } from '../utils/zip-reader';
import { JSON_TABLE_KEYS, JSON_TABLES } from './json-tables';

/** The approximate fraction of the total time spent on size and checksum verification. */
const VERIFICATION_FRACTION = 0.4;

async function readAndCloseFile(file: PickedFile): Promise<Uint8Array> {
  try {
    assertSizeWithinLimit('archive', file.size);
    return await file.read(0, file.size);
  } finally {
    file.close();
  }
}

/** Validates every file and row of a backup without database access. Throws a `UserError` naming the cause. */
export async function validateBackup(
  file: PickedFile,
  now: number,
  onProgress?: ProgressCallback,
): Promise<ValidatedBackup> {
  const reader = await openZipReader(await readAndCloseFile(file));
  const { createdAt, files } = parseManifest(await reader.readText(MANIFEST_FILE_NAME));
  await reader.verifyEntries((fraction) => onProgress?.(fraction * VERIFICATION_FRACTION));
  const expectedRowCounts = new Map(files.map(({ name, rowCount }) => [name, rowCount]));

  async function readRows<Row>(fileName: string, parseRows: (text: string) => Row[]): Promise<Row[]> {
    const expectedRowCount = expectedRowCounts.get(fileName);
    if (expectedRowCount === undefined) {
      throw createDamagedError(`${MANIFEST_FILE_NAME} doesn’t list ${fileName}`);
    }
    const rows = parseRows(await reader.readText(fileName));
    if (rows.length !== expectedRowCount) {
      throw createDamagedError(
        `${fileName} has ${plural(rows.length, 'row')} and should have ${formatNumber(expectedRowCount)}`,
      );
    }
    return rows;
  }

  function readPointFile(fileName: string): Promise<BackupPoint[]> {
    return readRows(fileName, (text) => parsePoints(fileName, text, now));
  }

  const settings = parseSettings(await reader.readText(SETTINGS_FILE_NAME));
  const rowCounts = { points: 0 } as RowCounts;
  const rowsByTable = {} as ValidatedBackup['rowsByTable'];
  for (const key of JSON_TABLE_KEYS) {
    rowsByTable[key] = await readRows(JSON_TABLES[key].fileName, JSON_TABLES[key].parseRows);
    rowCounts[key] = rowsByTable[key].length;
  }

  const pointFileNames = [...expectedRowCounts.keys()].filter((name) => name.startsWith(POINTS_DIRECTORY));
  const boundaryPoints: BackupPoint[] = [];
  for (const [index, fileName] of pointFileNames.entries()) {
    const points = await readPointFile(fileName);
    rowCounts.points += points.length;
    boundaryPoints.push(...points.slice(0, 1), ...points.slice(-1));
    const parsedFraction = (index + 1) / pointFileNames.length;
    await onProgress?.(VERIFICATION_FRACTION + (1 - VERIFICATION_FRACTION) * parsedFraction);
  }

  const dateRange = getDateRange(rowsByTable.stays as Stay[], boundaryPoints);
  return { createdAt, settings, rowCounts, dateRange, rowsByTable, pointFileNames, readPointFile };
}
