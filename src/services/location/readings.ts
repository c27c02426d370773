import type { LocationObject, LocationRegion } from 'expo-location';
import { getDistance } from 'geolib';
import { MINUTE_MS } from '@/utils/day';
import type { Clock } from '../clock/clock.types';
import type { Fix } from './fix.types';
import { FRESH_FIX_MS } from './location.types';

const ECHO_MS = 5 * MINUTE_MS;
const ECHO_M = 200;
const FENCE_M = 500;

function isFresh({ timestamp }: LocationObject, now: number): boolean {
  return now - timestamp <= FRESH_FIX_MS;
}

/** Android reports what it does not know as 0, and iOS as a negative number. */
export function toFixes(readings: readonly LocationObject[], clock: Clock): Fix[] {
  const now = clock.now();
  const offsetAt = clock.readZone();
  return readings.map((reading) => {
    const { latitude, longitude, accuracy, speed, altitude, altitudeAccuracy } = reading.coords;
    return {
      timestamp: reading.timestamp,
      lat: latitude,
      lon: longitude,
      // A late one may be from before a flight, so it is left to take the zone at its position.
      tzOffsetMin: isFresh(reading, now) ? offsetAt(reading.timestamp) : null,
      // A negative accuracy voids the position itself, and is passed on for the intake to refuse.
      accuracyM: accuracy || null,
      speed: (speed ?? 0) > 0 ? speed : null,
      altitude: (altitudeAccuracy ?? 0) < 0 ? null : altitude || null,
    };
  });
}

/** Whether a reading only repeats the one before it. With no distance filter, iOS can send one every second. */
export function isEcho(before: LocationObject, reading: LocationObject): boolean {
  const elapsed = reading.timestamp - before.timestamp;
  const accuracyBefore = before.coords.accuracy ?? 0;
  return (
    elapsed >= 0 &&
    elapsed < ECHO_MS &&
    accuracyBefore >= 0 &&
    (reading.coords.accuracy ?? 0) >= accuracyBefore / 2 &&
    getDistance(before.coords, reading.coords) < ECHO_M
  );
}

/**
 * The fence to set after a reading, or null to leave things as they are. A new fence reports at once
 * whether the phone is outside it, so setting one again around the same place could loop.
 */
export function nextFence(
  fence: LocationRegion | null,
  reading: LocationObject,
  now: number,
): LocationRegion | null {
  const { latitude, longitude } = reading.coords;
  const accuracy = reading.coords.accuracy ?? 0;
  if (!isFresh(reading, now) || accuracy < 0) return null;
  if (fence && getDistance(fence, reading.coords) <= fence.radius / 2) return null;
  return { identifier: 'here', latitude, longitude, radius: FENCE_M + accuracy, notifyOnEnter: false };
}
