import type { Photo, PhotoLibrary, PhotoPage, TimeRange } from '@/services/photos/photos.types';

const PAGE_SIZE = 200;

/** An in-memory library over the result of `getPhotos`. Like the OS, it omits photos that have no time. */
export function createMemoryLibrary(getPhotos: () => readonly Photo[]): PhotoLibrary {
  const getTime = ({ takenAt, localTime }: Photo): number => takenAt ?? localTime ?? NaN;
  const queryPhotos = ({ startTime, endTime }: TimeRange): Photo[] =>
    getPhotos()
      .filter((photo) => getTime(photo) >= startTime && getTime(photo) < endTime)
      .sort((a, b) => getTime(a) - getTime(b));

  return {
    countPhotos: async (range) => queryPhotos(range).length,
    readPage: async (range, cursor) => slicePage(queryPhotos(range), cursor),
  };
}

/** Returns the page of `photos` that starts at the index in `cursor`. */
export function slicePage(photos: readonly Photo[], cursor = '0'): PhotoPage {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return {
    photos: photos.slice(Number(cursor), endIndex),
    nextCursor: endIndex < photos.length ? String(endIndex) : undefined,
  };
}
