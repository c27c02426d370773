import type { Day, DayRange } from '@/utils/day';

/**
 * Binary-searches `range` for the last day that satisfies `predicate`, or returns null if none does.
 * `predicate` must be monotonic: once false, it is false for every later day.
 */
export function findLastDay({ start, end }: DayRange, predicate: (day: Day) => boolean): Day | null {
  let lastMatch: Day | null = null;
  let low = start;
  let high = end;
  while (low <= high) {
    // Rounding up tests `start` last. A one-day stay can fail alone, when it shares its date with an overstay.
    const middle = Math.ceil((low + high) / 2);
    if (predicate(middle)) {
      lastMatch = middle;
      low = middle + 1;
    } else {
      high = middle - 1;
    }
  }
  return lastMatch;
}
