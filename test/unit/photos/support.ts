import { createBackfillController } from '@/features/photos/services/backfill-controller';
import { fromIso, toIso } from '@/utils/day';
import { CITIES } from '../../../dev/sample/cities';
import { fakePhotos } from '../../fakes/photos';
import { openApp } from '../../support/app';

/** `time` is an ISO date and time with a UTC offset. */
export function createPhoto(city, time, overrides = {}) {
  const { lat, lon } = CITIES[city];
  return { uri: `photo://${city}/${time}`, lat, lon, takenAt: Date.parse(time), ...overrides };
}

export const createFix = (city, time) => ({ at: time, lat: CITIES[city].lat, lon: CITIES[city].lon });

export const createRange = (start, end = start) => ({ start: fromIso(start), end: fromIso(end) });

export const MARCH = createRange('2025-03-01', '2025-03-31');

/** March 10 to 12 is a gap, because the fixes on its two sides are in different countries. */
export const PARIS_TO_LONDON = {
  today: '2025-03-13',
  fixes: [createFix('Paris', '2025-03-09T12:00+01:00'), createFix('London', '2025-03-13T12:00+00:00')],
};

export async function openBackfill(items, scenario = {}) {
  const photos = fakePhotos(items);
  const app = await openApp({ today: '2025-03-31', ...scenario }, { photos });
  const controller = createBackfillController(app.core, photos);
  return { app, photos, controller, getState: controller.store.getState };
}

export async function scanPhotos(items, scenario, ranges = [MARCH]) {
  const backfill = await openBackfill(items, scenario);
  await backfill.controller.scanLibrary(ranges);
  return { ...backfill, ...backfill.getState() };
}

export async function pickPhotos(items, scenario) {
  const backfill = await openBackfill(items, scenario);
  await backfill.controller.pickPhotos();
  return { ...backfill, ...backfill.getState() };
}

export const formatDays = ({ days }) =>
  days.map(({ day, countries }) => `${toIso(day)} ${countries.join(' ')}`);
