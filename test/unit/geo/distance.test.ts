import { distanceM } from '@/features/geo/utils/distance';

const EQUATOR_M = 40_075_017;

test('measures the shorter arc across the antimeridian', () => {
  expect(distanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBe(Math.round(EQUATOR_M / 360));
});

test('returns 0 for identical positions', () => {
  expect(distanceM({ lat: 51.47, lon: -0.45 }, { lat: 51.47, lon: -0.45 })).toBe(0);
});
