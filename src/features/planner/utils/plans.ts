import type { Day, DayRange } from '@/utils/day';
import type { PlannedTrip } from '../types/plan.types';

/** Five years: the maximum distance of a planned date from today. */
export const HORIZON_DAYS = 1826;

/** Returns the trips that have not ended, in travel order. */
export function listUpcomingPlans(plans: readonly PlannedTrip[], today: Day): PlannedTrip[] {
  return plans.filter((plan) => plan.end >= today).sort((a, b) => a.start - b.start || a.end - b.end);
}

/** Two trips may share a travel day, so a common first or last day is not an overlap. */
export function findOverlappingPlan(
  plans: readonly PlannedTrip[],
  { start, end }: DayRange,
): PlannedTrip | undefined {
  return plans.find((plan) => plan.start < end && start < plan.end);
}

export function replacePlan(plans: readonly PlannedTrip[], replacement: PlannedTrip): PlannedTrip[] {
  return plans.map((plan) => (plan.id === replacement.id ? replacement : plan));
}
