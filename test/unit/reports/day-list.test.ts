import { editDay } from '@/features/days/services/day-edit.service';
import { addPoints } from '@/features/days/services/points';
import { placeFix } from '@/features/days/utils/place-fix';
import { buildDayListCsv } from '@/features/reports/utils/tax-csv';
import { fromIso } from '@/utils/day';
import { createStay, EXPAT_2025, FERRY_CROSSING } from '../../fixtures/report-scenarios';
import { openApp } from '../../support/app';
import { getFiling, parseCsv } from '../../support/reports';

const getRows = (app) => parseCsv(buildDayListCsv(getFiling(app, 2025))).slice(1);
const findRow = (app, date) => getRows(app).find((row) => row[0] === date);

test('has one row per day of the period', async () => {
  expect(getRows(await openApp(EXPAT_2025))).toHaveLength(365);
});

test('counts as many days as the period', async () => {
  expect(getRows(await openApp(EXPAT_2025)).filter((row) => row[2] === 'Yes')).toHaveLength(342);
});

test('ends today when the period ends in the future', async () => {
  expect(getRows(await openApp(FERRY_CROSSING)).at(-1)[0]).toBe(FERRY_CROSSING.today);
});

test('gives a travel day its countries, result, reason and source', async () => {
  expect(findRow(await openApp(EXPAT_2025), '2025-06-10')).toEqual([
    '2025-06-10',
    'Portugal, United States',
    'No',
    'You spent part of the day in the United States.',
    'Manual',
  ]);
});

describe('source column', () => {
  let app;
  beforeAll(async () => {
    app = await openApp({ ...FERRY_CROSSING, stays: [createStay('IT', '2025-06-07', '2025-06-07')] });
    const fix = { timestamp: Date.parse('2025-06-06T10:00:00Z'), lat: 41.9, lon: 12.5 };
    const point = placeFix(app.core.geo, fix, { source: 'photo', batchId: null, createdAt: fix.timestamp });
    await app.core.journal.change((sql) => addPoints(sql, [point]));
    await editDay(app.core, fromIso('2025-06-02'), { claimed: true });
  });

  test.each([
    ['2025-06-02', 'Claimed'],
    ['2025-06-03', 'Recorded'],
    ['2025-06-04', 'Assumed'],
    ['2025-06-06', 'Photo'],
    ['2025-06-07', 'Manual'],
    ['2025-05-31', ''],
  ])('for %s is "%s"', (date, expectedSource) => {
    expect(findRow(app, date)[4]).toBe(expectedSource);
  });
});
