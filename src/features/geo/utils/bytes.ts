import { HEADER_BYTES } from './file-format';

export function readAscii(bytes: Uint8Array, at: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(at, at + length));
}

/** A view of a bundled file. Throws on a wrong or cut-off file, which would otherwise give wrong answers. */
export function openFile(bytes: Uint8Array, signature: string): DataView {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const intact =
    bytes.length >= HEADER_BYTES &&
    readAscii(bytes, 0, signature.length) === signature &&
    view.getUint32(signature.length, true) === bytes.length;
  if (!intact) throw new Error('The map data that came with the app is damaged.');
  return view;
}
