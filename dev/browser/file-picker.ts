import type { FilePicker, PickedFile } from '@/services/file-picker/file-picker.types';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => undefined,
  };
}

/** The browser's own file dialog. */
export const browserFilePicker: FilePicker = {
  pick: ({ multiple = false } = {}) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', multiple, hidden: true });
      const finish = (): void => {
        resolve(Array.from(input.files ?? [], toPickedFile));
        input.remove();
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      document.body.append(input);
      input.click();
    }),
};
