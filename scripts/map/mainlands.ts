import type { Polygon } from 'polygon-clipping';
import type { Mainland } from '@/features/map/types/atlas.types';
import type { Box } from '@/features/map/types/geometry.types';
import { createBox, getCenter, mergeBoxes, wrapBox } from '@/features/map/utils/geometry';
import { searchCountries, type CountryCode } from '@/utils/countries';
import type { City } from './cities';
import type { Land } from './lands';
import { findInteriorPosition, getPolygonBounds, getRingArea } from './shapes';

interface LandMass {
  polygon: Polygon;
  bounds: Box;
  area: number;
}

/** About 640 km at the equator: joins both parts of Malaysia, and leaves Alaska out of the US. */
const MAX_ISLAND_GAP = 0.016;
/** Islands below this fraction of the main land mass's area do not extend the bounds. */
const MIN_ISLAND_AREA_RATIO = 0.01;
/** About 30 km². Framing scattered atolls would make every one of them too small to draw. */
const MIN_ISLAND_AREA = 2e-8;
/** About 20 km, which allows for a coastal city that is outside its generalized land mass. */
const MAX_CITY_GAP = 0.0005;

function getGap(a: Box, b: Box): number {
  return Math.hypot(
    Math.max(0, a.left - b.right, b.left - a.right),
    Math.max(0, a.top - b.bottom, b.top - a.bottom),
  );
}

/** Returns `main` and the large islands that are connected to it by gaps of at most `MAX_ISLAND_GAP`. */
function findIslandGroup(main: LandMass, landMasses: readonly LandMass[]): LandMass[] {
  const islands = landMasses
    .filter(({ area }) => area >= Math.max(MIN_ISLAND_AREA, MIN_ISLAND_AREA_RATIO * main.area))
    .map((island) => ({ ...island, bounds: wrapBox(island.bounds, getCenter(main.bounds).x) }));
  // A Set's iterator also visits the items added during the loop, so chains of islands are followed.
  const group = new Set([main]);
  for (const member of group) {
    for (const island of islands) {
      if (getGap(member.bounds, island.bounds) <= MAX_ISLAND_GAP) group.add(island);
    }
  }
  return [...group];
}

/** The main land mass is the largest one at `mainCity`, or the largest of all. */
function findMainland(country: CountryCode, polygons: Polygon[], mainCity: City | undefined): Mainland {
  const landMasses = polygons
    .map((polygon) => ({ polygon, bounds: getPolygonBounds(polygon), area: getRingArea(polygon[0] ?? []) }))
    .sort((a, b) => b.area - a.area);
  const main =
    landMasses.find(({ bounds }) => mainCity && getGap(bounds, createBox(mainCity, 0)) <= MAX_CITY_GAP) ??
    landMasses[0];
  if (main) {
    const { x, y } = findInteriorPosition(main.polygon);
    const group = findIslandGroup(main, landMasses);
    const largestArea = Math.max(...group.map(({ area }) => area));
    return {
      bounds: group.map(({ bounds }) => bounds).reduce(mergeBoxes),
      anchor: { x, y },
      size: Math.sqrt(largestArea),
    };
  }
  if (!mainCity) throw new Error(`Country ${country} has neither a polygon nor a city.`);
  return { bounds: createBox(mainCity, 0), anchor: { x: mainCity.x, y: mainCity.y }, size: 0 };
}

/** Returns the mainland of every country that the app lists. `cities` must be sorted by descending weight. */
export function findMainlands(
  lands: readonly Land[],
  cities: readonly City[],
): Record<CountryCode, Mainland> {
  return Object.fromEntries(
    searchCountries('').map((country) => {
      const polygons = lands.filter((land) => land.country === country).map((land) => land.polygon);
      return [
        country,
        findMainland(
          country,
          polygons,
          cities.find((city) => city.country === country),
        ),
      ];
    }),
  );
}
