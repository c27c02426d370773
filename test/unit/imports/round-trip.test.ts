import fc from 'fast-check';
import { undoBatch } from '@/features/imports/services/batch.service';
import { tripsCsv } from '@/features/reports/utils/trip-list';
import { addStays } from '@/features/stays/services/stay.service';
import { tripsOf } from '@/features/trips/utils/trips';
import { fromIso } from '@/utils/day';
import { openApp } from '../../support/app';
import { importContent, listTrips, readFixture } from '../../support/imports';

const exportTrips = (app) => tripsCsv(tripsOf(app.ledger()));

/** Includes names that are ambiguous, accented or abbreviated. */
const stayArbitrary = fc
  .record({
    country: fc.constantFrom('US', 'GE', 'NA', 'TR', 'CI', 'VI'),
    start: fc.integer({ min: fromIso('2025-01-01'), max: fromIso('2025-02-10') }),
    extraDayCount: fc.nat(15),
  })
  .map(({ country, start, extraDayCount }) => ({ country, start, end: start + extraDayCount }));

test('exported trips import into an empty app as the same trips, for any overlapping stays', async () => {
  const sourceApp = await openApp();
  const targetApp = await openApp();
  await fc.assert(
    fc.asyncProperty(fc.array(stayArbitrary, { minLength: 1, maxLength: 8 }), async (stays) => {
      const undoStays = await addStays(sourceApp.core, stays);
      const { batch } = await importContent(targetApp, exportTrips(sourceApp));
      const expectedTrips = listTrips(sourceApp).sort();
      const actualTrips = listTrips(targetApp).sort();
      await undoStays();
      await undoBatch(targetApp.core, batch.id);
      expect(actualTrips).toEqual(expectedTrips);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('trips that were recorded from points survive the round trip', async () => {
  const sourceApp = await openApp();
  await importContent(sourceApp, readFixture('track.gpx'));
  const targetApp = await openApp();
  await importContent(targetApp, exportTrips(sourceApp));
  expect(tripsOf(targetApp.ledger())).toEqual(tripsOf(sourceApp.ledger()));
});
