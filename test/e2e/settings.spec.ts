import { expectAccessible } from './support/accessibility';
import { getButton, getField, getText, pickCountry } from './support/actions';
import { expect, follow, test, visit } from './support/test';

/** 31 days in France, then 10 in Japan. */
const HISTORY = {
  today: '2025-12-31',
  stays: [
    { country: 'FR', start: '2025-01-01', end: '2025-01-31' },
    { country: 'JP', start: '2025-06-01', end: '2025-06-10' },
  ],
};

const openRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) }).click();

const expectBestDays = (page, dayCount) =>
  expect(getText(page, `Best 12 months: ${dayCount} days`)).toBeVisible();

test('changing the home country recounts immediately', async ({ page }) => {
  await visit(page, '/settings', { history: HISTORY });
  await expectBestDays(page, 41);
  await expectAccessible(page);

  await openRow(page, 'Home country');
  await pickCountry(page, 'France');

  await expectBestDays(page, 10);
});

test('a tax home date excludes the days before it', async ({ page }) => {
  await visit(page, '/settings', { history: HISTORY });
  await openRow(page, 'Tax home');
  await getField(page, 'Tax home abroad since').fill('2025-01-21');
  await expectAccessible(page);

  await getButton(page, 'Save').click();

  await expectBestDays(page, 11 + 10);
});

test('changing the time zone mode redates recorded points', async ({ page }) => {
  // 20:00 on June 1 in New York, the device's zone, is 09:00 on June 2 in Tokyo.
  const fixes = [{ at: '2025-06-01T20:00:00-04:00', lat: 35.69, lon: 139.69 }];
  await visit(page, '/timeline', { history: { today: '2025-12-31', fixes } });
  await expect(getButton(page, 'Japan, Jun 1, 2025, 1 day')).toBeVisible();

  await getButton(page, 'Settings').click();
  await openRow(page, 'Time zones');
  await page.getByRole('radio', { name: 'Local time where you were' }).click();
  await expect(getButton(page, 'Done')).toBeEnabled();
  await expectAccessible(page);
  await getButton(page, 'Done').click();

  await follow(page, '/timeline');
  await expect(getButton(page, 'Japan, Jun 2, 2025, 1 day')).toBeVisible();
});

test('the dark appearance overrides the system theme and persists across a restart', async ({ page }) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await visit(page, '/settings');
  const darkTitleColor = await title.evaluate((element) => getComputedStyle(element).color);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(title).not.toHaveCSS('color', darkTitleColor);

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(title).toHaveCSS('color', darkTitleColor);
  await page.reload();

  await expect(title).toHaveCSS('color', darkTitleColor);
});

for (const { rows, expectedText } of [
  { rows: ['How days are counted'], expectedText: 'Midnight to midnight' },
  { rows: ['Privacy'], expectedText: 'Nothing leaves this phone unless you export it.' },
  { rows: ['About Daymark', 'Terms'], expectedText: 'Not tax or legal advice' },
]) {
  test(`Settings opens ${rows.join(' > ')}`, async ({ page }) => {
    await visit(page, '/settings');
    for (const title of rows) await openRow(page, title);
    await expect(getText(page, expectedText)).toBeVisible();
    await expectAccessible(page);
  });
}

test('the widget page has separate steps for each platform', async ({ page }) => {
  await visit(page, '/settings');
  await openRow(page, 'Add a widget');
  await expect(getText(page, 'Tap Edit, then Add Widget')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Android' }).click();

  await expect(getText(page, 'Tap Widgets')).toBeVisible();
});

test('a third-party notice opens its licence text', async ({ page }) => {
  await visit(page, '/settings/about');
  await expect(getText(page, 'Map data © OpenStreetMap contributors.')).toBeVisible();
  await expectAccessible(page);
  await openRow(page, 'Third-party notices');
  await expect(getText(page, 'GeoNames')).toBeVisible();
  await expectAccessible(page);

  await openRow(page, '© OpenStreetMap contributors');

  await expect(page.getByRole('dialog').last()).toContainText('Open Database License 1.0');
  await expectAccessible(page);
});
