import type { Ledger } from '@/features/days/types/day.types';
import type { VisaRule } from '@/features/visas/types/rule.types';
import type { RuleStatus } from '@/features/visas/types/status.types';
import type { Day } from '@/utils/day';
import type { PlannedTrip } from './plan.types';

/** The inputs for checking planned trips against one rule. */
export interface Schedule {
  ledger: Ledger;
  status: RuleStatus;
  /** Every trip that has not ended, in travel order, including those outside the rule's area. */
  plans: readonly PlannedTrip[];
}

/** A rule's count over the days of one trip, from today on. */
export interface PlanUsage {
  /** The highest count on a day that the trip uses; 0 if it uses none. */
  peak: number;
  firstDayOver: Day | null;
  unknownDays: number;
  /** `peak` if every unknown day was spent in the area. */
  worstCasePeak: number;
}

export interface RuleCheck extends PlanUsage {
  rule: VisaRule;
  /**
   * The day on which the figures assume that the current stay ends. Null if they do not depend on that day,
   * or if the stay lasts until the first planned trip.
   */
  leaveBy: Day | null;
  /** `leaveBy` is earlier than both the last safe day and the first planned trip. */
  mustLeaveEarly: boolean;
  /** Later trips that exceed the limit with this trip and fit without it. */
  brokenPlans: PlannedTrip[];
  /** Later trips that still fit, but need an earlier departure because of this trip. */
  constrainedPlans: PlannedTrip[];
}

/** In order of severity. `uncertain` means that unknown days could put the trip over a limit. */
export type Verdict = 'over' | 'breaks-later' | 'leave-early' | 'uncertain' | 'fits' | 'no-rule';

export interface PlanCheck {
  plan: PlannedTrip;
  /** One entry per active rule that covers the trip's country. */
  ruleChecks: RuleCheck[];
  verdict: Verdict;
}

/** Alternatives that fit every rule and break no later trip. A field is null if there is no such version. */
export interface PlanSuggestions {
  /** The latest last day, without shortening the current stay. */
  latestEnd: Day | null;
  /** The latest last day if the current stay ends today. */
  latestEndLeavingToday: Day | null;
  /** A later first day for the same length. Set only for a trip that is over a limit and has not started. */
  laterStart: Day | null;
}

export interface PlanReview extends PlanCheck, PlanSuggestions {
  /** For the first trip: the most urgent rule of the current stay, if its last safe day precedes the trip. */
  earlierDeadline: RuleStatus | undefined;
}
