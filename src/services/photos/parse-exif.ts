import { DAY_MS, HOUR_MS, MINUTE_MS, realDay } from '@/utils/day';
import type { Photo } from './photos.types';

/** EXIF tags by name, as expo-image-picker returns them: coordinates in decimal degrees, times as text. */
export type ExifTags = Readonly<Record<string, unknown>>;

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
/** The GPS timestamp is that of the last fix, which can precede the exposure. */
const MAX_FIX_AGE_MS = HOUR_MS;

/** Parses `YYYY:MM:DD hh:mm:ss` as UTC. Returns null for the zeros or blanks of an unset clock. */
function parseDateTime(text: unknown): number | null {
  const match = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d?):(\d\d?):(\d\d?)/.exec(String(text));
  if (!match) return null;
  const [year = 0, month = 0, date = 0, hour = 0, minute = 0, second = 0] = match.slice(1).map(Number);
  const day = realDay(year, month, date);
  // Some Android cameras write the first hour of a date as hour 24.
  return day === null ? null : day * DAY_MS + (hour % 24) * HOUR_MS + minute * MINUTE_MS + second * 1000;
}

/** Parses `±hh:mm` into milliseconds east of UTC. */
function parseUtcOffset(text: unknown): number | null {
  const match = /^([+-])(\d\d):(\d\d)/.exec(String(text));
  if (!match) return null;
  const magnitudeMs = Number(match[2]) * HOUR_MS + Number(match[3]) * MINUTE_MS;
  return match[1] === '-' ? -magnitudeMs : magnitudeMs;
}

function parseInstant(tags: ExifTags, localTime: number | null): number | null {
  const offsetMs = parseUtcOffset(tags.OffsetTimeOriginal);
  if (localTime !== null && offsetMs !== null) return localTime - offsetMs;

  const gpsTime = parseDateTime(`${tags.GPSDateStamp} ${tags.GPSTimeStamp}`);
  if (gpsTime === null || localTime === null) return gpsTime;
  // A receiver with no time signal or a week-number rollover reports a date that is years off.
  return Math.abs(gpsTime - localTime) <= MAX_UTC_OFFSET_MS + MAX_FIX_AGE_MS ? gpsTime : null;
}

/** iOS reports unsigned `degrees` and Android signed ones. Both also report the hemisphere `reference`. */
function parseCoordinate(degrees: unknown, reference: unknown): number | null {
  if (typeof degrees !== 'number' || !Number.isFinite(degrees)) return null;
  return /^[SW]/i.test(String(reference)) ? -Math.abs(degrees) : degrees;
}

export function parseExif(uri: string, tags: ExifTags): Photo {
  const localTime = parseDateTime(tags.DateTimeOriginal) ?? parseDateTime(tags.DateTimeDigitized);
  const photo: Photo = {
    uri,
    lat: parseCoordinate(tags.GPSLatitude, tags.GPSLatitudeRef),
    lon: parseCoordinate(tags.GPSLongitude, tags.GPSLongitudeRef),
    takenAt: parseInstant(tags, localTime),
    localTime,
    altitude: typeof tags.GPSAltitude === 'number' && tags.GPSAltitudeRef !== 1 ? tags.GPSAltitude : null,
  };
  // Android redacts a position by overwriting its tags with zeros.
  const isRedacted = photo.lat === 0 && photo.lon === 0;
  return isRedacted ? { ...photo, lat: null, lon: null, readError: 'withheld' } : photo;
}
