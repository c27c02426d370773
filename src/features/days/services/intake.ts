import type { Fix } from '@/services/location/fix.types';
import type { Core } from '../types/core.types';
import { faultOf, placeFix, type Origin } from '../utils/place-fix';
import { addPoints } from './points';

/** All that saving a fix needs, which is ready before any day is worked out. */
export type Storage = Pick<Core, 'db' | 'geo' | 'clock'>;

/** Drops invalid fixes, places the rest and saves them. The journal's next `catchUp` counts them. */
export async function saveFixes({ db, geo, clock }: Storage, fixes: readonly Fix[]): Promise<void> {
  const origin: Origin = { source: 'background', batchId: null, createdAt: clock.now() };
  const points = fixes
    .filter((fix) => !faultOf(fix, origin.createdAt))
    .map((fix) => placeFix(geo, fix, origin));
  await db.write((sql) => addPoints(sql, points));
}
