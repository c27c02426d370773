import { computeDestinationPoint, getDistance, getGreatCircleBearing } from 'geolib';
import simplify from 'simplify-js';
import type { LonLat, Point, Shape } from '../types';
import type { Cell } from './cell';
import type { Clipper } from './clipper';
import { densifyRing } from './paths';

const INITIAL_BUFFER_M = 400;
const BUFFER_GROWTH_FACTOR = 4;
const SIMPLIFY_TOLERANCE_M = 15;
/** Reprojection bends an edge of this length negligibly. */
const MAX_EDGE_M = 5000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Returns the area within `distanceM` of `paths`, in the local coordinates of `cell`. It is computed in an
 * azimuthal equidistant projection centered on the cell, which is valid at any latitude and longitude.
 */
export function createGeodesicBuffer(
  clipper: Clipper,
  cell: Cell,
  paths: LonLat[][],
  distanceM: number,
): Shape {
  const projectedPaths = paths.map((path) => path.map((position) => projectPosition(cell.center, position)));

  // One large offset of a detailed coastline has so many self-intersections that several steps are faster.
  let bufferedM = Math.min(INITIAL_BUFFER_M, distanceM);
  let shape = clipper.bufferPaths(projectedPaths.map(simplifyPath), bufferedM);
  while (bufferedM < distanceM) {
    const nextM = Math.min(bufferedM * BUFFER_GROWTH_FACTOR, distanceM);
    shape = clipper.bufferShape(shape.map(simplifyPath), nextM - bufferedM);
    bufferedM = nextM;
  }
  return cell.toShape(
    shape.map((ring) =>
      densifyRing(ring, MAX_EDGE_M).map((point) => cell.unwrapLongitude(unprojectPoint(cell.center, point))),
    ),
  );
}

function simplifyPath(path: Point[]): Point[] {
  return simplify(path, SIMPLIFY_TOLERANCE_M, true);
}

function projectPosition(center: LonLat, position: LonLat): Point {
  const distance = getDistance(center, position);
  const bearing = getGreatCircleBearing(center, position) * RADIANS_PER_DEGREE;
  return { x: Math.round(distance * Math.sin(bearing)), y: Math.round(distance * Math.cos(bearing)) };
}

function unprojectPoint(center: LonLat, { x, y }: Point): LonLat {
  const bearing = Math.atan2(x, y) / RADIANS_PER_DEGREE;
  const { longitude, latitude } = computeDestinationPoint(center, Math.hypot(x, y), bearing);
  return [longitude, latitude];
}
