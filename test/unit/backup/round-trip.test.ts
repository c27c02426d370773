import fc from 'fast-check';
import { deleteAllData } from '@/features/backup/services/delete-all';
import { editDay } from '@/features/days/services/day-edit.service';
import { readPoints } from '@/features/days/services/points';
import { addStays } from '@/features/stays/services/stay.service';
import { fromIso, HOUR_MS } from '@/utils/day';
import { CITIES } from '../../../dev/sample/cities';
import { journeyFixes } from '../../../dev/sample/journey';
import { toFix } from '../../../dev/scenario/apply-scenario';
import { openApp } from '../../support/app';
import { createArchive, restoreArchive, unzipFiles } from '../../support/backup/archives';
import { getUserDataSnapshot, selectRows } from '../../support/backup/database';
import { openPopulatedApp, TODAY } from '../../support/backup/populate-tables';

const LISBON = { lat: CITIES.Lisbon.lat, lon: CITIES.Lisbon.lon };

async function expectLosslessRoundTrip(app) {
  await app.refresh();
  const expected = await getUserDataSnapshot(app);
  const archive = await createArchive(app);
  await deleteAllData(app, app.services);
  await restoreArchive(app, archive);
  expect(await getUserDataSnapshot(app)).toEqual(expected);
}

const countryArbitrary = fc.constantFrom('US', 'PT', 'JP', 'MX');
const dayArbitrary = fc.integer({ min: fromIso(TODAY) - 30, max: fromIso(TODAY) - 5 });

const historyArbitrary = fc.record({
  legs: fc.array(
    fc.record({
      city: fc.constantFrom(...Object.keys(CITIES)),
      days: fc.integer({ min: 1, max: 6 }),
      silent: fc.constantFrom(false, false, true),
    }),
    { minLength: 1, maxLength: 6 },
  ),
  fixesPerDay: fc.constantFrom(1, 5, 40),
  captureBatchSize: fc.integer({ min: 20, max: 200 }),
  stays: fc.array(fc.record({ country: countryArbitrary, start: dayArbitrary, length: fc.nat(4) }), {
    maxLength: 3,
  }),
  edits: fc.array(
    fc.record({
      day: dayArbitrary,
      overrideCountry: fc.option(countryArbitrary, { freq: 2 }),
      inTransit: fc.option(fc.boolean()),
      deletedPointCount: fc.nat(3),
    }),
    { maxLength: 4 },
  ),
  settings: fc.record({
    homeCountry: countryArbitrary,
    taxHomeStart: fc.option(dayArbitrary),
    timeZoneMode: fc.constantFrom('device', 'position'),
    trackingOn: fc.boolean(),
    silenceReminder: fc.boolean(),
  }),
});

async function applyHistory(
  { core, capture },
  { legs, fixesPerDay, captureBatchSize, stays, edits, settings },
) {
  await core.settings.update(settings);
  const fixes = journeyFixes(core.geo, legs, fromIso(TODAY) - 5, fixesPerDay);
  for (let offset = 0; offset < fixes.length; offset += captureBatchSize) {
    await capture(fixes.slice(offset, offset + captureBatchSize));
  }
  for (const { country, start, length } of stays)
    await addStays(core, [{ country, start, end: start + length }]);
  for (const { day, deletedPointCount, ...change } of edits) {
    const points = await core.db.read((sql) =>
      readPoints(sql, { start: day, end: day }, settings.timeZoneMode),
    );
    await editDay(core, day, { ...change, deletePoints: points.slice(0, deletedPointCount) });
  }
}

test('backup, delete-all and restore preserve any generated history', async () => {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const app = await openApp({ today: TODAY });
    await applyHistory(app, history);
    await expectLosslessRoundTrip(app);
  });
  await fc.assert(property, { seed: 2555, numRuns: 20, endOnFailure: true });
});

test('a round trip preserves every column of every table', async () => {
  await expectLosslessRoundTrip(await openPopulatedApp());
});

test('a round trip preserves an empty history', async () => {
  await expectLosslessRoundTrip(await openApp({ home: 'CA' }));
});

test('a round trip preserves points that span several files', async () => {
  const app = await openApp({ today: TODAY });
  const firstTimestamp = Date.parse('2025-01-01T00:00:00Z');
  const timestamps = Array.from({ length: 5001 }, (_, hour) => firstTimestamp + hour * HOUR_MS);
  await app.capture(timestamps.map((timestamp) => ({ timestamp, ...LISBON })));
  const archive = await createArchive(app);
  const restoredApp = await openApp({ today: TODAY });

  await restoreArchive(restoredApp, archive);

  expect(Object.keys(await unzipFiles(archive))).toContain('points/0002.csv');
  const rows = await selectRows(restoredApp, 'SELECT timestamp FROM points');
  expect(rows.map((row) => row.timestamp)).toEqual(timestamps);
});

test('a restore does not thin the points that capture kept', async () => {
  const app = await openApp({ today: TODAY });
  // Thinning keeps the second point because the third is over 25 km from the first, and then drops the
  // third. A second pass would therefore drop the second point too.
  const latitudes = [48.0, 48.2, 48.4, 48.2, 48.2];
  await app.capture(
    latitudes.map((lat, index) => toFix({ at: `2025-06-01T12:${index}0:00+02:00`, lat, lon: 2 })),
  );
  expect(await selectRows(app, 'SELECT * FROM points')).toHaveLength(3);
  await expectLosslessRoundTrip(app);
});

test('a restore replaces existing data instead of merging with it', async () => {
  const sourceApp = await openApp({
    today: TODAY,
    home: 'DE',
    stays: [{ country: 'BR', start: '2025-02-01', end: '2025-02-10' }],
  });
  const targetApp = await openPopulatedApp();

  await restoreArchive(targetApp, await createArchive(sourceApp));

  expect(await getUserDataSnapshot(targetApp)).toEqual(await getUserDataSnapshot(sourceApp));
});

test('a backup restores on a device whose clock is behind', async () => {
  const sourceApp = await openPopulatedApp();
  const targetApp = await openApp({ today: '2020-01-01' });

  await restoreArchive(targetApp, await createArchive(sourceApp));

  expect((await getUserDataSnapshot(targetApp)).tables).toEqual(
    (await getUserDataSnapshot(sourceApp)).tables,
  );
});
