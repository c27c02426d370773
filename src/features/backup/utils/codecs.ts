import { parseTime } from '@/features/imports/utils/locations/parse-values';
import { parseIso, toIso } from '@/utils/day';

/** Converts between a stored value and its readable form in a backup file. */
interface Codec {
  encode(value: unknown): unknown;
  /** Never throws. Malformed input yields a value that fails schema validation. */
  decode(encoded: unknown): unknown;
}

const UTC_OFFSET_SUFFIX = /(Z|[+-]\d\d:?\d\d)$/;

export function formatTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

/** Parses an ISO 8601 timestamp into epoch milliseconds. Returns NaN if it is invalid or has no UTC offset. */
export function parseTimestamp(text: string): number {
  return UTC_OFFSET_SUFFIX.test(text) ? parseTime(text).timestamp : NaN;
}

/** Creates a codec for a nullable value that is encoded as a string. Unparseable input decodes to NaN. */
export function createStringCodec<Value>(
  format: (value: Value) => string,
  parse: (text: string) => Value | null,
): Codec {
  return {
    encode: (value) => (value === null ? null : format(value as Value)),
    decode(encoded) {
      if (encoded === null) return null;
      return typeof encoded === 'string' ? (parse(encoded) ?? NaN) : NaN;
    },
  };
}

export const identityCodec: Codec = { encode: (value) => value, decode: (encoded) => encoded };
export const dayCodec = createStringCodec(toIso, parseIso);
export const timestampCodec = createStringCodec(formatTimestamp, parseTimestamp);

export function createArrayCodec(itemCodec: Codec): Codec {
  return {
    encode: (value) => (value as unknown[]).map(itemCodec.encode),
    decode: (encoded) => (Array.isArray(encoded) ? encoded.map(itemCodec.decode) : encoded),
  };
}

type NonNumeric = string | boolean | null | readonly string[];

/** Requires a codec for each field that contains a number, because any number could be a day or a timestamp. */
export type FieldCodecs<Row> = {
  [Field in keyof Row as Row[Field] extends NonNumeric ? never : Field]: Codec;
} & Partial<Record<keyof Row, Codec>>;

/** Fields without an entry in `fieldCodecs` pass through unchanged. */
export function createObjectCodec<Row>(fieldCodecs: FieldCodecs<Row>): Codec {
  const entries = Object.entries(fieldCodecs) as [string, Codec][];

  function convertFields(value: unknown, direction: keyof Codec): unknown {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    const converted: Record<string, unknown> = { ...value };
    for (const [field, codec] of entries) converted[field] = codec[direction](converted[field]);
    return converted;
  }

  return {
    encode: (value) => convertFields(value, 'encode'),
    decode: (encoded) => convertFields(encoded, 'decode'),
  };
}
