import { faultOf, placeFix, type Origin } from '@/features/days/utils/place-fix';
import type { Geo } from '@/features/geo/types/geo.types';
import type { Fix } from '@/services/location/fix.types';
import { DAY_MS, dayAt, dayOf, HOUR_MS, MINUTE_MS } from '@/utils/day';
import { UserError } from '@/utils/errors';
import { plural } from '@/utils/format';
import { ERROR_MESSAGES } from '../../constants/error-messages';
import { IMPORT_LIMITS } from '../../constants/limits';
import type { Diagnostic, YieldControl } from '../../types/import.types';
import type { DevicePoints, LocationSink, SkipReason, SourceDevice } from '../../types/location-reader.types';
import { DeviceTrack } from './device-track';

interface LocationCollector extends LocationSink {
  collectDevicePoints(yieldControl: YieldControl): Promise<DevicePoints[]>;
  listSkipped(): Diagnostic[];
}

const SKIP_MESSAGES: Record<SkipReason, string> = {
  position: 'The position is missing or impossible.',
  accuracy: 'The device marked the position as invalid.',
  time: 'The time is missing, or isn’t written like 2025-04-02T08:00:00Z.',
  future: 'The time is in the future.',
  'unset-clock': 'The time is before 1991, so the device’s clock wasn’t set.',
  'saved-place': 'A saved place or planned route doesn’t show where you were.',
};

const UNTAGGED_DEVICE: SourceDevice = { tag: '', formFactor: '' };
/** A GPS receiver whose clock is unset counts from 1970, 1980 or the end of 1989. */
const MIN_TIMESTAMP = dayOf(1991, 1, 1) * DAY_MS;
/** Google also labels days of missing data between two distant places as one flight. */
const MAX_FLIGHT_MS = 24 * HOUR_MS;
/** A shorter visit cannot contain a whole date, even when daylight saving time begins. */
const MIN_MULTI_DAY_VISIT_MS = 23 * HOUR_MS;

/** Validates and geocodes the readers' fixes, and keeps one track per device. */
export function createLocationCollector(geo: Geo, now: number): LocationCollector {
  const origin: Origin = { source: 'import', batchId: null, createdAt: now };
  const tracksByTag = new Map<string, DeviceTrack>();
  const formFactorsByTag = new Map<string, string>();
  const skipCounts = new Map<SkipReason, number>();
  let retainedCount = 0;

  function countSkipped(reason: SkipReason): void {
    skipCounts.set(reason, (skipCounts.get(reason) ?? 0) + 1);
  }

  /** Returns whether `fix` is valid, and counts it as skipped otherwise. */
  function validateFix(fix: Fix): boolean {
    const reason = faultOf(fix, now) ?? (fix.timestamp < MIN_TIMESTAMP ? 'unset-clock' : null);
    if (reason) countSkipped(reason);
    return reason === null;
  }

  function getTrack({ tag }: SourceDevice): DeviceTrack {
    const track = tracksByTag.get(tag) ?? new DeviceTrack();
    tracksByTag.set(tag, track);
    return track;
  }

  function addPoint(fix: Fix, device: SourceDevice, kind: 'path' | 'visit'): void {
    const track = getTrack(device);
    const previousCount = track.retainedCount;
    if (kind === 'path') track.addPathPoint(placeFix(geo, fix, origin));
    else track.addVisitPoint(placeFix(geo, { ...fix, speed: 0 }, origin));
    retainedCount += track.retainedCount - previousCount;
    if (retainedCount > IMPORT_LIMITS.pointCount) throw new UserError(ERROR_MESSAGES.tooManyPoints);
  }

  /** Adds a point at each local noon of a visit, so that its dates are recorded instead of assumed. */
  function addNoonPoints({ lat, lon, timestamp: startTime }: Fix, endTime: number): void {
    for (let day = dayAt(startTime, 0) - 1; day <= dayAt(endTime, 0) + 1; day += 1) {
      const utcNoon = day * DAY_MS + 12 * HOUR_MS;
      const timestamp = utcNoon - geo.offsetAt(lat, lon, utcNoon) * MINUTE_MS;
      if (timestamp > startTime && timestamp < endTime)
        addPoint({ timestamp, lat, lon }, UNTAGGED_DEVICE, 'visit');
    }
  }

  return {
    countSkipped,
    addFix(fix, device = UNTAGGED_DEVICE) {
      if (device.formFactor) formFactorsByTag.set(device.tag, device.formFactor);
      if (validateFix(fix)) addPoint(fix, device, 'path');
    },
    addVisit(arrival, departure) {
      if (!validateFix(arrival)) return;
      addPoint(arrival, UNTAGGED_DEVICE, 'visit');
      if (validateFix(departure)) addPoint(departure, UNTAGGED_DEVICE, 'visit');
      const endTime = Math.min(departure.timestamp, now);
      if (endTime - arrival.timestamp >= MIN_MULTI_DAY_VISIT_MS) addNoonPoints(arrival, endTime);
    },
    addFlight({ from, to }) {
      // The fixes at `from` and `to` are the airports, so the interval excludes both.
      if (to - from <= MAX_FLIGHT_MS) getTrack(UNTAGGED_DEVICE).addFlight({ from: from + 1, to: to - 1 });
    },
    async collectDevicePoints(yieldControl) {
      const devices: DevicePoints[] = [];
      for (const [tag, track] of tracksByTag) {
        const points = await track.collectPoints((fraction) =>
          yieldControl((devices.length + fraction) / tracksByTag.size),
        );
        devices.push({ device: { tag, formFactor: formFactorsByTag.get(tag) ?? '' }, points });
      }
      return devices.filter(({ points }) => points.length > 0);
    },
    listSkipped: () =>
      [...skipCounts].map(([reason, count]) => ({
        subject: plural(count, 'point'),
        message: SKIP_MESSAGES[reason],
      })),
  };
}
