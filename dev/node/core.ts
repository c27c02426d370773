import { randomUUID } from 'node:crypto';
import type { Core } from '@/features/days/types/core.types';
import type { Clock } from '@/services/clock/clock.types';
import { openCore, openStorage } from '../../app/runtime/open-core';
import { nodeAssets } from './assets';
import { nodeSqlite } from './sqlite';

/** The travel record under Node, on the real boundary file and real SQLite. */
export async function openNodeCore(clock: Clock, databasePath?: string): Promise<Core> {
  return openCore(
    await openStorage({ assets: nodeAssets, sqlite: nodeSqlite(databasePath), clock }),
    randomUUID,
  );
}
