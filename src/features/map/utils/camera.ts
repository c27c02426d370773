import type { Box, Size, XY } from '../types/geometry.types';
import type { Camera, Scene } from '../types/map.types';
import { MAX_SCALE } from './atlas-format';
import { clamp, getCenter, mergeBoxes, wrapBox } from './geometry';

/** The margin, in points, that is drawn around the viewport so that a pan reveals finished map. */
export const OVERSCAN = 140;
/** The magnification beyond which a drawn frame looks blurred. */
const MAX_MAGNIFICATION = 2.1;

/** The fraction of the viewport that framed content may fill, which leaves room for labels and controls. */
const FIT_RATIO = { width: 0.6, height: 0.78 };
/** The closest initial view of a route, about 2.5 km per point, so that a single point has context. */
const ROUTE_SCALE = 16_000;
/** The whole country is framed when that reduces the scale by at most this factor. */
const MAX_COUNTRY_ZOOM_OUT = 2.2;
/** The closest initial view of a country. */
const COUNTRY_SCALE = MAX_SCALE / 2;

/** Limits the scale, and keeps the viewport between the world's top and bottom edges. */
export function clampCamera({ x, y, scale }: Camera, viewport: Size): Camera {
  'worklet';
  const clampedScale = clamp(scale, Math.max(viewport.width, viewport.height), MAX_SCALE);
  const halfHeight = viewport.height / 2 / clampedScale;
  return { x, y: clamp(y, halfHeight, 1 - halfHeight), scale: clampedScale };
}

/** Moves the map by `offset` points. */
export function panCamera({ x, y, scale }: Camera, offset: XY, viewport: Size): Camera {
  'worklet';
  return clampCamera({ x: x - offset.x / scale, y: y - offset.y / scale, scale }, viewport);
}

/** Multiplies the scale by `factor`, keeping the map fixed at viewport position `focus`. */
export function zoomCamera(camera: Camera, factor: number, focus: XY, viewport: Size): Camera {
  'worklet';
  const { scale } = clampCamera({ ...camera, scale: camera.scale * factor }, viewport);
  const shiftPerPoint = 1 / camera.scale - 1 / scale;
  const x = camera.x + (focus.x - viewport.width / 2) * shiftPerPoint;
  const y = camera.y + (focus.y - viewport.height / 2) * shiftPerPoint;
  return clampCamera({ x, y, scale }, viewport);
}

/** Returns the translation, and the scale about the viewport's centre, that align a frame with `liveCamera`. */
export function getFrameTransform(frameCamera: Camera, liveCamera: Camera): XY & { scale: number } {
  'worklet';
  return {
    x: (frameCamera.x - liveCamera.x) * liveCamera.scale,
    y: (frameCamera.y - liveCamera.y) * liveCamera.scale,
    scale: liveCamera.scale / frameCamera.scale,
  };
}

/** Whether the transformed frame is blurred or no longer covers the viewport. */
export function isFrameStale(frameCamera: Camera, liveCamera: Camera, { width, height }: Size): boolean {
  'worklet';
  const { x, y, scale } = getFrameTransform(frameCamera, liveCamera);
  return (
    scale > MAX_MAGNIFICATION ||
    Math.abs(x) + width / 2 > (width / 2 + OVERSCAN) * scale ||
    Math.abs(y) + height / 2 > (height / 2 + OVERSCAN) * scale
  );
}

export function toViewportPosition({ x, y }: XY, camera: Camera, viewport: Size): XY {
  return {
    x: (x - camera.x) * camera.scale + viewport.width / 2,
    y: (y - camera.y) * camera.scale + viewport.height / 2,
  };
}

function fitBox(box: Box, viewport: Size, maxScale: number): Camera {
  const scale = Math.min(
    maxScale,
    (viewport.width * FIT_RATIO.width) / (box.right - box.left),
    (viewport.height * FIT_RATIO.height) / (box.bottom - box.top),
  );
  return clampCamera({ ...getCenter(box), scale }, viewport);
}

/** Returns the initial camera: the whole country if the route stays legible in it, and otherwise the route. */
export function fitScene({ atlas, country, bounds }: Scene, viewport: Size): Camera {
  const routeCamera = fitBox(bounds, viewport, ROUTE_SCALE);
  const mainlandBounds = wrapBox(atlas.getMainland(country).bounds, routeCamera.x);
  const countryCamera = fitBox(mergeBoxes(bounds, mainlandBounds), viewport, COUNTRY_SCALE);
  return countryCamera.scale * MAX_COUNTRY_ZOOM_OUT >= routeCamera.scale ? countryCamera : routeCamera;
}

/** Returns a string that is equal for equal cameras. */
export function getCameraKey({ x, y, scale }: Camera): string {
  return `${x},${y},${scale}`;
}
