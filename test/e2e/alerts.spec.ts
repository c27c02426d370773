import { DAY_85 } from '../support/schengen-scenarios';
import { expectAccessible } from './support/accessibility';
import { getButton, getText, openDeveloperPanel } from './support/actions';
import { expect, follow, test, visit } from './support/test';

const PLUS = { billing: { tier: 'plus' } };

const getAlertSwitch = (page) => page.getByRole('switch', { name: 'Visa alerts' });

async function openRule(page, standIns = {}) {
  await visit(page, '/', { history: DAY_85, standIns });
  const ruleId = await page.evaluate(
    async () => (await daymark.runtime()).visas.store.getState().rules[0].id,
  );
  await follow(page, `/visas/rule/${ruleId}`);
}

test('enabling alerts on the free tier continues after a purchase', async ({ page }) => {
  await openRule(page);
  await getAlertSwitch(page).click();
  await getButton(page, 'Start 3-month free trial').click();
  await expect(getAlertSwitch(page)).toBeChecked();
  await expect(getText(page, 'Sat, Jan 9')).toBeVisible();
});

test('a refused notification permission is shown on the rule', async ({ page }) => {
  await openRule(page, { ...PLUS, notifier: { answer: 'denied' } });
  await getAlertSwitch(page).click();
  await expect(getText(page, 'Alerts can’t reach you')).toBeVisible();
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
  await expectAccessible(page);
});

test('editing the reminders reschedules the notifications', async ({ page }) => {
  await visit(page, '/settings', { history: DAY_85, standIns: PLUS });
  await getAlertSwitch(page).click();
  await page.getByRole('button', { name: 'Reminders at 9:00 AM' }).click();
  await page.getByRole('checkbox', { name: '2 days' }).click();
  await expect(page.getByRole('checkbox', { name: '2 days' })).toBeChecked();
  await getButton(page, 'An hour later').click();
  await expectAccessible(page);
  await getButton(page, 'Done').click();

  await openDeveloperPanel(page);
  await expect(page.getByTestId('notice-due').filter({ hasText: '2 days left' })).toContainText(
    'Jan 10, 2027, 10:00 AM',
  );
});

test('tapping a delivered alert opens its rule', async ({ page }) => {
  await visit(page, '/settings', { history: DAY_85, standIns: PLUS });
  await getAlertSwitch(page).click();
  await openDeveloperPanel(page);
  await expect(page.getByTestId('notice-due').filter({ hasText: '3 days left' })).toBeVisible();
  await getButton(page, '+7 days').click();
  await page.getByTestId('notice-shown').filter({ hasText: '3 days left' }).click();
  await expect(page.getByRole('heading', { name: 'Schengen Area' })).toBeVisible();
  await expect(page).toHaveURL(/visas\/rule\//);
});
