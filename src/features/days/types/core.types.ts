import type { Database } from '@/db/database';
import type { Geo } from '@/features/geo/types/geo.types';
import type { SettingsService } from '@/features/settings/services/settings.service';
import type { Clock } from '@/services/clock/clock.types';
import type { Journal } from '../services/journal.service';

/** The travel record and what it stands on. Every later feature is built from this. */
export interface Core {
  db: Database;
  geo: Geo;
  clock: Clock;
  newId: () => string;
  settings: SettingsService;
  journal: Journal;
}
