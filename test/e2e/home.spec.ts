import { expectAccessible } from './support/accessibility';
import { getBestDays, getButton, getText } from './support/actions';
import { expect, test, visit } from './support/test';

test('day 330 is counted at midnight while Home is open', async ({ page }) => {
  await page.clock.install();
  await visit(page, '/', {
    history: { today: '2025-11-26', stays: [{ country: 'PT', start: '2025-01-01', end: '2025-11-26' }] },
  });
  await expect(getBestDays(page)).toHaveText('329');
  await expect(page.getByTestId('where')).toContainText('On track');
  await page.clock.fastForward('04:00:00');
  await expect(getBestDays(page)).toHaveText('330');
  await expect(getText(page, 'Qualified')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Today Nov 27' })).toBeVisible();
});

test('Home is accessible with the sample history', async ({ page }) => {
  await visit(page, '/', { history: 'sample' });
  await expectAccessible(page);
});

test('a retry after the database failed to open shows the stored history', async ({ page, context }) => {
  await visit(page, '/', { history: { stays: [{ country: 'PT', start: '2026-01-01', end: '2026-01-10' }] } });
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Daymark is open in another tab.')).toBeVisible();
  await page.close();
  await expectAccessible(secondPage);
  await getButton(secondPage, 'Try again').click();
  await expect(getBestDays(secondPage)).toHaveText('10');
});
