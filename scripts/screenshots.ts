/** Writes the README's screenshots to docs/images, from the web build with the sample history. */
import { chromium, type Browser, type Page } from '@playwright/test';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { chromiumOptions, follow, visit } from './browser';
import { serveWeb } from './serve-web';

type ColorScheme = 'light' | 'dark';
type OpenScreen = (page: Page) => Promise<void>;

const VIEWPORT = { width: 390, height: 844 };
const MARGIN = 28;
const RENDER_DELAY_MS = 1500;

const clickButton = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name }).first().click();

/** Each step starts from the screen that the previous step opened. */
const SCREENS: Record<ColorScheme, OpenScreen[]> = {
  light: [
    (page) => follow(page, '/'),
    (page) => follow(page, '/timeline'),
    (page) => follow(page, '/calendar').then(() => clickButton(page, 'Previous month')),
    (page) => follow(page, '/visas').then(() => clickButton(page, 'Schengen Area')),
  ],
  dark: [
    (page) => follow(page, '/calendar').then(() => page.getByRole('radio', { name: 'Year' }).click()),
    (page) => follow(page, '/day/2026-10-27'),
    (page) => follow(page, '/review'),
    (page) => follow(page, '/reports/form-2555'),
  ],
};

async function captureScreens(
  browser: Browser,
  baseURL: string,
  colorScheme: ColorScheme,
): Promise<Buffer[]> {
  const page = await browser.newPage({
    baseURL,
    colorScheme,
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  await visit(page, '/', {
    history: 'sample',
    today: '2026-11-18',
    standIns: { panel: { hidden: true }, billing: { tier: 'plus' }, location: { level: 'always' } },
  });
  const screenshots: Buffer[] = [];
  for (const openScreen of SCREENS[colorScheme]) {
    await openScreen(page);
    await page.waitForTimeout(RENDER_DELAY_MS);
    screenshots.push(await page.screenshot());
  }
  return screenshots;
}

async function writeRow(browser: Browser, screenshots: Buffer[], colorScheme: ColorScheme): Promise<void> {
  const { accentTint } = colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const width = screenshots.length * (VIEWPORT.width + MARGIN) + MARGIN;
  const page = await browser.newPage({ viewport: { width, height: VIEWPORT.height + 2 * MARGIN } });
  const images = screenshots.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`);
  await page.setContent(`
    <style>
      body { display: flex; gap: ${MARGIN}px; margin: ${MARGIN}px; background: ${accentTint}; }
      img { width: ${VIEWPORT.width}px; border-radius: 24px; }
    </style>
    ${images.join('')}`);
  await page.screenshot({ path: `docs/images/screens-${colorScheme}.png` });
}

async function main(): Promise<void> {
  const server = await serveWeb();
  const browser = await chromium.launch(chromiumOptions());
  for (const colorScheme of ['light', 'dark'] as const) {
    await writeRow(browser, await captureScreens(browser, server.url, colorScheme), colorScheme);
  }
  await browser.close();
  server.close();
}

void main();
