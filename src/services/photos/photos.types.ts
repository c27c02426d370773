/** The metadata of one photo. Image data never crosses this interface. */
export interface Photo {
  uri: string;
  /** Signed degrees. Null if the photo has no readable position. */
  lat: number | null;
  lon: number | null;
  /** Epoch milliseconds. Null if the metadata does not determine an instant. */
  takenAt: number | null;
  /** The camera's wall-clock time, encoded as epoch milliseconds in UTC. Used when `takenAt` is null. */
  localTime?: number | null;
  /** Metres. */
  altitude?: number | null;
  /** Set if the OS redacted the position, or if reading the metadata failed. */
  readError?: 'withheld' | 'unreadable';
}

/** With `limited` access, the library contains only the photos that the user selected. */
export type PhotoAccess = 'undetermined' | 'denied' | 'limited' | 'full';

/** Epoch milliseconds. `startTime` is inclusive and `endTime` is exclusive. */
export interface TimeRange {
  startTime: number;
  endTime: number;
}

export interface PhotoPage {
  photos: Photo[];
  /** Undefined on the last page. */
  nextCursor?: string;
}

export interface PhotoLibrary {
  countPhotos(range: TimeRange): Promise<number>;
  /** Returns the photos taken in `range`, oldest first, without downloading any original. */
  readPage(range: TimeRange, cursor?: string): Promise<PhotoPage>;
}

export interface Photos extends PhotoLibrary {
  getAccess(): Promise<PhotoAccess>;
  /** Shows the permission prompt, if the OS still allows it. */
  requestAccess(): Promise<PhotoAccess>;
  /** Opens the OS editor of the `limited` selection. On iOS it resolves before the editor closes. */
  editLimitedSelection(): Promise<void>;
  /** Opens the OS picker, which also works when access is denied. Resolves to an empty array on cancel. */
  pickPhotos(): Promise<Photo[]>;
}
