import { buildAbsencesCsv } from '@/features/reports/utils/absences';
import { renderTravelHtml } from '@/features/reports/utils/print/travel-document';
import { getTravelFigures } from '@/features/reports/utils/travel-report';
import { createStay } from '../../fixtures/report-scenarios';
import { openApp } from '../../support/app';
import { getTravelReport, parseCsv, parseRange } from '../../support/reports';

const SAN_DIEGO = { lat: 32.83, lon: -117.0 };
const TIJUANA = { lat: 32.45, lon: -116.95 };

/** Returns the report of absences from the US, as of March 31, 2025. */
async function getAbsenceReport(scenario, range = {}) {
  const app = await openApp({ today: '2025-03-31', ...scenario });
  return getTravelReport(app, { layout: 'absences', ...range });
}

async function getAbsenceRows(scenario, range = {}) {
  const { absences } = await getAbsenceReport(scenario, range);
  return parseCsv(buildAbsencesCsv(absences)).slice(1);
}

const TWO_ABSENCES = [
  createStay('US', '2025-03-01', '2025-03-05'),
  createStay('FR', '2025-03-05', '2025-03-10'),
  createStay('ES', '2025-03-10', '2025-03-15'),
  createStay('US', '2025-03-15', '2025-03-20'),
  createStay('CA', '2025-03-20', '2025-03-21'),
  createStay('US', '2025-03-21', '2025-03-31'),
];

test('names the columns in the header', () => {
  expect(buildAbsencesCsv([])).toBe('left,returned,whole days away,countries,days with no record\r\n');
});

test('joins consecutive countries into one row that excludes both travel days', async () => {
  const rows = await getAbsenceRows({ stays: TWO_ABSENCES }, parseRange('2025-03-07', '2025-03-08'));
  expect(rows).toEqual([['2025-03-05', '2025-03-15', '9', 'France, Spain', '0']]);
});

test('lists a single night away with zero whole days', async () => {
  const rows = await getAbsenceRows({ stays: TWO_ABSENCES }, parseRange('2025-03-16', '2025-03-31'));
  expect(rows).toEqual([['2025-03-20', '2025-03-21', '0', 'Canada', '0']]);
});

test('sorts the newest absence first', async () => {
  const rows = await getAbsenceRows({ stays: TWO_ABSENCES });
  expect(rows.map(([departure]) => departure)).toEqual(['2025-03-20', '2025-03-05']);
});

test('finds a side trip that was entered inside a longer stay', async () => {
  const stays = [createStay('US', '2025-03-01', '2025-03-31'), createStay('MX', '2025-03-10', '2025-03-14')];
  expect(await getAbsenceRows({ stays })).toEqual([['2025-03-10', '2025-03-14', '3', 'Mexico', '0']]);
});

test('omits a recorded round trip on one date', async () => {
  const fixes = [
    { at: '2025-03-30T08:00:00-07:00', ...SAN_DIEGO },
    { at: '2025-03-30T13:00:00-07:00', ...TIJUANA },
    { at: '2025-03-30T19:00:00-07:00', ...SAN_DIEGO },
    { at: '2025-03-31T08:00:00-07:00', ...SAN_DIEGO },
  ];
  expect(await getAbsenceRows({ fixes })).toEqual([]);
});

test('omits a one-day manual side trip', async () => {
  const stays = [createStay('US', '2025-03-01', '2025-03-31'), createStay('MX', '2025-03-10', '2025-03-10')];
  expect(await getAbsenceRows({ stays })).toEqual([]);
});

test('does not treat a gap between two stays in the base country as an absence', async () => {
  const stays = [createStay('US', '2025-03-01', '2025-03-10'), createStay('US', '2025-03-20', '2025-03-31')];
  expect(await getAbsenceRows({ stays })).toEqual([]);
});

test('includes adjacent gap days in an absence, and reports their count', async () => {
  const stays = [
    createStay('US', '2025-03-01', '2025-03-10'),
    createStay('JP', '2025-03-14', '2025-03-20'),
    createStay('US', '2025-03-20', '2025-03-31'),
  ];
  expect(await getAbsenceRows({ stays })).toEqual([['2025-03-10', '2025-03-20', '9', 'Japan', '3']]);
});

test('leaves the return of an ongoing absence empty, and counts through yesterday', async () => {
  const stays = [createStay('US', '2025-03-01', '2025-03-20'), createStay('JP', '2025-03-20', '2025-03-31')];
  expect(await getAbsenceRows({ stays })).toEqual([['2025-03-20', '', '10', 'Japan', '0']]);
});

test('leaves the departure empty when the record starts abroad', async () => {
  const stays = [createStay('JP', '2025-03-01', '2025-03-05'), createStay('US', '2025-03-05', '2025-03-31')];
  expect(await getAbsenceRows({ stays })).toEqual([['', '2025-03-05', '4', 'Japan', '0']]);
});

test.each([
  ['2025-03-01', '2025-03-31', 9],
  ['2025-03-12', '2025-03-31', 3],
  ['2025-03-01', '2025-03-07', 2],
  ['2025-03-15', '2025-03-31', 0],
])('the total from %s to %s counts only its %i whole days', async (start, end, expectedDays) => {
  const report = await getAbsenceReport({ stays: TWO_ABSENCES }, parseRange(start, end));
  expect(getTravelFigures(report)).toContainEqual({ label: 'Whole days away', value: String(expectedDays) });
});

test('the total of a record spent wholly abroad runs from its first day through yesterday', async () => {
  const report = await getAbsenceReport({ stays: [createStay('JP', '2025-03-01', '2025-03-31')] });
  expect(report.wholeDaysAway).toBe(30);
});

test('a figure of 1 has a singular label', async () => {
  const report = await getAbsenceReport({ stays: TWO_ABSENCES }, parseRange('2025-03-01', '2025-03-06'));
  expect(getTravelFigures(report).map(({ label }) => label)).toEqual([
    'Absence',
    'Whole day away',
    'Gap days',
  ]);
});

test.each([
  ['2025-03-31', 'Still away'],
  ['2025-03-25', 'Not recorded'],
])('a record that ends abroad on %s prints the return as "%s"', async (end, expectedText) => {
  const stays = [createStay('US', '2025-03-01', '2025-03-20'), createStay('JP', '2025-03-20', end)];
  expect(renderTravelHtml(await getAbsenceReport({ stays }))).toContain(`<td>${expectedText}</td>`);
});
