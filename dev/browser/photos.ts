import { parse } from 'exifr';
import type { PickedFile } from '@/services/file-picker/file-picker.types';
import { parseExif, type ExifTags } from '@/services/photos/parse-exif';
import type { Photo, PhotoAccess, Photos } from '@/services/photos/photos.types';
import { createMemoryLibrary } from '../sample/memory-photo-library';
import { stored } from '../stored';
import { browserFilePicker } from './file-picker';

interface LibraryState {
  access: PhotoAccess;
  /** Visible only with full access. */
  samplePhotos: Photo[];
  /** The metadata of files that were added through the file dialog. Also visible with limited access. */
  addedPhotos: Photo[];
  /** Simulates Android without ACCESS_MEDIA_LOCATION. */
  withholdsLocations: boolean;
  failsToRead: boolean;
  pageDelayMs: number;
}

export const usePhotoLibrary = stored<LibraryState>('photos', {
  access: 'undetermined',
  samplePhotos: [],
  addedPhotos: [],
  withholdsLocations: false,
  failsToRead: false,
  pageDelayMs: 0,
});

async function readPhotoFile(file: PickedFile): Promise<Photo> {
  const uri = `file:///${file.name}`;
  try {
    const bytes = await file.read(0, file.size);
    const tags: ExifTags = (await parse(bytes, { reviveValues: false, translateValues: false })) ?? {};
    // exifr returns these three tags as arrays, where the phone's picker returns degrees and text.
    return parseExif(uri, {
      ...tags,
      GPSLatitude: tags.latitude,
      GPSLongitude: tags.longitude,
      GPSTimeStamp: Array.isArray(tags.GPSTimeStamp) ? tags.GPSTimeStamp.join(':') : undefined,
    });
  } catch {
    return { uri, lat: null, lon: null, takenAt: null, readError: 'unreadable' };
  }
}

async function pickPhotos(): Promise<Photo[]> {
  const files = await browserFilePicker.pick({ multiple: true });
  return Promise.all(files.map(readPhotoFile));
}

/** Opens the file dialog and adds the selected images to the library. */
export async function addPhotoFiles(): Promise<void> {
  const photos = await pickPhotos();
  usePhotoLibrary.setState(({ addedPhotos }) => ({ addedPhotos: [...addedPhotos, ...photos] }));
}

function getVisiblePhotos(): Photo[] {
  const { access, samplePhotos, addedPhotos, withholdsLocations } = usePhotoLibrary.getState();
  const photos = access === 'full' ? [...samplePhotos, ...addedPhotos] : addedPhotos;
  if (!withholdsLocations) return photos;
  return photos.map((photo) => ({ ...photo, lat: null, lon: null, readError: 'withheld' }));
}

const library = createMemoryLibrary(getVisiblePhotos);

export const browserPhotos: Photos = {
  getAccess: async () => usePhotoLibrary.getState().access,
  async requestAccess() {
    if (usePhotoLibrary.getState().access === 'undetermined') usePhotoLibrary.setState({ access: 'full' });
    return usePhotoLibrary.getState().access;
  },
  editLimitedSelection: addPhotoFiles,
  countPhotos: library.countPhotos,
  async readPage(range, cursor) {
    const { failsToRead, pageDelayMs } = usePhotoLibrary.getState();
    await new Promise((resolve) => setTimeout(resolve, pageDelayMs));
    if (failsToRead) throw new Error('readPage failed: failsToRead is true.');
    return library.readPage(range, cursor);
  },
  pickPhotos,
};
