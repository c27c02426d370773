import { getBoundsOfDistance } from 'geolib';
import type { BoundingBox, LonLat } from '../types';

export function getBoundingBox(positions: LonLat[]): BoundingBox {
  return positions.reduce<BoundingBox>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function hasOverlap(a: BoundingBox, b: BoundingBox): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

/** Expands a box by at least `distanceM` on each side. The result's longitudes may exceed ±180. */
export function padBox([west, south, east, north]: BoundingBox, distanceM: number): BoundingBox {
  const maxAbsoluteLat = Math.max(Math.abs(south), Math.abs(north));
  const [southWest, northEast] = getBoundsOfDistance([0, maxAbsoluteLat], distanceM);
  const latPadding = maxAbsoluteLat - southWest!.latitude;
  const lonPadding = northEast!.longitude;
  return [west - lonPadding, south - latPadding, east + lonPadding, north + latPadding];
}

export function toRing([west, south, east, north]: BoundingBox): LonLat[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}
