import type { Ledger } from '@/features/days/types/day.types';
import type { VisaRule } from '@/features/visas/types/rule.types';
import { memoize } from '@/utils/memoize';
import type { PlanCheck, RuleCheck, Schedule, Verdict } from '../types/check.types';
import type { PlannedTrip } from '../types/plan.types';
import { listUpcomingPlans } from './plans';
import {
  createSchedules,
  findLatestDeparture,
  getDefaultDeparture,
  isPlanInArea,
  isWithinLimit,
  listDependentPlans,
  measurePlan,
  omitPlan,
} from './schedule';

const VERDICTS_BY_SEVERITY: Verdict[] = ['over', 'breaks-later', 'leave-early', 'uncertain', 'fits'];

/** Memoized, because every earlier trip asks whether a trip is over the limit. */
const getOverLimitTest = memoize((schedule: Schedule) =>
  memoize((plan: PlannedTrip) => !isWithinLimit(schedule, plan, schedule.status.today)),
);

function checkRule(schedule: Schedule, plan: PlannedTrip): RuleCheck {
  const { rule, today, inArea } = schedule.status;
  const latestDeparture = findLatestDeparture(schedule, plan);
  const departure = latestDeparture ?? today;
  const leavesBeforePlans = inArea && schedule.plans.every(({ start }) => departure < start);
  return {
    ...measurePlan(schedule, plan, departure),
    rule,
    leaveBy: leavesBeforePlans ? departure : null,
    mustLeaveEarly: latestDeparture !== null && latestDeparture < getDefaultDeparture(schedule),
    brokenPlans: listDependentPlans(schedule, plan, plan.end)
      .filter(getOverLimitTest(schedule))
      .filter((later) => isWithinLimit(omitPlan(schedule, plan), later, today)),
  };
}

export function getRuleVerdict(check: RuleCheck): Verdict {
  if (check.firstDayOver !== null) return 'over';
  if (check.brokenPlans.length > 0) return 'breaks-later';
  if (check.mustLeaveEarly) return 'leave-early';
  return check.worstCasePeak > check.rule.maxDays ? 'uncertain' : 'fits';
}

/** `plan` must be an element of each schedule's `plans`. */
export function checkPlan(schedules: readonly Schedule[], plan: PlannedTrip): PlanCheck {
  const ruleChecks = schedules
    .filter((schedule) => isPlanInArea(schedule, plan))
    .map((schedule) => checkRule(schedule, plan));
  const verdicts = ruleChecks.map(getRuleVerdict);
  return {
    plan,
    ruleChecks,
    verdict: VERDICTS_BY_SEVERITY.find((verdict) => verdicts.includes(verdict)) ?? 'no-rule',
  };
}

/** Checks each trip that has not ended against the active rules, in travel order. */
export function checkPlans(
  ledger: Ledger,
  rules: readonly VisaRule[],
  plans: readonly PlannedTrip[],
): PlanCheck[] {
  const schedules = createSchedules(ledger, rules, plans);
  return listUpcomingPlans(plans, ledger.today).map((plan) => checkPlan(schedules, plan));
}
