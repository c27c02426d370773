import { loadScene } from '@/features/map/services/scene.service';
import { fitScene } from '@/features/map/utils/camera';
import { buildFrame } from '@/features/map/utils/frame';
import { intersectsBox } from '@/features/map/utils/geometry';
import { searchCountries } from '@/utils/countries';
import { openApp } from '../../support/app';
import { getLongitudeSpan, isInViewport, loadTripScene, VIEWPORT } from './support';

const buildInitialFrame = (scene, reservedBoxes) =>
  buildFrame(scene, fitScene(scene, VIEWPORT), VIEWPORT, reservedBoxes);
const listTexts = (frame, ...kinds) =>
  frame.labels.filter((label) => kinds.includes(label.kind)).map((label) => label.text);

describe('a single point', () => {
  let scene;
  beforeAll(async () => {
    scene = await loadTripScene('US', {
      fixes: [{ at: '2025-06-01T12:00:00-06:00', lat: 39.74, lon: -104.99 }],
    });
  });

  test('is centred', () => {
    expect(buildInitialFrame(scene).stops).toMatchObject([{ x: 175, y: 120 }]);
  });

  test('is shown at regional scale', () => {
    const longitudeSpan = getLongitudeSpan(fitScene(scene, VIEWPORT));
    expect(longitudeSpan).toBeGreaterThan(3);
    expect(longitudeSpan).toBeLessThan(15);
  });

  test('is labelled with its city', () => {
    expect(listTexts(buildInitialFrame(scene), 'city')).toContain('Denver');
  });
});

describe('a route across the antimeridian', () => {
  const SUVA = { lat: -18.14, lon: 178.44 };
  const LAKEBA = { lat: -18.21, lon: -178.79 };
  let scene;
  beforeAll(async () => {
    const fixes = [
      { at: '2025-06-01T12:00:00+12:00', ...SUVA },
      { at: '2025-06-02T12:00:00+12:00', ...LAKEBA },
    ];
    scene = await loadTripScene('FJ', { fixes });
  });

  test('is framed without zooming out to the world', () => {
    expect(getLongitudeSpan(fitScene(scene, VIEWPORT))).toBeLessThan(15);
  });

  test('runs 2.77 degrees east', () => {
    const [first, last] = buildInitialFrame(scene).stops;
    expect((360 * (last.x - first.x)) / fitScene(scene, VIEWPORT).scale).toBeCloseTo(2.77);
  });

  test('is not covered by the label of its last stop', () => {
    const { stops, labels } = buildInitialFrame(scene);
    expect(labels.find((label) => label.text === 'Jun 2').box.left).toBeGreaterThan(stops[1].x);
  });

  test('is drawn again after a pan once around the world', () => {
    const camera = fitScene(scene, VIEWPORT);
    const { stops } = buildFrame(scene, { ...camera, x: camera.x - 1 }, VIEWPORT);
    expect(stops[0].x).toBeCloseTo(buildInitialFrame(scene).stops[0].x);
  });
});

describe('a route through three cities', () => {
  let scene;
  beforeAll(async () => {
    scene = await loadTripScene('PT', {
      fixes: [
        { at: '2025-06-20T12:00:00+01:00', lat: 41.15, lon: -8.61 },
        { at: '2025-06-23T12:00:00+01:00', lat: 38.71, lon: -9.15 },
        { at: '2025-06-27T12:00:00+01:00', lat: 38.72, lon: -9.14 },
        { at: '2025-06-30T12:00:00+01:00', lat: 37.02, lon: -7.93 },
      ],
    });
  });

  test('merges consecutive points in one city into one stop', () => {
    expect(buildInitialFrame(scene).stops).toHaveLength(3);
  });

  test('labels each stop with its arrival date', () => {
    expect(listTexts(buildInitialFrame(scene), 'date', 'today').sort()).toEqual([
      'Jun 20',
      'Jun 23',
      'Today',
    ]);
  });

  test('names the neighbouring country', () => {
    expect(listTexts(buildInitialFrame(scene), 'country')).toEqual(['Spain']);
  });

  test('positions no label in a reserved box', () => {
    const rightHalf = { left: 175, top: 0, right: 350, bottom: 240 };
    const { labels } = buildInitialFrame(scene, [rightHalf]);
    expect(labels).not.toHaveLength(0);
    expect(labels.filter((label) => label.box.right > 175)).toEqual([]);
  });
});

describe('a stay with no points', () => {
  const scenes = {};
  beforeAll(async () => {
    const app = await openApp();
    const { today } = app.ledger();
    for (const country of searchCountries('')) {
      scenes[country] = await loadScene(app.core, app.services.assets, app.ledger(), {
        country,
        start: today,
        end: today,
      });
    }
  });

  const findCountries = (predicate) =>
    Object.keys(scenes).filter((country) => predicate(buildInitialFrame(scenes[country])));

  test.each([
    ['US', 'Seattle', 47.61, -122.33],
    ['US', 'Miami', 25.76, -80.19],
    ['MY', 'Kota Kinabalu', 5.98, 116.07],
    ['NZ', 'Invercargill', -46.41, 168.35],
    ['RU', 'Moscow', 55.76, 37.62],
    ['RU', 'Provideniya', 64.42, -173.23],
    ['KI', 'Tarawa', 1.33, 172.98],
    ['GF', 'Cayenne', 4.92, -52.31],
  ])('the view of %s includes %s', (country, _city, lat, lon) => {
    expect(isInViewport(fitScene(scenes[country], VIEWPORT), lat, lon)).toBe(true);
  });

  test.each([
    ['US', 'Anchorage', 61.22, -149.9],
    ['PT', 'Ponta Delgada', 37.74, -25.67],
  ])('the view of %s does not zoom out to %s', (country, _city, lat, lon) => {
    expect(isInViewport(fitScene(scenes[country], VIEWPORT), lat, lon)).toBe(false);
  });

  test.each([
    ['VA', 41.903, 12.453],
    ['MC', 43.738, 7.425],
    ['GI', 36.14, -5.35],
    ['NR', -0.523, 166.932],
  ])('microstate %s gets a locator in a close view', (country, lat, lon) => {
    const camera = fitScene(scenes[country], VIEWPORT);
    expect(isInViewport(camera, lat, lon)).toBe(true);
    expect(getLongitudeSpan(camera)).toBeLessThan(3);
    expect(buildInitialFrame(scenes[country]).locator).not.toBeNull();
  });

  test('a large archipelago gets no locator', () => {
    expect(buildInitialFrame(scenes.ID).locator).toBeNull();
  });

  test('every country is highlighted or has a locator', () => {
    const isUnmarked = ({ tiles, locator }) => !locator && tiles.every((tile) => tile.selectedPath === '');
    expect(findCountries(isUnmarked)).toEqual([]);
  });

  test('no labels overlap in the view of any country', () => {
    const hasOverlap = ({ labels }) =>
      labels.some((a) => labels.some((b) => a !== b && intersectsBox(a.box, b.box)));
    expect(findCountries(hasOverlap)).toEqual([]);
  });
});
