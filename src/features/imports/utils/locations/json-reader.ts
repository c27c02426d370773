import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';
import { UserError } from '@/utils/errors';
import { ERROR_MESSAGES } from '../../constants/error-messages';
import { IMPORT_LIMITS } from '../../constants/limits';
import type { LocationSink, StreamReader } from '../../types/location-reader.types';
import { readLocationRecord, readTimelineObject } from './google-takeout';
import { readRawSignal, readSegment } from './google-timeline';
import { toObject, type JsonObject } from './parse-values';

const { LEFT_BRACE, LEFT_BRACKET, RIGHT_BRACE, RIGHT_BRACKET } = TokenType;

/** Entry readers by the key of the top-level array that holds the entries. */
const ENTRY_READERS: Record<string, (entry: JsonObject, sink: LocationSink) => void> = {
  semanticSegments: readSegment,
  rawSignals: readRawSignal,
  locations: readLocationRecord,
  timelineObjects: readTimelineObject,
  timelineEdits: () => {
    throw new UserError(ERROR_MESSAGES.onlyTimelineEdits);
  },
};

/** The parser's own messages quote the input, which can include coordinates. */
function throwUserError(error: Error): never {
  throw error instanceof UserError ? error : new UserError(ERROR_MESSAGES.malformed);
}

/** Streams any Google export, holding one entry in memory. The iOS export is the one with an array at its root. */
export function createJsonReader(sink: LocationSink, rootType: 'object' | 'array'): StreamReader {
  const paths = rootType === 'array' ? ['$.*'] : Object.keys(ENTRY_READERS).map((key) => `$.${key}.*`);
  const tokenizer = new Tokenizer();
  const parser = new TokenParser({ paths, keepStack: false });
  let depth = 0;
  let entryCount = 0;

  tokenizer.onError = throwUserError;
  parser.onError = throwUserError;
  tokenizer.onToken = (tokenInfo) => {
    const { token } = tokenInfo;
    if (token === LEFT_BRACE || token === LEFT_BRACKET) {
      depth += 1;
      if (depth > IMPORT_LIMITS.nestingDepth) throw new UserError(ERROR_MESSAGES.nestedTooDeep);
    } else if (token === RIGHT_BRACE || token === RIGHT_BRACKET) {
      depth -= 1;
    }
    parser.write(tokenInfo);
  };
  parser.onValue = ({ value, stack }) => {
    entryCount += 1;
    const readEntry = rootType === 'array' ? readSegment : ENTRY_READERS[String(stack[1]?.key)];
    readEntry?.(toObject(value), sink);
  };

  return {
    writeChunk(chunk) {
      const previousEntryCount = entryCount;
      tokenizer.write(chunk);
      return entryCount > previousEntryCount;
    },
    endStream() {
      if (!parser.isEnded) throw new UserError(ERROR_MESSAGES.malformed);
    },
  };
}
