import type { Point } from '@/features/days/types/point.types';
import { faultOf, placeFix, type FixFault } from '@/features/days/utils/place-fix';
import type { Geo } from '@/features/geo/types/geo.types';
import type { Position } from '@/features/geo/utils/distance';
import type { Photo } from '@/services/photos/photos.types';
import { MINUTE_MS } from '@/utils/day';
import type { SkipReason } from '../types/backfill.types';

const FAULT_REASONS: Record<FixFault, SkipReason> = {
  position: 'implausible',
  accuracy: 'implausible',
  time: 'noTime',
  future: 'future',
};

/** Interprets `localTime` in the zone at the position. The second lookup corrects for a nearby DST change. */
function resolveLocalTime(geo: Geo, { lat, lon }: Position, localTime: number): number {
  const estimate = localTime - geo.offsetAt(lat, lon, localTime) * MINUTE_MS;
  return localTime - geo.offsetAt(lat, lon, estimate) * MINUTE_MS;
}

/** Converts `photo` to a point that is dated by the time zone at its position, or returns why it is invalid. */
export function locatePhoto(geo: Geo, photo: Photo, now: number): Point | SkipReason {
  const { lat, lon, takenAt, localTime, altitude, readError } = photo;
  if (readError) return readError;
  if (lat === null || lon === null) return 'noLocation';

  const timestamp = takenAt ?? (localTime ? resolveLocalTime(geo, { lat, lon }, localTime) : null);
  if (timestamp === null) return 'noTime';

  const fix = { timestamp, lat, lon, altitude };
  const fault = faultOf(fix, now);
  return fault
    ? FAULT_REASONS[fault]
    : placeFix(geo, fix, { source: 'photo', batchId: null, createdAt: now });
}
