import { defineLocalState } from '@/db/local-state';
import { pointsTable } from '@/features/days/services/tables';
import type { AccessGrant } from '@/services/location/location.types';
import type { Sql } from '@/services/sqlite/sqlite.types';
import type { TrackingState } from '../types/tracking.types';
import { SILENCE_MS } from '../utils/health';

/** The time at which capture first had permission after it was enabled. Silence is measured from no earlier. */
export const startedAtState = defineLocalState<number | null>('trackingStartedAt', null);
export const lastRequestedGrantState = defineLocalState<AccessGrant | null>('lastRequestedGrant', null);

type TrackingLog = Pick<TrackingState, 'lastRequestedGrant' | 'lastFixAt' | 'silentSince'>;

export async function readTrackingLog(sql: Sql): Promise<TrackingLog> {
  const lastRequestedGrant = await lastRequestedGrantState.read(sql);
  const startedAt = await startedAtState.read(sql);
  if (startedAt === null) return { lastRequestedGrant, lastFixAt: null, silentSince: null };
  // The lower bound on timestamp avoids scanning years of imported points.
  const [lastPoint] = await pointsTable.select(
    sql,
    `WHERE timestamp > ? AND source = 'background' ORDER BY timestamp DESC LIMIT 1`,
    [startedAt - SILENCE_MS],
  );
  const lastFixAt = lastPoint?.timestamp ?? null;
  return { lastRequestedGrant, lastFixAt, silentSince: Math.max(startedAt, lastFixAt ?? 0) };
}
