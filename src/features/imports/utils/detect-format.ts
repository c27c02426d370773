import { UserError } from '@/utils/errors';
import { ERROR_MESSAGES } from '../constants/error-messages';

export type FileFormat = 'json-object' | 'json-array' | 'gpx' | 'spreadsheet';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** UTF-16 text and common binary formats have a NUL within this many characters. */
const SIGNATURE_LENGTH = 16;

/** Identifies a file from its first characters, because file names are localized or edited. Throws a `UserError` for an unsupported one. */
export function detectFormat(prefix: string): FileFormat {
  const text = prefix.trimStart();
  if (text === '') throw new UserError(ERROR_MESSAGES.empty);
  if (text.startsWith(ZIP_SIGNATURE)) throw new UserError(ERROR_MESSAGES.archive);
  if (text.slice(0, SIGNATURE_LENGTH).includes('\0') || text.startsWith('%PDF'))
    throw new UserError(ERROR_MESSAGES.notText);
  if (text.startsWith('{')) return 'json-object';
  // A spreadsheet's title can also start with a bracket.
  if (/^\[\s*[[\]{]/.test(text)) return 'json-array';
  if (!text.startsWith('<')) return 'spreadsheet';
  if (/<(\w+:)?gpx[\s>/]/i.test(text)) return 'gpx';
  throw new UserError(ERROR_MESSAGES.unknownFormat);
}
