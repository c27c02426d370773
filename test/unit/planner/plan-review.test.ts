import { describeRuleCheck, describeVerdict } from '@/features/planner/utils/describe-check';
import { reviewPlans } from '@/features/planner/utils/plan-review';
import { getRuleOutlook } from '@/features/planner/utils/rule-outlook';
import { buildChartData } from '@/features/visas/utils/chart-data';
import { ruleStatus } from '@/features/visas/utils/rule-status';
import { fromIso } from '@/utils/day';
import { createLedger, createPresetRule, createTrip } from '../../support/visa-fixtures';

const schengen = createPresetRule('schengen');
const japan = createPresetRule('japan');

describe('from outside the area', () => {
  const ledger = createLedger('2025-01-01', [['US', '2024-01-01', '2025-01-01']]);

  test('a trip that is too long can be shortened to the limit', () => {
    const [review] = reviewPlans(ledger, [schengen], [createTrip('FR', '2025-03-01', '2025-06-03')]);
    expect(review).toMatchObject({ verdict: 'over', latestEnd: fromIso('2025-05-29') });
  });

  test('the longest version of a trip leaves enough days for a later one', () => {
    const plans = [
      createTrip('FR', '2025-03-01', '2025-05-09'),
      createTrip('IT', '2025-06-01', '2025-06-30'),
    ];
    expect(reviewPlans(ledger, [schengen], plans)).toMatchObject([
      { verdict: 'breaks-later', latestEnd: fromIso('2025-04-29') },
      { verdict: 'over', latestEnd: fromIso('2025-06-20') },
    ]);
  });

  test('the strictest of several rules decides the longest version', () => {
    const rules = [createPresetRule('colombia-year'), createPresetRule('colombia-visit')];
    const [review] = reviewPlans(ledger, rules, [createTrip('CO', '2025-03-01', '2025-03-10')]);
    expect(review.latestEnd).toBe(fromIso('2025-03-01') + 89);
  });

  test('an inactive rule checks nothing', () => {
    const [review] = reviewPlans(
      ledger,
      [{ ...japan, active: false }],
      [createTrip('JP', '2025-03-01', '2025-12-01')],
    );
    expect(review.verdict).toBe('no-rule');
  });

  test('a border run on day 91 does not hide the overstay', () => {
    const plans = [
      createTrip('JP', '2025-03-01', '2025-05-30'),
      createTrip('KR', '2025-05-30', '2025-05-30'),
      createTrip('JP', '2025-05-30', '2025-06-30'),
    ];
    expect(reviewPlans(ledger, [japan], plans).map(({ verdict }) => verdict)).toEqual([
      'over',
      'no-rule',
      'fits',
    ]);
  });

  test('a visit that starts on the last day of an overstay can last the full limit', () => {
    const plans = [
      createTrip('JP', '2025-03-01', '2025-03-10'),
      createTrip('KR', '2025-03-10', '2025-03-10'),
      createTrip('JP', '2025-03-10', '2025-03-20'),
    ];
    expect(reviewPlans(ledger, [{ ...japan, maxDays: 2 }], plans)[2].latestEnd).toBe(fromIso('2025-03-11'));
  });

  test('adjacent trips to one country are one visit', () => {
    const plans = [
      createTrip('JP', '2025-03-01', '2025-04-30'),
      createTrip('JP', '2025-05-01', '2025-05-31'),
    ];
    expect(reviewPlans(ledger, [japan], plans)[1].ruleChecks[0].peak).toBe(31 + 30 + 31);
  });

  test('a ten-day trip uses nine nights', () => {
    const [review] = reviewPlans(
      ledger,
      [createPresetRule('uk-tax')],
      [createTrip('GB', '2025-05-01', '2025-05-10')],
    );
    expect(review.ruleChecks[0].peak).toBe(9);
  });
});

describe('from day 60 of a Schengen stay whose last safe day is March 31', () => {
  const ledger = createLedger('2025-03-01', [['PT', '2025-01-01', '2025-03-01']]);
  const reviewTrips = (...plans) => reviewPlans(ledger, [schengen], plans);
  const tenDaysInMay = createTrip('AT', '2025-05-01', '2025-05-10');

  test('a trip that fits states the assumed departure', () => {
    // By July 30 the 31 days of January have left the window, and the trip's first day adds one.
    const [review] = reviewTrips(createTrip('AT', '2025-07-30', '2025-08-08'));
    expect(describeRuleCheck(review.ruleChecks[0], ledger.today)).toBe(
      'Leave the Schengen Area by Mar 31 and this trip peaks at 60 of 90 days.',
    );
  });

  test('a trip beyond the window states no departure', () => {
    expect(reviewTrips(createTrip('AT', '2025-11-01', '2025-11-10'))[0].ruleChecks[0].leaveBy).toBeNull();
  });

  test('a ten-day trip in the same window moves the departure ten days earlier', () => {
    expect(describeVerdict(reviewTrips(tenDaysInMay)[0], ledger.today)).toBe('Fits if you leave by Mar 21');
  });

  test('a trip’s departure also allows for a later trip', () => {
    const [review] = reviewTrips(tenDaysInMay, createTrip('IT', '2025-06-01', '2025-06-05'));
    expect(describeVerdict(review, ledger.today)).toBe('Fits if you leave by Mar 16');
  });

  test('a trip that continues the stay must end on the last safe day', () => {
    expect(reviewTrips(createTrip('ES', '2025-03-20', '2025-04-30'))[0].latestEnd).toBe(
      fromIso('2025-03-31'),
    );
  });

  test('a trip that is over can move to the day on which January 1 leaves the window', () => {
    expect(reviewTrips(createTrip('AT', '2025-05-01', '2025-06-09'))[0].laterStart).toBe(
      fromIso('2025-01-01') + 180,
    );
  });

  test.each([
    ['2025-03-31', undefined],
    ['2025-04-01', 'schengen'],
  ])('the earlier deadline of a first trip to the UK on %s is %s', (start, expected) => {
    expect(reviewTrips(createTrip('GB', start, '2025-04-20'))[0].earlierDeadline?.rule.id).toBe(expected);
  });

  test('the chart follows the departure that the trip needs', () => {
    const status = ruleStatus(ledger, schengen);
    const { projected } = buildChartData(
      ledger,
      status,
      getRuleOutlook(ledger, status, [tenDaysInMay]).forecast,
    );
    const getCount = (date) => projected[fromIso(date) - ledger.today];
    expect(['2025-03-21', '2025-04-30', '2025-05-10'].map(getCount)).toEqual([80, 80, 90]);
  });
});

describe('a trip that has started', () => {
  const plan = createTrip('FR', '2025-03-01', '2025-03-30');
  const getPeak = (stays) =>
    reviewPlans(createLedger('2025-03-15', stays), [schengen], [plan])[0].ruleChecks[0].peak;

  test('yields to days recorded elsewhere', () => {
    expect(
      getPeak([
        ['GB', '2025-02-01', '2025-03-11'],
        ['FR', '2025-03-11', '2025-03-15'],
      ]),
    ).toBe(20);
  });

  test('does not count its recorded days twice', () => {
    expect(getPeak([['FR', '2025-03-01', '2025-03-15']])).toBe(30);
  });

  test('keeps the past days that are gaps', () => {
    expect(getPeak([['GB', '2025-02-01', '2025-02-28']])).toBe(30);
  });

  test('keeps the past days when nothing is recorded', () => {
    expect(getPeak([])).toBe(30);
  });
});

test('a trip that unknown days could put over the limit is uncertain', () => {
  const ledger = createLedger('2025-01-31', [
    ['US', '2025-01-01', '2025-01-10'],
    ['US', '2025-01-21', '2025-01-31'],
  ]);
  const [review] = reviewPlans(ledger, [schengen], [createTrip('FR', '2025-03-01', '2025-05-24')]);
  expect(review).toMatchObject({ verdict: 'uncertain', ruleChecks: [{ peak: 85, worstCasePeak: 95 }] });
});

test('a trip that has ended is not reviewed', () => {
  expect(
    reviewPlans(createLedger('2025-04-01'), [schengen], [createTrip('FR', '2025-03-01', '2025-03-31')]),
  ).toEqual([]);
});
