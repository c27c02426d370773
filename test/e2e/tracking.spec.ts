import { expectAccessible } from './support/accessibility';
import { getButton, getText, openTab } from './support/actions';
import { expect, test, visit } from './support/test';

const LISBON = { latitude: 38.7077, longitude: -9.1466, accuracy: 20 };
const MADRID = { latitude: 40.4168, longitude: -3.7038, accuracy: 20 };

const openHome = (page, location) => visit(page, '/', { standIns: { location } });

/** Clicks the control labelled `label` in the developer panel, which stands in for the OS settings, and closes the panel. */
async function clickInPanel(page, label) {
  await page.getByRole('button', { name: 'Developer panel' }).click();
  await page.getByRole('dialog').getByText(label, { exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('moving the browser from Lisbon to Madrid gives two trips that survive a reload', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(LISBON);
  await visit(page, '/');
  await expect(getText(page, 'Portugal')).toBeVisible();
  await context.setGeolocation(MADRID);
  await expect(getText(page, 'Spain')).toBeVisible();

  await context.clearPermissions();
  await page.reload();
  await openTab(page, 'Timeline');
  await expect(page.getByTestId('trip')).toHaveText([/Spain/, /Portugal/]);
});

test('denied: "Allow location" shows the disclosure, then starts recording', async ({ page }) => {
  await openHome(page, { level: 'none', city: 'Lisbon' });
  await getButton(page, 'Allow location').click();
  await expect(page.getByRole('dialog')).toContainText('even when the app is closed or not in use');
  await expectAccessible(page);
  await getButton(page, 'Agree and continue').click();
  await expect(getText(page, 'Portugal')).toBeVisible();
  await expect(getText(page, 'Daymark can’t use your location')).toBeHidden();
});

test('denied permanently: the banner offers the OS settings and manual entry', async ({ page }) => {
  await openHome(page, { level: 'none', canAsk: false });
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
  await getButton(page, 'Enter by hand').click();
  await expect(page.getByRole('heading', { name: 'Add a stay' })).toBeVisible();
});

test('while using: a declined upgrade prompt is replaced by the OS settings', async ({ page }) => {
  await openHome(page, { level: 'while-using', acceptsAlways: false });
  await expect(getText(page, 'Days will be missed')).toBeVisible();
  await getButton(page, 'Allow in the background').click();
  await getButton(page, 'Agree and continue').click();
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
});

test('while using: granting background access leads to the reminder offer', async ({ page }) => {
  await openHome(page, { level: 'while-using' });
  await getButton(page, 'Allow in the background').click();
  await getButton(page, 'Agree and continue').click();
  await getButton(page, 'Remind me').click();
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('switch', { name: 'Tell me if it stops' })).toBeChecked();
});

for (const [health, access, title, panelControl] of [
  ['approximate', { precise: false }, 'Your location is approximate', 'Precise location'],
  ['services off', { servicesOn: false }, 'Location is off on this phone', 'Location services'],
]) {
  test(`${health}: the banner opens the OS settings and clears on resume`, async ({ page }) => {
    await openHome(page, { level: 'always', ...access });
    await expect(getText(page, title)).toBeVisible();
    await getButton(page, 'Open phone settings').click();
    await expect(getText(page, /^In a browser/)).toBeVisible();
    await clickInPanel(page, panelControl);
    await expect(getText(page, title)).toBeHidden();
  });
}

test('off: the banner turns tracking on again', async ({ page }) => {
  await openHome(page, { level: 'always' });
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Track my days' }).click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Tracking is off')).toBeVisible();
  await getButton(page, 'Turn on tracking').click();
  await expect(getText(page, 'Tracking is off')).toBeHidden();
});

test('silent: "Restart tracking" takes a fix and clears the banner', async ({ page, context }) => {
  await openHome(page, { level: 'always' });
  await clickInPanel(page, '+7 days');
  await expect(getText(page, 'No location for days')).toBeVisible();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(LISBON);
  await getButton(page, 'Restart tracking').click();
  await expect(getText(page, 'Portugal')).toBeVisible();
  await expect(getText(page, 'No location for days')).toBeHidden();
});
