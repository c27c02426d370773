import { geoInterpolate } from 'd3-geo';
import type { Geo } from '@/features/geo/types/geo.types';
import { distanceM } from '@/features/geo/utils/distance';
import type { Fix } from '@/services/location/fix.types';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Day, type DayRange } from '@/utils/day';
import { CITIES, type City, type CityName, type Position } from './cities';
import { seededRandom } from './random';

export interface Leg {
  city: CityName;
  days: number;
  /** How the traveller got there. By air unless it says otherwise. */
  by?: 'land' | 'ferry';
  /** The phone recorded nothing. */
  silent?: boolean;
}

/** Metres a second. */
const SPEEDS = { air: 235, land: 28, ferry: 11 };

/** Gives each leg its dates, so that the last one ends on `lastDay`. */
export function dateLegs(legs: readonly Leg[], lastDay: Day): (Leg & DayRange)[] {
  let end = lastDay - legs.reduce((total, leg) => total + leg.days, 0);
  return legs.map((leg) => ({ ...leg, start: end + 1, end: (end += leg.days) }));
}

function travelFixes(origin: City, destination: City, by: keyof typeof SPEEDS, departure: number): Fix[] {
  const [from, to] = by === 'air' ? [origin.airport, destination.airport] : [origin, destination];
  const duration = (distanceM(from, to) / SPEEDS[by]) * 1000;
  const steps = Math.max(2, Math.ceil(duration / HOUR_MS));
  const along = geoInterpolate([from.lon, from.lat], [to.lon, to.lat]);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const [lon, lat] = along(step / steps);
    const underWay = step > 0 && step < steps;
    return {
      timestamp: Math.round(departure + (duration * step) / steps),
      lat,
      lon,
      accuracyM: 30,
      speed: underWay ? SPEEDS[by] : 0,
      altitude: underWay && by === 'air' ? 10_900 : 40,
    };
  });
}

/** What a phone would record on a journey that ends on `lastDay`: each day's fixes, and the travel between legs. */
export function journeyFixes(geo: Geo, legs: readonly Leg[], lastDay: Day, fixesPerDay: number): Fix[] {
  const random = seededRandom(legs.length);
  const localTime = ({ lat, lon }: Position, day: Day, hour: number): number =>
    Math.round(day * DAY_MS + hour * HOUR_MS - geo.offsetAt(lat, lon, day * DAY_MS) * MINUTE_MS);

  const fixes: Fix[] = [];
  let origin: City | undefined;
  for (const leg of dateLegs(legs, lastDay)) {
    const city = leg.silent ? undefined : CITIES[leg.city];
    if (origin && city && origin !== city) {
      const departure = Math.max(localTime(origin, leg.start, 8), (fixes.at(-1)?.timestamp ?? 0) + HOUR_MS);
      const originOffsetMin = geo.offsetAt(origin.lat, origin.lon, departure);
      for (const fix of travelFixes(origin, city, leg.by ?? 'air', departure)) {
        // A phone in motion keeps the time zone of its origin until it arrives.
        fixes.push(fix.speed ? { ...fix, tzOffsetMin: originOffsetMin } : fix);
      }
    }
    const arrival = (fixes.at(-1)?.timestamp ?? 0) + HOUR_MS;
    for (let day = leg.start; city && day <= leg.end; day += 1) {
      for (let index = 0; index < fixesPerDay; index += 1) {
        const timestamp = localTime(city, day, 7 + ((index + random()) * 15) / fixesPerDay);
        const position = { lat: city.lat + (random() - 0.5) / 50, lon: city.lon + (random() - 0.5) / 50 };
        if (timestamp > arrival)
          fixes.push({ timestamp, ...position, accuracyM: Math.round(10 + random() * 55) });
      }
    }
    origin = city;
  }
  return fixes;
}
