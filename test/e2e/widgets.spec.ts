import { DAY_85 } from '../support/schengen-scenarios';
import { getBestDays, getText, openDeveloperPanel } from './support/actions';
import { expect, test, visit } from './support/test';

const PLUS = { billing: { tier: 'plus' } };

const getWidget = (page, size) => page.getByTestId(`widget-${size}-light`);

test('acceptance check 12: offline, the widgets of a Plus user show the current country and the day count', async ({
  page,
  context,
}) => {
  await visit(page, '/', { history: DAY_85, standIns: PLUS });
  await expect(getBestDays(page)).toHaveText('84');
  await context.setOffline(true);

  await openDeveloperPanel(page);
  await page.getByRole('button', { name: '+1 day' }).click();
  await page.evaluate(() =>
    daymark.capture([{ timestamp: Date.parse('2027-01-08T19:00Z'), lat: 48.8566, lon: 2.3522 }]),
  );

  for (const size of ['small', 'medium']) {
    await expect(getText(getWidget(page, size), 'France')).toBeVisible();
    await expect(getText(getWidget(page, size), '85')).toBeVisible();
  }
});

test('tapping the visa deadline opens its rule', async ({ page }) => {
  await visit(page, '/', { history: DAY_85, standIns: PLUS });
  await openDeveloperPanel(page);
  await getWidget(page, 'medium').getByRole('link', { name: 'Leave by Jan 12' }).click();
  await expect(page.getByRole('heading', { name: 'Schengen Area' })).toBeVisible();
  await expect(page).toHaveURL(/visas\/rule\//);
});
