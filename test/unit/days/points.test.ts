import { toFix } from '../../../dev/scenario/apply-scenario';
import { createFix, getRecord, JUNE_2, openWithFixes } from './support';

const CELL_ACCURACY_M = 3000;

test('two vague fixes across a border do not move a third one across it', async () => {
  const app = await openWithFixes([
    createFix('02T08:00', 'tijuana'),
    createFix('02T09:00', 'usBorder', CELL_ACCURACY_M),
    createFix('02T10:00', 'mexicanBorder', CELL_ACCURACY_M),
    createFix('02T11:00', 'usBorder', CELL_ACCURACY_M),
    createFix('02T12:00', 'tijuana'),
  ]);
  expect(getRecord(app, JUNE_2).countries).toEqual(['MX']);
});

test('thinning keeps a precise border crossing between vague fixes', async () => {
  const app = await openWithFixes([
    createFix('02T08:00', 'tijuana'),
    createFix('02T09:00', 'usBorder', CELL_ACCURACY_M),
    createFix('02T09:10', 'usBorder'),
    createFix('02T09:20', 'usBorder', CELL_ACCURACY_M),
  ]);
  await app.capture([toFix(createFix('02T12:00', 'tijuana'))]);
  expect(getRecord(app, JUNE_2).countries).toEqual(['MX', 'US']);
});

test('a point is thinned when the next point of its local date arrives after UTC midnight', async () => {
  const createNewYorkFix = (time) => ({ at: `2025-06-02T${time}:00-04:00`, lat: 40.71, lon: -74 });
  const app = await openWithFixes([createNewYorkFix('12:10'), createNewYorkFix('12:40')]);
  await app.capture([toFix(createNewYorkFix('21:00'))]);
  expect(getRecord(app, JUNE_2).pointCount).toBe(2);
});

describe('several fixes on another continent between two in Lisbon', () => {
  async function getCountries(lisbonTimes, newYorkTimes) {
    const app = await openWithFixes([
      ...lisbonTimes.map((time) => createFix(`02T${time}`, 'lisbon')),
      ...newYorkTimes.map((time) => createFix(`02T${time}`, 'newYorkAirport')),
    ]);
    return getRecord(app, JUNE_2).countries;
  }

  test('are stray when both legs are impossible', async () => {
    expect(await getCountries(['08:00', '12:00'], ['08:30', '09:30', '11:30'])).toEqual(['PT']);
  });

  test('are counted when one leg is possible', async () => {
    expect(await getCountries(['01:00', '12:00'], ['10:30', '11:30'])).toEqual(['PT', 'US']);
  });

  test('are counted when they span more than 3 hours', async () => {
    expect(await getCountries(['08:00', '12:00'], ['08:30', '11:31'])).toEqual(['PT', 'US']);
  });
});
