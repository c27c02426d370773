import { getDistance } from 'geolib';
import { CELL_UNITS, GRID_SIZE, LAT_LIMIT, LON_LIMIT } from '@/features/geo/utils/grid';
import type { BoundingBox, LonLat, Point, Shape } from '../types';

/** Shapes are clipped at this multiple of the stored resolution, so rounding errors do not accumulate. */
export const OVERSAMPLING = 64;
export const CELL_EXTENT = CELL_UNITS * OVERSAMPLING;

export const FULL_CELL: Shape = [
  [
    { x: 0, y: 0 },
    { x: CELL_EXTENT, y: 0 },
    { x: CELL_EXTENT, y: CELL_EXTENT },
    { x: 0, y: CELL_EXTENT },
  ],
];

const WIDTH_DEGREES = (2 * LON_LIMIT) / GRID_SIZE;
const HEIGHT_DEGREES = (2 * LAT_LIMIT) / GRID_SIZE;

/** A grid cell. Its local coordinates run from 0 to `CELL_EXTENT`, east and north of its south-west corner. */
export class Cell {
  readonly box: BoundingBox;
  readonly center: LonLat;

  constructor(
    readonly column: number,
    readonly row: number,
  ) {
    const west = column * WIDTH_DEGREES - LON_LIMIT;
    const south = row * HEIGHT_DEGREES - LAT_LIMIT;
    this.box = [west, south, west + WIDTH_DEGREES, south + HEIGHT_DEGREES];
    this.center = [west + WIDTH_DEGREES / 2, south + HEIGHT_DEGREES / 2];
  }

  toLonLat({ x, y }: Point): LonLat {
    return [
      this.box[0] + (x / CELL_EXTENT) * WIDTH_DEGREES,
      this.box[1] + (y / CELL_EXTENT) * HEIGHT_DEGREES,
    ];
  }

  toShape(rings: LonLat[][]): Shape {
    return rings.map((ring) => ring.map((position) => this.toPoint(position)));
  }

  /** Shifts `lon` by a multiple of 360 to within 180 degrees of this cell. The result may exceed ±180. */
  unwrapLongitude([lon, lat]: LonLat): LonLat {
    return [lon - 360 * Math.round((lon - this.center[0]) / 360), lat];
  }

  /** Returns the length of one local unit on each axis. */
  getMetresPerUnit(): Point {
    const [west, south, east, north] = this.box;
    const [lon, lat] = this.center;
    return {
      x: getDistance([west, lat], [east, lat]) / CELL_EXTENT,
      y: getDistance([lon, south], [lon, north]) / CELL_EXTENT,
    };
  }

  /** Returns this cell and the cells within `distanceM` of it, wrapping at the antimeridian. */
  getNearbyCells(distanceM: number): Cell[] {
    const scale = this.getMetresPerUnit();
    const columnRadius = Math.min(Math.ceil(distanceM / (scale.x * CELL_EXTENT)), GRID_SIZE / 2);
    const rowRadius = Math.ceil(distanceM / (scale.y * CELL_EXTENT));
    const lastRow = Math.min(GRID_SIZE - 1, this.row + rowRadius);
    const cells: Cell[] = [];
    for (let row = Math.max(0, this.row - rowRadius); row <= lastRow; row++) {
      for (let column = this.column - columnRadius; column <= this.column + columnRadius; column++) {
        cells.push(new Cell((column + GRID_SIZE) % GRID_SIZE, row));
      }
    }
    return cells;
  }

  private toPoint([lon, lat]: LonLat): Point {
    return {
      x: Math.round(((lon - this.box[0]) / WIDTH_DEGREES) * CELL_EXTENT),
      y: Math.round(((lat - this.box[1]) / HEIGHT_DEGREES) * CELL_EXTENT),
    };
  }
}
