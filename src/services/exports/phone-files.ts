import { Directory, Paths, type File } from 'expo-file-system';

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** expo-print writes each PDF here, a failed one included, and never removes any. */
export function clearPrintCache(): void {
  discard(new Directory(Paths.cache, 'Print'));
}
