import { editDay, revertDay } from '@/features/days/services/day-edit.service';
import { readPoints } from '@/features/days/services/points';
import { HOUR_MS, MINUTE_MS } from '@/utils/day';
import { clockAt } from '../../../dev/node/clock';
import { toFix } from '../../../dev/scenario/apply-scenario';
import { openApp } from '../../support/app';
import { createFix, getRecord, JUNE_2, openWithFixes } from './support';

test('an override does not exclude points timed after it was saved', async () => {
  const clock = clockAt(JUNE_2, 9);
  const app = await openApp({ fixes: [createFix('02T07:00', 'madrid')] }, { clock });
  await editDay(app.core, JUNE_2, { overrideCountry: 'PT' });
  clock.instant += 14 * HOUR_MS;
  await app.capture([toFix(createFix('02T22:00', 'newYorkAirport'))]);
  expect(getRecord(app, JUNE_2)).toMatchObject({ countries: ['PT', 'US'], isFullForeignDay: false });
});

test('reverting a day restores the recorded values', async () => {
  const app = await openWithFixes([createFix('02T08:00', 'lisbon')]);
  const expected = app.ledger();
  await editDay(app.core, JUNE_2, { overrideCountry: 'US', inTransit: true });
  await revertDay(app.core, JUNE_2);
  expect(app.ledger()).toEqual(expected);
});

describe('marking a gap day in transit', () => {
  let app;

  beforeAll(async () => {
    app = await openWithFixes([createFix('01T08:00', 'lisbon'), createFix('03T08:00', 'madrid')]);
    await editDay(app.core, JUNE_2, { inTransit: true });
  });

  test('clears the gap flag', () => {
    expect(getRecord(app, JUNE_2)).toMatchObject({ isGap: false, inTransit: true });
  });

  test('makes the next day an arrival, which is not full', () => {
    expect(getRecord(app, JUNE_2 + 1)).toMatchObject({ isFullForeignDay: false, reason: 'arrival' });
  });
});

describe('deleting the points of a thinned batch', () => {
  const firstFix = toFix(createFix('02T08:00', 'lisbon'));
  const batch = Array.from({ length: 200 }, (_, minute) => ({
    ...firstFix,
    timestamp: firstFix.timestamp + minute * MINUTE_MS,
  }));
  let app;

  beforeEach(async () => {
    app = await openWithFixes([]);
    await app.capture(batch);
  });

  async function deleteAllPoints() {
    const range = { start: JUNE_2, end: JUNE_2 };
    const deletePoints = await app.core.db.read((sql) => readPoints(sql, range, 'device'));
    return editDay(app.core, JUNE_2, { deletePoints });
  }

  test('persists when the batch is delivered again', async () => {
    await deleteAllPoints();
    await app.capture(batch);
    expect(getRecord(app, JUNE_2)).toMatchObject({ isGap: true, pointCount: 0 });
  });

  test('persists after the day is reverted', async () => {
    await deleteAllPoints();
    await revertDay(app.core, JUNE_2);
    await app.capture(batch);
    expect(getRecord(app, JUNE_2)).toMatchObject({ isGap: true, pointCount: 0 });
  });

  test('can be undone', async () => {
    const expected = app.ledger();
    const undo = await deleteAllPoints();
    await undo();
    expect(app.ledger()).toEqual(expected);
  });
});
