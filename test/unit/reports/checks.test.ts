import { editDay } from '@/features/days/services/day-edit.service';
import { describeOmissions } from '@/features/reports/utils/describe-omissions';
import { renderDayListHtml, renderSummaryHtml } from '@/features/reports/utils/print/tax-documents';
import { fromIso } from '@/utils/day';
import { createStay, EXPAT_2025, FERRY_CROSSING, THREE_TRIPS } from '../../fixtures/report-scenarios';
import { openApp } from '../../support/app';
import { getFiling, parseRange } from '../../support/reports';

const getChecks = async (scenario) => getFiling(await openApp(scenario), 2025).checks;

test('lists the gaps in the period', async () => {
  expect((await getChecks(EXPAT_2025)).gaps).toEqual([parseRange('2025-07-21', '2025-07-22')]);
});

describe.each([
  ['summary', renderSummaryHtml],
  ['day list', renderDayListHtml],
])('the %s', (_name, renderHtml) => {
  test('says "gaps present" on every page when the period has a gap', async () => {
    const html = renderHtml(getFiling(await openApp(EXPAT_2025), 2025));
    expect(html.match(/gaps present/g)).toHaveLength(html.match(/class="page"/g).length);
  });

  test('does not mention gaps when there are none', async () => {
    expect(renderHtml(getFiling(await openApp(THREE_TRIPS), 2025))).not.toMatch(/gaps present/i);
  });
});

test('lists the counted days in Cuba', async () => {
  const stays = [createStay('MX', '2025-01-01', '2025-12-31'), createStay('CU', '2025-05-01', '2025-05-08')];
  expect((await getChecks({ stays })).cubaRanges).toEqual([parseRange('2025-05-01', '2025-05-08')]);
});

test('flags a full foreign day on either side of a day wholly in the US', async () => {
  const stays = [
    createStay('FR', '2025-01-01', '2025-05-31'),
    createStay('US', '2025-06-01', '2025-06-10'),
    createStay('FR', '2025-06-11', '2025-12-31'),
  ];
  expect((await getChecks({ stays })).missingTravelDays).toEqual(['2025-05-31', '2025-06-11'].map(fromIso));
});

test('flags no travel day when the trips share their end dates', async () => {
  expect((await getChecks(EXPAT_2025)).missingTravelDays).toEqual([]);
});

test('flags no travel day when a recorded flight reached foreign airspace before midnight', async () => {
  const fixes = [
    { at: '2025-06-01T12:00:00-04:00', lat: 40.71, lon: -74.0 },
    { at: '2025-06-01T23:30:00-04:00', lat: 48.5, lon: -72.0, speed: 240 },
    { at: '2025-06-02T11:00:00+01:00', lat: 51.51, lon: -0.12 },
  ];
  const { period, checks } = getFiling(await openApp({ today: '2025-06-03', fixes }), 2025);
  expect(period.fullDays).toBe(1);
  expect(checks.missingTravelDays).toEqual([]);
});

test('flags a travel day when an override replaces a recorded arrival', async () => {
  const fixes = [
    { at: '2025-06-01T12:00:00-04:00', lat: 40.71, lon: -74.0 },
    { at: '2025-06-02T11:00:00+01:00', lat: 51.51, lon: -0.12 },
  ];
  const checks = await getChecks({
    today: '2025-06-03',
    fixes,
    edits: [{ date: '2025-06-02', country: 'GB' }],
  });
  expect(checks.missingTravelDays).toEqual([fromIso('2025-06-02')]);
});

describe('possible travel days', () => {
  const firstYear = { today: '2026-04-10', stays: [createStay('PT', '2025-03-15', '2026-04-10')] };

  test('include the first day of the record when the period has no day to spare', async () => {
    expect((await getChecks(firstYear)).possibleTravelDays).toEqual([fromIso('2025-03-15')]);
  });

  test('are mentioned before an export', async () => {
    expect(describeOmissions(getFiling(await openApp(firstYear), 2025))).toContain('1 counted day');
  });

  test('exclude a day marked in transit', async () => {
    const checks = await getChecks({ ...firstYear, edits: [{ date: '2025-03-15', inTransit: true }] });
    expect(checks.possibleTravelDays).toEqual([]);
  });

  test.each([
    [331, '2025-07-05', ['2025-05-31', '2025-07-05']],
    [332, '2025-07-04', []],
  ])(
    'beside a gap are listed only if they decide the test: %i full days',
    async (_, gapEnd, expectedDates) => {
      const stays = [createStay('FR', '2024-12-01', '2025-05-31'), createStay('FR', gapEnd, '2026-01-05')];
      const checks = await getChecks({ today: '2026-01-05', stays });
      expect(checks.possibleTravelDays).toEqual(expectedDates.map(fromIso));
    },
  );
});

describe('claimable days', () => {
  test('include a sea crossing while the test is not met', async () => {
    expect((await getChecks(FERRY_CROSSING)).claimableDays).toEqual([fromIso('2025-06-02')]);
  });

  test('exclude a day that is already claimed', async () => {
    const app = await openApp(FERRY_CROSSING);
    await editDay(app.core, fromIso('2025-06-02'), { claimed: true });
    expect(getFiling(app, 2025).checks.claimableDays).toEqual([]);
  });

  test('exclude a day before the foreign tax home', async () => {
    expect((await getChecks({ ...FERRY_CROSSING, taxHomeStart: '2025-06-03' })).claimableDays).toEqual([]);
  });

  test('are omitted when the whole tax year qualifies', async () => {
    const stays = [
      createStay('ES', '2024-12-01', '2025-05-31'),
      createStay('IT', '2025-06-06', '2026-01-05'),
    ];
    expect((await getChecks({ ...FERRY_CROSSING, today: '2026-01-05', stays })).claimableDays).toEqual([]);
  });
});

test('the warning before an export counts the gap days and the unanswered US visits', async () => {
  expect(describeOmissions(getFiling(await openApp(EXPAT_2025), 2025))).toMatch(/2 gap days.*2 US visits/);
});
