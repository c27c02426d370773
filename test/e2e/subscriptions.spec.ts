import { expectAccessible } from './support/accessibility';
import { getButton, getText, openDeveloperPanel } from './support/actions';
import { expect, follow, test, visit } from './support/test';

const START_TRIAL = 'Start 3-month free trial';

const getPlan = (page, name) => page.getByRole('radio', { name });

async function openPaywall(page, billing = {}) {
  await visit(page, '/settings', { standIns: { billing } });
  await page.getByRole('button', { name: 'See plans' }).click();
}

async function setStoreMode(page, modeLabel) {
  await openDeveloperPanel(page);
  await page.getByRole('radio', { name: modeLabel }).click();
  await getButton(page.getByRole('dialog'), 'Close').click();
}

test('acceptance check 8: a new store account is offered the trial on Plus and not on Premium', async ({
  page,
}) => {
  await openPaywall(page);
  await expect(getPlan(page, 'Plus')).toContainText('3 months free');
  await expect(getButton(page, START_TRIAL)).toBeVisible();
  await expect(page.getByText('Free until Apr 7, 2027, then $39.99 a year.')).toBeVisible();

  await getPlan(page, 'Premium').click();
  await expect(getPlan(page, 'Premium')).toContainText('No trial');
  await expect(getButton(page, 'Subscribe to Premium')).toBeVisible();
  await expectAccessible(page);
});

test('an account that has used the trial is not offered it again', async ({ page }) => {
  await openPaywall(page, { trialUsed: true });
  await expect(getButton(page, 'Subscribe to Plus')).toBeVisible();
  await expect(getPlan(page, 'Plus')).toContainText('No trial');
});

test('a purchase can be retried after it is cancelled or refused', async ({ page }) => {
  await openPaywall(page, { mode: 'cancelled' });
  await getButton(page, START_TRIAL).click();
  await expect(page.getByRole('alert')).toContainText('Purchase canceled');

  await setStoreMode(page, 'Store refuses');
  await getButton(page, START_TRIAL).click();
  await expect(page.getByRole('alert')).toContainText('The store declined the purchase');

  await setStoreMode(page, 'Working');
  await getButton(page, START_TRIAL).click();
  await expect(getText(page, 'Daymark Plus')).toBeVisible();
});

test('restoring unlocks a plan that the launch check could not verify', async ({ page }) => {
  await openPaywall(page, { tier: 'premium', mode: 'unreachable' });
  await expect(getText(page, 'Plans couldn’t be loaded')).toBeVisible();
  await setStoreMode(page, 'Working');
  await getButton(page, 'Restore purchases').click();
  await expect(getText(page, 'Daymark Premium')).toBeVisible();

  await follow(page, '/plans');
  await expect(page.getByRole('heading', { name: 'Your plan' })).toBeVisible();
  await expectAccessible(page);
});

test('restoring without a plan reports that there is none', async ({ page }) => {
  await openPaywall(page);
  await getButton(page, 'Restore purchases').click();
  await expect(getText(page, 'This store account has no plan to restore.')).toBeVisible();
});
