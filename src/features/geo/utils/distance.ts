import { getDistance } from 'geolib';

export interface Position {
  lat: number;
  lon: number;
}

/** The great-circle distance, to the nearest metre. */
export function distanceM(a: Position, b: Position): number {
  return getDistance([a.lon, a.lat], [b.lon, b.lat]);
}

export const METRES_PER_LAT = distanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

/** The length of a degree of longitude at a latitude. */
export function metresPerLon(lat: number): number {
  return METRES_PER_LAT * Math.cos((lat * Math.PI) / 180);
}
