import { GRID_SIZE } from '@/features/geo/utils/grid';
import { Cell, CELL_EXTENT } from '../geometry/cell';
import { getPlanarDistance, scalePath } from '../geometry/paths';
import type { ZoneTiles } from '../sources/zone-tiles';
import type { LonLat, Point } from '../types';

const MIN_CHORD_M = 10_000;
const MIN_ARC_POINTS = 4;
const RADIUS_TOLERANCE_M = 3500;
const CIRCULARITY_TOLERANCE_M = 80;

/**
 * Finds the center of every arc of `radiusM` in the zone outlines. The coastline omits many small islands
 * whose territorial seas are present in those outlines as arcs.
 */
export function findArcCenters(tiles: ZoneTiles, radiusM: number): LonLat[] {
  const centers: LonLat[] = [];
  for (let index = 0; index < GRID_SIZE * GRID_SIZE; index++) {
    const cell = new Cell(index % GRID_SIZE, Math.floor(index / GRID_SIZE));
    for (const ring of tiles.readOutlines(cell).flatMap(({ rings }) => rings)) {
      const scale = cell.getMetresPerUnit();
      const interiorPoints = ring.filter(({ x, y }) => x % CELL_EXTENT !== 0 && y % CELL_EXTENT !== 0);
      for (const subpath of generateSubpaths(scalePath(interiorPoints, scale))) {
        const center = fitArcCenter(subpath, radiusM);
        if (center) centers.push(cell.toLonLat({ x: center.x / scale.x, y: center.y / scale.y }));
      }
    }
  }
  return centers.map(([lon, lat]) => [((lon + 540) % 360) - 180, lat]);
}

/** Yields half-overlapping subpaths of `path`, each just long enough to measure its curvature. */
function* generateSubpaths(path: Point[]): Generator<Point[]> {
  let start = 0;
  for (let end = 0; end < path.length; end++) {
    if (end - start + 1 < MIN_ARC_POINTS) continue;
    if (getPlanarDistance(path[start]!, path[end]!) < MIN_CHORD_M) continue;
    yield path.slice(start, end + 1);
    start = Math.floor((start + end) / 2);
  }
}

/** Returns the center of `path` if it is a circular arc of about `radiusM`, otherwise null. */
function fitArcCenter(path: Point[], radiusM: number): Point | null {
  const midpoint = path[Math.floor(path.length / 2)]!;
  const center = getCircumcenter(midpoint, path[0]!, path.at(-1)!);
  const fittedRadiusM = getPlanarDistance(center, midpoint);
  const isArc =
    Math.abs(fittedRadiusM - radiusM) <= RADIUS_TOLERANCE_M &&
    path.every(
      (point) => Math.abs(getPlanarDistance(center, point) - fittedRadiusM) <= CIRCULARITY_TOLERANCE_M,
    );
  if (!isArc) return null;
  // A short arc determines the direction of its center more precisely than the distance.
  const scale = radiusM / fittedRadiusM;
  return { x: midpoint.x + (center.x - midpoint.x) * scale, y: midpoint.y + (center.y - midpoint.y) * scale };
}

function getCircumcenter(origin: Point, a: Point, b: Point): Point {
  const [ax, ay, bx, by] = [a.x - origin.x, a.y - origin.y, b.x - origin.x, b.y - origin.y];
  const [aSquared, bSquared] = [ax * ax + ay * ay, bx * bx + by * by];
  const divisor = 2 * (ax * by - ay * bx);
  return {
    x: origin.x + (by * aSquared - ay * bSquared) / divisor,
    y: origin.y + (ax * bSquared - bx * aSquared) / divisor,
  };
}
