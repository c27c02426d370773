import { planStay, saveStay } from '@/features/stays/services/stay-entry.service';
import { removeStay } from '@/features/stays/services/stay.service';
import { fromIso } from '@/utils/day';
import { openApp } from '../../support/app';
import { createEntry, listStays, listTransitDates, TODAY } from './support';

const HOME_ENTRY = createEntry('US', '2025-02-01', '2025-02-28');
const FRANCE_ENTRY = createEntry('FR', '2025-03-01', '2025-03-10');
const NEW_YORK_FIX = { at: '2025-03-05T12:00:00-05:00', lat: 40.71, lon: -74.01 };

async function openAppWithEntries(entries, scenario = {}) {
  const app = await openApp({ today: TODAY, ...scenario });
  for (const entry of entries) await saveStay(app.core, entry);
  return app;
}

const findStay = async (app, country) => (await listStays(app)).find((stay) => stay.country === country);

test('both end days are offered unchecked when no home day is adjacent', async () => {
  const app = await openAppWithEntries([]);
  expect((await planStay(app.core, FRANCE_ENTRY)).boxes).toMatchObject([
    { day: FRANCE_ENTRY.start, ticked: false },
    { day: FRANCE_ENTRY.end, ticked: false },
  ]);
});

test('a checked end day is saved as in transit', async () => {
  const app = await openAppWithEntries([{ ...FRANCE_ENTRY, transit: { [FRANCE_ENTRY.end]: true } }]);
  expect(listTransitDates(app)).toEqual(['2025-03-10']);
});

test.each([
  ['first', [HOME_ENTRY, FRANCE_ENTRY]],
  ['second', [FRANCE_ENTRY, HOME_ENTRY]],
])('the foreign day next to a home stay entered %s defaults to in transit', async (_order, entries) => {
  expect(listTransitDates(await openAppWithEntries(entries))).toEqual(['2025-03-01']);
});

test('a travel day shared with the home country marks nothing', async () => {
  const app = await openAppWithEntries([HOME_ENTRY, createEntry('FR', '2025-02-28', '2025-03-10')]);
  expect(listTransitDates(app)).toEqual([]);
});

test('an unchecked default stays unchecked through an edit', async () => {
  const app = await openAppWithEntries([
    HOME_ENTRY,
    { ...FRANCE_ENTRY, transit: { [FRANCE_ENTRY.start]: false } },
  ]);
  await saveStay(app.core, createEntry('FR', '2025-03-01', '2025-03-15'), await findStay(app, 'FR'));
  expect(listTransitDates(app)).toEqual([]);
});

test('a checked day stays checked through an edit', async () => {
  const app = await openAppWithEntries([HOME_ENTRY, FRANCE_ENTRY]);
  await saveStay(app.core, createEntry('FR', '2025-03-01', '2025-03-15'), await findStay(app, 'FR'));
  expect(listTransitDates(app)).toEqual(['2025-03-01']);
});

test('a day marked in Day Detail is locked in the form', async () => {
  const app = await openAppWithEntries([], { edits: [{ date: '2025-03-01', inTransit: true }] });
  const { boxes } = await planStay(app.core, FRANCE_ENTRY);
  expect(boxes[0]).toMatchObject({ day: fromIso('2025-03-01'), ticked: true, locked: true });
});

test('undo clears the mark that a home stay put on its neighbour', async () => {
  const app = await openAppWithEntries([FRANCE_ENTRY]);
  const undo = await saveStay(app.core, HOME_ENTRY);
  await undo();
  expect(listTransitDates(app)).toEqual([]);
});

test('removing a stay clears the marks on its end days', async () => {
  const app = await openAppWithEntries([HOME_ENTRY, FRANCE_ENTRY]);
  await removeStay(app.core, await findStay(app, 'FR'));
  expect(listTransitDates(app)).toEqual([]);
});

describe('a recorded home day inside a foreign stay', () => {
  test('puts the days on both sides in transit', async () => {
    const app = await openAppWithEntries([FRANCE_ENTRY], { fixes: [NEW_YORK_FIX] });
    expect(listTransitDates(app)).toEqual(['2025-03-04', '2025-03-06']);
  });

  test('leaves no marks after the stay is removed', async () => {
    const app = await openAppWithEntries([FRANCE_ENTRY], { fixes: [NEW_YORK_FIX] });
    await removeStay(app.core, await findStay(app, 'FR'));
    expect(listTransitDates(app)).toEqual([]);
  });

  test('keeps both marks when the stay is edited', async () => {
    const app = await openAppWithEntries([FRANCE_ENTRY], { fixes: [NEW_YORK_FIX] });
    await saveStay(app.core, createEntry('FR', '2025-03-01', '2025-03-15'), await findStay(app, 'FR'));
    expect(listTransitDates(app)).toEqual(['2025-03-04', '2025-03-06']);
  });

  test('leaves no marks after undo', async () => {
    const app = await openAppWithEntries([], { fixes: [NEW_YORK_FIX] });
    const undo = await saveStay(app.core, FRANCE_ENTRY);
    await undo();
    expect(listTransitDates(app)).toEqual([]);
  });
});
