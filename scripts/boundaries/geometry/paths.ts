import type { Point } from '../types';

/** Splits `path` into subpaths of at most `maxEdges` edges. Consecutive subpaths share a vertex. */
export function splitPath<Vertex>(path: Vertex[], maxEdges: number): Vertex[][] {
  const subpathCount = Math.max(1, Math.ceil((path.length - 1) / maxEdges));
  return Array.from({ length: subpathCount }, (_, index) =>
    path.slice(index * maxEdges, (index + 1) * maxEdges + 1),
  );
}

export function getEdges<Vertex>(path: Vertex[]): [Vertex, Vertex][] {
  return path.slice(1).map((to, index) => [path[index]!, to]);
}

/** Returns the edges of `ring`, including the closing edge. */
export function getRingEdges(ring: Point[]): [Point, Point][] {
  return getEdges([...ring, ring[0]!]);
}

export function scalePath(path: Point[], scale: Point): Point[] {
  return path.map(({ x, y }) => ({ x: x * scale.x, y: y * scale.y }));
}

/** Inserts vertices into `ring` so that no edge is longer than `maxLength`. */
export function densifyRing(ring: Point[], maxLength: number): Point[] {
  return getRingEdges(ring).flatMap(([from, to]) => {
    const stepCount = Math.ceil(getPlanarDistance(from, to) / maxLength);
    return Array.from({ length: stepCount }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / stepCount,
      y: from.y + ((to.y - from.y) * step) / stepCount,
    }));
  });
}

export function getPlanarDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
