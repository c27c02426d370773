import { rangeLength, type Day, type DayRange } from '@/utils/day';
import { formatDay, formatRange, plural } from '@/utils/format';
import type { PlanReview } from '../types/check.types';
import { hasVisaCheck } from './plan-check';

/** New dates that the user can apply to a trip. */
export interface DateOption extends DayRange {
  kind: 'shorten' | 'extend' | 'move';
  title: string;
  detail: string;
}

/** Returns null for a trip that no rule covers. */
export function describeLongestVersion({
  plan,
  verdict,
  latestEnd,
  latestEndLeavingToday,
}: PlanReview): string | null {
  if (verdict === 'no-rule') return null;
  if (latestEndLeavingToday === null) return 'No shorter version fits from this first day.';
  const length = plural((latestEnd ?? latestEndLeavingToday) - plan.start + 1, 'day');
  if (latestEnd === null) return `Longest that fits: ${length}, if your current stay ends today.`;
  if (latestEnd === latestEndLeavingToday) return `Longest that fits: ${length}.`;
  return `Longest that fits without leaving sooner: ${length}.`;
}

export function listDateOptions(review: PlanReview, today: Day): DateOption[] {
  const { plan, latestEnd, latestEndLeavingToday, laterStart } = review;
  const { start, end } = plan;
  const createEndOption = (newEnd: Day, condition = ''): DateOption => ({
    kind: newEnd < end ? 'shorten' : 'extend',
    start,
    end: newEnd,
    title: `${newEnd < end ? 'Shorten' : 'Extend'} to ${plural(newEnd - start + 1, 'day')}`,
    detail: `Ends ${formatDay(newEnd, today)}${condition}`,
  });

  const options: DateOption[] = [];
  if (latestEnd !== null && latestEnd !== end) options.push(createEndOption(latestEnd));
  if (latestEndLeavingToday !== null && latestEndLeavingToday !== latestEnd && latestEndLeavingToday < end) {
    options.push(createEndOption(latestEndLeavingToday, ', if your current stay ends today'));
  }
  if (laterStart !== null) {
    const range = { start: laterStart, end: laterStart + end - start };
    options.push({
      ...range,
      kind: 'move',
      title: `Move to ${formatRange(range, today)}`,
      detail: `Still ${plural(rangeLength(range), 'day')}, starting ${plural(laterStart - start, 'day')} later`,
    });
  }
  return options.filter(({ kind }) => kind !== 'extend' || hasVisaCheck(review));
}
