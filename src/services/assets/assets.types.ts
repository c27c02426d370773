/** Files that ship inside the app. */
export interface Assets {
  /** The bytes of a file, named by its path under `assets/`. */
  read(path: string): Promise<Uint8Array>;
}
