import { loadAtlas } from '@/features/map/services/atlas.service';
import { fromIso, HOUR_MS, toIso } from '@/utils/day';
import { nodeAssets } from '../../../dev/node/assets';
import { loadTripScene } from './support';

const LISBON = { lat: 38.71, lon: -9.15 };
const MADRID = { lat: 40.42, lon: -3.7 };

const createFix = (date, fields) => ({ at: `${date}T12:00:00Z`, ...fields });
const listDates = (scene) => scene.waypoints.map((waypoint) => toIso(waypoint.day));

test('excludes the points of an earlier trip to the same country', async () => {
  const fixes = [LISBON, MADRID, MADRID, LISBON].map((position, index) =>
    createFix(`2025-06-0${index + 1}`, position),
  );
  expect(listDates(await loadTripScene('PT', { fixes }))).toEqual(['2025-06-04']);
});

test('excludes airborne points', async () => {
  const fixes = [
    createFix('2025-06-01', LISBON),
    createFix('2025-06-02', { lat: 39.5, lon: -8, altitude: 11_000 }),
  ];
  expect(listDates(await loadTripScene('PT', { fixes }))).toEqual(['2025-06-01']);
});

test('excludes the points of an overridden day', async () => {
  const fixes = [createFix('2025-06-01', LISBON), createFix('2025-06-02', LISBON)];
  const edits = [{ date: '2025-06-02', country: 'PT' }];
  expect(listDates(await loadTripScene('PT', { fixes, edits }))).toEqual(['2025-06-01']);
});

test('includes a point whose UTC date is before the trip', async () => {
  const fixes = [{ at: '2025-06-02T01:00:00+12:00', lat: -36.85, lon: 174.76 }];
  expect(listDates(await loadTripScene('NZ', { fixes }))).toEqual(['2025-06-02']);
});

test('samples a long trip down to 800 points that span all of it', async () => {
  const startInstant = Date.parse('2025-01-01T00:00:00Z');
  const fixes = Array.from({ length: 90 * 24 }, (_, hour) => ({
    at: new Date(startInstant + hour * HOUR_MS).toISOString(),
    ...LISBON,
  }));
  const { waypoints } = await loadTripScene('PT', { fixes });
  expect(waypoints.length).toBeLessThanOrEqual(800);
  expect([waypoints[0].day, waypoints.at(-1).day]).toEqual([fromIso('2025-01-01'), fromIso('2025-03-31')]);
});

test('rejects a truncated atlas file', async () => {
  const assets = { read: async (path) => (await nodeAssets.read(path)).subarray(0, 100_000) };
  await expect(loadAtlas(assets)).rejects.toThrow();
});
