import { editDay } from '@/features/days/services/day-edit.service';
import { pointsTable } from '@/features/days/services/tables';
import { listBatches, undoBatch } from '@/features/imports/services/batch.service';
import { dismissImportOffer, shouldOfferImport } from '@/features/imports/services/import-offer';
import { presenceOf } from '@/features/presence/utils/presence';
import { readStays, removeStay } from '@/features/stays/services/stay.service';
import { fromIso, toIso } from '@/utils/day';
import { openApp } from '../../support/app';
import { createFixes, LISBON, NEW_YORK, toGpx } from '../../support/history-files';
import { getDayRecord, importContent, listTrips, readFixture } from '../../support/imports';

const today = '2025-07-01';
const createLisbonGpx = (startDate, dayCount) =>
  toGpx(createFixes(LISBON, `${startDate}T12:00:00Z`, dayCount, 1440));

describe.each(['timeline-android.json', 'stays.csv'])('%s', (name) => {
  test('adds nothing when imported twice', async () => {
    const app = await openApp({ today });
    await importContent(app, readFixture(name));
    const { plan } = await importContent(app, readFixture(name));
    expect(plan.preview).toMatchObject({ addedPoints: 0, addedStays: 0 });
    expect(await listBatches(app.core)).toHaveLength(1);
  });

  test('is removed entirely by undo', async () => {
    const app = await openApp({
      today,
      fixes: [{ at: '2025-04-03T12:00:00+01:00', ...LISBON }],
      stays: [{ country: 'IT', start: '2025-04-07', end: '2025-04-12' }],
    });
    const daysBefore = app.ledger().days;
    const { batch } = await importContent(app, readFixture(name));
    await undoBatch(app.core, batch.id);
    expect(app.ledger().days).toEqual(daysBefore);
  });
});

describe('overlapping imports', () => {
  test('undoing an import keeps the points that a later import also holds', async () => {
    const app = await openApp({ today });
    const { batch } = await importContent(app, createLisbonGpx('2025-04-01', 10));
    await importContent(app, createLisbonGpx('2025-04-06', 10));
    await undoBatch(app.core, batch.id);
    expect(listTrips(app)).toEqual(['PT 2025-04-06 2025-04-15']);
  });

  test('undoing an import keeps the stays that a later import also holds', async () => {
    const app = await openApp({ today });
    const { batch } = await importContent(app, 'FR,2025-01-01,2025-01-20\nES,2025-02-01,2025-02-20');
    await importContent(app, 'ES,2025-02-01,2025-02-20\nIT,2025-03-01,2025-03-20');
    await undoBatch(app.core, batch.id);
    expect(listTrips(app)).toEqual(['ES 2025-02-01 2025-02-20', 'IT 2025-03-01 2025-03-20']);
  });

  test('overlapping rows add to each other even when one of them was imported before', async () => {
    const app = await openApp({ today });
    await importContent(app, 'US,2025-03-01,2025-04-10');
    await importContent(app, 'US,2025-03-01,2025-04-10\nFR,2025-04-01,2025-06-01');
    expect(listTrips(app)).toEqual(['US 2025-03-01 2025-04-10', 'FR 2025-04-01 2025-06-01']);
  });
});

describe('existing history', () => {
  test('a day override wins over imported points', async () => {
    const app = await openApp({ today, edits: [{ date: '2025-04-03', country: 'US' }] });
    await importContent(app, createLisbonGpx('2025-04-01', 5));
    expect(getDayRecord(app, '2025-04-03').countries).toEqual(['US']);
  });

  test('a manual stay wins over an imported stay', async () => {
    const app = await openApp({ today, stays: [{ country: 'US', start: '2025-04-10', end: '2025-05-10' }] });
    await importContent(app, 'PT,2025-04-01,2025-04-30');
    expect(listTrips(app)).toEqual(['PT 2025-04-01 2025-04-10', 'US 2025-04-10 2025-05-10']);
  });

  test('a recorded day inside an imported stay is left as recorded', async () => {
    const app = await openApp({ today, fixes: [{ at: '2025-04-15T12:00:00-04:00', ...NEW_YORK }] });
    await importContent(app, 'PT,2025-04-01,2025-04-30');
    expect(getDayRecord(app, '2025-04-15').countries).toEqual(['US']);
  });

  test('deleted points are not restored by a repeated import', async () => {
    const app = await openApp({ today });
    await importContent(app, createLisbonGpx('2025-04-01', 1));
    const deletePoints = await app.core.db.read((sql) => pointsTable.select(sql));
    await editDay(app.core, fromIso('2025-04-01'), { deletePoints });
    await importContent(app, createLisbonGpx('2025-04-01', 1));
    expect(listTrips(app)).toEqual([]);
  });

  test('a deleted stay is not restored by a repeated import', async () => {
    const app = await openApp({ today });
    await importContent(app, 'PT,2025-04-01,2025-04-30');
    const [stay] = await app.core.db.read(readStays);
    await removeStay(app.core, stay);
    await importContent(app, 'PT,2025-04-01,2025-04-30');
    expect(listTrips(app)).toEqual([]);
  });
});

describe('travel days', () => {
  test.each([
    [
      'foreign days adjacent to days at home',
      'US,2025-03-01,2025-03-31\nPT,2025-04-01,2025-04-30\nUS,2025-05-01,2025-05-10',
    ],
    ['Departed and Returned dates', 'Country,Departed,Returned\nPT,2025-04-01,2025-04-30'],
  ])('%s are not counted as full days', async (_, csv) => {
    const app = await openApp({ today });
    const { travelDays } = await importContent(app, csv);
    expect(travelDays.map(toIso)).toEqual(['2025-04-01', '2025-04-30']);
    expect(presenceOf(app.ledger()).fullDays).toBe(30 - 2);
  });

  test('no day is marked when the home and foreign rows share their travel date', async () => {
    const app = await openApp({ today });
    const { travelDays } = await importContent(app, 'US,2025-03-01,2025-04-01\nPT,2025-04-01,2025-04-30');
    expect(travelDays).toEqual([]);
  });
});

describe('shouldOfferImport', () => {
  test('is true for a new user', async () => {
    const app = await openApp({ today });
    expect(await shouldOfferImport(app.core)).toBe(true);
  });

  test('is false after the offer is dismissed', async () => {
    const app = await openApp({ today });
    await dismissImportOffer(app.core);
    expect(await shouldOfferImport(app.core)).toBe(false);
  });

  test('is false after a file is imported', async () => {
    const app = await openApp({ today });
    await importContent(app, 'PT,2025-04-01,2025-04-30');
    expect(await shouldOfferImport(app.core)).toBe(false);
  });

  test('is false once the history spans a year', async () => {
    const app = await openApp({ today, stays: [{ country: 'PT', start: '2024-07-01', end: '2025-06-30' }] });
    expect(await shouldOfferImport(app.core)).toBe(false);
  });
});
