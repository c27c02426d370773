import JSZip from 'jszip';
import { assertSizeWithinLimit } from './size-limits';

interface ZipWriter {
  addFile(fileName: string, text: string): Promise<void>;
  generateArchive(): Promise<Uint8Array>;
}

const ZIP_OPTIONS = { type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } } as const;

/** Enforces the reader's size limits, so that every archive it generates can be restored. */
export function createZipWriter(modifiedAt: Date): ZipWriter {
  const archive = new JSZip();
  let uncompressedSize = 0;
  return {
    async addFile(fileName, text) {
      const bytes = new TextEncoder().encode(text);
      uncompressedSize += bytes.length;
      assertSizeWithinLimit('entry', bytes.length);
      assertSizeWithinLimit('uncompressed', uncompressedSize);
      // JSZip keeps an added file uncompressed in memory, but an entry merged from another archive compressed.
      const singleEntryArchive = new JSZip().file(fileName, bytes, {
        date: modifiedAt,
        createFolders: false,
      });
      await archive.loadAsync(await singleEntryArchive.generateAsync(ZIP_OPTIONS));
    },
    async generateArchive() {
      const bytes = await archive.generateAsync(ZIP_OPTIONS);
      assertSizeWithinLimit('archive', bytes.length);
      return bytes;
    },
  };
}
