import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { computeDestinationPoint } from 'geolib';
import Papa from 'papaparse';
import { loadGeo } from '@/features/geo/services/geo.service';
import { nodeAssets } from '../../../dev/node/assets';

let geo;
beforeAll(async () => {
  geo = await loadGeo(nodeAssets);
});

const namedPlaces = Papa.parse(readFileSync('test/fixtures/named-places.csv', 'utf8'), {
  header: true,
  skipEmptyLines: true,
}).data;

test.each(namedPlaces)('locates $name', ({ lat, lon, country }) => {
  expect(geo.countryAt(Number(lat), Number(lon))).toBe(country || null);
});

describe('where the time zone does not determine the country', () => {
  test.each([
    ['Dien Bien Phu', 21.386, 103.023, 'VN'],
    ['Vinh', 18.679, 105.681, 'VN'],
    ['Dong Hoi', 17.469, 106.622, 'VN'],
    ['Nakhon Phanom', 17.392, 104.769, 'TH'],
    ['Khong Chiam', 15.319, 105.495, 'TH'],
    ['Prizren', 42.214, 20.74, 'XK'],
    ['Vranje', 42.551, 21.9, 'RS'],
    ['Guantánamo Bay', 19.917, -75.138, 'CU'],
    ['Esperanza Base', -63.397, -56.998, 'AQ'],
    ['Heard', -53.1, 73.52, 'HM'],
    ['Bouvet', -54.41, 3.38, 'BV'],
    ['Tromelin', -15.89, 54.52, 'TF'],
    ['Glorioso', -11.58, 47.3, 'TF'],
    ['Juan de Nova', -17.05, 42.72, 'TF'],
    ['Bassas da India', -21.45, 39.65, 'TF'],
    ['Europa', -22.35, 40.35, 'TF'],
    ['Kingman Reef', 6.38, -162.42, 'UM'],
    ['Jarvis', -0.37, -160.0, 'UM'],
    ['Howland', 0.81, -176.62, 'UM'],
    ['Baker', 0.19, -176.48, 'UM'],
    ['Navassa', 18.4, -75.01, 'UM'],
    ['Midway', 28.21, -177.38, 'UM'],
    ['Kure', 28.39, -178.29, 'US'],
    ['Isla del Coco', 5.54, -87.05, 'CR'],
    ['Clipperton', 10.29, -109.21, 'FR'],
    ['Ashmore', -12.24, 122.97, 'AU'],
    ['Cartier', -12.53, 123.55, 'AU'],
  ])('%s', (_name, lat, lon, country) => {
    expect(geo.countryAt(lat, lon)).toBe(country);
  });
});

describe('disputed areas follow ISO 3166', () => {
  test.each([
    ['Simferopol', 44.952, 34.102, 'UA'],
    ['Sevastopol', 44.6, 33.525, 'UA'],
    ['Donetsk', 48.016, 37.803, 'UA'],
    ['Laayoune', 27.154, -13.203, 'EH'],
    ['Ramallah', 31.904, 35.203, 'PS'],
    ['Ariel', 32.105, 35.17, 'PS'],
    ['Sukhumi', 43.004, 41.019, 'GE'],
    ['Tskhinvali', 42.226, 43.97, 'GE'],
    ['Kyrenia', 35.337, 33.317, 'CY'],
  ])('%s', (_name, lat, lon, country) => {
    expect(geo.countryAt(lat, lon)).toBe(country);
  });
});

describe('the 12-nautical-mile rule', () => {
  test.each([
    ['Cabo da Roca', 38.7804, -9.5005, 270, 'PT'],
    ['Cape Agulhas', -34.8331, 20.0, 180, 'ZA'],
    ['Ka Lae', 18.9107, -155.6813, 180, 'US'],
    ['Cape Byron', -28.6355, 153.6385, 90, 'AU'],
    ['Knivskjellodden', 71.1856, 25.6754, 0, 'NO'],
  ])('ends between 11.5 and 12.5 miles off %s', (_name, lat, lon, bearing, country) => {
    const getCountryOffshore = (nauticalMiles) => {
      const { latitude, longitude } = computeDestinationPoint([lon, lat], nauticalMiles * 1852, bearing);
      return geo.countryAt(latitude, longitude);
    };
    expect([1, 6, 11.5, 12.5, 30].map(getCountryOffshore)).toEqual([country, country, country, null, null]);
  });

  test.each([
    ['Hudson Bay', 60, -86, null],
    ['the Java Sea', -5, 111, null],
    ['the Black Sea', 43.2, 34, null],
    ['the Caspian Sea', 42, 50.5, null],
    ['the Southern Ocean', -62, -120, null],
    ['Lake Michigan', 43.5, -87.1, 'US'],
    ['Lake Superior', 48.2, -86.9, 'CA'],
    ['Lake Victoria', -1.4, 32.8, 'TZ'],
    ['Lake Ladoga', 60.8, 31.6, 'RU'],
  ])('in the middle of %s', (_name, lat, lon, country) => {
    expect(geo.countryAt(lat, lon)).toBe(country);
  });

  test("does not extend the waters of Bogskär into Sweden's territorial sea", () => {
    expect(geo.countryAt(59.48, 19.865)).toBe('SE');
  });

  test('leaves no international waters in the Strait of Dover', () => {
    const crossing = Array.from({ length: 501 }, (_, step) =>
      geo.countryAt(51.13 - (0.26 * step) / 500, 1.37 + (0.21 * step) / 500),
    );
    expect(crossing.filter((country, step) => country !== crossing[step - 1])).toEqual(['GB', 'FR']);
  });
});

test('the border of Portugal and Spain has no gap between its two sides', () => {
  const latitudes = fc.integer({ min: 37_300_000, max: 41_700_000 }).map((lat) => lat / 1e6);
  fc.assert(
    fc.property(fc.noBias(latitudes), (lat) => {
      let [westLon, eastLon] = [-8.5, -6];
      while (eastLon - westLon > 1e-9) {
        const middle = (westLon + eastLon) / 2;
        if (geo.countryAt(lat, middle) === 'PT') westLon = middle;
        else eastLon = middle;
      }
      expect([geo.countryAt(lat, westLon), geo.countryAt(lat, eastLon)]).toEqual(['PT', 'ES']);
    }),
    { seed: 1, numRuns: 500 },
  );
});
