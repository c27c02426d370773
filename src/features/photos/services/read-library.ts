import type { Photo, PhotoLibrary, TimeRange } from '@/services/photos/photos.types';
import { DAY_MS, type DayRange } from '@/utils/day';
import { CONTEXT_DAYS } from '../constants/limits';

/** Pads ascending `ranges` by `CONTEXT_DAYS`, which also covers every UTC offset, and merges overlaps. */
function toTimeRanges(ranges: readonly DayRange[]): TimeRange[] {
  const timeRanges: TimeRange[] = [];
  for (const { start, end } of ranges) {
    const startTime = (start - CONTEXT_DAYS) * DAY_MS;
    const endTime = (end + 1 + CONTEXT_DAYS) * DAY_MS;
    const previous = timeRanges.at(-1);
    if (previous && startTime <= previous.endTime) previous.endTime = endTime;
    else timeRanges.push({ startTime, endTime });
  }
  return timeRanges;
}

/** Reads the metadata of the photos in and around `ranges`. Throwing from `onProgress` stops the read. */
export async function readLibrary(
  library: PhotoLibrary,
  ranges: readonly DayRange[],
  onProgress: (readCount: number, totalCount: number) => void,
): Promise<Photo[]> {
  const timeRanges = toTimeRanges(ranges);
  const counts = await Promise.all(timeRanges.map((range) => library.countPhotos(range)));
  const totalCount = counts.reduce((sum, count) => sum + count, 0);

  const photos: Photo[] = [];
  for (const range of timeRanges) {
    let cursor: string | undefined;
    do {
      // The library can grow during a scan.
      onProgress(photos.length, Math.max(totalCount, photos.length));
      const page = await library.readPage(range, cursor);
      photos.push(...page.photos);
      cursor = page.nextCursor;
    } while (cursor !== undefined);
  }
  return photos;
}
