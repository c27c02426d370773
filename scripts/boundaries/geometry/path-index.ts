import Flatbush from 'flatbush';
import type { BoundingBox, LonLat } from '../types';
import { getBoundingBox, padBox } from './boxes';
import { getEdges, splitPath } from './paths';

const MAX_EDGES_PER_SUBPATH = 24;

/** A spatial index of long paths, which are split into short subpaths. */
export class PathIndex {
  private readonly subpaths: LonLat[][];
  private readonly index: Flatbush;

  constructor(paths: LonLat[][]) {
    this.subpaths = paths.flatMap((path) => splitPath(path, MAX_EDGES_PER_SUBPATH));
    this.index = new Flatbush(this.subpaths.length);
    for (const subpath of this.subpaths) this.index.add(...getBoundingBox(subpath));
    this.index.finish();
  }

  /** Returns a superset of the subpaths within `distanceM` of `box`, wrapping at the antimeridian. */
  findNearbyPaths(box: BoundingBox, distanceM: number): LonLat[][] {
    const [west, south, east, north] = padBox(box, distanceM);
    return [-360, 0, 360].flatMap((shift) => this.searchBox([west + shift, south, east + shift, north]));
  }

  /** Tests a position against the polygon whose rings are the indexed paths, by casting a ray north. */
  containsPosition([lon, lat]: LonLat): boolean {
    const crossings = this.searchBox([lon, lat, lon, 90])
      .flatMap(getEdges)
      .filter(
        ([[lonA, latA], [lonB, latB]]) =>
          lonA > lon !== lonB > lon && latA + ((latB - latA) * (lon - lonA)) / (lonB - lonA) > lat,
      );
    return crossings.length % 2 === 1;
  }

  private searchBox(box: BoundingBox): LonLat[][] {
    return this.index.search(...box).map((subpathIndex) => this.subpaths[subpathIndex]!);
  }
}
