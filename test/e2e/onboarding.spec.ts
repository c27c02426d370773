import { expectAccessible } from './support/accessibility';
import { getButton, getField, getText, openTab, pickCountry } from './support/actions';
import { expect, follow, test, visit } from './support/test';

async function openLocationStep(page, location = {}) {
  await visit(page, '/', { history: null, standIns: { location } });
  await getButton(page, 'Get started').click();
}

test('acceptance check 1: with location denied, Timeline shows the empty state and "Add a stay"', async ({
  page,
  context,
}) => {
  // An empty list makes the browser deny every permission.
  await context.grantPermissions([]);
  await openLocationStep(page);
  await getButton(page, 'Agree and continue').click();
  await getButton(page, 'Start counting').click();
  await expect(getText(page, 'Daymark can’t use your location')).toBeVisible();

  await openTab(page, 'Timeline');
  await expect(getText(page, 'No travel recorded yet')).toBeVisible();
  await expect(getButton(page, 'Add a stay')).toBeVisible();
  await expectAccessible(page);
});

test('accepting both prompts leads through accessible steps to the current country on Home', async ({
  page,
}) => {
  await visit(page, '/', { history: null, standIns: { location: { city: 'Lisbon' } } });
  for (const [heading, buttonName] of [
    ['Every day abroad, counted for you', 'Get started'],
    ['Let location keep count', 'Agree and continue'],
    ['Even on days you never open it', 'Agree and continue'],
    ['Your home country', 'Start counting'],
  ]) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await expectAccessible(page);
    await getButton(page, buttonName).click();
  }
  await expect(getText(page, 'Tracking is on')).toBeVisible();
  await expect(getText(page, 'Portugal')).toBeVisible();
});

test('the home country and the tax home date persist across a reload', async ({ page }) => {
  await openLocationStep(page);
  await getButton(page, 'Not now').click();
  await page.getByRole('button', { name: 'Home country' }).click();
  await pickCountry(page, 'Canada');
  await getField(page, 'Tax home abroad since (optional)').fill('3/15/2026');
  await getButton(page, 'Start counting').click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await follow(page, '/settings');
  await expect(page.getByRole('button', { name: /Home country.*Canada/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Mar 15, 2026/ })).toBeVisible();
});

test('an invalid tax home date shows an error beside the field', async ({ page }) => {
  await openLocationStep(page);
  await getButton(page, 'Not now').click();
  await getField(page, 'Tax home abroad since (optional)').fill('2/30/2026');
  await getButton(page, 'Start counting').click();
  await expect(getText(page, 'Enter a date such as Apr 23, 2025.')).toBeVisible();
});
