import { UserError } from '@/utils/errors';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Bounds memory use and running time on a phone. */
const SIZE_LIMITS = {
  archive: { maxMegabytes: 150, subject: 'A backup' },
  uncompressed: { maxMegabytes: 500, subject: 'A backup, once unzipped,' },
  entry: { maxMegabytes: 20, subject: 'Each file in a backup' },
};

export function assertSizeWithinLimit(limit: keyof typeof SIZE_LIMITS, byteCount: number): void {
  const { maxMegabytes, subject } = SIZE_LIMITS[limit];
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new UserError(`This is too large. ${subject} can be at most ${maxMegabytes} MB.`);
  }
}
