import { describeVerdict } from '@/features/planner/utils/describe-check';
import { listDateOptions } from '@/features/planner/utils/describe-suggestions';
import { findMissingRule } from '@/features/planner/utils/missing-rule';
import { reviewPlans } from '@/features/planner/utils/plan-review';
import { isWindowIncomplete } from '@/features/visas/utils/counted-trips';
import { fromIso } from '@/utils/day';
import { createLedger, createPresetRule, createTrip } from '../../support/visa-fixtures';

const ledger = createLedger('2025-01-01', [['US', '2025-01-01', '2025-01-01']]);

function reviewTrip(country, presetIds) {
  const rules = presetIds.map((id) => createPresetRule(id));
  const [review] = reviewPlans(ledger, rules, [createTrip(country, '2025-03-01', '2025-07-28')]);
  return { review, missingRule: findMissingRule(ledger, rules, review) };
}

test.each([
  ['ES', ['spain-tax'], ['schengen']],
  ['CO', ['colombia-year'], ['colombia-visit']],
  ['TH', ['thailand-tax'], []],
])('a trip to %s with only %j lacks a visa limit, and is offered %j', (country, presetIds, expected) => {
  expect(reviewTrip(country, presetIds).missingRule.presets.map(({ id }) => id)).toEqual(expected);
});

test.each([
  ['ES', ['schengen']],
  ['US', []],
])('a trip to %s with %j lacks no rule', (country, presetIds) => {
  expect(reviewTrip(country, presetIds).missingRule).toBeNull();
});

test('150 days in Spain under a tax rule alone do not simply fit', () => {
  expect(describeVerdict(reviewTrip('ES', ['spain-tax']).review, ledger.today)).toBe('Fits tax limit');
});

test('a trip under a tax rule alone is not offered an extension', () => {
  expect(listDateOptions(reviewTrip('TH', ['thailand-tax']).review, ledger.today)).toEqual([]);
});

// The 180-day window on June 29 starts on January 1, the first recorded day.
test.each([
  ['2025-06-28', true],
  ['2025-06-29', false],
])('travel from before the record could affect a trip on %s: %s', (start, expected) => {
  expect(isWindowIncomplete(ledger, createPresetRule('schengen'), fromIso(start))).toBe(expected);
});
