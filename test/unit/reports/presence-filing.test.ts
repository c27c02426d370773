import { explainExclusion, explainExtension, explainFiling } from '@/features/reports/utils/describe-filing';
import { computeExclusion } from '@/features/reports/utils/exclusion';
import { getTaxYears } from '@/features/reports/utils/filing';
import { renderSummaryHtml } from '@/features/reports/utils/print/tax-documents';
import { buildDayListCsv, buildSummaryCsv } from '@/features/reports/utils/tax-csv';
import { fromIso } from '@/utils/day';
import presenceCases from '../../cases/presence.json';
import { createStay, EXPAT_2025 } from '../../fixtures/report-scenarios';
import { openApp } from '../../support/app';
import { getFiling, parseCsv } from '../../support/reports';

/** Returns the "Value" column of the summary CSV, keyed by "Item". */
const readSummary = (filing) =>
  Object.fromEntries(parseCsv(buildSummaryCsv(filing)).map(([, item, value]) => [item, value]));

describe('worked examples', () => {
  const yearCases = presenceCases.flatMap((scenario) =>
    Object.entries(scenario.expect.taxYears ?? {}).map(([year, expected]) => ({ scenario, year, expected })),
  );

  test.each(yearCases)('$scenario.id meets the test in the summary for $year', async ({ scenario, year }) => {
    expect(readSummary(getFiling(await openApp(scenario), Number(year))).Result).toBe('Test met');
  });

  test.each(yearCases.filter(({ expected }) => expected.daysInYear))(
    '$scenario.id has $expected.daysInYear days on line 38 for $year',
    async ({ scenario, year, expected }) => {
      const summary = readSummary(getFiling(await openApp(scenario), Number(year)));
      expect(summary[`Qualifying days in ${year}`]).toBe(String(expected.daysInYear));
    },
  );

  test.each(presenceCases.filter((scenario) => scenario.expect.days))(
    '$id marks the expected days in the day list',
    async (scenario) => {
      const filing = getFiling(await openApp(scenario), Number(scenario.today.slice(0, 4)));
      const rows = parseCsv(buildDayListCsv(filing));
      const days = Object.fromEntries(rows.map(([date, , counts]) => [date, { full: counts === 'Yes' }]));
      expect(days).toMatchObject(scenario.expect.days);
    },
  );
});

describe('lines 37 to 40', () => {
  test('multiplies the cap by the fraction rounded to three decimals', () => {
    expect(computeExclusion(2025, 140)).toEqual({
      cap: 130_000,
      days: 140,
      fraction: '0.384',
      limit: 49_920,
    });
  });

  test('divides by 366 in a leap year', () => {
    expect(computeExclusion(2024, 183)).toMatchObject({ fraction: '0.500', limit: 126_500 / 2 });
  });

  describe('in a year with no known cap', () => {
    const scenario = { today: '2028-02-01', stays: [createStay('PT', '2027-01-01', '2027-12-31')] };

    test('leaves only the dollar lines blank', async () => {
      expect(readSummary(getFiling(await openApp(scenario), 2027))).toMatchObject({
        'Maximum exclusion': '',
        'Qualifying days in 2027': '365',
        'Share of the year': '1.000',
        'Your exclusion limit': '',
      });
    });

    test('explains the blank lines', async () => {
      expect(explainExclusion(getFiling(await openApp(scenario), 2027))).toContain(
        'lines 37 and 40 are blank',
      );
    });
  });
});

describe('a custom period', () => {
  test('changes the figures', async () => {
    const filing = getFiling(await openApp(EXPAT_2025), 2025, { periodStart: fromIso('2025-02-01') });
    expect(readSummary(filing)).toMatchObject({
      '12-month period through': '2026-01-31',
      'Full foreign days': String(365 - 11 - 2),
      'Qualifying days in 2025': String(365 - 31),
      'Your exclusion limit': String(130 * 915),
    });
  });

  test('is compared with the proposed period', async () => {
    const filing = getFiling(await openApp(EXPAT_2025), 2025, { periodStart: fromIso('2025-02-01') });
    expect(explainFiling(filing)).toContain('Jan 1 – Dec 31, 2025, has 31 more days in 2025');
  });

  test('has no exclusion when it is short of 330 days', async () => {
    const filing = getFiling(await openApp(EXPAT_2025), 2025, { periodStart: fromIso('2024-12-01') });
    expect(filing.exclusion).toBeNull();
  });
});

describe('a user who has not qualified', () => {
  const scenario = { today: '2026-02-01', stays: [createStay('PT', '2025-09-01', '2026-02-01')] };

  test('qualifies on the 330th day abroad', async () => {
    expect(getFiling(await openApp(scenario), 2025).qualifiesOn).toBe(fromIso('2025-09-01') + 329);
  });

  test('is pointed to Form 2350 in the summary', async () => {
    expect(renderSummaryHtml(getFiling(await openApp(scenario), 2025))).toContain('file Form 2350');
  });

  test('needs no extension for a return that is due after the qualifying date', async () => {
    expect(explainExtension(getFiling(await openApp(scenario), 2026))).toContain('won’t need Form 2350');
  });

  test('has no qualifying date for a year that ended before the first day abroad', async () => {
    const app = await openApp({ today: '2026-01-10', stays: [createStay('PT', '2026-01-03', '2026-01-10')] });
    expect(getFiling(app, 2025).qualifiesOn).toBeNull();
  });
});

test('line 17 defaults to the foreign country with the most days in the year', async () => {
  const stays = [createStay('US', '2025-01-01', '2025-10-01'), createStay('JP', '2025-10-01', '2025-12-31')];
  expect(getFiling(await openApp({ stays }), 2025).employmentCountry).toBe('JP');
});

test.each([
  ['2026-12-31', 2026],
  ['2027-01-01', 2027],
])('in 2027, a record that starts on %s defaults to tax year %i', async (start, expectedYear) => {
  const app = await openApp({ today: '2027-01-07', stays: [createStay('PT', start, '2027-01-07')] });
  expect(getTaxYears(app.ledger()).defaultYear).toBe(expectedYear);
});
