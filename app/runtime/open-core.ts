import { openDatabase } from '@/db/database';
import type { Storage } from '@/features/days/services/intake';
import { createJournal } from '@/features/days/services/journal.service';
import type { Core } from '@/features/days/types/core.types';
import { loadGeo } from '@/features/geo/services/geo.service';
import { createSettings } from '@/features/settings/services/settings.service';
import type { Services } from '@/services/services.types';

export async function openStorage({
  assets,
  sqlite,
  clock,
}: Pick<Services, 'assets' | 'sqlite' | 'clock'>): Promise<Storage> {
  // The map is read first, so that a failure leaves no connection open behind a retry.
  const geo = await loadGeo(assets);
  return { db: await openDatabase(sqlite), geo, clock };
}

export async function openCore(storage: Storage, newId: Services['newId']): Promise<Core> {
  const settings = await createSettings(storage.db);
  return { ...storage, newId, settings, journal: await createJournal(storage.db, storage.clock, settings) };
}
