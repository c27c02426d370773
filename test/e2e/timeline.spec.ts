import { expectAccessible } from './support/accessibility';
import { getButton, getText, openTab } from './support/actions';
import { expect, test, visit } from './support/test';

const HISTORY = {
  today: '2025-06-30',
  stays: [
    { country: 'FR', start: '2024-12-01', end: '2025-05-31' },
    { country: 'ES', start: '2025-06-04', end: '2025-06-20' },
  ],
  fixes: [
    { at: '2025-06-20T18:00:00+01:00', lat: 41.15, lon: -8.61 },
    { at: '2025-06-30T12:00:00+01:00', lat: 38.71, lon: -9.15 },
  ],
};

const getMap = (page) => page.getByRole('img', { name: /^Map of/ });
const getMapLabel = (page, text) => page.getByTestId('map').getByText(text, { exact: true });

/** Reads the box in one evaluation, because each redraw replaces the element. */
const getRouteBox = (page) =>
  page.evaluate(() => document.querySelector('[data-testid=map] polyline').getBoundingClientRect().toJSON());

async function openTimeline(page) {
  await visit(page, '/timeline', { history: HISTORY });
  await expect(getMap(page)).toBeVisible();
}

async function getMapCenter(page) {
  const { x, y, width, height } = await getMap(page).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('lists trips newest first with the gaps between them', async ({ page }) => {
  await openTimeline(page);
  await expect(page.getByTestId(/^(trip|timeline-gap)$/)).toContainText([
    'PortugalJun 20 – today11 days',
    'SpainJun 4 – 2017 days',
    '3 gap daysJun 1 – 3',
    'FranceDec 1, 2024 – May 31, 2025182 days',
  ]);
  await expectAccessible(page);
});

test('tapping a trip opens its first day and selects it', async ({ page }) => {
  await openTimeline(page);
  await page.getByTestId('trip').filter({ hasText: 'Spain' }).click();
  await expect(getText(page, 'June 4, 2025')).toBeVisible();
  await expect(getMapLabel(page, 'Madrid')).toBeAttached();
  await expect(page.getByLabel(/^Map of Spain/)).toBeAttached();
});

test('the pin shows a trip on the map without opening a day', async ({ page }) => {
  await openTimeline(page);
  await page.getByRole('button', { name: /^Show on the map: Spain/ }).click();
  await expect(getMap(page)).toHaveAccessibleName(
    'Map of Spain, Jun 4 – 20, 2025, with no recorded locations',
  );
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the filter limits the list and the map to one country', async ({ page }) => {
  await openTimeline(page);
  await getButton(page, 'Filter: All countries').click();
  await expect(page.getByRole('radio', { name: 'France' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'France' }).click();
  await expect(page.getByTestId('trip')).toHaveText([/^France/]);
  await expect(getMapLabel(page, 'Paris')).toBeVisible();
});

test('the zoom buttons double and halve the scale', async ({ page }) => {
  await openTimeline(page);
  const initialHeight = (await getRouteBox(page)).height;
  const getZoomFactor = async () => (await getRouteBox(page)).height / initialHeight;
  await getButton(page, 'Zoom in').click();
  await expect.poll(getZoomFactor).toBeCloseTo(2, 1);
  await getButton(page, 'Zoom out').click();
  await expect.poll(getZoomFactor).toBeCloseTo(1, 1);
});

test('the reset button restores the view after a drag', async ({ page }) => {
  await openTimeline(page);
  const initialX = (await getRouteBox(page)).x;
  const getOffset = async () => (await getRouteBox(page)).x - initialX;
  const { x, y } = await getMapCenter(page);
  await page.mouse.move(x + 80, y);
  await page.mouse.down();
  await page.mouse.move(x - 120, y, { steps: 10 });
  await page.mouse.up();
  await expect.poll(getOffset).toBeLessThan(-150);
  await getButton(page, 'Show the whole trip').click();
  await expect.poll(getOffset).toBeCloseTo(0);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms the map', async ({ page, context }) => {
    await openTimeline(page);
    const initialHeight = (await getRouteBox(page)).height;
    const { x, y } = await getMapCenter(page);
    const session = await context.newCDPSession(page);
    const dispatchTouch = (type, offsets) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
      });
    await dispatchTouch('touchStart', [-20, 20]);
    for (let offset = 30; offset <= 110; offset += 10) await dispatchTouch('touchMove', [-offset, offset]);
    await dispatchTouch('touchEnd', []);
    await expect.poll(async () => (await getRouteBox(page)).height).toBeGreaterThan(1.5 * initialHeight);
  });
});

test('the narrowest tablet fits a 300-point map beside the list', async ({ page }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await openTimeline(page);
  const listBox = await page.getByTestId('trips').boundingBox();
  const mapBox = await page.getByTestId('map').boundingBox();
  expect(mapBox.x).toBeGreaterThan(listBox.x + listBox.width);
  expect(mapBox.width).toBeGreaterThanOrEqual(300);
});

test('the atlas is not read until the Timeline opens', async ({ page }) => {
  let requestCount = 0;
  page.on('request', (request) => (requestCount += Number(request.url().includes('/atlas.'))));
  await visit(page, '/', { history: HISTORY });
  expect(requestCount).toBe(0);
  await openTab(page, 'Timeline');
  await expect(getMap(page)).toBeVisible();
  expect(requestCount).toBe(1);
});

test('a map that failed to load can be retried', async ({ page }) => {
  await page.route(/\/atlas\./, (route) => route.fulfill({ body: '' }), { times: 1 });
  await visit(page, '/timeline', { history: HISTORY });
  await expect(getText(page, 'The map couldn’t be loaded')).toBeVisible();
  await getButton(page, 'Try again').click();
  await expect(getMapLabel(page, 'Lisbon')).toBeVisible();
});
