import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker, PickedFile } from './file-picker.types';

/** An Android document's address ends in its provider's id, such as "primary:Timeline.json" or "msf:1042". */
function nameOf(file: File): string | null {
  return Platform.OS === 'ios' ? file.name : (/[^:]+\.\w+$/.exec(file.name)?.[0] ?? null);
}

function open(file: File): PickedFile {
  const { size } = file;
  let handle = file.open(FileMode.ReadOnly);

  function readAt(offset: number, length: number): Uint8Array {
    handle.offset = offset;
    return handle.readBytes(length);
  }

  return {
    name: nameOf(file),
    size,
    async read(offset, length) {
      try {
        return readAt(offset, length);
      } catch {
        // On Android the handle does not hold on to its descriptor, so a garbage collection can close it.
        handle = file.open(FileMode.ReadOnly);
        return readAt(offset, length);
      }
    },
    close: () => handle.close(),
  };
}

async function choose(multiple: boolean): Promise<File[]> {
  if (multiple) return (await File.pickFileAsync({ multipleFiles: true })).result ?? [];
  const { result } = await File.pickFileAsync({ multipleFiles: false });
  return result ? [result] : [];
}

export const phoneFilePicker: FilePicker = {
  async pick({ multiple = false } = {}) {
    const files = await choose(multiple);
    try {
      return files.map(open);
    } finally {
      // iOS hands over copies, and Android the originals. A copy stays readable through its open handle, so
      // deleting it at once leaves nothing behind even if the app is killed while reading.
      if (Platform.OS === 'ios') for (const file of files) file.delete();
    }
  },
};
