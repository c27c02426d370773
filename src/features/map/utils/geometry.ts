import type { Box, Size, XY } from '../types/geometry.types';

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Shifts world coordinate `x` by whole world widths so that it is within half a world of `referenceX`. */
export function wrapX(x: number, referenceX: number): number {
  return x + Math.round(referenceX - x);
}

export function getBounds(positions: readonly XY[]): Box {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of positions) {
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
  }
  return bounds;
}

export function createBox(center: XY, width: number, height = width): Box {
  const { x, y } = center;
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

/** Returns the viewport's box, extended on every side by `margin`, which may be negative. */
export function getViewportBox({ width, height }: Size, margin: number): Box {
  return { left: -margin, top: -margin, right: width + margin, bottom: height + margin };
}

export function mergeBoxes(a: Box, b: Box): Box {
  return {
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  };
}

export function getCenter({ left, top, right, bottom }: Box): XY {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Shifts `box` by whole world widths so that its centre is within half a world of `referenceX`. */
export function wrapBox(box: Box, referenceX: number): Box {
  const shift = Math.round(referenceX - getCenter(box).x);
  return { ...box, left: box.left + shift, right: box.right + shift };
}

export function getDistance(a: XY, b: XY): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function intersectsBox(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

export function containsPosition(box: Box, { x, y }: XY): boolean {
  return x >= box.left && x < box.right && y >= box.top && y < box.bottom;
}

/** Whether the line segment from `from` to `to` passes through `box`. */
export function crossesBox(from: XY, to: XY, box: Box): boolean {
  const isOutsideBounds =
    (from.x < box.left && to.x < box.left) ||
    (from.x > box.right && to.x > box.right) ||
    (from.y < box.top && to.y < box.top) ||
    (from.y > box.bottom && to.y > box.bottom);
  if (isOutsideBounds) return false;

  // The segment misses the box only if all four corners are on the same side of it.
  const getSide = (x: number, y: number): number =>
    Math.sign((to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x));
  const { left, top, right, bottom } = box;
  return (
    Math.abs(getSide(left, top) + getSide(right, top) + getSide(left, bottom) + getSide(right, bottom)) < 4
  );
}
