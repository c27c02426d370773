import {
  ANTARCTIC_LAT,
  ANTARCTICA,
  ISLANDS,
  PREFERRED_ZONES,
  type Split,
  SPLITS,
  ZONE_COUNTRIES,
} from '../corrections';
import { getBoundingBox, hasOverlap, padBox } from '../geometry/boxes';
import { type Cell, FULL_CELL } from '../geometry/cell';
import type { Clipper } from '../geometry/clipper';
import { createGeodesicBuffer } from '../geometry/geodesic-buffer';
import { getZoneCountry } from '../sources/countries';
import { ZoneTiles } from '../sources/zone-tiles';
import type { Claim } from '../types';

/** Covers a small island's territorial sea, and is half the distance from Navassa to Haiti. */
const DEFAULT_ISLAND_RADIUS_M = 28_000;
/** The maximum distance between a border in the country outlines and the same border in the zones. */
const OUTLINE_TOLERANCE_M = 2000;

/** Derives claims from the time zone polygons and the corrections. */
export class ClaimResolver {
  private readonly tiles = new ZoneTiles();
  private readonly splits = SPLITS.map((split) => ({ ...split, box: getBoundingBox(split.outline.flat()) }));
  private readonly islands = ISLANDS.map((island) => ({
    ...island,
    box: padBox(getBoundingBox([island.position]), island.claimRadiusM ?? DEFAULT_ISLAND_RADIUS_M),
  }));

  constructor(private readonly clipper: Clipper) {}

  /** Returns disjoint claims on `cell`. An overlap is assigned to the claim with the higher priority. */
  getClaims(cell: Cell): Claim[] {
    let zoneClaims = this.getZoneClaims(cell);
    for (const split of this.splits.filter(({ box }) => hasOverlap(box, cell.box))) {
      zoneClaims = zoneClaims.flatMap((claim) => this.splitClaim(cell, claim, split));
    }
    const [, , , north] = cell.box;
    const antarcticClaims = north <= ANTARCTIC_LAT ? [{ ...ANTARCTICA, shape: FULL_CELL }] : [];
    const claimsByPriority = [...this.getIslandClaims(cell), ...zoneClaims, ...antarcticClaims];
    return claimsByPriority
      .map((claim, index) => {
        const assignedShape = claimsByPriority.slice(0, index).flatMap(({ shape }) => shape);
        return { ...claim, shape: this.clipper.subtractShape(claim.shape, assignedShape) };
      })
      .filter(({ shape }) => shape.length > 0);
  }

  /** Returns the claims on all cells within `distanceM` of `cell`, in the local coordinates of `cell`. */
  getNearbyClaims(cell: Cell, distanceM: number): Claim[] {
    return cell.getNearbyCells(distanceM).flatMap((nearbyCell) =>
      this.getClaims(nearbyCell).map((claim) => ({
        ...claim,
        shape: cell.toShape(
          claim.shape.map((ring) => ring.map((point) => cell.unwrapLongitude(nearbyCell.toLonLat(point)))),
        ),
      })),
    );
  }

  private getZoneClaims(cell: Cell): Claim[] {
    return this.tiles
      .readOutlines(cell)
      .sort((a, b) => getZoneRank(a.zone) - getZoneRank(b.zone) || (a.zone < b.zone ? -1 : 1))
      .map(({ zone, rings }) => ({
        country: ZONE_COUNTRIES[zone] ?? getZoneCountry(zone),
        zone,
        shape: this.clipper.createShape(rings),
      }));
  }

  private getIslandClaims(cell: Cell): Claim[] {
    return this.islands
      .filter(({ box }) => hasOverlap(box, cell.box))
      .map(({ country, zone, position, claimRadiusM = DEFAULT_ISLAND_RADIUS_M }) => {
        const circle = createGeodesicBuffer(this.clipper, cell, [[position]], claimRadiusM);
        return { country, zone, shape: this.clipper.intersectShapes(FULL_CELL, circle) };
      });
  }

  private splitClaim(cell: Cell, claim: Claim, split: Split): Claim[] {
    if (split.zone && split.zone !== claim.zone) return [claim];
    const { clipper } = this;
    let outline = clipper.createShape(cell.toShape(split.outline));
    if (split.remainderOutline) {
      const buffered = clipper.bufferShape(outline, OUTLINE_TOLERANCE_M / cell.getMetresPerUnit().y);
      const remainder = clipper.createShape(cell.toShape(split.remainderOutline));
      outline = clipper.subtractShape(buffered, clipper.subtractShape(remainder, outline));
    }
    return [
      { ...claim, country: split.country, shape: clipper.intersectShapes(claim.shape, outline) },
      { ...claim, shape: clipper.subtractShape(claim.shape, outline) },
    ];
  }
}

function getZoneRank(zone: string): number {
  return PREFERRED_ZONES.includes(zone) ? PREFERRED_ZONES.indexOf(zone) : PREFERRED_ZONES.length;
}
