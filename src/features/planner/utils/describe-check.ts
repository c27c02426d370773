import type { RuleStatus } from '@/features/visas/types/status.types';
import { areaInSentence } from '@/features/visas/utils/area';
import { unitOf } from '@/features/visas/utils/describe-rule';
import type { Tone } from '@/theme/colors';
import { countryInSentence } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { formatDay, formatList, formatNumber, formatRange, plural } from '@/utils/format';
import type { PlanCheck, RuleCheck, Verdict } from '../types/check.types';
import type { PlannedTrip } from '../types/plan.types';
import { hasVisaCheck } from './plan-check';

export const VERDICT_TONES: Record<Verdict, Tone> = {
  over: 'danger',
  'breaks-later': 'warning',
  'leave-early': 'warning',
  uncertain: 'warning',
  fits: 'success',
  'no-rule': 'neutral',
};

function describeDeparture(day: Day, today: Day): string {
  return day === today ? 'today' : `by ${formatDay(day, today)}`;
}

export function describeVerdict(planCheck: PlanCheck, today: Day): string {
  const { verdict, ruleChecks } = planCheck;
  switch (verdict) {
    case 'over': {
      const getExcess = ({ peak, rule }: RuleCheck): number => peak - rule.maxDays;
      const worst = ruleChecks.reduce((a, b) => (getExcess(b) > getExcess(a) ? b : a));
      return `${plural(getExcess(worst), unitOf(worst.rule))} over`;
    }
    case 'leave-early': {
      const leaveBy = Math.min(...ruleChecks.flatMap((check) => check.leaveBy ?? []));
      return `Fits if you leave ${describeDeparture(leaveBy, today)}`;
    }
    case 'breaks-later':
      return 'Breaks a later trip';
    case 'uncertain':
      return 'May not fit';
    case 'fits':
      return hasVisaCheck(planCheck) ? 'Fits' : 'Fits tax limit';
    case 'no-rule':
      return 'No rule';
  }
}

function describePeak({ rule, peak, firstDayOver, leaveBy }: RuleCheck, today: Day): string {
  const count = `${formatNumber(peak)} of ${plural(rule.maxDays, unitOf(rule))}`;
  const area = areaInSentence(rule);
  if (firstDayOver !== null) {
    const condition = leaveBy === null ? '' : `, even if you leave ${area} today`;
    return `This trip is over the limit from ${formatDay(firstDayOver, today)} and reaches ${count}${condition}.`;
  }
  if (peak === 0) return `This trip uses no ${unitOf(rule)}s.`;
  if (leaveBy === null) return `This trip peaks at ${count}.`;
  return `Leave ${area} ${describeDeparture(leaveBy, today)} and this trip peaks at ${count}.`;
}

function describePlans(plans: readonly PlannedTrip[], today: Day): string {
  return formatList(plans.map((plan) => `${countryInSentence(plan.country)} (${formatRange(plan, today)})`));
}

export function describeRuleCheck(check: RuleCheck, today: Day): string {
  const { brokenPlans, constrainedPlans, unknownDays, peak, worstCasePeak, firstDayOver } = check;
  const sentences = [describePeak(check, today)];
  if (worstCasePeak > peak) {
    sentences.push(
      `With ${plural(unknownDays, 'unknown day')} it could reach ${formatNumber(worstCasePeak)}.`,
    );
  }
  if (brokenPlans.length > 0) {
    sentences.push(`It leaves too few days for ${describePlans(brokenPlans, today)}.`);
  } else if (constrainedPlans.length > 0 && firstDayOver === null) {
    sentences.push(`Leaving then keeps enough days for ${describePlans(constrainedPlans, today)}.`);
  }
  return sentences.join(' ');
}

export function describeEarlierDeadline({ rule, lastSafeDay, today }: RuleStatus): string {
  return `Leave ${areaInSentence(rule)} ${describeDeparture(lastSafeDay ?? today, today)}, before this trip starts.`;
}
