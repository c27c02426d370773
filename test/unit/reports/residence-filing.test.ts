import { explainFiling } from '@/features/reports/utils/describe-filing';
import { buildSummaryCsv } from '@/features/reports/utils/tax-csv';
import { fromIso } from '@/utils/day';
import { EXPAT_2025 } from '../../fixtures/report-scenarios';
import { openApp } from '../../support/app';
import { createResidenceAnswers, getFiling, parseCsv } from '../../support/reports';

async function getResidenceFiling(start, end = null, scenario = EXPAT_2025) {
  return getFiling(await openApp(scenario), 2025, createResidenceAnswers('PT', start, end));
}

test.each([
  ['2025-01-01', '2025-12-31', 365],
  ['2025-01-01', null, 365],
  ['2023-06-01', '2025-01-31', 31],
])('a residence from %s to %s has %i qualifying days in 2025', async (start, end, expectedDays) => {
  expect((await getResidenceFiling(start, end)).exclusion.days).toBe(expectedDays);
});

test.each([
  ['2025-01-02', '2026-02-28'],
  ['2024-01-02', '2025-12-30'],
])('a residence from %s to %s covers no whole tax year', async (start, end) => {
  expect(await getResidenceFiling(start, end)).toMatchObject({ exclusion: null, qualifiesOn: null });
});

test('a continuing residence qualifies at the end of its first whole year', async () => {
  expect(await getResidenceFiling('2025-01-10')).toMatchObject({
    exclusion: null,
    qualifiesOn: fromIso('2026-12-31'),
  });
});

test('the arrival year is prorated once the next year is complete', async () => {
  const filing = await getResidenceFiling('2025-01-10', null, { ...EXPAT_2025, today: '2027-01-01' });
  expect(filing.exclusion.days).toBe(365 - 9);
});

test('days before the foreign tax home do not qualify', async () => {
  const filing = await getResidenceFiling('2024-01-01', null, { ...EXPAT_2025, taxHomeStart: '2025-02-01' });
  expect(filing.exclusion.days).toBe(365 - 31);
});

test('line 14 lists only the US visits', async () => {
  const rows = parseCsv(buildSummaryCsv(await getResidenceFiling('2024-01-01')));
  expect(rows.filter(([line]) => line === '14')).toEqual([
    ['14', '2024-12-01', '2025-01-10', '', ''],
    ['14', '2025-06-10', '2025-06-20', '', ''],
  ]);
});

test('trips away exclude the country of residence and the trip before moving there', async () => {
  const { tripsAway } = await getResidenceFiling('2025-01-10');
  expect(tripsAway.map((trip) => trip.country)).toEqual(['US', 'TR', 'CW', 'ST']);
});

test('a residence that does not qualify yet points to a presence test that is met', async () => {
  expect(explainFiling(await getResidenceFiling('2025-01-10'))).toContain(
    'already meet the physical presence test',
  );
});
