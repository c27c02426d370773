import JSZip from 'jszip';
import { createBackup } from '@/features/backup/services/create-backup';
import { restoreBackup } from '@/features/backup/services/restore-backup';
import { validateBackup } from '@/features/backup/services/validate-backup';
import { fileOf } from '../../fakes/file-picker';

export const createArchive = (app) => createBackup(app.core, app.services.device.appVersion);

export const validateArchive = (app, bytes) => validateBackup(fileOf(bytes), app.core.clock.now());

export const restoreArchive = async (app, bytes) => restoreBackup(app, await validateArchive(app, bytes));

/** Returns an object that maps each path in the archive to its text. */
export async function unzipFiles(bytes) {
  const files = {};
  for (const entry of (await JSZip.loadAsync(bytes)).file(/./))
    files[entry.name] = await entry.async('string');
  return files;
}

/** Builds an archive from a path-to-content object, skipping paths whose content is undefined. */
export function zipFiles(files, compression = 'STORE') {
  const archive = new JSZip();
  for (const [path, content] of Object.entries(files)) {
    if (content !== undefined) archive.file(path, content);
  }
  return archive.generateAsync({ type: 'uint8array', compression });
}
