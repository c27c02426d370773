/** What the readers and the build script agree on. docs/boundaries.md lays out both files. */
import { CELL_SHIFT, GRID_SIZE } from './grid';

/** Both files start with a 4-byte signature and their own length. */
export const HEADER_BYTES = 8;

export const BOUNDARIES_SIGNATURE = 'DMB1';
/** A grid entry below this is a label. From it up, entries number the mixed cells. */
export const MAX_LABELS = 512;
/** A label is a country code and a zone name, padded with spaces. */
export const LABEL_BYTES = 34;
export const SEA_LABEL = 0;
/** The uint32 at this offset points to the table of mixed-cell offsets. */
export const CELL_TABLE_POINTER_OFFSET = HEADER_BYTES;
export const LABELS_OFFSET = CELL_TABLE_POINTER_OFFSET + 4;
/** The grid is stored as square blocks of entries. Identical blocks are stored once. */
export const BLOCK_SHIFT = 2;
export const BLOCK_SIZE = 1 << BLOCK_SHIFT;
export const BLOCKS_PER_ROW = GRID_SIZE / BLOCK_SIZE;
export const BLOCK_INDEX_OFFSET = LABELS_OFFSET + MAX_LABELS * LABEL_BYTES;
export const BLOCKS_OFFSET = BLOCK_INDEX_OFFSET + BLOCKS_PER_ROW * BLOCKS_PER_ROW * 2;
/** A line starts with its box (south, north, west, east) and the length of the rest, a byte each. */
export const LINE_HEADER_BYTES = 5;
export const BOX_SHIFT = CELL_SHIFT - 8;

export const AIRPORTS_SIGNATURE = 'DMA1';
export const AIRPORT_RADIUS_M = 5000;
export const AIRPORT_BANDS = 720;
export const AIRPORT_BYTES = 8;
export const AIRPORT_UNITS_PER_DEGREE = 100_000;
export const AIRPORTS_AT = HEADER_BYTES + (AIRPORT_BANDS + 1) * 2;

export function airportBand(lat: number): number {
  return Math.max(0, Math.min(AIRPORT_BANDS - 1, Math.floor(((lat + 90) / 180) * AIRPORT_BANDS)));
}
