import type { CountryCode } from '@/utils/countries';
import { DAY_MS, type Day, type DayRange } from '@/utils/day';
import type { Evidence } from '../types/day.types';
import type { Span } from '../types/point.types';
import { isForeign } from './foreign';

/** A span linked to its neighbours in time. Across the date line, the next one can have an earlier date. */
export interface Step {
  span: Span;
  before: Step | undefined;
  after: Step | undefined;
}

const NO_SPANS: readonly Span[] = [];

/** A date's spans, less those that an override sets aside. */
export function countedSpans({ traces, hand }: Evidence, day: Day): readonly Span[] {
  const spans = traces.get(day)?.spans ?? NO_SPANS;
  const asideUntil = hand.get(day)?.asideUntil ?? null;
  if (asideUntil === null) return spans;
  return spans
    .filter((span) => span.to > asideUntil)
    .map((span) => (span.from > asideUntil ? span : { ...span, from: asideUntil, fromAirport: false }));
}

/** The steps of each date in the range, linked across the whole of it. */
export function buildTrack(evidence: Evidence, { start, end }: DayRange): Step[][] {
  const byDay: Step[][] = [];
  const byTime: Step[] = [];
  const toStep = (span: Span): Step => {
    const step = { span, before: undefined, after: undefined };
    byTime.push(step);
    return step;
  };
  for (let day = start; day <= end; day += 1) byDay.push(countedSpans(evidence, day).map(toStep));
  byTime.sort((a, b) => a.span.from - b.span.from);
  byTime.forEach((step, index) => {
    step.before = byTime[index - 1];
    step.after = byTime[index + 1];
  });
  return byDay;
}

/**
 * Whether a step outside foreign countries belongs to a spell of under 24 hours between two of them.
 * A hop over the border and back by land is a visit home, and no passage.
 */
export function isPassage(step: Step, home: CountryCode): boolean {
  let travelled = false;
  const edge = (side: 'before' | 'after'): Span | undefined => {
    let at: Step | undefined = step;
    while (at && !isForeign(at.span.country, home)) {
      const { country, airborne, fromAirport, toAirport, from } = at.span;
      if (Math.abs(from - step.span.from) >= DAY_MS) return undefined;
      travelled ||= country === null || airborne || fromAirport || toAirport;
      at = at[side];
    }
    return at?.span;
  };
  const left = edge('before');
  const reached = left && edge('after');
  if (!left || !reached) return false;
  return reached.from - left.to < DAY_MS && (travelled || left.country !== reached.country);
}
