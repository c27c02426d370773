import fc from 'fast-check';
import { MAX_SCALE } from '@/features/map/utils/atlas-format';
import {
  getFrameTransform,
  isFrameStale,
  OVERSCAN,
  panCamera,
  toViewportPosition,
  zoomCamera,
} from '@/features/map/utils/camera';

const VIEWPORT = { width: 400, height: 200 };
const CENTER = { x: 200, y: 100 };
const CAMERA = { x: 0.5, y: 0.5, scale: 1000 };

test('a pan moves the map with the finger', () => {
  const camera = panCamera(CAMERA, { x: 30, y: -20 }, VIEWPORT);
  expect(toViewportPosition(CAMERA, camera, VIEWPORT)).toEqual({
    x: expect.closeTo(230),
    y: expect.closeTo(80),
  });
});

test('a pan stops at the top edge of the world', () => {
  const camera = panCamera(CAMERA, { x: 0, y: 5000 }, VIEWPORT);
  expect(toViewportPosition({ x: 0.5, y: 0 }, camera, VIEWPORT).y).toBeCloseTo(0);
});

test('a zoom keeps the map fixed at its focus', () => {
  const camera = zoomCamera(CAMERA, 3, { x: 300, y: 50 }, VIEWPORT);
  expect(toViewportPosition({ x: 0.6, y: 0.45 }, camera, VIEWPORT)).toEqual({
    x: expect.closeTo(300),
    y: expect.closeTo(50),
  });
});

test.each([
  [1e6, MAX_SCALE],
  [1e-6, VIEWPORT.width],
])('a zoom by %d stops at scale %d', (factor, expectedScale) => {
  expect(zoomCamera(CAMERA, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

test('a transformed frame shows each position where a redraw would', () => {
  const coordinate = fc.double({ min: 0, max: 1, noNaN: true });
  const camera = fc.record({ x: coordinate, y: coordinate, scale: fc.integer({ min: 400, max: MAX_SCALE }) });
  fc.assert(
    fc.property(
      camera,
      camera,
      fc.record({ x: coordinate, y: coordinate }),
      (frameCamera, liveCamera, position) => {
        const drawn = toViewportPosition(position, frameCamera, VIEWPORT);
        const { x, y, scale } = getFrameTransform(frameCamera, liveCamera);
        expect(toViewportPosition(position, liveCamera, VIEWPORT)).toEqual({
          x: expect.closeTo(CENTER.x + x + (drawn.x - CENTER.x) * scale),
          y: expect.closeTo(CENTER.y + y + (drawn.y - CENTER.y) * scale),
        });
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test.each([
  ['a pan within the overscan', panCamera(CAMERA, { x: OVERSCAN - 1, y: 0 }, VIEWPORT), false],
  ['a pan beyond the overscan', panCamera(CAMERA, { x: OVERSCAN + 1, y: 0 }, VIEWPORT), true],
  ['a threefold zoom in', { ...CAMERA, scale: 3000 }, true],
  ['a twofold zoom out', { ...CAMERA, scale: 500 }, true],
])('isFrameStale after %s', (_gesture, liveCamera, expected) => {
  expect(isFrameStale(CAMERA, liveCamera, VIEWPORT)).toBe(expected);
});
