import { createMemoryLibrary } from '../../dev/sample/memory-photo-library';

/** A photo library and picker that both return `items`, a list of `{ uri, lat, lon, takenAt }`. */
export function fakePhotos(items = []) {
  const photos = {
    items,
    access: 'undetermined',
    /** The access that the user grants at the permission prompt. */
    promptResponse: 'full',
    promptCount: 0,
    ...createMemoryLibrary(() => photos.items),
    getAccess: async () => photos.access,
    async requestAccess() {
      photos.promptCount += 1;
      photos.access = photos.promptResponse;
      return photos.access;
    },
    editLimitedSelection: async () => undefined,
    pickPhotos: async () => photos.items,
  };
  return photos;
}
