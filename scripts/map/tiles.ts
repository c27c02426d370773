import { clipPolygon } from 'lineclip';
import type { Pair, Polygon, Ring } from 'polygon-clipping';
import type { Tile } from '@/features/map/types/atlas.types';
import type { Box } from '@/features/map/types/geometry.types';
import { getTileZoom, MAX_SCALE, MAX_ZOOM, TILE_POINTS, TILE_UNITS } from '@/features/map/utils/atlas-format';
import { containsPosition, createBox, intersectsBox } from '@/features/map/utils/geometry';
import type { CountryCode } from '@/utils/countries';
import type { NamedPosition } from './cities';
import type { Land } from './lands';
import { findInteriorPosition, getPolygonBounds, getRingArea, simplifyPolygons } from './shapes';

interface Layers {
  lands: Land[];
  lakes: Polygon[];
  cities: NamedPosition[];
  seas: NamedPosition[];
}

/** `Layers` reduced to the detail of one zoom level. */
interface ZoomLayers extends Layers {
  lands: (Land & { bounds: Box })[];
}

const UNITS_PER_POINT = TILE_UNITS / TILE_POINTS;
/** Neighbouring tiles overlap by this many units on each side, which hides anti-aliasing seams. */
const TILE_OVERLAP = 4;
/** Each tile is divided into this many cells per side, with one label position per country and cell. */
const LABEL_GRID_SIZE = 3;
const MIN_LABEL_CLEARANCE = 10 * UNITS_PER_POINT;

/** In tile units. The last zoom level keeps more detail because it is magnified up to `MAX_SCALE`. */
function getDetail(zoom: number): { tolerance: number; minRingArea: number } {
  return zoom === MAX_ZOOM ? { tolerance: 1.2, minRingArea: 1 } : { tolerance: 2.5, minRingArea: 24 };
}

function clipRings(polygon: Polygon, { left, top, right, bottom }: Box): Polygon {
  return polygon
    .map((ring) => clipPolygon(ring, [left, top, right, bottom]))
    .filter((ring) => ring.length >= 3);
}

function isClipEdge([fromX, fromY]: Pair, [toX, toY]: Pair, clipBox: Box): boolean {
  return (
    (fromX === toX && (toX === clipBox.left || toX === clipBox.right)) ||
    (fromY === toY && (toY === clipBox.top || toY === clipBox.bottom))
  );
}

/** Encodes a ring of integer coordinates as the SVG path described by `Tile.lands`. */
function encodeRing(ring: Ring, clipBox: Box): string {
  let previous = ring.at(-1) as Pair;
  let path = `M${previous.join(' ')}`;
  let isRelative = false;
  for (const vertex of ring) {
    const deltaX = vertex[0] - previous[0];
    const deltaY = vertex[1] - previous[1];
    if (deltaX === 0 && deltaY === 0) continue;
    if (isClipEdge(previous, vertex, clipBox)) {
      path += `L${vertex.join(' ')}`;
      isRelative = false;
    } else {
      path += `${isRelative ? ' ' : 'l'}${deltaX} ${deltaY}`;
      isRelative = true;
    }
    previous = vertex;
  }
  return path.replaceAll(' -', '-');
}

function findCountryLabels(country: CountryCode, polygon: Polygon): Tile['countries'] {
  const cellSize = TILE_UNITS / LABEL_GRID_SIZE;
  const labels: Tile['countries'] = [];
  for (let row = 0; row < LABEL_GRID_SIZE; row += 1) {
    for (let column = 0; column < LABEL_GRID_SIZE; column += 1) {
      const center = { x: (column + 0.5) * cellSize, y: (row + 0.5) * cellSize };
      // The search area exceeds the cell, so that a cell edge does not split a small country.
      const clipped = clipRings(polygon, createBox(center, 1.6 * cellSize));
      if (clipped.length === 0) continue;
      const { x, y, clearance } = findInteriorPosition(clipped);
      if (clearance >= MIN_LABEL_CLEARANCE)
        labels.push([country, Math.round(x), Math.round(y), Math.round(clearance)]);
    }
  }
  return labels;
}

function buildTile(layers: ZoomLayers, zoom: number, column: number, row: number): Tile {
  const tilesPerSide = 2 ** zoom;
  const center = { x: (column + 0.5) / tilesPerSide, y: (row + 0.5) / tilesPerSide };
  const toTileUnits = ([x, y]: Pair): Pair => {
    // Land that is cut at the antimeridian is extended across it, like land that is cut at any tile edge.
    const overlap = x < 1e-7 ? -TILE_OVERLAP : x > 1 - 1e-7 ? TILE_OVERLAP : 0;
    return [(x * tilesPerSide - column) * TILE_UNITS + overlap, (y * tilesPerSide - row) * TILE_UNITS];
  };
  const toTilePolygon = (polygon: Polygon): Polygon => polygon.map((ring) => ring.map(toTileUnits));

  const clipBox = createBox({ x: TILE_UNITS / 2, y: TILE_UNITS / 2 }, TILE_UNITS + 2 * TILE_OVERLAP);
  const encodePolygon = (polygon: Polygon): string =>
    clipRings(polygon, clipBox)
      .map((ring) => ring.map(([x, y]): Pair => [Math.round(x), Math.round(y)]))
      .filter((ring) => getRingArea(ring) >= getDetail(zoom).minRingArea)
      .map((ring) => encodeRing(ring, clipBox))
      .join('');

  const tileBox = createBox(center, 1 / tilesPerSide);
  const encodeNames = (names: readonly NamedPosition[]): Tile['cities'] =>
    names
      .filter((position) => containsPosition(tileBox, position))
      .map(({ name, x, y, minScale }) => {
        const [tileX, tileY] = toTileUnits([x, y]);
        return [name, Math.round(tileX), Math.round(tileY), minScale];
      });

  const searchBox = createBox(center, 1.01 / tilesPerSide);
  const pathsByCountry = new Map<CountryCode, string>();
  const countries: Tile['countries'] = [];
  for (const land of layers.lands.filter(({ bounds }) => intersectsBox(bounds, searchBox))) {
    const polygon = toTilePolygon(land.polygon);
    const path = encodePolygon(polygon);
    if (path === '') continue;
    pathsByCountry.set(land.country, (pathsByCountry.get(land.country) ?? '') + path);
    if (land.country !== '') countries.push(...findCountryLabels(land.country, polygon));
  }
  return {
    lands: [...pathsByCountry],
    lakePath: layers.lakes.map((lake) => encodePolygon(toTilePolygon(lake))).join(''),
    cities: encodeNames(layers.cities),
    seas: encodeNames(layers.seas),
    countries,
  };
}

function reduceLayers({ lands, lakes, cities, seas }: Layers, zoom: number): ZoomLayers {
  const tolerance = getDetail(zoom).tolerance / TILE_UNITS / 2 ** zoom;
  const polygons = simplifyPolygons(
    lands.map((land) => land.polygon),
    tolerance,
  );
  const selectNames = (names: readonly NamedPosition[]): NamedPosition[] =>
    names
      .filter(({ minScale }) => minScale <= MAX_SCALE && getTileZoom(minScale) <= zoom)
      .sort((a, b) => a.minScale - b.minScale);
  return {
    lands: lands.map(({ country }, index) => {
      const polygon = polygons[index] as Polygon;
      return { country, polygon, bounds: getPolygonBounds(polygon) };
    }),
    lakes: simplifyPolygons(lakes, tolerance),
    cities: selectNames(cities),
    seas: selectNames(seas),
  };
}

/** Returns the tiles of level `zoom` in row-major order. */
export function buildTiles(layers: Layers, zoom: number): Tile[] {
  const zoomLayers = reduceLayers(layers, zoom);
  const tilesPerSide = 2 ** zoom;
  return Array.from({ length: tilesPerSide ** 2 }, (_, index) =>
    buildTile(zoomLayers, zoom, index % tilesPerSide, Math.floor(index / tilesPerSide)),
  );
}
