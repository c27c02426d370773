import { dayOf, partsOf, type Day, type DayRange } from '@/utils/day';
import type { RuleFields } from '../types/rule.types';
import type { Itinerary, Whereabouts } from '../types/status.types';
import { areaTest, type AreaTest } from './area';

/** The first date from `day` on that is neither before the rule's start date nor exempt. */
export function nextCountable({ countFrom, exemptions }: RuleFields, day: Day): Day {
  let next = countFrom !== null && countFrom > day ? countFrom : day;
  for (let index = 0; index < exemptions.length; index += 1) {
    const { start, end } = exemptions[index] as DayRange;
    if (next < start || next > end) continue;
    next = end + 1;
    // Periods can overlap and come in any order.
    index = -1;
  }
  return next;
}

/** The rule's year that holds `day`. */
function yearAround({ yearStartMonth, yearStartDate }: RuleFields, day: Day): DayRange {
  const startIn = (year: number): Day => dayOf(year, yearStartMonth, yearStartDate);
  const { year } = partsOf(day);
  const first = startIn(year) <= day ? year : year - 1;
  return { start: startIn(first), end: startIn(first + 1) - 1 };
}

/** Gives the first date that the calendar leaves in a date's window. It never cuts a visit short. */
export function calendarCutoff(rule: RuleFields): (day: Day) => Day {
  if (rule.kind === 'visit') return () => -Infinity;
  if (rule.kind === 'rolling') {
    const reach = (rule.windowDays ?? Infinity) - 1;
    return (day) => day - reach;
  }
  let year: DayRange | undefined;
  return (day) => {
    if (!year || day < year.start || day > year.end) year = yearAround(rule, day);
    return year.start;
  };
}

export function endedOutside(place: Whereabouts | undefined, inside: AreaTest): boolean {
  return place !== undefined && place.primaryCountry !== null && !inside(place.primaryCountry, place.day);
}

/** Whether no earlier date shares a visit with `day`: the user was outside before, during or all through it. */
export function startsAfresh({ days, firstDay }: Itinerary, inside: AreaTest, day: Day): boolean {
  const place = days[day - firstDay];
  if (!place || day === firstDay || endedOutside(days[day - firstDay - 1], inside)) return true;
  const { countries, carriedCountry } = place;
  if (endedOutside(place, inside)) return !countries.some((country) => inside(country, day));
  // A country that is only carried over from the eve is no sign of a border run.
  return (
    countries.length > 1 && countries.some((country) => country !== carriedCountry && !inside(country, day))
  );
}

/** The dates that bear on the count on `day`. For a visit they include any gap that it may have begun in. */
export function windowOn(itinerary: Itinerary, rule: RuleFields, day: Day): DayRange {
  if (rule.kind !== 'visit') return { start: calendarCutoff(rule)(day), end: day };
  const inside = areaTest(rule);
  let start = day;
  while (!startsAfresh(itinerary, inside, start)) start -= 1;
  return { start, end: day };
}
