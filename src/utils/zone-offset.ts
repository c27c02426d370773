import { MINUTE_MS } from './day';

/**
 * Gives a zone's minutes east of UTC at any instant; the device's present zone when none is named.
 * Hermes caches the zone behind `Date`, but a new formatter asks the OS again.
 */
export function zoneOffsetReader(timeZone?: string): (instant: number) => number {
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
    return Date.UTC(year, month - 1, date, hour % 24, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS);
  };
}
