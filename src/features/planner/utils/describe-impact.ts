import type { Ledger } from '@/features/days/types/day.types';
import { isForeign } from '@/features/days/utils/foreign';
import { REQUIRED_DAYS } from '@/features/presence/utils/period';
import { countryInSentence } from '@/utils/countries';
import { rangeLength, type Day } from '@/utils/day';
import { formatDay, plural } from '@/utils/format';
import type { PlannedTrip } from '../types/plan.types';
import { forecastPresence, type PresenceForecast } from './presence-forecast';

/** What planned trips do to the 330-day test. */
export interface PresenceImpact {
  headline: string;
  detail: string;
}

/** Reports the lowest 12-month count at the end of a home trip that follows qualification, if there is one. */
function describeLowestCount(
  { home, today }: Ledger,
  forecast: PresenceForecast,
  plans: readonly PlannedTrip[],
): string | null {
  const [lowest] = plans
    .filter(({ country, end }) => !isForeign(country, home) && end >= (forecast.qualifiesOn ?? today))
    .map(({ end }) => ({ end, fullDays: forecast.countFullDaysThrough(end) }))
    .sort((a, b) => a.fullDays - b.fullDays);
  if (!lowest) return null;
  const period = `The 12 months through ${formatDay(lowest.end, today)}`;
  return lowest.fullDays >= REQUIRED_DAYS
    ? `${period} would still hold ${lowest.fullDays} full days.`
    : `${period} would hold only ${plural(lowest.fullDays, 'full day')}, so that later period wouldn’t qualify.`;
}

function describeQualification(qualifiesOn: Day | null, today: Day): string {
  return qualifiesOn === null
    ? 'You’ve already met the test'
    : `You qualify on ${formatDay(qualifiesOn, today)}`;
}

/** Compares `plan` and `otherPlans` together against `otherPlans` alone. */
export function describePlanImpact(
  ledger: Ledger,
  plan: PlannedTrip,
  otherPlans: readonly PlannedTrip[],
): PresenceImpact {
  const { home, today } = ledger;
  const forecast = forecastPresence(ledger, [...otherPlans, plan]);
  const { qualifiesOn } = forecast;
  const headline = describeQualification(qualifiesOn, today);
  const country = countryInSentence(plan.country);
  if (isForeign(plan.country, home))
    return { headline, detail: `Full days in ${country} count toward your ${REQUIRED_DAYS}.` };

  const baseline = forecastPresence(ledger, otherPlans).qualifiesOn;
  if (qualifiesOn === null || baseline === null || qualifiesOn === baseline) {
    return {
      headline,
      detail: describeLowestCount(ledger, forecast, [plan]) ?? 'This trip doesn’t move that date.',
    };
  }
  return {
    headline: `${plural(rangeLength(plan), 'day')} in ${country} moves your qualifying date to ${formatDay(qualifiesOn, today)}`,
    detail: `Without this trip you qualify on ${formatDay(baseline, today)}. An overnight flight can cost one more day.`,
  };
}

/** Compares all of `plans` against staying abroad from today on. */
export function describeTotalImpact(ledger: Ledger, plans: readonly PlannedTrip[]): PresenceImpact {
  const { today } = ledger;
  const forecast = forecastPresence(ledger, plans);
  const { qualifiesOn } = forecast;
  const baseline = forecastPresence(ledger, []).qualifiesOn;
  const lowestCount = describeLowestCount(ledger, forecast, plans);
  if (qualifiesOn === null || baseline === null || qualifiesOn === baseline) {
    return {
      headline: describeQualification(qualifiesOn, today),
      detail: lowestCount ?? 'Your plans don’t change that.',
    };
  }
  const delay = `That’s ${plural(qualifiesOn - baseline, 'day')} later than if you spent every day abroad from now on.`;
  return {
    headline: `Your plans move your qualifying date to ${formatDay(qualifiesOn, today)}`,
    detail: lowestCount ? `${delay} ${lowestCount}` : delay,
  };
}
