import { loadGeo } from '@/features/geo/services/geo.service';
import { readAscii } from '@/features/geo/utils/bytes';
import { LABEL_BYTES, LABELS_OFFSET, MAX_LABELS } from '@/features/geo/utils/file-format';
import { ZONE_ALIASES } from '@/features/geo/utils/zone-aliases';
import countryNames from '@/constants/country-names.generated.json';
import { nodeAssets } from '../../../dev/node/assets';

const loadTransformedFiles = (transform) =>
  loadGeo({ read: async (path) => transform(await nodeAssets.read(path)) });

async function readLabels() {
  const bytes = await nodeAssets.read('geo/boundaries.bin');
  return Array.from({ length: MAX_LABELS }, (_, label) =>
    readAscii(bytes, LABELS_OFFSET + label * LABEL_BYTES, LABEL_BYTES),
  )
    .filter((text) => /^\w/.test(text))
    .map((text) => ({ country: text.slice(0, 2), zone: text.slice(2).trim() }));
}

test('the boundary file is at most 4,000,000 bytes', async () => {
  expect((await nodeAssets.read('geo/boundaries.bin')).length).toBeLessThanOrEqual(4_000_000);
});

test('the file holds exactly the countries that the app can name', async () => {
  const countries = new Set((await readLabels()).map(({ country }) => country));
  expect([...countries].sort()).toEqual(Object.keys(countryNames).sort());
});

test('every zone, or its alias, is a name that the system lists', async () => {
  const supportedZones = Intl.supportedValuesOf('timeZone');
  const unsupportedZones = (await readLabels())
    .map(({ zone }) => zone)
    .filter(
      (zone) =>
        !zone.startsWith('Etc/') &&
        !supportedZones.includes(zone) &&
        !supportedZones.includes(ZONE_ALIASES[zone]),
    );
  expect(unsupportedZones).toEqual([]);
});

test('reads files that start at an odd offset in their buffer', async () => {
  const geo = await loadTransformedFiles((bytes) => {
    const padded = new Uint8Array(bytes.length + 8);
    padded.set(bytes, 3);
    return padded.subarray(3, 3 + bytes.length);
  });
  expect(geo.countryAt(41.9022, 12.4539)).toBe('VA');
  expect(geo.isNearAirport(38.78, -9.13)).toBe(true);
});

test.each([
  ['truncated', (bytes) => bytes.subarray(0, -1)],
  ['empty', () => new Uint8Array()],
  ['in another format', () => new TextEncoder().encode('<!doctype html>')],
])('rejects a file that is %s', async (_name, transform) => {
  await expect(loadTransformedFiles(transform)).rejects.toThrow('damaged');
});
