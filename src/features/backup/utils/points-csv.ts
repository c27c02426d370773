import { parse } from 'papaparse';
import type { PointSource } from '@/features/days/types/point.types';
import { faultOf, MAX_OFFSET_MIN, type FixFault } from '@/features/days/utils/place-fix';
import { toCsv } from '@/features/reports/utils/csv';
import type { BackupPoint } from '../types/backup.types';
import { createDamagedError, createInvalidValueError } from './backup-errors';
import { formatTimestamp, parseTimestamp } from './codecs';
import { POINT_SOURCES } from './point-sources';

export const POINTS_DIRECTORY = 'points/';

const COLUMNS = [
  'timestamp',
  'tzOffsetMin',
  'lat',
  'lon',
  'accuracyM',
  'speed',
  'altitude',
  'source',
  'batchId',
  'createdAt',
] as const;

/** The properties of a point file that a spreadsheet can change when it saves the file. */
interface CsvLayout {
  headerIndex: number;
  columnIndexes: Record<(typeof COLUMNS)[number], number>;
  hasDecimalComma: boolean;
}

const FIELD_BY_FAULT: Record<FixFault, string> = {
  position: 'lat/lon',
  accuracy: 'accuracyM',
  time: 'timestamp',
  future: 'timestamp',
};

export function serializePoints(points: readonly BackupPoint[]): string {
  return toCsv([
    [...COLUMNS],
    ...points.map((point) => [
      formatTimestamp(point.timestamp),
      point.tzOffsetMin,
      point.lat,
      point.lon,
      point.accuracyM ?? '',
      point.speed ?? '',
      point.altitude ?? '',
      point.source,
      point.batchId ?? '',
      formatTimestamp(point.createdAt),
    ]),
  ]);
}

/** Returns null for an empty `cell`, and NaN for a missing one or one that is not a finite number. */
function parseNumber(cell: string | undefined, hasDecimalComma: boolean): number | null {
  if (cell === undefined) return NaN;
  if (cell.trim() === '') return null;
  // Next to decimal commas, a period could be either a thousands separator or a decimal point.
  if (hasDecimalComma && cell.includes('.')) return NaN;
  const value = Number(hasDecimalComma ? cell.replace(',', '.') : cell);
  return Number.isFinite(value) ? value : NaN;
}

function parseRow(cells: readonly string[], { columnIndexes, hasDecimalComma }: CsvLayout): BackupPoint {
  return {
    timestamp: parseTimestamp(cells[columnIndexes.timestamp]?.trim() ?? ''),
    tzOffsetMin: parseNumber(cells[columnIndexes.tzOffsetMin], hasDecimalComma) ?? NaN,
    lat: parseNumber(cells[columnIndexes.lat], hasDecimalComma) ?? NaN,
    lon: parseNumber(cells[columnIndexes.lon], hasDecimalComma) ?? NaN,
    accuracyM: parseNumber(cells[columnIndexes.accuracyM], hasDecimalComma),
    speed: parseNumber(cells[columnIndexes.speed], hasDecimalComma),
    altitude: parseNumber(cells[columnIndexes.altitude], hasDecimalComma),
    source: cells[columnIndexes.source]?.trim().toLowerCase() as PointSource,
    batchId: cells[columnIndexes.batchId]?.trim() || null,
    createdAt: parseTimestamp(cells[columnIndexes.createdAt]?.trim() ?? ''),
  };
}

/** Does not use yup, which is too slow for a million rows. */
function findInvalidField(point: BackupPoint, now: number): string | null {
  if (Number.isNaN(point.createdAt)) return 'createdAt';
  // A point that was valid at `createdAt` stays valid even if this device's clock is behind.
  const fault = faultOf(point, Math.max(now, point.createdAt));
  if (fault) return FIELD_BY_FAULT[fault];
  if (!Number.isInteger(point.tzOffsetMin)) return 'tzOffsetMin';
  if (Math.abs(point.tzOffsetMin) > MAX_OFFSET_MIN) return 'tzOffsetMin';
  if (Number.isNaN(point.accuracyM)) return 'accuracyM';
  if (Number.isNaN(point.speed)) return 'speed';
  if (Number.isNaN(point.altitude)) return 'altitude';
  return POINT_SOURCES.includes(point.source) ? null : 'source';
}

function normalizeColumnName(name: string): string {
  return name.trim().toLowerCase();
}

function detectLayout(fileName: string, rows: readonly string[][]): CsvLayout {
  const headerIndex = rows.findIndex((cells) => cells.map(normalizeColumnName).includes('timestamp'));
  const columnNames = (rows[headerIndex] ?? []).map(normalizeColumnName);
  const columnIndexes = {} as CsvLayout['columnIndexes'];
  for (const column of COLUMNS) {
    columnIndexes[column] = columnNames.indexOf(normalizeColumnName(column));
    if (columnIndexes[column] < 0) throw createDamagedError(`${fileName} has no “${column}” column`);
  }
  const hasDecimalComma = rows.slice(headerIndex).some((cells) => cells[columnIndexes.lat]?.includes(','));
  return { headerIndex, columnIndexes, hasDecimalComma };
}

/** Parses and validates one point file. Returns its points sorted by timestamp. */
export function parsePoints(fileName: string, text: string, now: number): BackupPoint[] {
  // Delimiter detection needs empty lines skipped, and line numbers in errors need them kept.
  const { delimiter } = parse(text, { preview: 10, skipEmptyLines: 'greedy' }).meta;
  const rows = parse<string[]>(text, { delimiter }).data;
  const layout = detectLayout(fileName, rows);
  const points: BackupPoint[] = [];
  rows.forEach((cells, rowIndex) => {
    if (rowIndex <= layout.headerIndex || cells.every((cell) => cell.trim() === '')) return;
    const point = parseRow(cells, layout);
    const invalidField = findInvalidField(point, now);
    if (invalidField) throw createInvalidValueError(`line ${rowIndex + 1} of ${fileName}`, invalidField);
    points.push(point);
  });
  return points.sort((a, b) => a.timestamp - b.timestamp);
}
