import { buildChartData } from '@/features/visas/utils/chart-data';
import { buildLinePath, createScale, listMonthTicks } from '@/features/visas/utils/chart-layout';
import {
  describeOverstay,
  describeWorstCase,
  explainDeadline,
  summarizeStatus,
} from '@/features/visas/utils/describe-status';
import { ruleStatus } from '@/features/visas/utils/rule-status';
import { createLedger, createPresetRule, createRange } from '../../support/visa-fixtures';

const schengen = createPresetRule('schengen');

describe('the status text', () => {
  // 47 days used, all of which leave the window during a stay that starts today.
  const outsideStatus = ruleStatus(
    createLedger('2015-01-01', [
      ['CH', '2014-08-15', '2014-09-30'],
      ['US', '2014-09-30', '2015-01-01'],
    ]),
    schengen,
  );

  test('gives the longest stay outside the area', () => {
    expect(summarizeStatus(outsideStatus)).toMatchObject({
      headline: 'Up to 90 days',
      detail: 'Leave by Mar 31. Apr 1 would be day 91.',
    });
  });

  test('explains a stay that is longer than the days remaining', () => {
    expect(explainDeadline(outsideStatus)).toContain('longer than the 43 remaining');
  });

  test('explains a visit that has no recorded departure', () => {
    const ledger = createLedger('2025-02-01', [['JP', '2025-01-01', '2025-01-10']]);
    expect(explainDeadline(ruleStatus(ledger, createPresetRule('japan')))).toContain(
      'Nothing shows that you left',
    );
  });

  test('says to leave today when only the coming midnight is over the limit', () => {
    const ledger = createLedger('2025-10-05', [['GB', '2025-04-06', '2025-10-05']]);
    expect(summarizeStatus(ruleStatus(ledger, createPresetRule('uk-tax')))).toMatchObject({
      headline: 'Leave today',
      detail: 'Leave before midnight. Tonight would be night 183.',
    });
  });

  test('gives the worst-case date for unknown days', () => {
    // Day 90 from January 3 is April 2. January 1 and 2 are gaps.
    const ledger = createLedger('2026-03-01', [
      ['GB', '2025-12-01', '2025-12-31'],
      ['FR', '2026-01-03', '2026-03-01'],
    ]);
    expect(describeWorstCase(ruleStatus(ledger, schengen))).toBe(
      'If you spent them in the Schengen Area, your last safe day is Mar 31.',
    );
  });

  test('does not assert an overstay that rests on presumed days', () => {
    const ledger = createLedger('2025-04-10', [
      ['JP', '2025-01-01', '2025-01-10'],
      ['JP', '2025-04-01', '2025-04-10'],
    ]);
    expect(describeOverstay(ruleStatus(ledger, createPresetRule('japan'))).title).toBe(
      'You may have overstayed',
    );
  });

  test('does not call exceeding a tax limit an overstay', () => {
    const ledger = createLedger('2025-08-01', [['ES', '2025-01-01', '2025-08-01']]);
    expect(describeOverstay(ruleStatus(ledger, createPresetRule('spain-tax'))).title).toBe(
      'You may now be a tax resident',
    );
  });
});

describe('the chart', () => {
  const ledger = createLedger('2025-03-28', [['DE', '2025-01-01', '2025-03-28']]);
  const buildData = (rule) => buildChartData(ledger, ruleStatus(ledger, rule));

  test('records the count on each day of the window', () => {
    const expected = [...Array(93).fill(0), ...Array.from({ length: 87 }, (_, index) => index + 1)];
    expect(buildData(schengen).recorded).toEqual(expected);
  });

  test('projects a stay through the last safe day, then a departure', () => {
    expect(buildData(schengen).projected.slice(0, 6)).toEqual([87, 88, 89, 90, 90, 90]);
  });

  test('omits a last safe day that is decades away', () => {
    expect(
      buildData({ ...schengen, exemptions: [createRange('2025-01-01', '2099-12-31')] }).untilDeadline,
    ).toEqual([]);
  });

  test('labels a one-year axis with months only', () => {
    const range = createRange('2026-10-04', '2027-09-26');
    const scale = createScale({ left: 0, top: 0, width: 290, height: 120 }, range, 90);
    expect(listMonthTicks(scale, range).map(({ label }) => label)).toEqual([
      'Nov',
      'Jan',
      'Mar',
      'May',
      'Jul',
    ]);
  });

  test('draws only the corners of a line', () => {
    const scale = createScale({ left: 0, top: 0, width: 40, height: 20 }, { start: 0, end: 4 }, 2);
    expect(buildLinePath(scale, 0, [0, 1, 2, 2, 2])).toBe('M0.0 20.0L20.0 0.0L40.0 0.0');
  });
});
