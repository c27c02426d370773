/** A calendar date as the number of days since 1970-01-01. It belongs to no time zone. */
export type Day = number;

/** A run of dates. Both ends are included. */
export interface DayRange {
  start: Day;
  end: Day;
}

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  date: number;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** A month or date past its range rolls over, so `dayOf(2025, 3, 0)` is the last day of February. */
export function dayOf(year: number, month: number, date: number): Day {
  return Date.UTC(year, month - 1, date) / DAY_MS;
}

export function partsOf(day: Day): DateParts {
  const utc = new Date(day * DAY_MS);
  return { year: utc.getUTCFullYear(), month: utc.getUTCMonth() + 1, date: utc.getUTCDate() };
}

/** The date, or null when the calendar has no such date. */
export function realDay(year: number, month: number, date: number): Day | null {
  const day = dayOf(year, month, date);
  const parts = partsOf(day);
  return parts.year === year && parts.month === month && parts.date === date ? day : null;
}

/** The local date of an instant, given its offset in minutes east of UTC. */
export function dayAt(instant: number, offsetMin: number): Day {
  return Math.floor((instant + offsetMin * MINUTE_MS) / DAY_MS);
}

/** Numbers the local clock hours, so two instants in the same hour give the same result. */
export function hourAt(instant: number, offsetMin: number): number {
  return Math.floor((instant + offsetMin * MINUTE_MS) / HOUR_MS);
}

/** 0 for Sunday to 6 for Saturday. */
export function weekdayOf(day: Day): number {
  return (((day + 4) % 7) + 7) % 7;
}

export function toIso(day: Day): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** Reads `YYYY-MM-DD`; null for anything else. */
export function parseIso(text: string): Day | null {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return match && realDay(Number(match[1]), Number(match[2]), Number(match[3]));
}

/** Reads a `YYYY-MM-DD` that is known to be right, and throws if it is not. */
export function fromIso(text: string): Day {
  const day = parseIso(text);
  if (day === null) throw new Error(`"${text}" is not a date in the form YYYY-MM-DD.`);
  return day;
}

export function yearRange(year: number): DayRange {
  return { start: dayOf(year, 1, 1), end: dayOf(year, 12, 31) };
}

export function rangeLength({ start, end }: DayRange): number {
  return Math.max(0, end - start + 1);
}

/** A date in several of `ranges` is counted once for each. */
export function sumRangeLengths(ranges: readonly DayRange[]): number {
  return ranges.reduce((sum, range) => sum + rangeLength(range), 0);
}

/** The dates in both ranges. Its length is 0 when they do not meet. */
export function overlap(a: DayRange, b: DayRange): DayRange {
  return { start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) };
}

/** Joins ascending dates into ranges, bridging steps of up to `maxStep` days. */
export function toRanges(days: Iterable<Day>, maxStep = 1): DayRange[] {
  const ranges: DayRange[] = [];
  let open: DayRange | undefined;
  for (const day of days) {
    if (open && day - open.end <= maxStep) open.end = day;
    else ranges.push((open = { start: day, end: day }));
  }
  return ranges;
}
