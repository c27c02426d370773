import { dayOf, partsOf, weekdayOf, type Day, type DayRange } from './day';

/** The month that holds `day`, or the one `shift` months from it. */
export function monthOf(day: Day, shift = 0): DayRange {
  const { year, month } = partsOf(day);
  return { start: dayOf(year, month + shift, 1), end: dayOf(year, month + shift + 1, 0) };
}

/** A month as rows of seven, with null where a week runs into another month. `weekStart` is 0 for Sunday. */
export function weeksOf({ start, end }: DayRange, weekStart: number): (Day | null)[][] {
  const weeks: (Day | null)[][] = [];
  for (let first = start - weekdayOf(start - weekStart); first <= end; first += 7) {
    weeks.push(
      Array.from({ length: 7 }, (_, index) =>
        first + index >= start && first + index <= end ? first + index : null,
      ),
    );
  }
  return weeks;
}
