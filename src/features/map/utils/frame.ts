import type { CountryCode } from '@/utils/countries';
import type { Box, Size, XY } from '../types/geometry.types';
import type { Camera, Frame, Scene, TileDrawing } from '../types/map.types';
import { toViewportPosition } from './camera';
import { getCenter, getDistance, getViewportBox, wrapX } from './geometry';
import { getCountryCandidates, getDateCandidates, getNameCandidates } from './label-candidates';
import { layOutLabels } from './label-layout';
import { groupStops, selectMarkers } from './stops';
import { getVisibleTiles, type VisibleTile } from './visible-tiles';

const LABEL_INSET = 5;
/** A mainland smaller than this, in points, is marked with a locator. */
const MIN_VISIBLE_SIZE = 18;
/** A city within this many points of a marker is labelled before other cities. */
const VISITED_CITY_RADIUS = 9;

function toTileDrawing(
  { key, tile, origin, pointsPerUnit }: VisibleTile,
  selectedCountry: CountryCode,
): TileDrawing {
  let landPath = '';
  let selectedPath = '';
  for (const [country, path] of tile.lands) {
    if (country === selectedCountry) selectedPath += path;
    else landPath += path;
  }
  return { key, origin, pointsPerUnit, landPath, selectedPath, lakePath: tile.lakePath };
}

function getLocator({ atlas, country, waypoints }: Scene, camera: Camera, viewport: Size): XY | null {
  const { anchor, size } = atlas.getMainland(country);
  if (waypoints.length > 0 || size * camera.scale >= MIN_VISIBLE_SIZE) return null;
  return toViewportPosition(anchor, camera, viewport);
}

/** Computes what is drawn for `camera`. No label is positioned inside `reservedBoxes`. */
export function buildFrame(
  scene: Scene,
  camera: Camera,
  viewport: Size,
  reservedBoxes: readonly Box[] = [],
): Frame {
  // The world repeats horizontally, so the camera is moved to the copy that contains the route.
  const wrappedCamera = { ...camera, x: wrapX(camera.x, getCenter(scene.bounds).x) };
  const tiles = getVisibleTiles(scene.atlas, wrappedCamera, viewport);
  const stops = groupStops(scene.waypoints, wrappedCamera, viewport);
  const markers = selectMarkers(stops, viewport);
  const locator = getLocator(scene, wrappedCamera, viewport);

  const bounds = getViewportBox(viewport, -LABEL_INSET);
  const allMarkers = locator ? [locator] : [...markers, ...stops.slice(-1)];
  const cities = getNameCandidates('city', tiles, camera.scale, bounds);
  const visitedCities = cities.filter(({ anchor }) =>
    allMarkers.some((marker) => getDistance(anchor, marker) <= VISITED_CITY_RADIUS),
  );
  const candidates = [
    ...getDateCandidates(stops, scene.today, bounds),
    ...visitedCities,
    ...getCountryCandidates(tiles, scene.country, bounds),
    ...cities,
    ...getNameCandidates('sea', tiles, camera.scale, bounds),
  ];
  const labels = layOutLabels(candidates, { bounds, reservedBoxes, markers: allMarkers, route: stops });
  return { tiles: tiles.map((tile) => toTileDrawing(tile, scene.country)), stops, markers, locator, labels };
}
