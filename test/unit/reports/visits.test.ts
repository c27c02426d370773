import fc from 'fast-check';
import { editDay } from '@/features/days/services/day-edit.service';
import { describeOmissions } from '@/features/reports/utils/describe-omissions';
import { buildSummaryCsv } from '@/features/reports/utils/tax-csv';
import { findPreviousWork, isUsVisit, upsertWork } from '@/features/reports/utils/visits';
import { fromIso, toIso } from '@/utils/day';
import { createStay, EXPAT_2025, FERRY_CROSSING } from '../../fixtures/report-scenarios';
import { openApp } from '../../support/app';
import { getFiling, parseCsv, parseRange } from '../../support/reports';

const JANUARY_WORK = { country: 'US', ...parseRange('2025-01-01', '2025-01-10'), days: 6, income: 3000 };
const JUNE_WORK = { country: 'US', ...parseRange('2025-06-10', '2025-06-20'), days: 3, income: 1500 };

const sumForeignDays = ({ visits }) => visits.reduce((sum, visit) => sum + visit.foreignDays, 0);

test('line 18 lists each visit with its dates, full days and US business', async () => {
  const filing = getFiling(await openApp(EXPAT_2025), 2025, { usWork: [JUNE_WORK] });
  expect(parseCsv(buildSummaryCsv(filing)).filter(([line]) => line === '18')).toEqual([
    ['18', 'United States', '2024-12-01', '2025-01-10', '9', '', '', '0'],
    ['18', 'Portugal', '2025-01-10', '2025-06-10', '150', '', '', '150'],
    ['18', 'United States', '2025-06-10', '2025-06-20', '9', '3', '1500', '0'],
    ['18', 'Türkiye', '2025-06-20', '2025-07-05', '14', '', '', '14'],
    ['18', 'Curaçao', '2025-07-05', '2025-07-12', '7', '', '', '7'],
    ['18', 'São Tomé and Príncipe', '2025-07-12', '2025-07-20', '9', '', '', '9'],
    ['18', 'Portugal', '2025-07-23', 'Continues', '162', '', '', '162'],
  ]);
});

test('the foreign days of line 18 sum to the period’s for any stays', async () => {
  const getDate = (offset) => toIso(fromIso('2024-10-01') + offset);
  const offsetArbitrary = fc.integer({ min: 0, max: 500 });
  const stayArbitrary = fc
    .tuple(fc.constantFrom('US', 'PR', 'AQ', 'FR', 'ES', 'MX'), offsetArbitrary, fc.nat(150))
    .map(([country, offset, length]) => createStay(country, getDate(offset), getDate(offset + length)));
  const scenarioArbitrary = fc.record({
    taxHomeStart: fc.option(offsetArbitrary.map(getDate), { freq: 2 }),
    stays: fc.array(stayArbitrary, { minLength: 3, maxLength: 10 }),
    edits: fc.array(offsetArbitrary.map((offset) => ({ date: getDate(offset), inTransit: true }))),
  });
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const filing = getFiling(await openApp(scenario), 2025);
      expect(sumForeignDays(filing)).toBe(filing.period.fullDays);
    }),
    { seed: 2555, numRuns: 30 },
  );
});

test('line 18 includes a claimed travel day', async () => {
  const app = await openApp(FERRY_CROSSING);
  const unclaimedTotal = sumForeignDays(getFiling(app, 2025));
  await editDay(app.core, fromIso('2025-06-02'), { claimed: true });
  expect(sumForeignDays(getFiling(app, 2025))).toBe(unclaimedTotal + 1);
});

test('a US territory is a US visit, and Antarctica is not', async () => {
  const stays = [createStay('PR', '2025-01-01', '2025-01-10'), createStay('AQ', '2025-01-10', '2025-01-20')];
  const { visits } = getFiling(await openApp({ stays }), 2025);
  expect(visits.filter(isUsVisit).map((visit) => visit.country)).toEqual(['PR']);
});

describe('when the period moves across an answered US visit', () => {
  const answers = { usWork: [JANUARY_WORK], periodStart: fromIso('2025-01-08') };

  test('the answer for the old dates is not reported', async () => {
    expect(getFiling(await openApp(EXPAT_2025), 2025, answers).visits[0].work).toBeNull();
  });

  test('the old answer is offered as the default', async () => {
    const [visit] = getFiling(await openApp(EXPAT_2025), 2025, answers).visits;
    expect(findPreviousWork(answers.usWork, visit)).toEqual(JANUARY_WORK);
  });
});

test('upsertWork replaces only the answer for the same visit', async () => {
  const [visit] = getFiling(await openApp(EXPAT_2025), 2025).visits;
  expect(upsertWork([JANUARY_WORK, JUNE_WORK], visit, { days: 1, income: 500 })).toEqual([
    JUNE_WORK,
    { ...JANUARY_WORK, days: 1, income: 500 },
  ]);
});

describe('when recording began during a trip', () => {
  test('only that trip has a blank arrival date', async () => {
    const rows = parseCsv(buildSummaryCsv(getFiling(await openApp(FERRY_CROSSING), 2025)));
    expect(rows.filter(([line]) => line === '18').map((cells) => cells.slice(1, 3))).toEqual([
      ['Spain', ''],
      ['Italy', '2025-06-02'],
    ]);
  });

  test('the blank date is mentioned before an export', async () => {
    expect(describeOmissions(getFiling(await openApp(FERRY_CROSSING), 2025))).toContain(
      'arrival date is blank',
    );
  });
});
