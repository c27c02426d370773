import { find as findZones } from 'geo-tz/all';
import { getDistance } from 'geolib';
import { ISLANDS } from '../corrections';
import { getBoundingBox } from '../geometry/boxes';
import { type Cell, FULL_CELL } from '../geometry/cell';
import type { Clipper } from '../geometry/clipper';
import { createGeodesicBuffer } from '../geometry/geodesic-buffer';
import { PathIndex } from '../geometry/path-index';
import { getEdges } from '../geometry/paths';
import { readCoarseLandRings, readSeaRings } from '../sources/coastlines';
import { ZoneTiles } from '../sources/zone-tiles';
import type { LonLat, Shape } from '../types';
import { findArcCenters } from './arc-centers';

const NAUTICAL_MILE_M = 1852;
const TERRITORIAL_SEA_M = 12 * NAUTICAL_MILE_M;
/**
 * An arc center may be an islet or only a low-tide reef. This radius covers the islet if there is one,
 * without granting unconfirmed land a full territorial sea.
 */
const INFERRED_ISLET_RADIUS_M = 4 * NAUTICAL_MILE_M;
/** A Natural Earth island within this distance of the coastline is treated as a displaced duplicate. */
const COARSE_LAND_TOLERANCE_M = 5000;

/** Computes international waters: the sea that is more than 12 nautical miles from any land. */
export class HighSeas {
  private readonly seas: PathIndex;
  private readonly coastlines: PathIndex;
  private readonly inferredIslets: PathIndex;

  /** @param landPositions Cities and airports. One that is inside the sea polygon is treated as an islet. */
  constructor(
    private readonly clipper: Clipper,
    landPositions: LonLat[],
  ) {
    const seaRings = readSeaRings();
    this.seas = new PathIndex(seaRings);
    const islets = landPositions
      .filter((position) => this.seas.containsPosition(position))
      .filter(isInCivilZone);
    const coarseIslands = readCoarseLandRings().filter(
      (ring) => ring.every((position) => this.isOffshore(position)) && ring.some(isInCivilZone),
    );
    this.coastlines = new PathIndex([
      ...seaRings.flatMap(removeMapBounds),
      ...coarseIslands,
      ...islets.map((position) => [position]),
      ...ISLANDS.map(({ position }) => [position]),
    ]);
    const centers = findArcCenters(new ZoneTiles(), TERRITORIAL_SEA_M);
    this.inferredIslets = new PathIndex(centers.filter(isInCivilZone).map((center) => [center]));
  }

  /** Returns the international waters in `cell`. */
  getShape(cell: Cell): Shape {
    const coastalShape = [
      ...this.bufferLand(cell, this.coastlines, TERRITORIAL_SEA_M),
      ...this.bufferLand(cell, this.inferredIslets, INFERRED_ISLET_RADIUS_M),
    ];
    if (coastalShape.length === 0) return this.seas.containsPosition(cell.center) ? FULL_CELL : [];
    // No coastline crosses the remainder, so one vertex classifies each component as land or sea.
    return this.clipper
      .getComponents(this.clipper.subtractShape(FULL_CELL, coastalShape))
      .filter(([outerRing]) => this.seas.containsPosition(cell.toLonLat(outerRing![0]!)))
      .flat();
  }

  private bufferLand(cell: Cell, land: PathIndex, distanceM: number): Shape {
    const paths = land.findNearbyPaths(cell.box, distanceM);
    return paths.length > 0 ? createGeodesicBuffer(this.clipper, cell, paths, distanceM) : [];
  }

  private isOffshore(position: LonLat): boolean {
    const vertices = this.seas.findNearbyPaths(getBoundingBox([position]), COARSE_LAND_TOLERANCE_M).flat();
    return (
      vertices.every((vertex) => getDistance(vertex, position) > COARSE_LAND_TOLERANCE_M) &&
      this.seas.containsPosition(position)
    );
  }
}

/** Land that has only a nautical time zone is an error in its source, such as a place at (0, 0). */
function isInCivilZone([lon, lat]: LonLat): boolean {
  return findZones(lat, lon).some((zone) => !zone.startsWith('Etc/GMT'));
}

/** Removes the edges of `ring` along the antimeridian and latitude 90, which are not coastline. */
function removeMapBounds(ring: LonLat[]): LonLat[][] {
  const isOnMapBounds = ([lon, lat]: LonLat): boolean => Math.abs(lon) === 180 || lat === 90;
  const paths = [ring.slice(0, 1)];
  for (const [from, to] of getEdges(ring)) {
    if (isOnMapBounds(from) && isOnMapBounds(to)) paths.push([]);
    paths.at(-1)!.push(to);
  }
  return paths.filter((path) => path.length > 1);
}
