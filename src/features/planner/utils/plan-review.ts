import type { Ledger } from '@/features/days/types/day.types';
import type { VisaRule } from '@/features/visas/types/rule.types';
import type { RuleStatus } from '@/features/visas/types/status.types';
import type { PlanCheck, PlanReview, Schedule } from '../types/check.types';
import type { PlannedTrip } from '../types/plan.types';
import { checkPlan } from './plan-check';
import { listUpcomingPlans } from './plans';
import { createSchedules } from './schedule';
import { suggestAlternatives } from './suggestions';

/** Skips the rules whose check already states a departure day. */
function findEarlierDeadline(
  schedules: readonly Schedule[],
  { plan, ruleChecks }: PlanCheck,
): RuleStatus | undefined {
  const statedRules = ruleChecks.filter(({ leaveBy }) => leaveBy !== null).map(({ rule }) => rule);
  return schedules
    .filter(({ plans, status }) => plans[0] === plan && !statedRules.includes(status.rule))
    .map((schedule) => schedule.status)
    .find(({ inArea, lastSafeDay, today }) => inArea && (lastSafeDay ?? today) < plan.start);
}

/** `plan` must be an element of each schedule's `plans`. */
export function reviewPlan(schedules: readonly Schedule[], plan: PlannedTrip): PlanReview {
  const check = checkPlan(schedules, plan);
  return {
    ...check,
    ...suggestAlternatives(schedules, check),
    earlierDeadline: findEarlierDeadline(schedules, check),
  };
}

/** Reviews each trip that has not ended against the active rules, in travel order. */
export function reviewPlans(
  ledger: Ledger,
  rules: readonly VisaRule[],
  plans: readonly PlannedTrip[],
): PlanReview[] {
  const schedules = createSchedules(ledger, rules, plans);
  return listUpcomingPlans(plans, ledger.today).map((plan) => reviewPlan(schedules, plan));
}
