import { defineTable } from '@/db/table';
import type { TimeZoneMode } from '@/features/settings/types/settings.types';
import type { Sql, SqlValue } from '@/services/sqlite/sqlite.types';
import { DAY_MS, dayAt, type Day, type DayRange } from '@/utils/day';
import type { Point } from '../types/point.types';
import { dateOf } from '../utils/place-fix';
import { dayEditsTable, pointsTable } from './tables';

/** UTC dates whose points changed since their traces were made. It is written with the points, so it outlives a crash. */
export const staleDaysTable = defineTable<{ day: Day }>('stale_days', { day: 'plain' });

const KEYS_PER_STATEMENT = 200;

/** The points of a range of UTC dates, by time. */
export function readUtcDays(sql: Sql, { start, end }: DayRange): Promise<Point[]> {
  return pointsTable.select(
    sql,
    'WHERE timestamp >= ? AND timestamp < ? ORDER BY timestamp, source, lat, lon',
    [start * DAY_MS, (end + 1) * DAY_MS],
  );
}

/** The points of a range of local dates, by time. */
export async function readPoints(sql: Sql, { start, end }: DayRange, mode: TimeZoneMode): Promise<Point[]> {
  const points = await readUtcDays(sql, { start: start - 1, end: end + 1 });
  return points.filter((point) => dateOf(point, mode) >= start && dateOf(point, mode) <= end);
}

/** The one way in for points. Skips repeats and points that the user deleted, and gives the number added. */
export async function addPoints(sql: Sql, points: readonly Point[]): Promise<number> {
  const days = [...new Set(points.map((point) => dayAt(point.timestamp, 0)))].sort((a, b) => a - b);
  const around = [(days[0] ?? 0) - 1, (days.at(-1) ?? 0) + 1];
  const edits = await dayEditsTable.select(sql, 'WHERE day BETWEEN ? AND ?', around);
  const deletions = edits.flatMap((edit) => edit.deletions);
  const wanted = points.filter(
    ({ timestamp, source, countryCode }) =>
      !deletions.some(
        (gone) =>
          timestamp >= gone.from &&
          timestamp <= gone.to &&
          source === gone.source &&
          countryCode === gone.country,
      ),
  );
  const added = await pointsTable.insert(sql, wanted, 'IGNORE');
  if (added > 0)
    await staleDaysTable.insert(
      sql,
      days.map((day) => ({ day })),
      'IGNORE',
    );
  return added;
}

/** Marks the dates of the points that match `clause` as stale. */
export async function markStale(sql: Sql, clause = '', values: SqlValue[] = []): Promise<void> {
  await sql.run(
    `INSERT OR IGNORE INTO stale_days SELECT DISTINCT timestamp / ${DAY_MS} FROM points ${clause}`,
    values,
  );
}

export async function removePointsWhere(sql: Sql, clause: string, values: SqlValue[]): Promise<number> {
  await markStale(sql, clause, values);
  return pointsTable.remove(sql, clause, values);
}

export async function removePoints(sql: Sql, points: readonly Point[]): Promise<void> {
  for (let from = 0; from < points.length; from += KEYS_PER_STATEMENT) {
    const page = points.slice(from, from + KEYS_PER_STATEMENT);
    await removePointsWhere(
      sql,
      `WHERE ${page.map(() => '(timestamp = ? AND source = ? AND lat = ? AND lon = ?)').join(' OR ')}`,
      page.flatMap(({ timestamp, source, lat, lon }) => [timestamp, source, lat, lon]),
    );
  }
}
