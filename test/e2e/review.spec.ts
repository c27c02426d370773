import { expectAccessible } from './support/accessibility';
import { getBestDays, getButton, getText } from './support/actions';
import { expect, follow, test, visit } from './support/test';

test.describe('a gap between France and the United Kingdom', () => {
  test.beforeEach(async ({ page }) => {
    const fixes = [
      { at: '2025-02-10T12:00:00Z', lat: 48.8566, lon: 2.3522 },
      { at: '2025-02-19T12:00:00Z', lat: 51.5074, lon: -0.1278 },
    ];
    await visit(page, '/', { history: { today: '2025-02-19', fixes } });
    await expect(getBestDays(page)).toHaveText('1');
  });

  test('adds its days to the count on Home when it is filled', async ({ page }) => {
    await page.getByRole('button', { name: '8 gap days to review' }).click();
    await expectAccessible(page);
    await getButton(page, 'I stayed in France').click();
    await getButton(page, 'Done').click();
    await expect(getBestDays(page)).toHaveText('9');
  });

  test('has both countries on the selected day of the move', async ({ page }) => {
    await follow(page, '/day/2025-02-12');
    await getButton(page, 'Fill this gap').click();
    await getButton(page, 'I moved to the United Kingdom on…').click();
    await expectAccessible(page);
    await getButton(page, 'February 12, 2025').click();
    await expect(getText(page, '8 days filled')).toBeVisible();
    await follow(page, '/day/2025-02-12');
    await expect(page.getByText('You were in France and the United Kingdom')).toBeVisible();
  });
});

test('claiming a ferry day adds it to the count on Home', async ({ page }) => {
  const fixes = [
    { at: '2025-07-02T06:00:00+03:00', lat: 60.17, lon: 24.94 },
    { at: '2025-07-02T14:00:00+03:00', lat: 58.6, lon: 20.2 },
    { at: '2025-07-02T22:00:00+02:00', lat: 59.32, lon: 18.07 },
    { at: '2025-07-04T12:00:00+02:00', lat: 59.32, lon: 18.07 },
  ];
  await visit(page, '/', { history: { today: '2025-07-04', fixes } });
  await expect(getBestDays(page)).toHaveText('1');
  await page.getByRole('button', { name: '1 travel day may count' }).click();
  await expect(page.getByTestId('claim')).toContainText('international waters');
  await expectAccessible(page);
  await getButton(page, 'Count this day').click();
  await getButton(page, 'Done').click();
  await expect(getBestDays(page)).toHaveText('2');
});
