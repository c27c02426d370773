import type { Ledger } from '@/features/days/types/day.types';
import { isForeign } from '@/features/days/utils/foreign';
import { countFullDays, earliestStart } from '@/features/presence/utils/period';
import { isTodaySpoiled, qualifyingDate } from '@/features/presence/utils/presence';
import { latestTrip } from '@/features/trips/utils/trips';
import type { Day, DayRange } from '@/utils/day';
import type { PlannedTrip } from '../types/plan.types';
import { listUpcomingPlans } from './plans';

/** The 330-day test, assuming that every future day is a full foreign day unless the plans prevent it. */
export interface PresenceForecast {
  /** Null if a period that includes today already has 330 full days. */
  qualifiesOn: Day | null;
  /** Counts the full days in the 12 months that end on `end`, which must not be before today. */
  countFullDaysThrough(end: Day): number;
}

/** Lists the ranges that cannot hold a full foreign day. `plans` must be in travel order. */
function listExcludedRanges(ledger: Ledger, plans: readonly PlannedTrip[]): DayRange[] {
  const { home, today } = ledger;
  const foreignPlans = plans.filter((plan) => isForeign(plan.country, home));
  // Where a foreign trip adjoins a home trip without a shared day, its adjoining day is the travel day.
  const ranges = plans
    .filter((plan) => !isForeign(plan.country, home))
    .map(({ start, end }) => ({
      start: foreignPlans.findLast((plan) => plan.end <= start)?.end === start - 1 ? start - 1 : start,
      end: foreignPlans.find((plan) => plan.start >= end)?.start === end + 1 ? end + 1 : end,
    }));
  const isAbroad = isForeign(latestTrip(ledger)?.country ?? null, home);
  const firstForeignPlan = foreignPlans[0];
  if (!isAbroad && firstForeignPlan) ranges.push({ start: today, end: firstForeignPlan.start });
  return ranges;
}

export function forecastPresence(ledger: Ledger, plans: readonly PlannedTrip[]): PresenceForecast {
  const { today, taxHomeStart } = ledger;
  const excludedDays = new Set<Day>();
  for (const { start, end } of listExcludedRanges(ledger, listUpcomingPlans(plans, today))) {
    for (let day = start; day <= end; day += 1) excludedDays.add(day);
  }
  const firstProjectedDay = Math.max(isTodaySpoiled(ledger) ? today + 1 : today, taxHomeStart ?? today);
  return {
    qualifiesOn: qualifyingDate(ledger, (day) => excludedDays.has(day)),
    countFullDaysThrough(end) {
      const start = earliestStart(end);
      let fullDays = countFullDays(ledger, { start, end });
      for (let day = Math.max(start, firstProjectedDay); day <= end; day += 1)
        if (!excludedDays.has(day)) fullDays += 1;
      return fullDays;
    },
  };
}
