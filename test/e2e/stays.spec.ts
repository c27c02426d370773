import { expectAccessible } from './support/accessibility';
import { getBestDays, getButton, getField, getStat, getText, openTab, pickCountry } from './support/actions';
import { expect, test, visit } from './support/test';

const TODAY = '2025-06-30';
const HISTORY = { today: TODAY, stays: [{ country: 'FR', start: '2025-06-01', end: '2025-06-25' }] };

async function fillStay(page, countryName, firstDay, lastDay) {
  await page.getByRole('button', { name: /^Country:/ }).click();
  await pickCountry(page, countryName);
  await getField(page, 'First day').fill(firstDay);
  await getField(page, 'Last day').fill(lastDay);
}

async function addStay(page, countryName, firstDay, lastDay) {
  await getButton(page, 'Add a stay').click();
  await fillStay(page, countryName, firstDay, lastDay);
  await getButton(page, 'Save stay').click();
}

test('acceptance check 2: PPT qualified', async ({ page }) => {
  await visit(page, '/');
  await addStay(page, 'France', '2024-01-01', '2024-12-31');
  await expect(getBestDays(page)).toHaveText('366');
  await expect(getText(page, 'Qualified')).toBeVisible();
});

test('acceptance check 3: PPT short by one', async ({ page }) => {
  await visit(page, '/');
  await addStay(page, 'France', '2024-01-01', '2024-11-25');
  await expect(getBestDays(page)).toHaveText('330');
  await addStay(page, 'United States', '2024-03-10', '2024-03-10');
  await expect(getBestDays(page)).toHaveText('329');
  await expect(getText(page, '1 day to go')).toBeVisible();
});

test('the country search finds a common name', async ({ page }) => {
  await visit(page, '/stays/new');
  await page.getByRole('button', { name: /^Country:/ }).click();
  await expect(getField(page, 'Search countries')).toBeVisible();
  await expectAccessible(page);
  await pickCountry(page, 'Türkiye', 'Turkey');
  await expect(getButton(page, 'Country: Türkiye')).toBeVisible();
});

test('a typed date and a picked date both reach the preview', async ({ page }) => {
  await visit(page, '/stays/new?country=PT', { today: TODAY });
  await getField(page, 'First day').focus();
  // react-native-web selects the text in a zero-delay timer after focus, which would swallow the first key.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await page.keyboard.type('6/3/25');
  await getButton(page, 'Calendar for Last day').click();
  await getButton(page, 'June 12, 2025').click();
  await expect(getText(page, 'Jun 3 – 12, 2025 · 10 days')).toBeVisible();
  await expect(getStat(page, 'Best 12 months', '0 → 10')).toBeVisible();
  await expectAccessible(page);
});

test('each invalid field shows its error', async ({ page }) => {
  await visit(page, '/stays/new', { today: TODAY });
  await getButton(page, 'Save stay').click();
  await expect(getText(page, 'Choose a country.')).toBeVisible();
  await expect(getText(page, 'Enter the first day.')).toBeVisible();

  await getField(page, 'First day').fill('2025-06-10');
  for (const [lastDay, expectedError] of [
    ['2025-06-09', 'The last day can’t be before the first.'],
    ['2025-07-01', 'This date is in the future.'],
    ['2025-06-31', 'Enter a date such as Apr 23, 2025.'],
  ]) {
    await getField(page, 'Last day').fill(lastDay);
    await expect(getText(page, expectedError)).toBeVisible();
  }
});

test('unchecking the suggested in-transit day keeps that day counted', async ({ page }) => {
  await visit(page, '/stays/new?country=US&start=2025-06-26&end=2025-06-28', { history: HISTORY });
  await expect(getStat(page, 'Best 12 months', '25 → 24')).toBeVisible();
  await page.getByRole('checkbox', { name: 'In transit on Jun 25', checked: true }).click();
  await getButton(page, 'Save stay').click();
  await expect(page.getByTestId('where')).toContainText('United States');
  await expect(getBestDays(page)).toHaveText('25');
});

test('leaving the form with typed text asks first', async ({ page }) => {
  await visit(page, '/stays/new');
  await getField(page, 'First day').fill('2025-06-10');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'First day')).toHaveValue('Jun 10, 2025');
});

test('undo reverts an added stay', async ({ page }) => {
  await visit(page, '/', { history: HISTORY });
  await addStay(page, 'Spain', 'May 1, 2025', '10 May 2025');
  await expect(getBestDays(page)).toHaveText('35');
  await getButton(page, 'Undo').click();
  await expect(getBestDays(page)).toHaveText('25');
});

test('a stay can be edited from the map', async ({ page }) => {
  await visit(page, '/timeline', { history: HISTORY });
  await getButton(page, 'Edit this stay').click();
  await fillStay(page, 'Italy', '2025-06-05', '2025-06-20');
  await getButton(page, 'Save stay').click();
  await expect(page.getByTestId('trip')).toHaveAccessibleName('Italy, Jun 5 – 20, 2025, 16 days');
});

test('a stay can be removed from the list of stays', async ({ page }) => {
  await visit(page, '/timeline', { history: HISTORY });
  await getButton(page, 'Your stays').click();
  await expect(page.getByTestId('stay')).toBeVisible();
  await expectAccessible(page);
  await page.getByTestId('stay').click();
  await getButton(page, 'Remove stay').click();
  await expect(getText(page, 'No stays entered')).toBeVisible();
});

test('one tap on Home extends the current stay to today', async ({ page }) => {
  await visit(page, '/', { history: HISTORY });
  await getButton(page, 'Extend to today').click();
  await expect(getBestDays(page)).toHaveText('29');
  await openTab(page, 'Timeline');
  await expect(page.getByTestId('trip')).toContainText('Jun 1 – today');
});
