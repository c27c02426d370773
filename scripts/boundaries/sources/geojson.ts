import { readFileSync } from 'node:fs';
import type { Geometry } from 'geojson';
import type { LonLat } from '../types';

/** Reads a data file too large for the compiler to infer a type from. */
export function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8')) as Content;
}

/** Returns every outer ring and hole of `geometry`. */
export function getRings(geometry: Geometry): LonLat[][] {
  switch (geometry.type) {
    case 'Polygon':
      return geometry.coordinates as LonLat[][];
    case 'MultiPolygon':
      return geometry.coordinates.flat() as LonLat[][];
    case 'GeometryCollection':
      return geometry.geometries.flatMap(getRings);
    default:
      return [];
  }
}
