import { isWindowIncomplete, listCountedTrips } from '@/features/visas/utils/counted-trips';
import { activeStatuses, ruleStatus } from '@/features/visas/utils/rule-status';
import { findEarliestEntry } from '@/features/visas/utils/stay-limit';
import { fromIso } from '@/utils/day';
import { openApp } from '../../support/app';
import { createLedger, createPresetRule, createRange, createRule } from '../../support/visa-fixtures';

const schengen = createPresetRule('schengen');
const japan = createPresetRule('japan');
const mexico = createPresetRule('mexico');

const TIJUANA = { lat: 32.48, lon: -116.95 };
const SAN_DIEGO = { lat: 32.72, lon: -117.16 };

describe('a visit', () => {
  test('restarts at day 1 after a recorded same-day border run', async () => {
    const app = await openApp({
      today: '2025-03-12',
      fixes: [
        { at: '2025-03-01T12:00:00-08:00', ...TIJUANA },
        { at: '2025-03-10T08:00:00-07:00', ...TIJUANA },
        { at: '2025-03-10T12:00:00-07:00', ...SAN_DIEGO },
        { at: '2025-03-10T16:00:00-07:00', ...TIJUANA },
      ],
    });
    expect(ruleStatus(app.ledger(), mexico)).toMatchObject({ used: 3, windowStart: fromIso('2025-03-10') });
  });

  test('continues through a gap', () => {
    const ledger = createLedger('2025-01-31', [
      ['JP', '2025-01-01', '2025-01-10'],
      ['JP', '2025-01-21', '2025-01-31'],
    ]);
    expect(ruleStatus(ledger, japan)).toMatchObject({ used: 31, presumedDays: 10, unknownDays: 0 });
  });

  test('has an earlier worst-case day when it may have begun in a gap', () => {
    const ledger = createLedger('2025-01-31', [
      ['KR', '2024-12-01', '2024-12-31'],
      ['JP', '2025-01-06', '2025-01-31'],
    ]);
    expect(ruleStatus(ledger, japan)).toMatchObject({
      unknownDays: 5,
      lastSafeDay: fromIso('2025-04-05'),
      worstCaseDay: fromIso('2025-03-31'),
    });
  });
});

test('the UK tax year restarts on April 6', () => {
  const ledger = createLedger('2025-04-10', [['GB', '2025-01-01', '2025-04-10']]);
  expect(ruleStatus(ledger, createPresetRule('uk-tax')).used).toBe(5);
});

test('midnight counting excludes the day of departure', () => {
  const ledger = createLedger('2025-05-20', [
    ['GB', '2025-05-01', '2025-05-10'],
    ['FR', '2025-05-10', '2025-05-20'],
  ]);
  expect(ruleStatus(ledger, createPresetRule('uk-tax')).used).toBe(9);
});

test('the 90 days begin after an exempt period ends', () => {
  const ledger = createLedger('2025-06-30', [['DE', '2025-01-01', '2025-06-30']]);
  const rule = { ...schengen, exemptions: [createRange('2025-01-01', '2025-12-31')] };
  expect(ruleStatus(ledger, rule)).toMatchObject({
    used: 0,
    exempt: true,
    lastSafeDay: fromIso('2026-03-31'),
  });
});

// In 2025, June 28 is day 179 of the year and July 2 is day 183. October 4 is day 182 from April 6.
test.each([
  ['spain-tax', 'ES', '2025-01-01', '2025-07-02'],
  ['colombia-tax', 'CO', '2025-01-01', '2025-07-02'],
  ['portugal-tax', 'PT', '2025-01-01', '2025-07-02'],
  ['thailand-tax', 'TH', '2025-01-01', '2025-06-28'],
  ['uk-tax', 'GB', '2025-04-06', '2025-10-04'],
])('%s ends on the last day before tax residence', (presetId, country, arrival, expected) => {
  const ledger = createLedger(arrival, [[country, arrival, arrival]]);
  expect(ruleStatus(ledger, createPresetRule(presetId)).lastSafeDay).toBe(fromIso(expected));
});

test.each([
  ['2025-03-16', 'fine'],
  ['2025-03-17', 'close'],
  ['2025-03-31', 'last-day'],
  ['2025-04-01', 'over'],
])('on %s a stay with a last safe day of March 31 is %s', (today, expected) => {
  expect(ruleStatus(createLedger(today, [['DE', '2025-01-01', today]]), schengen).urgency).toBe(expected);
});

describe('active statuses', () => {
  const ledger = createLedger('2025-03-25', [['ES', '2025-01-01', '2025-03-25']]);

  test('are sorted by urgency', () => {
    const overLimit = createRule({ id: 'over', countryCodes: ['ES'], maxDays: 30 });
    const statuses = activeStatuses(ledger, [japan, createPresetRule('spain-tax'), schengen, overLimit]);
    expect(statuses.map(({ rule }) => rule.id)).toEqual(['over', 'schengen', 'spain-tax', 'japan']);
  });

  test('exclude inactive rules', () => {
    expect(activeStatuses(ledger, [{ ...schengen, active: false }])).toEqual([]);
  });
});

describe('the earliest entry', () => {
  const ledger = createLedger('2025-04-10', [
    ['DE', '2025-01-01', '2025-03-31'],
    ['GB', '2025-03-31', '2025-04-10'],
  ]);

  test('after 90 days is 180 days after the first of them', () => {
    expect(findEarliestEntry(ledger, schengen, ledger.today, 30)).toBe(fromIso('2025-01-01') + 180);
  });

  test('is null for a stay longer than a rolling limit', () => {
    expect(findEarliestEntry(ledger, schengen, ledger.today, 91)).toBeNull();
  });

  test('lets a stay longer than a yearly limit span the new year', () => {
    expect(findEarliestEntry(ledger, createPresetRule('colombia-year'), ledger.today, 200)).toBe(
      fromIso('2026-01-01') - 180,
    );
  });
});

test('a travel day between two member countries is listed under the later one', () => {
  const ledger = createLedger('2025-01-20', [
    ['FR', '2025-01-01', '2025-01-10'],
    ['ES', '2025-01-10', '2025-01-20'],
  ]);
  expect(listCountedTrips(ledger, schengen)).toMatchObject([
    { country: 'ES', ...createRange('2025-01-10', '2025-01-20') },
    { country: 'FR', ...createRange('2025-01-01', '2025-01-09') },
  ]);
});

test.each([
  ['a rolling window that starts before the record', schengen, [['DE', '2025-06-01', '2025-06-30']], true],
  ['a rolling window inside the record', schengen, [['US', '2024-01-01', '2025-06-30']], false],
  ['a visit that starts with the record', japan, [['JP', '2025-06-01', '2025-06-30']], true],
  [
    'a visit with a recorded arrival',
    japan,
    [
      ['US', '2025-05-01', '2025-06-01'],
      ['JP', '2025-06-01', '2025-06-30'],
    ],
    false,
  ],
])('whether earlier travel may be missing from %s', (_, rule, stays, expected) => {
  expect(isWindowIncomplete(createLedger('2025-06-30', stays), rule)).toBe(expected);
});
