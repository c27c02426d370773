import { isTaxRule } from '@/features/visas/utils/preset-matching';
import type { PlanCheck, RuleCheck, Schedule, Verdict } from '../types/check.types';
import type { PlannedTrip } from '../types/plan.types';
import {
  findLatestDeparture,
  getDefaultDeparture,
  getLookbackStart,
  isPlanInArea,
  isWithinLimit,
  listDependentPlans,
  measurePlan,
  omitPlan,
} from './schedule';

const VERDICTS_BY_SEVERITY: Verdict[] = ['over', 'breaks-later', 'leave-early', 'uncertain', 'fits'];

/** Lists the later trips that `plan` pushes over the limit, or that need an earlier departure because of it. */
function listAffectedPlans(schedule: Schedule, plan: PlannedTrip): PlannedTrip[] {
  const scheduleWithoutPlan = omitPlan(schedule, plan);
  return listDependentPlans(schedule, plan, plan.end).filter((later) => {
    const latestDeparture = findLatestDeparture(schedule, later);
    if (latestDeparture === getDefaultDeparture(schedule)) return false;
    const firstFailingDeparture = latestDeparture === null ? schedule.status.today : latestDeparture + 1;
    return isWithinLimit(scheduleWithoutPlan, later, firstFailingDeparture);
  });
}

/** Whether the end date of the current stay changes the figures of `plan`. */
function dependsOnCurrentStay(schedule: Schedule, plan: PlannedTrip): boolean {
  const { today } = schedule.status;
  const defaultDeparture = getDefaultDeparture(schedule);
  if (defaultDeparture === today || getLookbackStart(schedule, plan) > defaultDeparture) return false;
  const ifStaying = measurePlan(schedule, plan, defaultDeparture);
  const ifLeaving = measurePlan(schedule, plan, today);
  return ifStaying.peak !== ifLeaving.peak || ifStaying.firstDayOver !== ifLeaving.firstDayOver;
}

function checkRule(schedule: Schedule, plan: PlannedTrip): RuleCheck {
  const { rule, today } = schedule.status;
  const defaultDeparture = getDefaultDeparture(schedule);
  const isDependent = dependsOnCurrentStay(schedule, plan);
  const affectedPlans = listAffectedPlans(schedule, plan);
  const departure = Math.min(
    isDependent ? (findLatestDeparture(schedule, plan) ?? today) : defaultDeparture,
    ...affectedPlans.map((later) => findLatestDeparture(schedule, later) ?? Infinity),
  );
  const mustLeaveEarly = departure < defaultDeparture;
  const leavesBeforePlans = schedule.plans.every(({ start }) => departure < start);
  return {
    ...measurePlan(schedule, plan, departure),
    rule,
    leaveBy: mustLeaveEarly || (isDependent && leavesBeforePlans) ? departure : null,
    mustLeaveEarly,
    brokenPlans: affectedPlans.filter((later) => findLatestDeparture(schedule, later) === null),
    constrainedPlans: affectedPlans.filter((later) => findLatestDeparture(schedule, later) !== null),
  };
}

export function getRuleVerdict(check: RuleCheck): Verdict {
  if (check.firstDayOver !== null) return 'over';
  if (check.brokenPlans.length > 0) return 'breaks-later';
  if (check.mustLeaveEarly) return 'leave-early';
  return check.worstCasePeak > check.rule.maxDays ? 'uncertain' : 'fits';
}

/** False when only tax rules cover the trip, so that a stay within their limits could still be an overstay. */
export function hasVisaCheck({ ruleChecks }: PlanCheck): boolean {
  return ruleChecks.some(({ rule }) => !isTaxRule(rule));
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
