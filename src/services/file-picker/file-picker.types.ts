export interface PickedFile {
  /** Null when the system withholds it, as Android does for some folders. */
  name: string | null;
  /** Bytes. */
  size: number;
  /** Up to `length` bytes from `offset` on, so that a large file can be streamed in pieces. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Lets go of the file. Call it once, whether or not the file was read. */
  close(): void;
}

export interface FilePicker {
  /** Opens the system's file picker. Gives no files when the user cancels. */
  pick(options?: { multiple?: boolean }): Promise<PickedFile[]>;
}
