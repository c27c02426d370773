import { array, number, object, string, type InferType } from 'yup';
import { UserError } from '@/utils/errors';
import { createNotABackupError } from './backup-errors';
import { createObjectCodec, identityCodec, timestampCodec } from './codecs';
import { parseJson, serializeJson, validateValue } from './json-file';

export const MANIFEST_FILE_NAME = 'manifest.json';

/** Increment this with any change to the files' contents, and keep every earlier version readable. */
const FORMAT_VERSION = 1;

const APP_NAME = 'Daymark';

const manifestSchema = object({
  appVersion: string().defined(),
  createdAt: number().required(),
  /** Lists each table file and point file, so that validation detects a missing file or row. */
  files: array(
    object({ name: string().required(), rowCount: number().integer().min(0).required() }),
  ).required(),
});

export type Manifest = InferType<typeof manifestSchema>;

const manifestCodec = createObjectCodec<Manifest>({ createdAt: timestampCodec, files: identityCodec });

export function serializeManifest(manifest: Manifest): string {
  return serializeJson(manifestCodec.encode({ app: APP_NAME, format: FORMAT_VERSION, ...manifest }));
}

export function parseManifest(text: string): Manifest {
  const encoded = parseJson(MANIFEST_FILE_NAME, text) as { app?: unknown; format?: unknown } | null;
  if (encoded?.app !== APP_NAME) throw createNotABackupError();
  if (typeof encoded.format === 'number' && encoded.format > FORMAT_VERSION) {
    throw new UserError('This backup was made by a newer version of Daymark. Update the app to restore it.');
  }
  if (encoded.format !== FORMAT_VERSION) {
    throw new UserError('This backup has a format version that Daymark doesn’t know.');
  }
  return validateValue(manifestSchema, manifestCodec.decode(encoded), MANIFEST_FILE_NAME);
}
