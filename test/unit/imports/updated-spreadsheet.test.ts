import { undoBatch } from '@/features/imports/services/batch.service';
import { toIso } from '@/utils/day';
import { openApp } from '../../support/app';
import { getDayRecord, importContent } from '../../support/imports';

const TODAY = '2025-07-01';
const PORTUGAL_ROW = 'Portugal,2025-04-01,2025-04-10';
const US_ROW = 'USA,2025-04-11,2025-04-20';

const importRows = (app, ...rows) => importContent(app, rows.join('\n'));
const listTransitDates = (app) =>
  app
    .ledger()
    .days.filter((record) => record.inTransit)
    .map((record) => toIso(record.day));

test.each([PORTUGAL_ROW, 'Portugal,2025-04-10,2025-04-10'])(
  'a US row added after the imported row %s marks the day before it in transit',
  async (earlierRow) => {
    const app = await openApp({ today: TODAY });
    await importRows(app, earlierRow);
    await importRows(app, earlierRow, US_ROW);
    expect(listTransitDates(app)).toEqual(['2025-04-10']);
  },
);

describe('a US row beside a manual stay', () => {
  const history = { today: TODAY, stays: [{ country: 'PT', start: '2025-04-01', end: '2025-04-10' }] };

  test('marks the stay’s last day in transit', async () => {
    const app = await openApp(history);
    await importRows(app, US_ROW);
    expect(listTransitDates(app)).toEqual(['2025-04-10']);
  });

  test('leaves no mark after it is undone', async () => {
    const app = await openApp(history);
    const { batch } = await importRows(app, US_ROW);
    await undoBatch(app.core, batch.id);
    expect(listTransitDates(app)).toEqual([]);
  });
});

test('a new row keeps the countries of rows that it overlaps only through another', async () => {
  const app = await openApp({ today: TODAY });
  const earlierRows = ['USA,2025-04-01,2025-04-10', 'Mexico,2025-04-05,2025-04-20'];
  await importRows(app, ...earlierRows);
  await importRows(app, ...earlierRows, 'Belize,2025-04-15,2025-04-30');
  expect(getDayRecord(app, '2025-04-07').countries).toContain('US');
});
