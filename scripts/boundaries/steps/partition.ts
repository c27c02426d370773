import type { Region } from '@/features/geo/types/region.types';
import { type Cell, FULL_CELL, OVERSAMPLING } from '../geometry/cell';
import type { Clipper } from '../geometry/clipper';
import type { Area, Claim, Shape } from '../types';
import type { ClaimResolver } from './claims';
import { extendClaims } from './nearest-claim';

/** The maximum width, in local units, of a gap that rounding leaves between adjacent claims. */
const MAX_GAP_WIDTH = OVERSAMPLING;
const SEARCH_RADIUS_M = 60_000;

/**
 * Divides `cell` into areas with no gaps or overlaps, with `highSeas` last. Unclaimed parts are assigned to
 * the nearest claim, because the zones' seaward boundary is not the 12-nautical-mile line.
 */
export function partitionCell(
  clipper: Clipper,
  resolver: ClaimResolver,
  cell: Cell,
  highSeas: Shape,
): Area[] {
  const areas = new Map<string, Area>();
  let unassigned = clipper.subtractShape(FULL_CELL, highSeas);

  function assignShape({ country, zone }: Region, shape: Shape): void {
    const addedShape = clipper.intersectShapes(unassigned, shape);
    // Rounding can reduce a sliver's intersection to nothing, and that sliver must still be removed.
    unassigned = clipper.subtractShape(unassigned, shape);
    if (addedShape.length === 0) return;
    const key = country + zone;
    const existingShape = areas.get(key)?.shape ?? [];
    areas.set(key, { region: { country, zone }, shape: clipper.uniteShapes(existingShape, addedShape) });
  }

  function assignClaims(claims: Claim[]): void {
    for (const claim of claims) assignShape(claim, claim.shape);
    for (const claim of claims) {
      if (unassigned.length > 0) assignShape(claim, clipper.bufferShape(claim.shape, MAX_GAP_WIDTH));
    }
  }

  if (unassigned.length > 0) assignClaims(resolver.getClaims(cell));
  if (unassigned.length > 0) {
    assignClaims(extendClaims(clipper, cell, resolver.getNearbyClaims(cell, SEARCH_RADIUS_M)));
  }
  if (unassigned.length > 0) {
    throw new Error(
      `No zone is within ${SEARCH_RADIUS_M} m of the land in column ${cell.column}, row ${cell.row}. Add it to ISLANDS.`,
    );
  }
  return [...areas.values(), ...(highSeas.length > 0 ? [{ region: null, shape: highSeas }] : [])];
}
