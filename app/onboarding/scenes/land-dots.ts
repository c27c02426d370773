import type { GeoProjection } from 'd3-geo';
import type { Geo } from '@/features/geo/types/geo.types';
import type { CountryCode } from '@/utils/countries';

export type LonLat = [lon: number, lat: number];

interface Dot {
  x: number;
  y: number;
  radius: number;
  country: CountryCode;
}

interface Grid {
  width: number;
  height: number;
  spacing: number;
  /** The radius of the dot at `x`, `y`. A value of 0 or less omits the dot. */
  getRadius: (x: number, y: number) => number;
}

/** Samples the boundary file on a hexagonal grid, and returns a dot for each sample inside a country. */
export function sampleLandDots(
  geo: Geo,
  projection: GeoProjection,
  { width, height, spacing, getRadius }: Grid,
): Dot[] {
  const dots: Dot[] = [];
  for (let row = 0, y = 0; y <= height; row += 1, y += (spacing * Math.sqrt(3)) / 2) {
    for (let x = ((row % 2) * spacing) / 2; x <= width; x += spacing) {
      const radius = getRadius(x, y);
      const lonLat = radius > 0 ? projection.invert?.([x, y]) : null;
      const country = lonLat && geo.countryAt(lonLat[1], lonLat[0]);
      if (country) dots.push({ x, y, radius, country });
    }
  }
  return dots;
}

/** Joins `dots` into one path, because a `Circle` per dot would create thousands of native views. */
export function toSvgPath(dots: readonly Dot[]): string {
  return dots
    .map(({ x, y, radius }) => {
      const r = Math.round(radius * 20) / 20;
      return `M${(x - r).toFixed(2)} ${y.toFixed(2)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
    })
    .join('');
}
