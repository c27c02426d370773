/** Allocates a zero-filled buffer of `byteLength` bytes and writes the file header. */
export function createFile(signature: string, byteLength: number): Buffer {
  const file = Buffer.alloc(byteLength);
  file.write(signature, 'ascii');
  file.writeUInt32LE(byteLength, signature.length);
  return file;
}
