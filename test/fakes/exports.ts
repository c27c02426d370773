import { FILE_IS_GONE } from '@/services/exports/exports.types';
import { UserError } from '@/utils/errors';

/** `files` maps each kept path to its bytes, and `shared` lists what went to the share sheet. */
export function fakeExports() {
  let saves = 0;
  const folder = {
    files: new Map(),
    shared: [],
    diskIsFull: false,
    async save(name, bytes) {
      if (folder.diskIsFull) throw new Error('No space left on device');
      const path = `${(saves += 1)}/${name}`;
      folder.files.set(path, bytes);
      return path;
    },
    async share(path) {
      if (!folder.files.has(path)) throw new UserError(FILE_IS_GONE);
      folder.shared.push({ name: path.split('/')[1], bytes: folder.files.get(path) });
    },
    remove: async (path) => void folder.files.delete(path),
    removeAll: async () => folder.files.clear(),
  };
  return folder;
}
