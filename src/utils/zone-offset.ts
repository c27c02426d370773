import { MINUTE_MS } from './day';

/**
 * Creates a function that returns the UTC offset in minutes of `timeZone` (default: the device's current
 * zone) at an instant. Throws a RangeError if the system does not support `timeZone`.
 * Hermes caches the zone behind `Date`, but a new formatter asks the OS again.
 */
export function createZoneOffsetReader(timeZone?: string): (instant: number) => number {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (instant) => {
    const fields = formatter.format(instant).match(/\d+/g) ?? [];
    const [month = NaN, date = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
    // Some engines format midnight as hour 24.
    return Date.UTC(year, month - 1, date, hour % 24, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS);
  };
}
