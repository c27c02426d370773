import { findEarliestEntry, firstDayOverFrom } from '@/features/visas/utils/stay-limit';
import { rangeLength, type Day } from '@/utils/day';
import { memoize } from '@/utils/memoize';
import type { PlanCheck, PlanSuggestions, Schedule } from '../types/check.types';
import type { PlannedTrip } from '../types/plan.types';
import { checkPlan } from './plan-check';
import { findOverlappingPlan, HORIZON_DAYS, listUpcomingPlans, replacePlan } from './plans';
import {
  findCommonDeparture,
  getLookbackStart,
  isPlanInArea,
  isWithinLimit,
  listDependentPlans,
  listLaterPlans,
  omitPlan,
  projectSchedule,
} from './schedule';
import { findLastDay } from './search';

/** A schedule with a fixed end of the current stay. */
interface Constraint {
  schedule: Schedule;
  departure: Day;
}

/** The search is bounded by the next trip's first day, and by the limit with no earlier days used. */
function findLatestEndForRule({ schedule, departure }: Constraint, plan: PlannedTrip): Day | null {
  const { rule, today } = schedule.status;
  const minEnd = Math.max(plan.start, today);
  const nextStart = listLaterPlans(schedule, plan)[0]?.start ?? today + HORIZON_DAYS;
  const maxEnd = Math.min(nextStart, firstDayOverFrom(rule, [], minEnd));
  const dependentPlans = listDependentPlans(schedule, plan, maxEnd);
  const isOverAnyway = memoize(
    (later: PlannedTrip) => !isWithinLimit(omitPlan(schedule, plan), later, today),
  );
  const fitsThrough = (end: Day): boolean => {
    const candidate = { ...plan, end };
    const candidateSchedule = { ...schedule, plans: replacePlan(schedule.plans, candidate) };
    return (
      isWithinLimit(candidateSchedule, candidate, departure) &&
      dependentPlans.every(
        (later) => isWithinLimit(candidateSchedule, later, departure) || isOverAnyway(later),
      )
    );
  };
  // Most trips can last until the next one, which a single check confirms.
  if (maxEnd >= minEnd && fitsThrough(maxEnd)) return maxEnd;
  return findLastDay({ start: minEnd, end: maxEnd - 1 }, fitsThrough);
}

function findLatestEnd(constraints: readonly Constraint[], plan: PlannedTrip): Day | null {
  const latestEnd = Math.min(
    ...constraints.map((constraint) => findLatestEndForRule(constraint, plan) ?? -Infinity),
  );
  return Number.isFinite(latestEnd) ? latestEnd : null;
}

function findLaterStartForRule({ schedule, departure }: Constraint, plan: PlannedTrip): Day | null {
  const earlierPlans = schedule.plans.slice(0, schedule.plans.indexOf(plan));
  const itinerary = projectSchedule({ ...schedule, plans: earlierPlans }, departure, {
    start: -Infinity,
    end: plan.start + 1,
  });
  return findEarliestEntry(itinerary, schedule.status.rule, plan.start + 1, rangeLength(plan));
}

/** Takes the first start that the earlier trips allow, and rejects it if it conflicts with a later trip. */
function findLaterStart(constraints: readonly Constraint[], plan: PlannedTrip): Day | null {
  const firstSchedule = constraints[0]?.schedule;
  if (!firstSchedule) return null;
  const { today } = firstSchedule.status;
  const otherPlans = omitPlan(firstSchedule, plan).plans;
  const start = Math.max(
    ...constraints.map((constraint) => findLaterStartForRule(constraint, plan) ?? Infinity),
  );
  const movedPlan = { ...plan, start, end: start + plan.end - plan.start };
  if (
    plan.start < today ||
    movedPlan.end > today + HORIZON_DAYS ||
    findOverlappingPlan(otherPlans, movedPlan)
  )
    return null;
  const plans = listUpcomingPlans([...otherPlans, movedPlan], today);
  const { verdict } = checkPlan(
    constraints.map(({ schedule }) => ({ ...schedule, plans })),
    movedPlan,
  );
  return verdict === 'over' || verdict === 'breaks-later' ? null : start;
}

/** `check` must be the result of `checkPlan` for the same `schedules`. */
export function suggestAlternatives(
  schedules: readonly Schedule[],
  { plan, verdict }: PlanCheck,
): PlanSuggestions {
  const fits = verdict === 'fits' || verdict === 'uncertain';
  const constraints = schedules
    .filter((schedule) => isPlanInArea(schedule, plan))
    .map((schedule) => {
      // A trip that does not fit must not shorten the current stay, so only the other trips constrain it.
      const departure = findCommonDeparture(fits ? schedule : omitPlan(schedule, plan));
      return { schedule, departure: Math.min(departure, Math.max(plan.start, schedule.status.today)) };
    });
  const latestEnd = findLatestEnd(constraints, plan);
  const canLeaveEarlier = constraints.some(
    ({ schedule, departure }) =>
      departure > schedule.status.today && getLookbackStart(schedule, plan) <= departure,
  );
  const leavingToday = constraints.map(({ schedule }) => ({ schedule, departure: schedule.status.today }));
  return {
    latestEnd,
    latestEndLeavingToday: canLeaveEarlier ? findLatestEnd(leavingToday, plan) : latestEnd,
    laterStart: verdict === 'over' ? findLaterStart(constraints, plan) : null,
  };
}
