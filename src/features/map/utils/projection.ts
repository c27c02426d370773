import { geoMercator } from 'd3-geo';
import type { XY } from '../types/geometry.types';
import { clamp } from './geometry';

/** Mercator diverges at the poles, so higher latitudes are clamped to this one. */
const MAX_LATITUDE = 85;

export const worldProjection = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5]);

export function projectPosition(lat: number, lon: number): XY {
  const [x, y] = worldProjection([lon, clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)]) as [number, number];
  return { x, y };
}
