import { formatDay, formatNumber, formatWeekday, plural } from '@/utils/format';
import type { RuleFields } from '../types/rule.types';
import type { RuleStatus } from '../types/status.types';
import { areaInSentence } from './area';
import { describeDeadline, describeFirstDayOver, unitOf } from './describe-rule';
import { findSourcePreset } from './preset-matching';

interface StatusSummary {
  caption: string;
  headline: string;
  detail: string;
}

export function getUsedLabel(rule: RuleFields): string {
  return rule.counting === 'midnight' ? 'Nights used' : 'Days used';
}

function appendReturnDay(text: string, { earliestReturnDay, today }: RuleStatus): string {
  if (earliestReturnDay === null) return text;
  return `${text} Your next available day is ${formatDay(earliestReturnDay, today)}.`;
}

export function summarizeStatus(status: RuleStatus): StatusSummary {
  const { rule, today, lastSafeDay, used, overBy } = status;
  const unit = unitOf(rule);
  const deadline = describeDeadline(status);
  if (status.overAtMidnight) return { caption: 'Limit reached', headline: 'Leave today', detail: deadline };
  if (status.urgency === 'over') {
    return {
      caption: 'Over the limit',
      headline: `${plural(overBy, unit)} over`,
      detail: appendReturnDay(
        `${plural(used, unit)} used. The limit is ${formatNumber(rule.maxDays)}.`,
        status,
      ),
    };
  }
  if (lastSafeDay === null) {
    return {
      caption: 'If you enter today',
      headline: `No ${unit}s left`,
      detail: appendReturnDay(deadline, status),
    };
  }
  if (status.inArea) {
    const headline = lastSafeDay === today ? 'Today' : formatWeekday(lastSafeDay, today);
    return { caption: 'Last safe day', headline, detail: deadline };
  }
  return {
    caption: 'If you enter today',
    headline: `Up to ${plural(lastSafeDay - today + 1, unit)}`,
    detail: `Leave by ${formatDay(lastSafeDay, today)}. ${describeFirstDayOver(status)}`,
  };
}

/** States the consequence of exceeding the limit. A custom rule can be either a visa or a tax limit. */
export function describeOverstay({ rule, inArea, overBy, presumedDays }: RuleStatus): {
  title: string;
  message: string;
} {
  const purpose = findSourcePreset(rule)?.purpose;
  if (purpose === 'tax') {
    return {
      title: 'You may now be a tax resident',
      message: 'Check the trips that count, then ask a tax adviser what you need to file.',
    };
  }
  const subject = presumedDays >= overBy ? 'You may have' : 'You have';
  const title = `${subject} ${purpose === 'stay' ? 'overstayed' : 'stayed longer than this rule allows'}`;
  const message = inArea
    ? 'An overstay can mean a fine or an entry ban. Leave as soon as you can, or contact the immigration office.'
    : 'An overstay can affect your next entry.';
  return {
    title,
    message: `${message} If a permit covers these days, edit the rule and add an exempt period.`,
  };
}

/** Explains a deadline that does not follow from `remaining`. Returns null when it does. */
export function explainDeadline(status: RuleStatus): string | null {
  const { rule, today, remaining, firstDayOver, inArea } = status;
  if (status.exempt) {
    return rule.countFrom !== null && rule.countFrom > today
      ? `Counting starts on ${formatDay(rule.countFrom, today)}.`
      : 'Today is in an exempt period, so it isn’t counted.';
  }
  const safeDaysAfterToday = firstDayOver - 1 - today;
  if (rule.kind === 'visit' && !inArea && safeDaysAfterToday + 1 < remaining) {
    return 'Nothing shows that you left, so this visit may still be running. Add where you went next to end it.';
  }
  if (safeDaysAfterToday <= remaining) return null;
  const prefix = `You can stay longer than the ${formatNumber(remaining)} remaining because`;
  if (rule.exemptions.some(({ start }) => start > today && start < firstDayOver))
    return `${prefix} an exempt period lies ahead.`;
  return rule.kind === 'yearly'
    ? `${prefix} the count starts again during your stay.`
    : `${prefix} older days drop out of the window as you go.`;
}

/** Describes the last safe day if every unknown day was spent in the area. */
export function describeWorstCase({
  rule,
  today,
  lastSafeDay,
  worstCaseDay,
  unknownDays,
}: RuleStatus): string {
  const condition = `If you spent ${unknownDays === 1 ? 'it' : 'them'} in ${areaInSentence(rule)}`;
  if (lastSafeDay === null) return `${condition}, your count is higher.`;
  if (worstCaseDay === null) return `${condition}, you have no safe day left.`;
  if (worstCaseDay === lastSafeDay)
    return `${condition}, your last safe day is still ${formatDay(lastSafeDay, today)}.`;
  return `${condition}, your last safe day is ${formatDay(worstCaseDay, today)}.`;
}
