import type { Tone } from '@/theme/colors';
import { formatDay, formatNumber, monthName, plural } from '@/utils/format';
import type { RuleFields } from '../types/rule.types';
import type { RuleStatus, Urgency } from '../types/status.types';

export const URGENCY_TONES = {
  fine: 'success',
  close: 'warning',
  'last-day': 'danger',
  over: 'danger',
} as const satisfies Record<Urgency, string>;

/** Returns the neutral tone while no deadline is running. */
export function getStatusTone({ urgency, inArea, exempt }: RuleStatus): Tone {
  return urgency === 'fine' && (!inArea || exempt) ? 'neutral' : URGENCY_TONES[urgency];
}

/** What a rule counts. */
export function unitOf({ counting }: Pick<RuleFields, 'counting'>): 'day' | 'night' {
  return counting === 'midnight' ? 'night' : 'day';
}

/** "90 days in any 180", "90 days per visit", "182 nights a year from Apr 6". */
export function describeLimit(rule: RuleFields): string {
  const { kind, maxDays, windowDays, yearStartMonth, yearStartDate } = rule;
  const limit = plural(maxDays, unitOf(rule));
  if (kind === 'rolling') return `${limit} in any ${formatNumber(windowDays ?? 0)}`;
  if (kind === 'visit') return `${limit} per visit`;
  if (yearStartMonth === 1 && yearStartDate === 1) return `${limit} per calendar year`;
  return `${limit} a year from ${monthName(yearStartMonth).slice(0, 3)} ${yearStartDate}`;
}

/** "12 days left", "Last day", "3 days over". Outside the area it gives the balance. */
export function shortStatus(status: RuleStatus): string {
  const { rule, urgency, overBy, inArea, daysLeft, remaining } = status;
  if (status.overAtMidnight) return 'Leave today';
  if (urgency === 'over') return `${plural(overBy, unitOf(rule))} over`;
  if (urgency === 'last-day') return 'Last day';
  if (status.exempt && urgency === 'fine') return 'Not counting';
  if (inArea) return `${plural(daysLeft, 'day')} left`;
  const usable = Math.min(remaining, status.firstDayOver - status.today);
  return usable === 0 ? `No ${unitOf(rule)}s left` : `${plural(usable, unitOf(rule))} left`;
}

/** "78 of 90 days used". */
export function describeUse({ rule, used }: RuleStatus): string {
  return `${formatNumber(used)} of ${plural(rule.maxDays, unitOf(rule))} used`;
}

/** "2 unknown days", to show wherever the count appears; null when there are none. */
export function describeUnknown({ unknownDays }: RuleStatus): string | null {
  return unknownDays > 0 ? plural(unknownDays, 'unknown day') : null;
}

/** "Dec 1 would be day 91." */
export function describeFirstDayOver({ rule, today, firstDayOver }: RuleStatus): string {
  const now = rule.counting === 'midnight' ? 'Tonight' : 'Today';
  const when = firstDayOver === today ? now : formatDay(firstDayOver, today);
  return `${when} would be ${unitOf(rule)} ${formatNumber(rule.maxDays + 1)}.`;
}

/** "Leave by Nov 30. Dec 1 would be day 91.", or what stands in for it when over or outside. */
export function describeDeadline(status: RuleStatus): string {
  const { rule, today, lastSafeDay, overBy } = status;
  if (status.overAtMidnight) return `Leave before midnight. ${describeFirstDayOver(status)}`;
  if (status.urgency === 'over')
    return `You are ${plural(overBy, unitOf(rule))} over the limit of ${formatNumber(rule.maxDays)}.`;
  if (lastSafeDay === null) return 'Being there today would put you over the limit.';
  if (!status.inArea) return `Enter today and you can stay through ${formatDay(lastSafeDay, today)}.`;
  const leave = lastSafeDay === today ? 'Leave today.' : `Leave by ${formatDay(lastSafeDay, today)}.`;
  return `${leave} ${describeFirstDayOver(status)}`;
}
