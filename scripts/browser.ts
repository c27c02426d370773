import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions, Page } from '@playwright/test';
import type { Scenario } from '../dev/scenario/scenario.types';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each of these starts an extra renderer process for every browser context.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // `--disable-features` replaces Playwright's own list, so its network and input entries are repeated.
  'AimEnabled',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const LAUNCH_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  // A test page is closed before optimizing compilers recover their cost.
  '--js-flags=--no-turbofan --no-maglev',
];

/** The browser named by `CHROMIUM_PATH`, or else the one on the PATH. */
export function chromiumOptions(): LaunchOptions {
  const onPath = String(process.env.PATH)
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium was not found. Put it on the PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: LAUNCH_ARGUMENTS };
}

export interface Visit {
  /** Played in first, which also ends onboarding. Null leaves the app as freshly installed. */
  history?: Scenario | 'sample' | null;
  /** The app's clock starts at 20:00 UTC on this date. */
  today?: string;
  /** The first state of stand-ins, by the name that each gives to `stored`. */
  standIns?: Record<string, object>;
}

interface DevWindow {
  daymark: { seed(history: Scenario | 'sample'): Promise<void> };
}

/** Opens the dev app at a link path, in a browser context that has not opened it before. */
export async function visit(
  page: Page,
  path: string,
  { history = {}, today, standIns }: Visit = {},
): Promise<void> {
  const date = today ?? (typeof history === 'object' ? history?.today : undefined) ?? '2027-01-07';
  const clock = { shiftMs: Date.parse(`${date}T20:00:00Z`) - Date.now() };
  await page.addInitScript(
    (states) => {
      for (const [name, state] of Object.entries(states)) {
        const key = `daymark-dev:${name}`;
        if (location.protocol === 'http:' && !localStorage.getItem(key)) {
          localStorage.setItem(key, JSON.stringify({ state, version: 0 }));
        }
      }
    },
    { clock, ...standIns },
  );
  await page.goto(history ? '/' : path);
  if (!history) return;
  await page.evaluate((played) => (window as unknown as DevWindow).daymark.seed(played), history);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  if (path !== '/') await follow(page, path);
}

/** Goes to a link path without loading the page again. */
export async function follow(page: Page, path: string): Promise<void> {
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
