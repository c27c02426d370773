/**
 * Renders the Android widget-picker previews and the notification icon into targets/android.
 * Usage: `npm run build:web && npx tsx scripts/widget-images.ts`.
 */
import { chromium, type Page } from '@playwright/test';
import { BRAND } from '@/theme/colors';
import { towerShapes } from '@/theme/logo';
import { chromiumOptions, visit } from './browser';
import { serveWeb } from './serve-web';

const OUTPUT_DIRECTORY = 'targets/android';
const PREVIEW_FILES = { small: 'day-count.png', medium: 'visa-deadline.png' };

async function savePreviews(page: Page): Promise<void> {
  await visit(page, '/', { history: 'sample', standIns: { billing: { tier: 'plus' } } });
  await page.getByRole('button', { name: 'Developer panel' }).click();
  for (const [size, fileName] of Object.entries(PREVIEW_FILES)) {
    const selector = `[data-testid="widget-${size}-light"]`;
    await page.locator(selector).screenshot({
      path: `${OUTPUT_DIRECTORY}/${fileName}`,
      omitBackground: true,
      style: `body { visibility: hidden; background: none !important } ${selector} { visibility: visible }`,
    });
  }
}

async function saveNotificationIcon(page: Page): Promise<void> {
  await page.setContent(
    `<svg width="48" height="48" viewBox="10 8 80 80">${towerShapes(BRAND.white, BRAND.white)}</svg>`,
  );
  await page
    .locator('svg')
    .screenshot({ path: `${OUTPUT_DIRECTORY}/notification-icon.png`, omitBackground: true });
}

async function saveImages(): Promise<void> {
  const server = await serveWeb();
  const browser = await chromium.launch(chromiumOptions());
  const pageOptions = { baseURL: server.url, deviceScaleFactor: 2, timezoneId: 'UTC' };
  await savePreviews(await browser.newPage(pageOptions));
  await saveNotificationIcon(await browser.newPage(pageOptions));
  await browser.close();
  server.close();
}

void saveImages();
