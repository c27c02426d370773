import { markStale } from '@/features/days/services/points';
import { pointsTable } from '@/features/days/services/tables';
import type { Core } from '@/features/days/types/core.types';
import { FRESH_FIX_MS } from '@/services/location/location.types';
import { DAY_MS } from '@/utils/day';

const LOOKBACK_MS = 3 * DAY_MS;

/** Recent points that lie in the device's current zone, but took another device offset when they were saved. */
const LAGGING_POINTS_CLAUSE = `WHERE timestamp > ? AND source = 'background' AND createdAt - timestamp <= ?
  AND zoneOffsetMin = ? AND tzOffsetMin != zoneOffsetMin`;

/**
 * A device keeps its departure time zone until it finds a network, so the first fixes after landing can
 * have the wrong date. Once the device has switched to the zone of those points, they take its offset.
 */
export async function correctZoneLag({ db, clock, journal }: Core): Promise<void> {
  const now = clock.now();
  const values = [now - LOOKBACK_MS, FRESH_FIX_MS, clock.readZone()(now)];
  const matches = await db.read((sql) => pointsTable.select(sql, `${LAGGING_POINTS_CLAUSE} LIMIT 1`, values));
  if (matches.length === 0) return;
  await db.write(async (sql) => {
    await markStale(sql, LAGGING_POINTS_CLAUSE, values);
    await sql.run(`UPDATE points SET tzOffsetMin = zoneOffsetMin ${LAGGING_POINTS_CLAUSE}`, values);
  });
  await journal.catchUp();
}
