import { newId } from '@/services/device/phone-device';
import { FILE_IS_GONE, type Exports } from '@/services/exports/exports.types';
import { UserError } from '@/utils/errors';

// Cache Storage outlives a reload and, unlike local storage, has room for a backup.
const CACHE = 'daymark-dev:exports';

const getCacheUrl = (path: string): string => `/exports/${encodeURIComponent(path)}`;

/** Sharing a file downloads it. */
export const browserExports: Exports = {
  async save(name, bytes) {
    const path = `${newId()}/${name}`;
    await (await caches.open(CACHE)).put(getCacheUrl(path), new Response(bytes.slice()));
    return path;
  },
  async share(path) {
    const blob = await (await caches.match(getCacheUrl(path), { cacheName: CACHE }))?.blob();
    if (!blob) throw new UserError(FILE_IS_GONE);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = path.slice(path.indexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async remove(path) {
    await (await caches.open(CACHE)).delete(getCacheUrl(path));
  },
  async removeAll() {
    await caches.delete(CACHE);
  },
};
