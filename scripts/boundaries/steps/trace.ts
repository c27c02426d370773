import simplify from 'simplify-js';
import type { Region } from '@/features/geo/types/region.types';
import { type Cell, CELL_EXTENT, OVERSAMPLING } from '../geometry/cell';
import { getEdges, scalePath } from '../geometry/paths';
import { type Edge, getDistinctEdges, joinEdges } from '../geometry/topology';
import type { Area, Point, TracedCell } from '../types';

const BORDER_TOLERANCE_M = 10;
/** Applies between two time zones of one country. */
const ZONE_TOLERANCE_M = 200;
const SEA_TOLERANCE_M = 200;

/** Converts `areas` into the lines between them. Each line is simplified once, so both its sides agree. */
export function traceCell(cell: Cell, areas: Area[]): TracedCell {
  const regions = areas.map(({ region }) => region);
  if (areas.length === 1) return { regions, defaultIndex: 0, lines: [] };

  // A lookup casts a ray from the west, starting in the default area. Of the cell's perimeter, it therefore
  // needs only the west edges of the other areas.
  const edges = getDistinctEdges(areas.map(({ shape }) => shape));
  const westEdges = edges.filter(isOnWestSide).sort((a, b) => getHeight(b) - getHeight(a));
  const defaultIndex = 31 - Math.clz32(westEdges[0]!.sideMask);
  const entryEdges = westEdges
    .map((edge) => ({ ...edge, sideMask: edge.sideMask ^ (1 << defaultIndex) }))
    .filter(({ sideMask }) => sideMask !== 0);
  const interiorEdges = edges.filter((edge) => !isOnPerimeter(edge));

  const scale = cell.getMetresPerUnit();
  // Entry edges are joined separately so that simplification cannot move them off the perimeter.
  const simplifiedEdges = [entryEdges, interiorEdges].flatMap(joinEdges).flatMap(({ sideMask, points }) => {
    const path = simplifyAndQuantizePath(points, scale, getToleranceM(sideMask, regions));
    return getEdges(path).map(([from, to]) => ({ from, to, sideMask }));
  });
  return { regions, defaultIndex, lines: joinEdges(simplifiedEdges) };
}

function isOnWestSide({ from, to }: Edge): boolean {
  return from.x === 0 && to.x === 0;
}

function isOnPerimeter({ from, to }: Edge): boolean {
  return (from.x === to.x && from.x % CELL_EXTENT === 0) || (from.y === to.y && from.y % CELL_EXTENT === 0);
}

function getHeight({ from, to }: Edge): number {
  return Math.abs(to.y - from.y);
}

function getToleranceM(sideMask: number, regions: (Region | null)[]): number {
  const adjacentRegions = regions.filter((_, index) => sideMask & (1 << index));
  if (adjacentRegions.includes(null)) return SEA_TOLERANCE_M;
  return adjacentRegions[0]?.country === adjacentRegions[1]?.country ? ZONE_TOLERANCE_M : BORDER_TOLERANCE_M;
}

/** Simplifies `path` in metres, then rounds it to the stored resolution and removes repeated points. */
function simplifyAndQuantizePath(path: Point[], metresPerUnit: Point, toleranceM: number): Point[] {
  return simplify(scalePath(path, metresPerUnit), toleranceM, true)
    .map(({ x, y }) => ({
      x: Math.round(x / metresPerUnit.x / OVERSAMPLING),
      y: Math.round(y / metresPerUnit.y / OVERSAMPLING),
    }))
    .filter(({ x, y }, index, points) => x !== points[index - 1]?.x || y !== points[index - 1]?.y);
}
