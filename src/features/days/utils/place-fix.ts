import type { Geo } from '@/features/geo/types/geo.types';
import type { TimeZoneMode } from '@/features/settings/types/settings.types';
import type { Fix } from '@/services/location/fix.types';
import { dayAt, MINUTE_MS, type Day } from '@/utils/day';
import type { Point, PointSource } from '../types/point.types';

export type FixFault = 'position' | 'accuracy' | 'time' | 'future';

export interface Origin {
  source: PointSource;
  batchId: string | null;
  createdAt: number;
}

/** Satellite time can run a little ahead of the phone's clock. */
const CLOCK_SKEW_MS = MINUTE_MS;
export const MAX_OFFSET_MIN = 14 * 60;

function finite(value: number | null | undefined): number | null {
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

/** Why a fix is invalid, or null when it can be stored. */
export function faultOf({ timestamp, lat, lon, accuracyM }: Fix, now: number): FixFault | null {
  if (finite(lat) === null || finite(lon) === null) return 'position';
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180 || (lat === 0 && lon === 0)) return 'position';
  if ((accuracyM ?? 0) < 0) return 'accuracy';
  if (!(timestamp > 0)) return 'time';
  return timestamp >= now + CLOCK_SKEW_MS ? 'future' : null;
}

/** Adds all that the map knows about a valid fix, so that nothing after the intake needs the map. */
export function placeFix(geo: Geo, fix: Fix, origin: Origin): Point {
  const { lat, lon } = fix;
  const timestamp = Math.floor(fix.timestamp);
  const countryCode = geo.countryAt(lat, lon);
  const zoneOffsetMin = geo.offsetAt(lat, lon, timestamp);
  const offset = finite(fix.tzOffsetMin);
  const accuracyM = finite(fix.accuracyM);
  const speed = finite(fix.speed);
  return {
    timestamp,
    source: origin.source,
    lat,
    lon,
    tzOffsetMin: offset === null || Math.abs(offset) > MAX_OFFSET_MIN ? zoneOffsetMin : Math.round(offset),
    accuracyM,
    speed: speed !== null && speed < 0 ? null : speed,
    altitude: finite(fix.altitude),
    batchId: origin.batchId,
    createdAt: origin.createdAt,
    countryCode,
    nearbyCountries: accuracyM ? geo.countriesNear(lat, lon, accuracyM).join(',') : '',
    nearAirport: geo.isNearAirport(lat, lon),
    zoneOffsetMin,
    verdict: 'counted',
    countedIn: countryCode,
  };
}

export function offsetOf(point: Point, mode: TimeZoneMode): number {
  return mode === 'device' ? point.tzOffsetMin : point.zoneOffsetMin;
}

export function dateOf(point: Point, mode: TimeZoneMode): Day {
  return dayAt(point.timestamp, offsetOf(point, mode));
}
