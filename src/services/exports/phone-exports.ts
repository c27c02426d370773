import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { UserError } from '@/utils/errors';
import { createQueue } from '@/utils/queue';
import { newId } from '../device/phone-device';
import { EXPORTS_FOLDER, FILE_IS_GONE, type Exports } from './exports.types';
import { clearPrintCache, discard } from './phone-files';

// iOS moves Documents when the app is updated, so only paths inside this folder are ever stored.
const root = (): Directory => new Directory(Paths.document, EXPORTS_FOLDER);

const enqueue = createQueue();

async function save(name: string, bytes: Uint8Array): Promise<string> {
  const id = newId();
  const folder = new Directory(root(), id);
  // Moving a `File` changes what it points to, so each use takes a new one.
  const draft = (): File => new File(root(), 'draft');
  try {
    folder.create({ intermediates: true });
    draft().write(bytes);
    // Android writes with one call, which can stop short on a full disk without an error.
    if (draft().size !== bytes.length) throw new Error('The file was cut short.');
    await draft().move(new File(folder, name));
    return `${id}/${name}`;
  } catch (error) {
    discard(draft());
    discard(folder);
    throw error;
  }
}

export const phoneExports: Exports = {
  save: (name, bytes) => enqueue(() => save(name, bytes)),
  async share(path) {
    const file = new File(root(), path);
    if (!file.exists) throw new UserError(FILE_IS_GONE);
    await shareAsync(file.uri, { mimeType: file.type, dialogTitle: file.name });
  },
  remove: async (path) => discard(new File(root(), path).parentDirectory),
  removeAll: () =>
    enqueue(async () => {
      // The folder itself stays, as it carries the mark that keeps it out of iCloud.
      if (root().exists) root().list().forEach(discard);
      clearPrintCache();
    }),
};
