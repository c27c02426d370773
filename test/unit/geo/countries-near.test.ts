import fc from 'fast-check';
import { computeDestinationPoint } from 'geolib';
import { loadGeo } from '@/features/geo/services/geo.service';
import { nodeAssets } from '../../../dev/node/assets';

let geo;
beforeAll(async () => {
  geo = await loadGeo(nodeAssets);
});

test.each([
  ['a coarse fix in San Ysidro', 32.5505, -117.04, 3000, ['MX']],
  ['a precise fix in San Ysidro', 32.5505, -117.04, 20, []],
  ['a coarse fix in Tijuana', 32.53, -117.04, 3000, ['US']],
  ['Basel, in sorted order', 47.5596, 7.5886, 5000, ['DE', 'FR']],
  ['Rome, with the Vatican wholly inside the circle', 41.8986, 12.4769, 18_000, ['VA']],
  ['the sea just outside Portuguese waters', 38.78, -9.78, 5000, ['PT']],
  ['Portuguese waters just inside the line', 38.78, -9.74, 5000, []],
  ['a zone boundary inside one country', 36.016, -114.737, 3000, []],
  ['the sea across the antimeridian from Tuvalu', -9.4, -179.8, 40_000, ['TV']],
  ['the North Pole', 90, 0, 18_000, []],
  ['the South Pole', -90, 0, 18_000, []],
])('lists the other countries near %s', (_name, lat, lon, radiusM, expected) => {
  expect(geo.countriesNear(lat, lon, radiusM)).toEqual(expected);
});

test.each([0, -1, NaN])('lists no country for a radius of %d m', (radiusM) => {
  expect(geo.countriesNear(32.5505, -117.04, radiusM)).toEqual([]);
});

test.each([200_000, 1e9, Infinity])('limits a radius of %d m to 200 km', (radiusM) => {
  expect(geo.countriesNear(49.61, 6.13, radiusM)).toEqual(['BE', 'DE', 'FR', 'NL']);
});

test('measures the distance to the nearest edge, not the nearest vertex', () => {
  // Egypt meets Libya just east of the 25th meridian, here about 925 m away.
  expect(geo.countriesNear(27, 25.01, 900)).toEqual([]);
  expect(geo.countriesNear(27, 25.01, 950)).toEqual(['LY']);
});

test.each([
  ['Basel', 47.59, 7.59],
  ['Baarle', 51.44, 4.93],
  ['Singapore', 1.3, 103.9],
  ['the Diomede Islands', 65.77, -169],
  ['Fiji', -17.3, 180],
])('includes the country of every point in a circle near %s', (_name, lat, lon) => {
  const distanceAndBearing = fc.noBias(
    fc.tuple(fc.integer({ min: 5, max: 18_000 }), fc.integer({ min: 0, max: 359 })),
  );
  fc.assert(
    fc.property(distanceAndBearing, distanceAndBearing, (toCenter, toPoint) => {
      const center = computeDestinationPoint([lon, lat], ...toCenter);
      const point = computeDestinationPoint(center, ...toPoint);
      expect([
        null,
        geo.countryAt(center.latitude, center.longitude),
        ...geo.countriesNear(center.latitude, center.longitude, toPoint[0] * 1.005),
      ]).toContain(geo.countryAt(point.latitude, point.longitude));
    }),
    { seed: 2, numRuns: 500 },
  );
});
