import { markStale } from '@/features/days/services/points';
import { pointsTable } from '@/features/days/services/tables';
import type { Core } from '@/features/days/types/core.types';
import { FRESH_FIX_MS } from '@/services/location/location.types';
import { DAY_MS } from '@/utils/day';

const LOOK_BACK_MS = 3 * DAY_MS;

/** Recent fixes that were stamped with the phone's zone as they came, and lie in a given other one. */
const LAGGING = `WHERE timestamp > ? AND source = 'background' AND createdAt - timestamp <= ?
  AND zoneOffsetMin = ? AND tzOffsetMin != zoneOffsetMin`;

/**
 * A phone keeps the zone that it left until it finds a network, so the first fixes after a landing can
 * carry the wrong date. Once it has switched to the zone where they lie, they take that zone too.
 */
export async function mendZoneLag({ db, clock, journal }: Core): Promise<void> {
  const now = clock.now();
  const values = [now - LOOK_BACK_MS, FRESH_FIX_MS, clock.readZone()(now)];
  const lagging = await db.read((sql) => pointsTable.select(sql, `${LAGGING} LIMIT 1`, values));
  if (lagging.length === 0) return;
  await journal.change(async (sql) => {
    await markStale(sql, LAGGING, values);
    await sql.run(`UPDATE points SET tzOffsetMin = zoneOffsetMin ${LAGGING}`, values);
  });
}
