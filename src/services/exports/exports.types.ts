/** The folder under Documents that holds every export. Cloud backups must leave it out. */
export const EXPORTS_FOLDER = 'Exports';

/** Files that the app has made for the user to send elsewhere. */
export interface Exports {
  /**
   * Keeps the whole file or, on failure, none of it. Gives a path that ends in `name`, differs for each save,
   * and stays valid after an app update.
   */
  save(name: string, bytes: Uint8Array): Promise<string>;
  /** Opens the share sheet. On Android the receiving app may still be reading the file when this resolves. */
  share(path: string): Promise<void>;
  /** Succeeds when the file is already gone. */
  remove(path: string): Promise<void>;
  removeAll(): Promise<void>;
}

export const FILE_IS_GONE = 'This file is no longer on this device. Export it again.';
