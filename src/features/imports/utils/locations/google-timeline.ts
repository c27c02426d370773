import type { Fix } from '@/services/location/fix.types';
import { MINUTE_MS } from '@/utils/day';
import type { LocationSink } from '../../types/location-reader.types';
import {
  isFlightActivity,
  parseNumber,
  parseTime,
  toObject,
  toObjectArray,
  type JsonObject,
} from './parse-values';

/** Matches Android's "38.7223°, -9.1393°" and iOS's "geo:38.7223,-9.1393". */
const COORDINATES = /^\s*(?:geo:)?([-+.\de]+)°?\s*,\s*([-+.\de]+)°?\s*(?:;|$)/i;

/**
 * `offsetMin` comes only from a dedicated field. The offset inside a time string can be the phone's zone at
 * export time, so a fix without the field takes the zone at its position.
 */
function toFix(location: unknown, timestamp: number, offsetMin?: unknown): Fix {
  const text = typeof location === 'string' ? location : toObject(location).latLng;
  const match = typeof text === 'string' ? COORDINATES.exec(text) : null;
  return { timestamp, lat: Number(match?.[1]), lon: Number(match?.[2]), tzOffsetMin: parseNumber(offsetMin) };
}

/** Reads a visit, activity or path segment of a Timeline exported on Android or iOS. */
export function readSegment(segment: JsonObject, sink: LocationSink): void {
  const from = parseTime(segment.startTime).timestamp;
  const to = parseTime(segment.endTime).timestamp;
  const toStartFix = (location: unknown): Fix =>
    toFix(location, from, segment.startTimeTimezoneUtcOffsetMinutes);
  const toEndFix = (location: unknown): Fix => toFix(location, to, segment.endTimeTimezoneUtcOffsetMinutes);

  if (segment.visit) {
    const { placeLocation } = toObject(toObject(segment.visit).topCandidate);
    sink.addVisit(toStartFix(placeLocation), toEndFix(placeLocation));
  }
  if (segment.activity) {
    const { start, end, topCandidate } = toObject(segment.activity);
    if (isFlightActivity(toObject(topCandidate).type)) sink.addFlight({ from, to });
    sink.addFix(toStartFix(start));
    sink.addFix(toEndFix(end));
  }
  for (const { point, time, durationMinutesOffsetFromStartTime } of toObjectArray(segment.timelinePath)) {
    const timestamp = time
      ? parseTime(time).timestamp
      : from + parseNumber(durationMinutesOffsetFromStartTime) * MINUTE_MS;
    sink.addFix(toFix(point, timestamp));
  }
}

/** Reads one element of Android's `rawSignals`. Wi-Fi scans and activity records have no `position`. */
export function readRawSignal(signal: JsonObject, sink: LocationSink): void {
  if (!signal.position) return;
  const position = toObject(signal.position);
  sink.addFix({
    ...toFix(position.LatLng ?? position.latLng, parseTime(position.timestamp).timestamp),
    accuracyM: parseNumber(position.accuracyMeters),
    altitude: parseNumber(position.altitudeMeters),
    speed: parseNumber(position.speedMetersPerSecond),
  });
}
