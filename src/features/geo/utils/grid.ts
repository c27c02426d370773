/**
 * The grid that the boundary file is drawn on. A position on it is a pair of units, east and north of
 * its south-west corner.
 */
export const GRID_SIZE = 512;
export const CELL_SHIFT = 13;
export const CELL_UNITS = 1 << CELL_SHIFT;
const GRID_UNITS = GRID_SIZE * CELL_UNITS;

// The source's tiles stop just short of the poles and the antimeridian, and the cells must match them.
export const LON_LIMIT = 179.9999;
export const LAT_LIMIT = 89.9999;

export const UNITS_PER_LON = GRID_UNITS / (2 * LON_LIMIT);
export const UNITS_PER_LAT = GRID_UNITS / (2 * LAT_LIMIT);

const FIRST = 0.5;
const LAST = GRID_UNITS - 0.5;

export function gridX(lon: number): number {
  const x = (lon + LON_LIMIT) * UNITS_PER_LON;
  return x < FIRST ? FIRST : x > LAST ? LAST : x;
}

export function gridY(lat: number): number {
  const y = (lat + LAT_LIMIT) * UNITS_PER_LAT;
  return y < FIRST ? FIRST : y > LAST ? LAST : y;
}
