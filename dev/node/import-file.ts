import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { basename } from 'node:path';
import type { Core } from '@/features/days/types/core.types';
import { saveBatch } from '@/features/imports/services/batch.service';
import { prepareImport } from '@/features/imports/services/prepare-import';
import type { ImportCallbacks } from '@/features/imports/types/import.types';
import type { PickedFile } from '@/services/file-picker/file-picker.types';
import { UserError } from '@/utils/errors';

/** Fails the import at the first question, with the question as the error message. */
export const NON_INTERACTIVE_CALLBACKS: ImportCallbacks = {
  askQuestion: ({ title, detail }) => Promise.reject(new UserError(`${title} ${detail}`)),
  reportProgress: () => undefined,
};

export function openFile(path: string): PickedFile {
  const descriptor = openSync(path, 'r');
  return {
    name: basename(path),
    size: fstatSync(descriptor).size,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
    },
    close: () => closeSync(descriptor),
  };
}

/** Imports the history file at `path`, accepting the preview's defaults. */
export async function importFile(core: Core, path: string): Promise<void> {
  const { plan } = await prepareImport(core, [openFile(path)], NON_INTERACTIVE_CALLBACKS);
  await saveBatch(core, plan.draft);
}
