import type { Fix } from '@/services/location/fix.types';
import type { LocationSink } from '../../types/location-reader.types';
import {
  isFlightActivity,
  parseNumber,
  parseTime,
  toObject,
  toObjectArray,
  type JsonObject,
} from './parse-values';

const MAX_E7_DEGREES = 1_800_000_000;

/** Converts degrees times 10^7 to degrees. Some exports wrote negative values as unsigned 32-bit integers. */
function parseE7Degrees(value: unknown): number {
  const scaled = parseNumber(value);
  return (scaled > MAX_E7_DEGREES ? scaled - 2 ** 32 : scaled) / 1e7;
}

/** Exports made before 2022 have `epochMs` instead of `isoTime`. */
function parseTimestamp(isoTime: unknown, epochMs: unknown): number {
  return isoTime ? parseTime(isoTime).timestamp : parseNumber(epochMs);
}

function toFix(
  location: JsonObject,
  timestamp = parseTimestamp(location.timestamp, location.timestampMs),
): Fix {
  return {
    timestamp,
    lat: parseE7Degrees(location.latitudeE7 ?? location.latE7),
    lon: parseE7Degrees(location.longitudeE7 ?? location.lngE7),
    accuracyM: parseNumber(location.accuracy ?? location.accuracyMeters),
    speed: parseNumber(location.velocity),
    altitude: parseNumber(location.altitude),
  };
}

/** Reads one element of `locations` in Records.json. */
export function readLocationRecord(record: JsonObject, sink: LocationSink): void {
  sink.addFix(toFix(record), {
    tag: String(record.deviceTag ?? ''),
    formFactor: String(record.formFactor ?? ''),
  });
}

/** Reads one element of `timelineObjects` in a monthly file such as 2021_APRIL.json. */
export function readTimelineObject({ placeVisit, activitySegment }: JsonObject, sink: LocationSink): void {
  const entry = toObject(placeVisit ?? activitySegment);
  const duration = toObject(entry.duration);
  const from = parseTimestamp(duration.startTimestamp, duration.startTimestampMs);
  const to = parseTimestamp(duration.endTimestamp, duration.endTimestampMs);

  if (placeVisit) {
    const location = { latE7: entry.centerLatE7, lngE7: entry.centerLngE7, ...toObject(entry.location) };
    sink.addVisit(toFix(location, from), toFix(location, to));
  } else if (activitySegment) {
    if (isFlightActivity(entry.activityType)) sink.addFlight({ from, to });
    sink.addFix(toFix(toObject(entry.startLocation), from));
    sink.addFix(toFix(toObject(entry.endLocation), to));
  }
  for (const point of toObjectArray(toObject(entry.simplifiedRawPath).points)) sink.addFix(toFix(point));
}
