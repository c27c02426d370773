import { loadGeo } from '@/features/geo/services/geo.service';
import { nodeAssets } from '../../../dev/node/assets';

const OriginalDateTimeFormat = Intl.DateTimeFormat;
const JANUARY = Date.parse('2026-01-15T12:00Z');
const JULY = Date.parse('2025-07-15T12:00Z');
const HOURS_OF_2025 = Array.from({ length: 365 * 24 }, (_, hour) => Date.UTC(2025, 0, 1, hour));

let geo;
beforeEach(async () => {
  geo = await loadGeo(nodeAssets);
});
afterEach(() => jest.restoreAllMocks());

function rejectZones(...names) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (names.includes(options.timeZone)) throw new RangeError('Incorrect timeZone information provided');
    return new OriginalDateTimeFormat(locale, options);
  });
}

test.each([
  ['Lisbon', 38.72, -9.14, 0, 60],
  ['Las Palmas', 28.12, -15.43, 0, 60],
  ['Madrid', 40.42, -3.7, 60, 120],
  ['Denver', 39.74, -104.99, -420, -360],
  ['Phoenix', 33.45, -112.07, -420, -420],
  ["St John's", 47.56, -52.71, -210, -150],
  ['Kathmandu', 27.72, 85.32, 345, 345],
  ['Hanoi', 21.03, 105.85, 420, 420],
  ['Sydney', -33.87, 151.21, 660, 600],
  ['Kiritimati', 1.98, -157.47, 840, 840],
  ['Pago Pago', -14.28, -170.7, -660, -660],
  ['the mid-Atlantic', 35, -40, -180, -180],
  ['the Gulf of Guinea', 0, -3, 0, 0],
  ['the sea west of the date line', 35, 179, 720, 720],
  ['the sea east of the date line', 35, -179, -720, -720],
])('returns the January and July offsets of %s', (_name, lat, lon, january, july) => {
  expect([geo.offsetAt(lat, lon, JANUARY), geo.offsetAt(lat, lon, JULY)]).toEqual([january, july]);
});

test.each([
  ['New York', '2025-03-09T07:00Z', 40.71, -74.01, -300, -240],
  ['New York', '2025-11-02T06:00Z', 40.71, -74.01, -240, -300],
  ['Berlin', '2025-10-26T01:00Z', 52.52, 13.4, 120, 60],
  ['Santiago', '2025-04-06T03:00Z', -33.45, -70.67, -180, -240],
  ['Lord Howe Island', '2025-10-04T15:30Z', -31.53, 159.07, 630, 660],
  ['Casablanca', '2025-02-23T02:00Z', 33.57, -7.59, 60, 0],
  ['Apia', '2011-12-30T10:00Z', -13.83, -171.77, -600, 840],
])('the offset of %s changes at exactly %s', (_name, change, lat, lon, before, after) => {
  expect(geo.offsetAt(lat, lon, Date.parse(change) - 1)).toBe(before);
  expect(geo.offsetAt(lat, lon, Date.parse(change))).toBe(after);
});

describe.each([
  ['ascending', HOURS_OF_2025],
  ['descending', [...HOURS_OF_2025].reverse()],
])('a year of hourly instants in Berlin in %s order', (_name, instants) => {
  const getOffsets = () => instants.map((instant) => geo.offsetAt(52.52, 13.4, instant));

  test('has summer time for the 210 days from 30 March to 26 October', () => {
    expect(getOffsets().filter((offset) => offset === 120)).toHaveLength(210 * 24);
  });

  test('makes fewer than 100 Intl calls', () => {
    const formatSpy = jest.spyOn(OriginalDateTimeFormat.prototype, 'format', 'get');
    getOffsets();
    expect(formatSpy).toHaveBeenCalled();
    expect(formatSpy.mock.calls.length).toBeLessThan(100);
  });
});

test('falls back to the alias of a zone that the system rejects', () => {
  rejectZones('Asia/Kolkata', 'Europe/Kyiv', 'America/Ciudad_Juarez');
  expect(geo.offsetAt(28.61, 77.21, JULY)).toBe(330);
  expect(geo.offsetAt(50.45, 30.52, JULY)).toBe(180);
  expect(geo.offsetAt(31.69, -106.42, JULY)).toBe(-360);
});

test('falls back to the nautical offset when the system rejects the alias too', () => {
  rejectZones('Asia/Kolkata', 'Asia/Calcutta');
  expect(geo.offsetAt(28.61, 77.21, JULY)).toBe(300);
});
