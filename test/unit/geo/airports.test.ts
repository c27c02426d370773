import { computeDestinationPoint } from 'geolib';
import { loadGeo } from '@/features/geo/services/geo.service';
import { nodeAssets } from '../../../dev/node/assets';

const BEARINGS = Array.from({ length: 24 }, (_, index) => index * 15);

let geo;
beforeAll(async () => {
  geo = await loadGeo(nodeAssets);
});

describe.each([
  ['Lisbon', 38.7813, -9.1359],
  ['Denver', 39.86, -104.6738],
  ['Auckland', -37.012, 174.7863],
  ['Longyearbyen', 78.2461, 15.4656],
])('%s airport', (_name, lat, lon) => {
  function findMatchingBearings(distanceM) {
    return BEARINGS.filter((bearing) => {
      const { latitude, longitude } = computeDestinationPoint([lon, lat], distanceM, bearing);
      return geo.isNearAirport(latitude, longitude);
    });
  }

  test('is near at 4,900 m in every direction', () => {
    expect(findMatchingBearings(4900)).toEqual(BEARINGS);
  });

  test('is not near at 5,100 m in any direction', () => {
    expect(findMatchingBearings(5100)).toEqual([]);
  });
});

test.each([
  ['central Paris', 48.8566, 2.3522],
  ['the small airfield at Popham', 51.194, -1.235],
  ['the antimeridian', 0, 180],
  ['the North Pole', 90, 0],
])('%s is not near an airport', (_name, lat, lon) => {
  expect(geo.isNearAirport(lat, lon)).toBe(false);
});
