import { DAY_MS, MINUTE_MS, parseIso } from '@/utils/day';

/** An unvalidated object from a file. Any field may be missing or of an unexpected type. */
export type JsonObject = Record<string, unknown>;

interface ParsedTime {
  /** NaN for an invalid time. */
  timestamp: number;
  /** Null for UTC, which says nothing about local time. */
  tzOffsetMin: number | null;
}

const ISO_TIME =
  /^(\d{4}-\d\d-\d\d)[T ]([01]\d|2[0-4]):([0-5]\d)(?::([0-6]\d(?:\.\d+)?))? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

export function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

export function toObjectArray(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.map(toObject) : [];
}

/** Accepts a number or a numeric string, and returns NaN for anything else. */
export function parseNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : NaN;
}

/** Google spells the activity type "FLYING" on Android and in Takeout, and "flying" on iOS. */
export function isFlightActivity(activityType: unknown): boolean {
  return typeof activityType === 'string' && /flying/i.test(activityType);
}

/** Parses an ISO 8601 time. One with no zone is UTC, whereas `Date.parse` would use the device's zone. */
export function parseTime(value: unknown): ParsedTime {
  const match = typeof value === 'string' ? ISO_TIME.exec(value.trim()) : null;
  if (!match) return { timestamp: NaN, tzOffsetMin: null };
  const [, date = '', hours, minutes, seconds = 0, sign, offsetHours = 0, offsetMinutes = 0] = match;
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  const utcMinutes = Number(hours) * 60 + Number(minutes) - offsetMin;
  return {
    timestamp: (parseIso(date) ?? NaN) * DAY_MS + utcMinutes * MINUTE_MS + Math.round(Number(seconds) * 1000),
    tzOffsetMin: offsetMin === 0 ? null : offsetMin,
  };
}
