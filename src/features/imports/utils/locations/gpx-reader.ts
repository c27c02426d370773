import { Parser } from 'htmlparser2';
import type { Fix } from '@/services/location/fix.types';
import { UserError } from '@/utils/errors';
import { ERROR_MESSAGES } from '../../constants/error-messages';
import { IMPORT_LIMITS } from '../../constants/limits';
import type { LocationSink, StreamReader } from '../../types/location-reader.types';
import { parseNumber, parseTime } from './parse-values';

type FieldTag = 'time' | 'ele' | 'speed';

/** A point element that is being parsed, with the text of its child elements. */
interface PointElement extends Record<FieldTag, string>, Pick<Fix, 'lat' | 'lon'> {
  tag: string;
  depth: number;
}

const isPointTag = (tag: string): boolean => tag === 'trkpt' || tag === 'wpt' || tag === 'rtept';
const isFieldTag = (tag: string): tag is FieldTag => tag === 'time' || tag === 'ele' || tag === 'speed';
const stripNamespace = (name: string): string => name.slice(name.indexOf(':') + 1);

function toFix({ lat, lon, time, ele, speed }: PointElement): Fix {
  const { timestamp, tzOffsetMin } = parseTime(time);
  return { timestamp, tzOffsetMin, lat, lon, altitude: parseNumber(ele), speed: parseNumber(speed) };
}

/**
 * Streams a GPX file. Route points are only a plan, and a waypoint next to a track is usually a bookmark timed
 * when it was saved. Waypoints therefore count only in a file with no timed track, or in one written by Arc,
 * which exports visits as waypoints.
 */
export function createGpxReader(sink: LocationSink): StreamReader {
  const decoder = new TextDecoder();
  const waypoints: Fix[] = [];
  let isArcExport = false;
  let hasTimedTrack = false;
  let depth = 0;
  let entryCount = 0;
  let openPoint: PointElement | undefined;
  let openField: FieldTag | undefined;

  function emitPoint(point: PointElement): void {
    const fix = toFix(point);
    entryCount += 1;
    if (point.tag === 'trkpt') {
      hasTimedTrack ||= fix.timestamp > 0;
      sink.addFix(fix);
    } else if (point.tag === 'wpt') {
      waypoints.push(fix);
      if (waypoints.length > IMPORT_LIMITS.pointCount) throw new UserError(ERROR_MESSAGES.tooManyPoints);
    } else {
      sink.countSkipped('saved-place');
    }
  }

  const parser = new Parser(
    {
      onopentag(name, { lat, lon, creator = '' }) {
        depth += 1;
        if (depth > IMPORT_LIMITS.nestingDepth) throw new UserError(ERROR_MESSAGES.nestedTooDeep);
        const tag = stripNamespace(name);
        if (isPointTag(tag)) {
          // The parser accepts an unclosed point, which would swallow every later point of its segment.
          if (openPoint) throw new UserError(ERROR_MESSAGES.malformed);
          openPoint = {
            tag,
            depth,
            lat: parseNumber(lat),
            lon: parseNumber(lon),
            time: '',
            ele: '',
            speed: '',
          };
        } else if (tag === 'gpx') {
          isArcExport = /^Arc\b/.test(creator);
        } else if (isFieldTag(tag) && openPoint?.depth === depth - 1) {
          // Only direct children count: deeper elements are vendor extensions, whose units vary.
          openField = tag;
        }
      },
      ontext(text) {
        if (openPoint && openField) openPoint[openField] += text;
      },
      onclosetag() {
        if (openPoint?.depth === depth) {
          emitPoint(openPoint);
          openPoint = undefined;
        }
        openField = undefined;
        depth -= 1;
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );

  return {
    writeChunk(chunk) {
      const previousEntryCount = entryCount;
      parser.write(decoder.decode(chunk, { stream: true }));
      return entryCount > previousEntryCount;
    },
    endStream() {
      if (depth > 0) throw new UserError(ERROR_MESSAGES.malformed);
      for (const waypoint of waypoints) {
        if (isArcExport || !hasTimedTrack) sink.addFix(waypoint);
        else sink.countSkipped('saved-place');
      }
    },
  };
}
