import { saveFixes } from '@/features/days/services/intake';
import type { Core } from '@/features/days/types/core.types';
import type { VisasService } from '@/features/visas/services/visas.service';
import { todayOn } from '@/services/clock/clock.types';
import { addRules } from '../scenario/rules';
import { CITIES } from './cities';
import { journeyFixes, type Leg } from './journey';

/** Eighteen months that end a few weeks short of 330 days, and close to the Schengen limit. */
export const SAMPLE_JOURNEY: readonly Leg[] = [
  { city: 'New York', days: 92 },
  { city: 'Mexico City', days: 24 },
  { city: 'San Francisco', days: 105 },
  { city: 'Bangkok', days: 20 },
  { city: 'Chiang Mai', days: 36, by: 'land' },
  { city: 'Da Nang', days: 27 },
  { city: 'Tokyo', days: 30 },
  { city: 'Kyoto', days: 24, by: 'land' },
  { city: 'Seoul', days: 16 },
  { city: 'San Francisco', days: 11 },
  { city: 'Istanbul', days: 26 },
  { city: 'Tbilisi', days: 40 },
  { city: 'Helsinki', days: 6 },
  { city: 'Stockholm', days: 8, by: 'ferry' },
  { city: 'Berlin', days: 26 },
  { city: 'Paris', days: 8, by: 'land' },
  { city: 'Paris', days: 2, silent: true },
  { city: 'London', days: 1, silent: true },
  { city: 'London', days: 6 },
  { city: 'London', days: 2, silent: true },
  { city: 'London', days: 9 },
  { city: 'Santiago', days: 6 },
  { city: 'Porto', days: 7, by: 'land' },
  { city: 'Lisbon', days: 10, by: 'land' },
  { city: 'Lagos', days: 6, by: 'land' },
];

const FIXES_PER_DAY = 5;

export async function loadSample(core: Core, visas: VisasService): Promise<void> {
  const { geo, clock } = core;
  const now = clock.now();
  const latest = {
    timestamp: now,
    tzOffsetMin: clock.readZone()(now),
    lat: CITIES.Lagos.lat,
    lon: CITIES.Lagos.lon,
  };
  await saveFixes(core, [...journeyFixes(geo, SAMPLE_JOURNEY, todayOn(clock), FIXES_PER_DAY), latest]);
  await core.journal.catchUp();
  await addRules(visas, [{ preset: 'schengen' }]);
  await core.settings.update({ onboardingDone: true });
}
