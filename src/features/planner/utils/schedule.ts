import type { Ledger } from '@/features/days/types/day.types';
import type { VisaRule } from '@/features/visas/types/rule.types';
import type { Itinerary } from '@/features/visas/types/status.types';
import { areaTest } from '@/features/visas/utils/area';
import { projectCurrentStay, projectItinerary } from '@/features/visas/utils/projection';
import { activeStatuses } from '@/features/visas/utils/rule-status';
import { dailyCounts, usageIn } from '@/features/visas/utils/usage';
import { calendarCutoff, windowOn } from '@/features/visas/utils/window';
import { sumRangeLengths, type Day, type DayRange } from '@/utils/day';
import { memoize } from '@/utils/memoize';
import type { PlanUsage, Schedule } from '../types/check.types';
import type { PlannedTrip } from '../types/plan.types';
import { listUpcomingPlans } from './plans';
import { findLastDay } from './search';

/** Creates one schedule per active rule. */
export function createSchedules(
  ledger: Ledger,
  rules: readonly VisaRule[],
  plans: readonly PlannedTrip[],
): Schedule[] {
  const upcomingPlans = listUpcomingPlans(plans, ledger.today);
  return activeStatuses(ledger, rules).map((status) => ({ ledger, status, plans: upcomingPlans }));
}

export function isPlanInArea({ status }: Schedule, plan: PlannedTrip): boolean {
  return areaTest(status.rule)(plan.country, plan.end);
}

export function omitPlan(schedule: Schedule, plan: PlannedTrip): Schedule {
  return { ...schedule, plans: schedule.plans.filter((other) => other !== plan) };
}

export function listLaterPlans({ plans }: Schedule, plan: PlannedTrip): PlannedTrip[] {
  return plans.slice(plans.indexOf(plan) + 1);
}

/** Returns a lower bound for the days that can count during `plan`, which limits the cost of projecting it. */
export function getLookbackStart(schedule: Schedule, plan: PlannedTrip): Day {
  const { plans, status } = schedule;
  if (status.rule.kind !== 'visit') return calendarCutoff(status.rule)(plan.start);
  let visitStart = plan.start;
  for (const previous of plans.slice(0, plans.indexOf(plan)).reverse()) {
    const hasNightOutside = !isPlanInArea(schedule, previous) && previous.start < visitStart;
    if (hasNightOutside || previous.end + 1 < visitStart) return previous.end;
    visitStart = previous.start;
  }
  return -Infinity;
}

/** Lists the later trips in the rule's area whose count can include a day of `plan`, if it lasts through `end`. */
export function listDependentPlans(schedule: Schedule, plan: PlannedTrip, end: Day): PlannedTrip[] {
  return listLaterPlans(schedule, plan).filter(
    (later) => isPlanInArea(schedule, later) && getLookbackStart(schedule, later) <= end,
  );
}

/** Projects the schedule over `range`, with the current stay in the rule's area ending on `departure`. */
export function projectSchedule(
  { ledger, status, plans }: Schedule,
  departure: Day,
  range: DayRange,
): Itinerary {
  const stays = [...projectCurrentStay(ledger, status, departure), ...plans];
  return projectItinerary(ledger, status.rule, stays, range);
}

/** `plan` must be an element of `schedule.plans`. */
export function measurePlan(schedule: Schedule, plan: PlannedTrip, departure: Day): PlanUsage {
  const { rule, today } = schedule.status;
  // The next trip decides where the last night is spent. The one after it is excluded, because a same-day
  // re-entry would reset the visit count and hide an overstay on this trip's last day.
  const plans = schedule.plans.slice(0, schedule.plans.indexOf(plan) + 2);
  const itinerary = projectSchedule({ ...schedule, plans }, departure, {
    start: getLookbackStart(schedule, plan),
    end: plan.end,
  });
  const range = { start: Math.max(plan.start, today), end: plan.end };
  const counts = dailyCounts(itinerary, rule, range);
  const { unknown } = usageIn(itinerary, rule, {
    start: windowOn(itinerary, rule, range.start).start,
    end: today,
  });
  const getWindowStart = calendarCutoff(rule);

  const usage: PlanUsage = { peak: 0, firstDayOver: null, unknownDays: unknown.length, worstCasePeak: 0 };
  let expiredCount = 0;
  for (const day of usageIn(itinerary, rule, range).used) {
    const count = counts[day - range.start] ?? 0;
    while ((unknown[expiredCount] ?? Infinity) < getWindowStart(day)) expiredCount += 1;
    usage.peak = Math.max(usage.peak, count);
    usage.worstCasePeak = Math.max(usage.worstCasePeak, count + unknown.length - expiredCount);
    if (count > rule.maxDays) usage.firstDayOver ??= day;
  }
  return usage;
}

/** Returns an upper bound on the days of `range` that trips in the rule's area use. */
function countPlannedDays(schedule: Schedule, range: DayRange): number {
  const plans = schedule.plans.filter(
    (plan) => plan.end >= range.start && plan.start <= range.end && isPlanInArea(schedule, plan),
  );
  return sumRangeLengths(plans);
}

export function isWithinLimit(schedule: Schedule, plan: PlannedTrip, departure: Day): boolean {
  // After `departure` only planned days count, so a total within the limit needs no day-by-day projection.
  const lookback = { start: getLookbackStart(schedule, plan), end: plan.end };
  if (lookback.start > departure && countPlannedDays(schedule, lookback) <= schedule.status.rule.maxDays)
    return true;
  return measurePlan(schedule, plan, departure).firstDayOver === null;
}

/** The current stay is assumed to last until its last safe day or the first planned trip, whichever is earlier. */
export function getDefaultDeparture({ status, plans }: Schedule): Day {
  const { today, inArea, lastSafeDay } = status;
  if (!inArea || lastSafeDay === null) return today;
  return Math.max(today, Math.min(lastSafeDay, plans[0]?.start ?? Infinity));
}

function searchLatestDeparture(schedule: Schedule, plan: PlannedTrip): Day | null {
  const defaultDeparture = getDefaultDeparture(schedule);
  if (isWithinLimit(schedule, plan, defaultDeparture)) return defaultDeparture;
  const earlierDays = { start: schedule.status.today, end: defaultDeparture - 1 };
  return findLastDay(earlierDays, (departure) => isWithinLimit(schedule, plan, departure));
}

const getDepartureCache = memoize((schedule: Schedule) =>
  memoize((plan: PlannedTrip) => searchLatestDeparture(schedule, plan)),
);

/** Returns the latest end of the current stay with which `plan` fits, or null if it never fits. Memoized. */
export function findLatestDeparture(schedule: Schedule, plan: PlannedTrip): Day | null {
  return getDepartureCache(schedule)(plan);
}

/** Returns the latest end of the current stay that suits every trip that can fit. */
export function findCommonDeparture(schedule: Schedule): Day {
  const defaultDeparture = getDefaultDeparture(schedule);
  const departures = schedule.plans
    .filter((plan) => isPlanInArea(schedule, plan) && getLookbackStart(schedule, plan) <= defaultDeparture)
    .map((plan) => findLatestDeparture(schedule, plan) ?? Infinity);
  return Math.min(defaultDeparture, ...departures);
}
