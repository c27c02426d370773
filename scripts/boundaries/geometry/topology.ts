import type { Line, Point, Shape } from '../types';
import { getEdges, getRingEdges } from './paths';

export interface Edge {
  from: Point;
  to: Point;
  sideMask: number;
}

/** The maximum distance from an edge to an intersection with it that Clipper rounded to integers. */
const ROUNDING_TOLERANCE = 2;

/** Returns the distinct edges of a partition. Bit n of `sideMask` is set on the outline of `shapes[n]`. */
export function getDistinctEdges(shapes: Shape[]): Edge[] {
  const edges = mergeCoincidentEdges(
    shapes.flatMap((shape, index) =>
      shape.flatMap(getRingEdges).map(([from, to]) => ({ from, to, sideMask: 1 << index })),
    ),
  );
  // At a T-junction, the edges of adjacent shapes coincide only after they are split at the junction.
  const vertices = edges.filter(hasOneSide).flatMap(({ from, to }) => [from, to]);
  return mergeCoincidentEdges(edges.flatMap((edge) => (hasOneSide(edge) ? splitEdge(edge, vertices) : edge)));
}

/** Joins `edges` into the longest lines that pass through no junction. */
export function joinEdges(edges: Edge[]): Line[] {
  const edgesByVertex = new Map<string, Edge[]>();
  for (const edge of edges) {
    for (const key of [toKey(edge.from), toKey(edge.to)]) {
      edgesByVertex.set(key, [...(edgesByVertex.get(key) ?? []), edge]);
    }
  }
  const unvisitedEdges = new Set(edges);

  function followEdges(start: Point, sideMask: number): Point[] {
    const points = [start];
    for (;;) {
      const key = toKey(points.at(-1)!);
      const incidentEdges = edgesByVertex.get(key)!;
      const next = incidentEdges.find((edge) => unvisitedEdges.has(edge) && edge.sideMask === sideMask);
      if (!next || incidentEdges.length > 2) return points;
      unvisitedEdges.delete(next);
      points.push(toKey(next.from) === key ? next.to : next.from);
    }
  }

  const lines: Line[] = [];
  for (const edge of unvisitedEdges) {
    unvisitedEdges.delete(edge);
    const { from, to, sideMask } = edge;
    lines.push({
      sideMask,
      points: [...followEdges(from, sideMask).reverse(), ...followEdges(to, sideMask)],
    });
  }
  return lines;
}

function toKey({ x, y }: Point): string {
  return `${x},${y}`;
}

function hasOneSide({ sideMask }: Edge): boolean {
  return (sideMask & (sideMask - 1)) === 0;
}

function mergeCoincidentEdges(edges: Edge[]): Edge[] {
  const mergedEdges = new Map<string, Edge>();
  for (const edge of edges) {
    const endpointKeys = [toKey(edge.from), toKey(edge.to)].sort();
    if (endpointKeys[0] === endpointKeys[1]) continue;
    const key = endpointKeys.join(' ');
    mergedEdges.set(key, { ...edge, sideMask: edge.sideMask ^ (mergedEdges.get(key)?.sideMask ?? 0) });
  }
  return [...mergedEdges.values()].filter(({ sideMask }) => sideMask !== 0);
}

/** Splits an edge at each of `vertices` that lies on it. */
function splitEdge({ from, to, sideMask }: Edge, vertices: Point[]): Edge[] {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const length = Math.hypot(dx, dy);
  const getProjection = ({ x, y }: Point): number => ((x - from.x) * dx + (y - from.y) * dy) / length;
  const getDeviation = ({ x, y }: Point): number => Math.abs((x - from.x) * dy - (y - from.y) * dx) / length;
  const splitPoints = vertices
    .filter((vertex) => getDeviation(vertex) <= ROUNDING_TOLERANCE)
    .filter((vertex) => getProjection(vertex) > 0 && getProjection(vertex) < length)
    .sort((a, b) => getProjection(a) - getProjection(b));
  return getEdges([from, ...splitPoints, to]).map(([start, end]) => ({ from: start, to: end, sideMask }));
}
