/** A file in memory, from text or bytes. */
export function fileOf(content, name = 'file') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
  const file = {
    name,
    size: bytes.length,
    closed: false,
    async read(offset, length) {
      if (file.closed) throw new Error('The file is closed.');
      return bytes.slice(offset, offset + length);
    },
    close() {
      file.closed = true;
    },
  };
  return file;
}

/** Gives the files of the latest `offer` once, and otherwise acts as a user who cancels. */
export function fakeFilePicker() {
  const offered = [];
  return {
    offer: (...files) => offered.splice(0, Infinity, ...files),
    pick: async () => offered.splice(0),
  };
}
