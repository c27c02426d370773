import fc from 'fast-check';
import { reviewPlans } from '@/features/planner/utils/plan-review';
import { ruleStatus } from '@/features/visas/utils/rule-status';
import { addStay, createCalendar, findFirstDayOver } from '../../support/reference-visa-count';
import {
  chainLegs,
  createRuleArbitrary,
  ledgerArbitrary,
  legsArbitrary,
  RULE_VARIANTS,
} from '../../support/visa-fixtures';

const OPTIONS = { seed: 7, numRuns: 50 };
const MAX_PLAN_COUNT = 4;

/** Simulates the current stay through `departure`, then `plans`. All other future days are spent in Peru. */
function simulateTravel({ ledger, rule, plans }, departure) {
  const { today } = ledger;
  const recorded = createCalendar(ledger, rule);
  const currentCountry = recorded.get(today).at(-1);
  const currentStay = rule.countryCodes.includes(currentCountry)
    ? [{ country: currentCountry, start: today, end: departure }]
    : [];
  const stays = [...currentStay, ...plans];
  const calendar = stays.reduce(addStay, recorded);
  const isCovered = (day) => stays.some(({ start, end }) => start <= day && day <= end);
  for (let day = today; day <= plans.at(-1).end; day += 1) {
    const endsInPeru = isCovered(day) ? !isCovered(day + 1) : day > today;
    if (endsInPeru) calendar.set(day, [...(calendar.get(day) ?? []), 'PE']);
  }
  return calendar;
}

/** Simulates only through the next trip, so that a same-day re-entry does not hide an overstay. */
function findPlanOverstay(scenario, plan, departure) {
  if (!scenario.rule.countryCodes.includes(plan.country)) return null;
  const plans = scenario.plans.slice(0, scenario.plans.indexOf(plan) + 2);
  return findFirstDayOver(simulateTravel({ ...scenario, plans }, departure), scenario.rule, plan);
}

function listBrokenPlans(scenario, plan) {
  const { plans, ledger } = scenario;
  const withoutPlan = { ...scenario, plans: plans.filter((other) => other !== plan) };
  return plans
    .slice(plans.indexOf(plan) + 1)
    .filter((later) => findPlanOverstay(scenario, later, ledger.today) !== null)
    .filter((later) => findPlanOverstay(withoutPlan, later, ledger.today) === null);
}

function isEndSafe(scenario, plan, end) {
  const changed = { ...plan, end };
  const changedScenario = {
    ...scenario,
    plans: scenario.plans.map((other) => (other === plan ? changed : other)),
  };
  return (
    findPlanOverstay(changedScenario, changed, scenario.ledger.today) === null &&
    listBrokenPlans(changedScenario, changed).length === 0
  );
}

describe.each(RULE_VARIANTS)('planning under a $kind rule counted by $counting', (variant) => {
  /** Calls `assertReview` for each generated trip in the rule's area. */
  function assertProperty(assertReview) {
    const property = fc.property(
      ledgerArbitrary,
      createRuleArbitrary(variant),
      legsArbitrary,
      (ledger, rule, legs) => {
        const plans = chainLegs(legs.slice(0, MAX_PLAN_COUNT), ledger.today);
        const reviews = reviewPlans(ledger, [rule], plans).filter(({ verdict }) => verdict !== 'no-rule');
        fc.pre(reviews.length > 0);
        for (const review of reviews) assertReview({ ledger, rule, plans }, review);
      },
    );
    fc.assert(property, OPTIONS);
  }

  test('a trip’s first day over equals that of the plain count', () => {
    assertProperty((scenario, { plan, ruleChecks: [check] }) => {
      const { lastSafeDay, today } = ruleStatus(scenario.ledger, scenario.rule);
      const departure = check.leaveBy ?? Math.min(lastSafeDay ?? today, scenario.plans[0].start);
      expect(check.firstDayOver).toBe(findPlanOverstay(scenario, plan, departure));
    });
  });

  test('a trip breaks exactly the later trips that fit only without it', () => {
    assertProperty((scenario, { plan, ruleChecks: [check] }) => {
      expect(check.brokenPlans).toEqual(listBrokenPlans(scenario, plan));
    });
  });

  test('the longest versions fit and break no later trip', () => {
    assertProperty((scenario, { plan, latestEnd, latestEndLeavingToday }) => {
      const ends = [latestEnd, latestEndLeavingToday].filter((end) => end !== null);
      expect(ends.filter((end) => !isEndSafe(scenario, plan, end))).toEqual([]);
    });
  });

  test('one day more than the longest version is over, breaks a later trip or overlaps one', () => {
    assertProperty((scenario, { plan, latestEndLeavingToday }) => {
      const end = latestEndLeavingToday === null ? plan.start : latestEndLeavingToday + 1;
      const nextPlan = scenario.plans[scenario.plans.indexOf(plan) + 1];
      const overlapsNextPlan = nextPlan !== undefined && end > nextPlan.start;
      expect(overlapsNextPlan || !isEndSafe(scenario, plan, end)).toBe(true);
    });
  });
});
