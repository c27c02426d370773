import { DAY_MS, MINUTE_MS, partsOf, weekdayOf, type Day, type DayRange } from './day';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');
export const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

/** "November", for month 11. */
export function monthName(month: number): string {
  return MONTH_NAMES[month - 1] ?? '';
}

/** "Monday". */
export function weekdayName(day: Day): string {
  return WEEKDAY_NAMES[weekdayOf(day)] ?? '';
}

/** "Nov 30, 2026", or "Nov 30" when `today` is given and lies in the same year. */
export function formatDay(day: Day, today?: Day): string {
  const { year, month, date } = partsOf(day);
  const short = `${monthName(month).slice(0, 3)} ${date}`;
  return today !== undefined && partsOf(today).year === year ? short : `${short}, ${year}`;
}

/** "Mon, Nov 30", with the year as `formatDay` has it. */
export function formatWeekday(day: Day, today?: Day): string {
  return `${weekdayName(day).slice(0, 3)}, ${formatDay(day, today)}`;
}

/** "November 2026". */
export function formatMonth(day: Day): string {
  const { year, month } = partsOf(day);
  return `${monthName(month)} ${year}`;
}

/** "November 30, 2026". */
export function formatLongDay(day: Day): string {
  const { year, month, date } = partsOf(day);
  return `${monthName(month)} ${date}, ${year}`;
}

/** "Oct 9 – 10, 2026", "Oct 25 – Nov 2, 2026" or "Nov 19, 2025 – Nov 18, 2026". */
export function formatRange({ start, end }: DayRange, today?: Day): string {
  if (start === end) return formatDay(start, today);
  const from = partsOf(start);
  const to = partsOf(end);
  if (from.year !== to.year) return `${formatDay(start)} – ${formatDay(end)}`;
  const last = formatDay(end, today);
  return `${formatDay(start, start)} – ${from.month === to.month ? last.slice(4) : last}`;
}

/** "8:05 AM": the time of an instant at an offset in minutes east of UTC. */
export function formatTime(instant: number, offsetMin: number): string {
  const local = new Date((((instant + offsetMin * MINUTE_MS) % DAY_MS) + DAY_MS) % DAY_MS);
  const hour = local.getUTCHours();
  return `${hour % 12 || 12}:${String(local.getUTCMinutes()).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "1,234,567", for a whole number. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 day", "2 days"; `plural(2, 'country', 'countries')` where adding an s is wrong. */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** "Spain", "Spain and France", "Spain, France and Italy". */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Replaces each space in `text` with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
