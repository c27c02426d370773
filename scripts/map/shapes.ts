import { readFileSync } from 'node:fs';
import { geoArea, geoStream } from 'd3-geo';
import type { MultiPolygon, Position } from 'geojson';
import clipping, { type Pair, type Polygon, type Ring } from 'polygon-clipping';
import polylabel from 'polylabel';
import simplify from 'simplify-js';
import { feature } from 'topojson-client';
import { topology } from 'topojson-server';
import type { GeometryCollection, MultiPolygon as TopoMultiPolygon, Topology } from 'topojson-specification';
import type { Box, XY } from '@/features/map/types/geometry.types';
import { getBounds } from '@/features/map/utils/geometry';
import { worldProjection } from '@/features/map/utils/projection';

/** A source feature, projected to world coordinates. */
export interface Shape {
  name: string;
  polygons: Polygon[];
}

function toXY([x = 0, y = 0]: Position): XY {
  return { x, y };
}

export function getPolygonBounds(polygon: Polygon): Box {
  return getBounds(polygon.flat().map(toXY));
}

export function getRingArea(ring: Ring): number {
  let doubleArea = 0;
  ring.forEach(([x, y], index) => {
    const [nextX, nextY] = ring[(index + 1) % ring.length] as Pair;
    doubleArea += x * nextY - nextX * y;
  });
  return Math.abs(doubleArea) / 2;
}

/** Returns the interior position farthest from the outline of `polygon`, and that distance. */
export function findInteriorPosition(polygon: Polygon): XY & { clearance: number } {
  const { left, right } = getPolygonBounds(polygon);
  const position = polylabel(polygon, (right - left) / 200);
  return { x: position[0], y: position[1], clearance: position.distance };
}

/** Projects a GeoJSON polygon. One that crosses the antimeridian becomes two. */
function projectPolygon(coordinates: Position[][]): Polygon[] {
  // Quantization has reversed the winding of a few islets, which d3-geo reads as the rest of the sphere.
  if (geoArea({ type: 'Polygon', coordinates }) > 2 * Math.PI) coordinates.forEach((ring) => ring.reverse());
  const rings: Ring[] = [];
  const ignoreEvent = (): void => undefined;
  geoStream(
    { type: 'Polygon', coordinates },
    worldProjection.stream({
      point: (x, y) => rings.at(-1)?.push([x, y]),
      lineStart: () => rings.push([]),
      lineEnd: ignoreEvent,
      polygonStart: ignoreEvent,
      polygonEnd: ignoreEvent,
    }),
  );
  // The stream does not distinguish outer rings from holes. XOR restores the nesting.
  return clipping.xor([], ...rings.filter((ring) => ring.length >= 3).map((ring) => [ring]));
}

/** Reads layer `objectName` of the TopoJSON file at module path `modulePath`. */
export function readShapes(modulePath: string, objectName: string): Shape[] {
  const source = JSON.parse(readFileSync(require.resolve(modulePath), 'utf8')) as Topology;
  const layer = source.objects[objectName] as GeometryCollection<{ name?: string }>;
  return feature(source, layer).features.flatMap(({ geometry, properties }) => {
    if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') return [];
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return { name: properties.name ?? '', polygons: polygons.flatMap(projectPolygon) };
  });
}

/** Simplifies each shared border once, so that neighbouring polygons still meet. Preserves the order. */
export function simplifyPolygons(polygons: Polygon[], tolerance: number): Polygon[] {
  const geometry: MultiPolygon = { type: 'MultiPolygon', coordinates: polygons };
  const shared = topology({ geometry });
  shared.arcs = shared.arcs.map((arc) => simplify(arc.map(toXY), tolerance, true).map(({ x, y }) => [x, y]));
  const simplified = feature(shared, shared.objects.geometry as TopoMultiPolygon);
  return simplified.geometry.coordinates as Polygon[];
}
