import type { Ledger } from '@/features/days/types/day.types';
import type { RuleStatus } from '@/features/visas/types/status.types';
import type { Forecast } from '@/features/visas/utils/chart-data';
import { projectCurrentStay } from '@/features/visas/utils/projection';
import { countryName } from '@/utils/countries';
import type { PlanReview } from '../types/check.types';
import type { PlannedTrip } from '../types/plan.types';
import { VERDICT_TONES } from './describe-check';
import { reviewPlan } from './plan-review';
import { listUpcomingPlans } from './plans';
import { getDefaultDeparture, isPlanInArea } from './schedule';

interface RuleOutlook {
  /** The trips in the rule's area, checked against that rule only. */
  reviews: PlanReview[];
  /** Undefined if no trip affects the rule. */
  forecast: Forecast | undefined;
}

export function getRuleOutlook(
  ledger: Ledger,
  status: RuleStatus,
  allPlans: readonly PlannedTrip[],
): RuleOutlook {
  const plans = status.rule.active ? listUpcomingPlans(allPlans, ledger.today) : [];
  const schedule = { ledger, status, plans };
  const reviews = plans
    .filter((plan) => isPlanInArea(schedule, plan))
    .map((plan) => reviewPlan([schedule], plan));
  const leaveByDays = reviews.flatMap(({ ruleChecks }) => ruleChecks[0]?.leaveBy ?? []);
  const departure = Math.min(getDefaultDeparture(schedule), ...leaveByDays);
  const isAffected = reviews.length > 0 || departure < getDefaultDeparture({ ...schedule, plans: [] });
  const forecast = {
    stays: [...projectCurrentStay(ledger, status, departure), ...plans],
    bands: reviews.map(({ plan: { country, start, end }, verdict }) => ({
      start,
      end,
      label: countryName(country),
      tone: VERDICT_TONES[verdict],
    })),
  };
  return { reviews, forecast: isAffected ? forecast : undefined };
}
