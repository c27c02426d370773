/**
 * The layout shared by the atlas reader and scripts/map: a signature and the file length, a table of 32-bit
 * record offsets, then the records as UTF-8 JSON. The records are the tiles by zoom and row, then the mainlands.
 */
export const ATLAS_PATH = 'map/atlas.bin';
export const ATLAS_SIGNATURE = 'DMM1';
export const OFFSET_BYTES = 4;

export const MAX_ZOOM = 6;
export const TILE_UNITS = 2048;
/** The on-screen tile width, in points, that the shapes are simplified for. */
export const TILE_POINTS = 512;
/** The largest camera scale, about 300 m per point at the equator, which is the source data's precision. */
export const MAX_SCALE = 4 * TILE_POINTS * 2 ** MAX_ZOOM;

export function getTileIndex(zoom: number, column: number, row: number): number {
  const lowerZoomTileCount = (4 ** zoom - 1) / 3;
  return lowerZoomTileCount + row * 2 ** zoom + column;
}

export const MAINLANDS_INDEX = getTileIndex(MAX_ZOOM + 1, 0, 0);

/** Returns the zoom level whose tiles are closest to `TILE_POINTS` wide at camera scale `scale`. */
export function getTileZoom(scale: number): number {
  return Math.min(MAX_ZOOM, Math.max(0, Math.round(Math.log2(scale / TILE_POINTS))));
}

/** Converts a fill path to a stroke path by skipping the edges created by clipping. */
export function toOutlinePath(fillPath: string): string {
  return fillPath.replace(/L/g, 'M');
}
