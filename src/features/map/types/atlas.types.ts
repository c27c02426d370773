import type { CountryCode } from '@/utils/countries';
import type { Box, XY } from './geometry.types';

/** A country's main land mass and the large islands near it, in world coordinates. */
export interface Mainland {
  bounds: Box;
  /** A position on the main land mass. */
  anchor: XY;
  /** The square root of the area of the largest land mass in `bounds`. */
  size: number;
}

/** One square of the map. Coordinates run from 0 to `TILE_UNITS`. */
export interface Tile {
  /** SVG paths. A relative `l` is a coast or border, and an absolute `L` is an edge created by clipping. */
  lands: [country: CountryCode, path: string][];
  lakePath: string;
  /** Sorted by `minScale`, the smallest camera scale at which the label is shown. */
  cities: [name: string, x: number, y: number, minScale: number][];
  seas: [name: string, x: number, y: number, minScale: number][];
  /** `clearance` is the distance to the nearest coast or border. */
  countries: [country: CountryCode, x: number, y: number, clearance: number][];
}

export interface Atlas {
  getTile(zoom: number, column: number, row: number): Tile;
  getMainland(country: CountryCode): Mainland;
}
