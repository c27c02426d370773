/** Draws the app's icons and splash image from the logo: `npx tsx scripts/icons.ts`. */
import { chromium } from '@playwright/test';
import { BRAND, DARK_COLORS } from '@/theme/colors';
import { LOGO_SVG, towerShapes } from '@/theme/logo';
import { chromiumOptions } from './browser';

const SIZE = 1024;
/** A launcher may crop an adaptive icon to a circle 61% as wide. */
const ADAPTIVE_SCALE = 0.62;

/** The tower, centred on a square. */
function tower(shapes: string, scale: number, ground = 'none'): string {
  const transform = `translate(50 50) scale(${scale}) translate(-50 -49)`;
  return `<svg viewBox="0 0 100 100"><rect width="100" height="100" fill="${ground}"/><g transform="${transform}">${shapes}</g></svg>`;
}

const plain = towerShapes(BRAND.white, BRAND.white);

const IMAGES = {
  icon: tower(towerShapes(), 0.94, BRAND.blue),
  'icon-dark': tower(towerShapes(DARK_COLORS.accent), 0.94),
  'icon-tinted': tower(plain, 0.94, 'black'),
  'android-icon-foreground': tower(towerShapes(), ADAPTIVE_SCALE),
  'android-icon-monochrome': tower(plain, ADAPTIVE_SCALE),
  'splash-icon': LOGO_SVG,
};

async function draw(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, svg] of Object.entries(IMAGES)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
