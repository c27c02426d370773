import type { LocationObject, LocationRegion } from 'expo-location';
import { getDistance } from 'geolib';
import { MINUTE_MS } from '@/utils/day';
import type { Clock } from '../clock/clock.types';
import type { Fix } from './fix.types';
import { FRESH_FIX_MS } from './location.types';

/** Divides every UTC offset, so no interval spans a local midnight and a date's first reading is always kept. */
const DUPLICATE_INTERVAL_MS = 5 * MINUTE_MS;
const DUPLICATE_DISTANCE_M = 100;
const GEOFENCE_RADIUS_M = 500;

function isFresh({ timestamp }: LocationObject, now: number): boolean {
  return now - timestamp <= FRESH_FIX_MS;
}

/** Android reports an unknown value as 0, and iOS as a negative number. Both become null. */
export function toFixes(readings: readonly LocationObject[], clock: Clock): Fix[] {
  const now = clock.now();
  const getOffset = clock.readZone();
  return readings.map((reading) => {
    const { latitude, longitude, accuracy, speed, altitude, altitudeAccuracy } = reading.coords;
    return {
      timestamp: reading.timestamp,
      lat: latitude,
      lon: longitude,
      // A late reading may predate a time zone change. With null, the intake uses the zone at its position.
      tzOffsetMin: isFresh(reading, now) ? getOffset(reading.timestamp) : null,
      // A negative accuracy marks the coordinate as invalid, so it is passed on for the intake to reject.
      accuracyM: accuracy || null,
      speed: (speed ?? 0) > 0 ? speed : null,
      altitude: (altitudeAccuracy ?? 0) < 0 ? null : altitude || null,
    };
  });
}

function getIntervalIndex({ timestamp }: LocationObject): number {
  return Math.floor(timestamp / DUPLICATE_INTERVAL_MS);
}

/** Whether `reading` adds nothing to `previous`. Without a distance filter, iOS can deliver one per second. */
export function isDuplicate(previous: LocationObject, reading: LocationObject): boolean {
  const previousAccuracy = previous.coords.accuracy ?? 0;
  return (
    reading.timestamp >= previous.timestamp &&
    getIntervalIndex(reading) === getIntervalIndex(previous) &&
    previousAccuracy >= 0 &&
    (reading.coords.accuracy ?? 0) >= previousAccuracy / 2 &&
    getDistance(previous.coords, reading.coords) < DUPLICATE_DISTANCE_M
  );
}

/**
 * Returns the geofence to register after `reading`, or null to keep `geofence`. Registration triggers an
 * initial state event, so registering the same region again could loop.
 */
export function getNextGeofence(
  geofence: LocationRegion | null,
  reading: LocationObject,
  now: number,
): LocationRegion | null {
  const { latitude, longitude } = reading.coords;
  const accuracy = reading.coords.accuracy ?? 0;
  if (!isFresh(reading, now) || accuracy < 0 || (latitude === 0 && longitude === 0)) return null;
  if (geofence && getDistance(geofence, reading.coords) <= geofence.radius / 2) return null;
  const radius = GEOFENCE_RADIUS_M + accuracy;
  return { identifier: 'current-position', latitude, longitude, radius, notifyOnEnter: false };
}
