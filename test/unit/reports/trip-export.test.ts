import { buildTravelFile } from '@/features/reports/services/travel-files';
import { renderTravelHtml } from '@/features/reports/utils/print/travel-document';
import { createTravelQuerySchema, listRangeShortcuts } from '@/features/reports/utils/travel-report';
import { fromIso, toIso } from '@/utils/day';
import { createStay, EXPAT_2025, THREE_TRIPS } from '../../fixtures/report-scenarios';
import { openApp } from '../../support/app';
import { getTravelReport, parseRange } from '../../support/reports';

async function exportCsv(scenario, query?) {
  const app = await openApp(scenario);
  const file = await buildTravelFile(getTravelReport(app, query), 'csv', app.services.printer);
  return Buffer.from(file.bytes).toString();
}

describe('trips CSV', () => {
  test('has a header and one row per trip, and counts a travel day in both trips', async () => {
    const stays = [
      createStay('FR', '2025-03-01', '2025-03-10'),
      createStay('GB', '2025-03-10', '2025-03-12'),
    ];
    expect(await exportCsv({ stays })).toBe(
      'country,start,end,days\r\n' +
        'France,2025-03-01,2025-03-10,10\r\n' +
        'United Kingdom,2025-03-10,2025-03-12,3\r\n',
    );
  });

  test('starts with a byte order mark when a name is not ASCII', async () => {
    expect(await exportCsv(THREE_TRIPS)).toMatch(/^\ufeffcountry,start,end,days\r\nTürkiye,/);
  });

  test('keeps the whole dates of a trip that extends past the range', async () => {
    const csv = await exportCsv(EXPAT_2025, parseRange('2025-02-01', '2025-02-28'));
    expect(csv).toBe('country,start,end,days\r\nPortugal,2025-01-10,2025-06-10,152\r\n');
  });
});

describe('travel report', () => {
  test('totals only the days inside the range', async () => {
    const report = getTravelReport(await openApp(THREE_TRIPS), parseRange('2025-03-30', '2025-04-02'));
    expect(report.totals).toEqual([
      { country: 'CW', days: 3 },
      { country: 'TR', days: 2 },
    ]);
  });

  test('clips a gap to the range', async () => {
    const report = getTravelReport(await openApp(EXPAT_2025), parseRange('2025-07-22', '2025-08-31'));
    expect(report.gaps).toEqual([parseRange('2025-07-22', '2025-07-22')]);
  });

  test('does not report today as a gap', async () => {
    expect(getTravelReport(await openApp({ ...THREE_TRIPS, today: '2026-01-01' })).gaps).toEqual([]);
  });

  test('names the dates of each gap in the PDF', async () => {
    expect(renderTravelHtml(getTravelReport(await openApp(EXPAT_2025)))).toContain('Jul 21 – 22, 2025');
  });

  test('states in the PDF that the range starts before the record', async () => {
    const report = getTravelReport(await openApp(THREE_TRIPS), { start: fromIso('2024-10-01') });
    expect(renderTravelHtml(report)).toContain('It holds nothing for Oct 1 – Dec 31, 2024.');
  });
});

describe('date range', () => {
  test.each([
    ['This year', '2028-01-01', '2028-02-29'],
    ['Last year', '2027-01-01', '2027-12-31'],
    ['Last 5 years', '2023-02-28', '2028-02-29'],
    ['Everything', '2025-01-01', '2028-02-29'],
  ])('on a leap day, "%s" is %s to %s', async (label, start, end) => {
    const app = await openApp({ ...THREE_TRIPS, today: '2028-02-29' });
    const shortcut = listRangeShortcuts(app.ledger()).find((item) => item.label === label);
    expect([toIso(shortcut.start), toIso(shortcut.end)]).toEqual([start, end]);
  });

  test.each([
    ['2025-03-02', '2025-03-01', 'The last day can’t be before the first.'],
    ['2025-03-02', '2026-01-01', 'This date is in the future.'],
  ])('rejects %s to %s', (start, end, message) => {
    const query = { layout: 'trips', baseCountry: 'US', ...parseRange(start, end) };
    expect(() => createTravelQuerySchema(fromIso('2025-12-31')).validateSync(query)).toThrow(message);
  });
});

test('the PDF lists the countries visited before the trips', async () => {
  const html = renderTravelHtml(getTravelReport(await openApp(THREE_TRIPS)));
  expect(html.match(/(?<=<h2>)[^<]+/g)).toEqual(['Countries visited', 'Trips']);
});
