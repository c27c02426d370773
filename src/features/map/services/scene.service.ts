import { pointsTable } from '@/features/days/services/tables';
import type { Core } from '@/features/days/types/core.types';
import type { Ledger } from '@/features/days/types/day.types';
import type { Point } from '@/features/days/types/point.types';
import { recordOn } from '@/features/days/utils/ledger';
import { dateOf } from '@/features/days/utils/place-fix';
import type { Assets } from '@/services/assets/assets.types';
import type { Sql } from '@/services/sqlite/sqlite.types';
import { DAY_MS, HOUR_MS } from '@/utils/day';
import type { MapTrip, Scene, Waypoint } from '../types/map.types';
import { getBounds, wrapX } from '../utils/geometry';
import { projectPosition } from '../utils/projection';
import { loadAtlas } from './atlas.service';

const MAX_INTERVAL_COUNT = 400;

const INTERVAL_TIMESTAMPS = `
  SELECT timestamp FROM points
  WHERE timestamp >= start AND timestamp < start + ?3 AND countedIn = ?4 AND verdict IN ('counted', 'vague')
  ORDER BY timestamp`;

/** Parameters: 1 the first instant, 2 the exclusive last instant, 3 the interval length, 4 the country. */
const SAMPLE_CLAUSE = `
  WHERE countedIn = ?4 AND verdict IN ('counted', 'vague') AND timestamp IN (
    WITH RECURSIVE intervals (start) AS (
      SELECT ?1 UNION ALL SELECT start + ?3 FROM intervals WHERE start + ?3 < ?2
    )
    SELECT (${INTERVAL_TIMESTAMPS} ASC LIMIT 1) FROM intervals
    UNION
    SELECT (${INTERVAL_TIMESTAMPS} DESC LIMIT 1) FROM intervals
  )
  ORDER BY timestamp`;

/**
 * Splits the trip into at most `MAX_INTERVAL_COUNT` intervals and reads the first and last counted point of
 * each. These are primary key seeks, so the cost does not grow with the number of points in the trip.
 */
function samplePoints(sql: Sql, { country, start, end }: MapTrip): Promise<Point[]> {
  // One extra UTC date on each side covers every time zone offset.
  const startInstant = (start - 1) * DAY_MS;
  const endInstant = (end + 2) * DAY_MS;
  const intervalMs = Math.max(HOUR_MS, Math.ceil((endInstant - startInstant) / MAX_INTERVAL_COUNT));
  return pointsTable.select(sql, SAMPLE_CLAUSE, [startInstant, endInstant, intervalMs, country]);
}

async function readWaypoints({ db, settings }: Core, ledger: Ledger, trip: MapTrip): Promise<Waypoint[]> {
  const { timeZoneMode } = settings.store.getState();
  const waypoints: Waypoint[] = [];
  for (const point of await db.read((sql) => samplePoints(sql, trip))) {
    const day = dateOf(point, timeZoneMode);
    const isOverridden = point.timestamp <= (recordOn(ledger, day)?.asideUntil ?? -Infinity);
    if (day < trip.start || day > trip.end || isOverridden) continue;
    const { x, y } = projectPosition(point.lat, point.lon);
    waypoints.push({ x: wrapX(x, waypoints.at(-1)?.x ?? x), y, day });
  }
  return waypoints;
}

export async function loadScene(core: Core, assets: Assets, ledger: Ledger, trip: MapTrip): Promise<Scene> {
  const [atlas, waypoints] = await Promise.all([loadAtlas(assets), readWaypoints(core, ledger, trip)]);
  const { country, start, end } = trip;
  const bounds = waypoints.length > 0 ? getBounds(waypoints) : atlas.getMainland(country).bounds;
  return { atlas, country, start, end, today: ledger.today, waypoints, bounds };
}
