import JSZip from 'jszip';
import { UserError } from '@/utils/errors';
import type { ProgressCallback } from '../types/backup.types';
import { createDamagedError, createNotABackupError } from './backup-errors';
import { MANIFEST_FILE_NAME } from './manifest';
import { assertSizeWithinLimit } from './size-limits';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip but missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

interface ZipReader {
  /** Checks every entry's size and CRC-32. Call it before reading any file except the manifest. */
  verifyEntries(onProgress: ProgressCallback): Promise<void>;
  /** `fileName` is relative to the manifest's directory. */
  readText(fileName: string): Promise<string>;
}

const ZIP_SIGNATURE = 'PK';

function rethrowAsUserError(error: unknown): never {
  if (error instanceof UserError) throw error;
  throw createDamagedError('its ZIP file is cut short, corrupted or locked with a password');
}

/** Inflates `entry` and aborts at the size limit, because the size declared in a ZIP header can be false. */
function measureEntry(entry: JSZip.JSZipObject): Promise<number> {
  return new Promise<number>((resolve, reject) => {
    let byteCount = 0;
    const stream = entry.internalStream('uint8array');
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      try {
        assertSizeWithinLimit('entry', byteCount);
      } catch (error) {
        stream.pause();
        reject(error);
      }
    });
    stream.on('error', reject);
    stream.on('end', () => resolve(byteCount));
    stream.resume();
  }).catch(rethrowAsUserError);
}

/** Windows PowerShell writes entry names with backslashes. */
function normalizePath(entryName: string): string {
  return `/${entryName.replace(/\\/g, '/').toLowerCase()}`;
}

/**
 * Opens a backup archive. Its root is the directory that contains the manifest, because extracting and
 * recompressing a backup nests it in a directory and adds system files such as `__MACOSX/`.
 */
export async function openZipReader(bytes: Uint8Array): Promise<ZipReader> {
  if (String.fromCharCode(...bytes.subarray(0, 2)) !== ZIP_SIGNATURE) throw createNotABackupError();
  const archive = await JSZip.loadAsync(bytes).catch(rethrowAsUserError);
  const entries = archive.filter((_, entry) => !entry.dir);
  const entriesByPath = new Map(entries.map((entry) => [normalizePath(entry.name), entry]));

  const manifests = [...entriesByPath].filter(([path]) => path.endsWith(`/${MANIFEST_FILE_NAME}`));
  if (!manifests[0]) throw createNotABackupError();
  if (manifests.length > 1) {
    throw new UserError(`This ZIP file holds more than one ${MANIFEST_FILE_NAME}. Zip one backup by itself.`);
  }
  const [manifestPath, manifestEntry] = manifests[0];
  const rootDirectory = manifestPath.slice(0, -MANIFEST_FILE_NAME.length);
  await measureEntry(manifestEntry);

  return {
    async verifyEntries(onProgress) {
      let uncompressedSize = 0;
      for (const [index, entry] of entries.entries()) {
        uncompressedSize += await measureEntry(entry);
        assertSizeWithinLimit('uncompressed', uncompressedSize);
        await onProgress((index + 1) / entries.length);
      }
      // `checkCRC32` inflates every entry without a limit, so it runs after the size checks.
      await JSZip.loadAsync(bytes, { checkCRC32: true }).catch(rethrowAsUserError);
    },
    async readText(fileName) {
      const entry = entriesByPath.get(rootDirectory + fileName);
      if (!entry) throw createDamagedError(`${fileName} is missing`);
      return entry.async('string').catch(rethrowAsUserError);
    },
  };
}
