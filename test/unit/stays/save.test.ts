import { saveStay } from '@/features/stays/services/stay-entry.service';
import { removeStay } from '@/features/stays/services/stay.service';
import { findStayForTrip } from '@/features/stays/utils/find-stay';
import { tripsOf } from '@/features/trips/utils/trips';
import { fromIso } from '@/utils/day';
import { openApp } from '../../support/app';
import { createEntry, getRecord, listStays, listTrips, TODAY } from './support';

const MARCH_IN_FRANCE = { country: 'FR', start: '2025-03-01', end: '2025-03-10' };
const NEW_YORK_FIX = { at: '2025-03-05T12:00:00-05:00', lat: 40.71, lon: -74.01 };

async function openAppWithStay() {
  const app = await openApp({ today: TODAY, stays: [MARCH_IN_FRANCE] });
  const [savedStay] = await listStays(app);
  return { app, savedStay };
}

describe('adding', () => {
  test.each([
    [createEntry('FR', '2025-03-10', '2025-03-09'), 'The last day can’t be before the first.'],
    [createEntry('FR', '2025-06-01', '2025-07-01'), 'This date is in the future.'],
    [createEntry('ZZ', '2025-03-01', '2025-03-10'), 'Choose a country.'],
  ])('rejects invalid entry %#', async (entry, expectedMessage) => {
    const app = await openApp({ today: TODAY });
    await expect(saveStay(app.core, entry)).rejects.toThrow(expectedMessage);
    expect(await listStays(app)).toEqual([]);
  });

  test('keeps a recorded day inside the stay by default', async () => {
    const app = await openApp({ today: TODAY, fixes: [NEW_YORK_FIX] });
    await saveStay(app.core, createEntry('PT', '2025-03-01', '2025-03-10'));
    expect(getRecord(app, '2025-03-05').countries).toEqual(['US']);
  });

  test('overrides a recorded day when replaces is set', async () => {
    const app = await openApp({ today: TODAY, fixes: [NEW_YORK_FIX] });
    await saveStay(app.core, createEntry('PT', '2025-03-01', '2025-03-10', { replaces: true }));
    expect(listTrips(app)).toEqual(['PT 2025-03-01 2025-03-10']);
  });

  test.each([
    [TODAY, true, true],
    [TODAY, false, false],
    ['2025-06-29', true, false],
  ])('a stay ending %s with ongoing=%s is stored with ongoing=%s', async (end, ongoing, expected) => {
    const app = await openApp({ today: TODAY });
    await saveStay(app.core, createEntry('FR', '2025-06-01', end, { ongoing }));
    expect(await listStays(app)).toMatchObject([{ ongoing: expected }]);
  });

  test('undo restores the days that the stay replaced', async () => {
    const { app } = await openAppWithStay();
    const undo = await saveStay(app.core, createEntry('ES', '2025-03-05', '2025-03-20'));
    await undo();
    expect(listTrips(app)).toEqual(['FR 2025-03-01 2025-03-10']);
  });
});

describe('editing', () => {
  test('changes the country and the dates', async () => {
    const { app, savedStay } = await openAppWithStay();
    await saveStay(app.core, createEntry('IT', '2025-03-03', '2025-03-15'), savedStay);
    expect(listTrips(app)).toEqual(['IT 2025-03-03 2025-03-15']);
  });

  test('keeps the precedence of a stay that was entered later', async () => {
    const { app, savedStay } = await openAppWithStay();
    await saveStay(app.core, createEntry('ES', '2025-03-06', '2025-03-20'));
    await saveStay(app.core, createEntry('FR', '2025-02-20', '2025-03-10'), savedStay);
    expect(listTrips(app)).toEqual(['FR 2025-02-20 2025-03-06', 'ES 2025-03-06 2025-03-20']);
  });

  test('overrides a later side trip when replaces is turned on', async () => {
    const { app, savedStay } = await openAppWithStay();
    await saveStay(app.core, createEntry('ES', '2025-03-04', '2025-03-06'));
    await saveStay(app.core, createEntry('FR', '2025-03-01', '2025-03-10', { replaces: true }), savedStay);
    expect(listTrips(app)).toEqual(['FR 2025-03-01 2025-03-10']);
  });

  test('undo restores the stored row', async () => {
    const { app, savedStay } = await openAppWithStay();
    const undo = await saveStay(app.core, createEntry('IT', '2025-03-03', '2025-03-15'), savedStay);
    await undo();
    expect(await listStays(app)).toEqual([savedStay]);
  });
});

describe('removing', () => {
  test('restores the recorded day that the stay had overridden', async () => {
    const app = await openApp({ today: TODAY, fixes: [NEW_YORK_FIX] });
    await saveStay(app.core, createEntry('PT', '2025-03-01', '2025-03-10', { replaces: true }));
    await removeStay(app.core, (await listStays(app))[0]);
    expect(listTrips(app)).toEqual(['US 2025-03-05 2025-03-05']);
  });

  test('undo restores the stored row', async () => {
    const { app, savedStay } = await openAppWithStay();
    const undo = await removeStay(app.core, savedStay);
    await undo();
    expect(await listStays(app)).toEqual([savedStay]);
  });
});

test('findStayForTrip returns the stay that covers most of the trip', async () => {
  const laterStay = { country: 'FR', start: '2025-03-11', end: '2025-03-12' };
  const app = await openApp({ today: TODAY, stays: [MARCH_IN_FRANCE, laterStay] });
  expect(findStayForTrip(await listStays(app), tripsOf(app.ledger())[0]).start).toBe(fromIso('2025-03-01'));
});
