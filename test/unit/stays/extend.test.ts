import { saveStay } from '@/features/stays/services/stay-entry.service';
import { extendStay } from '@/features/stays/services/stay.service';
import { extensionOf } from '@/features/stays/utils/extension';
import { DAY_MS, dayAt, fromIso } from '@/utils/day';
import { openApp } from '../../support/app';
import { createEntry, listStays, listTransitDates, listTrips, TODAY } from './support';

const LISBON_FIX = { at: '2025-06-29T12:00:00+01:00', lat: 38.71, lon: -9.15 };

async function findExtension(app, trackingOn = false) {
  return extensionOf(app.ledger(), await listStays(app), {
    trackingOn,
    dateAt: (instant) => dayAt(instant, 0),
  });
}

/** Saves a stay in Portugal that ends on `TODAY`, then advances the clock by `dayCount` days. */
async function openAppAfterStay(dayCount, choices) {
  const app = await openApp({ today: TODAY });
  await saveStay(app.core, createEntry('PT', '2025-06-20', TODAY, choices));
  app.services.clock.instant += dayCount * DAY_MS;
  await app.core.journal.catchUp();
  return app;
}

test('extending moves the end of the ongoing stay to today', async () => {
  const app = await openAppAfterStay(3);
  await extendStay(app.core, await findExtension(app));
  expect(await listStays(app)).toMatchObject([
    { start: fromIso('2025-06-20'), end: fromIso('2025-07-03'), ongoing: true },
  ]);
});

test('undo restores the previous end', async () => {
  const app = await openAppAfterStay(3);
  const undo = await extendStay(app.core, await findExtension(app));
  await undo();
  expect(listTrips(app)).toEqual(['PT 2025-06-20 2025-06-30']);
});

test('extending keeps the in-transit mark on the previous last day', async () => {
  const app = await openAppAfterStay(3, { transit: { [fromIso(TODAY)]: true } });
  await extendStay(app.core, await findExtension(app));
  expect(listTransitDates(app)).toEqual([TODAY]);
});

test('with tracking off, a recorded trip can be extended', async () => {
  const app = await openApp({ today: TODAY, fixes: [LISBON_FIX] });
  await extendStay(app.core, await findExtension(app));
  expect(listTrips(app)).toEqual(['PT 2025-06-29 2025-06-30']);
});

test('with tracking on, nothing is offered before the first fix of the day', async () => {
  const app = await openApp({ today: TODAY, fixes: [LISBON_FIX] });
  expect(await findExtension(app, true)).toBeNull();
});

test.each([
  ['today has a record', 0, {}],
  ['the user has left', 3, { ongoing: false }],
  ['the stay ended more than 90 days ago', 91, {}],
])('nothing is offered when %s', async (_condition, dayCount, choices) => {
  expect(await findExtension(await openAppAfterStay(dayCount, choices))).toBeNull();
});
