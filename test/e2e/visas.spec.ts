import { expectAccessible } from './support/accessibility';
import { getButton, getField, getStat, getText, openTab, pickCountry } from './support/actions';
import { expect, test, visit } from './support/test';

const SCHENGEN = [{ preset: 'schengen' }];

const getRuleCards = (page) => page.getByTestId('rule').filter({ visible: true });

test('acceptance check 5: 85 days in Germany leave 5, with a last safe day five days from today', async ({
  page,
}) => {
  // October 15 to January 7 is 17 + 30 + 31 + 7 = 85 days. The tier is free by default.
  const stays = [{ country: 'DE', start: '2026-10-15', end: '2027-01-07' }];
  await visit(page, '/visas', { history: { today: '2027-01-07', stays } });
  await getButton(page, 'Add a rule').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Schengen Area/ }).click();
  await getButton(page, 'Save rule').click();

  await openTab(page, 'Home');
  await expect(getRuleCards(page)).toContainText('85 of 90 days used');
  await expect(getRuleCards(page).getByText(/^5 remaining/)).toBeVisible();
  await expect(getRuleCards(page)).toContainText(/Last safe day\s*Tue, Jan 12/);

  await getRuleCards(page).click();
  await expect(getText(page, 'Leave by Jan 12. Jan 13 would be day 91.')).toBeVisible();
  await expect(page.getByRole('img', { name: /85 today and up to 90 ahead/ })).toBeVisible();
  await expectAccessible(page);
});

test('the editor shows errors beside their fields and clears them once corrected', async ({ page }) => {
  await visit(page, '/visas/new');
  await getField(page, 'Limit in days').fill('0');
  await getButton(page, 'Add an exempt period').click();
  await getButton(page, 'Save rule').click();
  await expect(getText(page, 'Enter 1 or more.')).toBeVisible();
  await expect(getText(page, 'Choose at least one country.')).toBeVisible();
  await expect(getText(page, 'Enter the first day.')).toBeVisible();
  await expectAccessible(page);

  await getField(page, 'Limit in days').fill('180');
  await expect(getText(page, 'The limit must be smaller than the window.')).toBeVisible();
  await getField(page, 'Window in days').fill('365');
  await expect(getText(page, 'The limit must be smaller than the window.')).toBeHidden();
  await page.getByRole('switch', { name: /^Schengen Area/ }).click();
  await expect(getText(page, 'Choose at least one country.')).toBeHidden();
});

test('a custom rule counts nights in two countries per year from July 1', async ({ page }) => {
  const stays = [
    { country: 'AU', start: '2026-06-01', end: '2026-07-10' },
    { country: 'NZ', start: '2026-07-10', end: '2026-07-21' },
    { country: 'FJ', start: '2026-07-21', end: '2026-08-01' },
  ];
  await visit(page, '/visas', { history: { today: '2026-08-01', stays } });
  await getButton(page, 'Add a rule').click();
  await page.getByRole('button', { name: /^Your own rule/ }).click();
  await getButton(page, 'Add countries').click();
  await pickCountry(page, 'Australia');
  await pickCountry(page, 'New Zealand');
  await getButton(page, 'Done').click();
  await page.getByRole('radio', { name: 'Per year' }).click();
  await getButton(page, 'Year starts in: January').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'July' }).click();
  await page.getByRole('radio', { name: /^There at midnight/ }).click();
  await expect(getField(page, 'Limit in nights')).toHaveValue('90');
  await getButton(page, 'Save rule').click();
  await expect(getRuleCards(page)).toContainText(/Australia and New Zealand\s*20 of 90 nights used/);
  await expectAccessible(page);
});

test('an exempt period clears an overstay', async ({ page }) => {
  const stays = [{ country: 'DE', start: '2026-01-01', end: '2026-04-03' }];
  await visit(page, '/', { history: { today: '2026-04-03', stays, rules: SCHENGEN } });
  await expect(getRuleCards(page)).toContainText('You are 3 days over the limit of 90.');
  await getRuleCards(page).click();
  await expect(getText(page, 'You have overstayed')).toBeVisible();

  await getButton(page, 'Edit rule').click();
  await getButton(page, 'Add an exempt period').click();
  await getField(page, 'First day').fill('2026-02-01');
  await getField(page, 'Last day').fill('2026-12-31');
  await getButton(page, 'Save rule').click();
  await expect(getStat(page, 'Days used', 31)).toBeVisible();
  await expect(getText(page, 'You have overstayed')).toBeHidden();
});

test('outside the area, the rule gives the earliest date for a stay of a chosen length', async ({ page }) => {
  // 80 days are used. An 11-day stay must end on June 30 or later, when January 1 has left the window.
  const stays = [
    { country: 'FR', start: '2026-01-01', end: '2026-03-21' },
    { country: 'MA', start: '2026-03-21', end: '2026-04-01' },
  ];
  await visit(page, '/', { history: { today: '2026-04-01', stays, rules: SCHENGEN } });
  await getRuleCards(page).click();
  await expect(getText(page, 'Up to 10 days')).toBeVisible();
  await getField(page, 'Length of stay in days').fill('10');
  await expect(getText(page, 'You can enter today')).toBeVisible();
  await getButton(page, 'One day longer').click();
  await expect(getText(page, 'From Sat, Jun 20')).toBeVisible();
  await expectAccessible(page);
});

test('Home offers a preset only once, even if its rule is deleted', async ({ page }) => {
  const stays = [{ country: 'JP', start: '2026-03-01', end: '2026-03-02' }];
  await visit(page, '/', { history: { today: '2026-03-02', stays } });
  await expect(getText(page, 'Count your days in Japan?')).toBeVisible();
  await getButton(page, 'Add this rule').click();
  await getRuleCards(page).click();
  await getButton(page, 'Edit rule').click();
  await getButton(page, 'Delete rule').click();
  await expect(page.getByTestId('where')).toBeVisible();
  await expect(getRuleCards(page)).toHaveCount(0);
  await expect(getText(page, 'Count your days in Japan?')).toBeHidden();
});

test('a link to a deleted rule leads back to the existing rule, which is not added twice', async ({
  page,
}) => {
  await visit(page, '/visas/rule/deleted', { history: { rules: SCHENGEN } });
  await expect(getText(page, 'This rule is gone')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Go to Visas').click();
  await getButton(page, 'Add a rule').click();
  await page.getByRole('button', { name: /^Schengen Area.*Already in your rules/ }).click();
  await expect(getButton(page, 'Edit rule')).toBeVisible();
});
