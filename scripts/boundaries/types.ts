import type { Region } from '@/features/geo/types/region.types';

export type LonLat = [lon: number, lat: number];
export type BoundingBox = [west: number, south: number, east: number, north: number];

export interface Point {
  x: number;
  y: number;
}

/** Closed rings of integer points. Holes have the opposite winding order. */
export type Shape = Point[][];

/** The part of a cell that a source assigns to a region. A cell's claims may leave gaps. */
export interface Claim extends Region {
  shape: Shape;
}

/** One part of a cell's partition. `region` is null for international waters. */
export interface Area {
  region: Region | null;
  shape: Shape;
}

/** A boundary polyline. Bit n of `sideMask` is set when the cell's area n is on one side of it. */
export interface Line {
  sideMask: number;
  points: Point[];
}

/** A cell as it is stored. A uniform cell has no lines. */
export interface TracedCell {
  regions: (Region | null)[];
  defaultIndex: number;
  lines: Line[];
}
