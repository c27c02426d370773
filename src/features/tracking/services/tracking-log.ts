import { defineLocalState } from '@/db/local-state';
import { pointsTable } from '@/features/days/services/tables';
import type { AccessGrant } from '@/services/location/location.types';
import type { Sql } from '@/services/sqlite/sqlite.types';
import type { TrackingState } from '../types/tracking.types';
import { SILENCE_MS } from '../utils/health';

/** When capture first had access since it was last turned on. Silence is not counted from before it. */
export const startedAtState = defineLocalState<number | null>('trackingStartedAt', null);
export const askedState = defineLocalState<AccessGrant | null>('locationAsked', null);

export async function readLog(sql: Sql): Promise<Pick<TrackingState, 'asked' | 'lastFixAt' | 'quietSince'>> {
  const asked = await askedState.read(sql);
  const startedAt = await startedAtState.read(sql);
  if (startedAt === null) return { asked, lastFixAt: null, quietSince: null };
  // The lower bound keeps the search out of years of imported points.
  const [last] = await pointsTable.select(
    sql,
    `WHERE timestamp > ? AND source = 'background' ORDER BY timestamp DESC LIMIT 1`,
    [startedAt - SILENCE_MS],
  );
  return { asked, lastFixAt: last?.timestamp ?? null, quietSince: Math.max(startedAt, last?.timestamp ?? 0) };
}
