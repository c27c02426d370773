import { Delaunay } from 'd3-delaunay';
import { type Cell, CELL_EXTENT, FULL_CELL } from '../geometry/cell';
import type { Clipper } from '../geometry/clipper';
import { densifyRing, scalePath } from '../geometry/paths';
import type { Claim } from '../types';

const SAMPLE_SPACING_M = 300;

/** Extends `claims` to cover `cell`, by a Voronoi diagram of points sampled along their outlines. */
export function extendClaims(clipper: Clipper, cell: Cell, claims: Claim[]): Claim[] {
  const regionCount = new Set(claims.map(({ country, zone }) => country + zone)).size;
  if (regionCount <= 1) return claims.slice(0, 1).map((claim) => ({ ...claim, shape: FULL_CELL }));

  const scale = cell.getMetresPerUnit();
  const samples = claims.flatMap(({ shape }, claimIndex) =>
    shape
      .flatMap((ring) => densifyRing(scalePath(ring, scale), SAMPLE_SPACING_M))
      .map((point) => ({ ...point, claimIndex })),
  );
  const sites = samples.map(({ x, y }): Delaunay.Point => [Math.round(x), Math.round(y)]);
  const voronoi = Delaunay.from(sites).voronoi([0, 0, CELL_EXTENT * scale.x, CELL_EXTENT * scale.y]);

  const extendedClaims = claims.map((claim): Claim => ({ ...claim, shape: [] }));
  for (const polygon of voronoi.cellPolygons()) {
    const ring = polygon.map(([x, y]) => ({ x: Math.round(x / scale.x), y: Math.round(y / scale.y) }));
    extendedClaims[samples[polygon.index]!.claimIndex]!.shape.push(ring);
  }
  return extendedClaims
    .map((claim) => ({ ...claim, shape: clipper.createShape(claim.shape) }))
    .filter(({ shape }) => shape.length > 0);
}
