import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { decode } from 'geobuf';
import type { FeatureCollection, Geometry } from 'geojson';
import Pbf from 'pbf';
import { GRID_SIZE } from '@/features/geo/utils/grid';
import { type Cell, CELL_EXTENT, FULL_CELL } from '../geometry/cell';
import type { Point } from '../types';
import { getRings, readJson } from './geojson';

interface ZoneOutline {
  zone: string;
  rings: Point[][];
}

/** A quadtree node: the indexes of zones that cover it fully, a tile's byte range, or four children. */
type QuadNode = number[] | { pos: number; len: number } | Quadrants;
type Quadrants = { [Name in 'a' | 'b' | 'c' | 'd']?: QuadNode };

/** Tiles are rounded to 1e-6 degrees, so their perimeter differs from the cell's by up to this many units. */
const SNAP_TOLERANCE = 3;

/** The time zone polygons of geo-tz's `all` data, whose smallest tiles are the cells of the grid. */
export class ZoneTiles {
  private readonly dataDirectory = join(dirname(require.resolve('geo-tz/all')), '../data');
  private readonly tileBytes = readFileSync(join(this.dataDirectory, 'timezones.geojson.geo.dat'));
  private readonly index = readJson<{ timezones: string[]; lookup: QuadNode }>(
    join(this.dataDirectory, 'timezones.geojson.index.json'),
  );

  readOutlines(cell: Cell): ZoneOutline[] {
    let node: QuadNode | undefined = this.index.lookup;
    for (let levelBit = GRID_SIZE / 2; node; levelBit /= 2) {
      if (Array.isArray(node)) {
        return node.map((zoneIndex) => ({ zone: this.index.timezones[zoneIndex]!, rings: FULL_CELL }));
      }
      if ('pos' in node) return decodeTile(cell, this.tileBytes.subarray(node.pos, node.pos + node.len));
      if (cell.row & levelBit) node = cell.column & levelBit ? node.a : node.b;
      else node = cell.column & levelBit ? node.d : node.c;
    }
    return [];
  }
}

function decodeTile(cell: Cell, bytes: Uint8Array): ZoneOutline[] {
  const { features } = decode(new Pbf(bytes)) as FeatureCollection<Geometry, { tzid: string }>;
  return features.map(({ geometry, properties }) => ({
    zone: properties.tzid,
    rings: cell
      .toShape(getRings(geometry))
      .map((ring) => ring.map(({ x, y }) => ({ x: snapToPerimeter(x), y: snapToPerimeter(y) }))),
  }));
}

function snapToPerimeter(coordinate: number): number {
  if (coordinate <= SNAP_TOLERANCE) return 0;
  return coordinate >= CELL_EXTENT - SNAP_TOLERANCE ? CELL_EXTENT : coordinate;
}
