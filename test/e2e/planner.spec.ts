import { expectAccessible } from './support/accessibility';
import { getButton, getField, getText, pickCountry } from './support/actions';
import { expect, test, visit } from './support/test';

/** Abroad since January 1, so day 330 is November 26. */
const HISTORY = {
  today: '2026-02-01',
  stays: [{ country: 'PE', start: '2026-01-01', end: '2026-02-01' }],
  rules: [{ preset: 'schengen' }],
};

const getPlan = (page, country) => page.getByTestId('plan').filter({ hasText: new RegExp(`^${country}`) });

async function enterTrip(page, country, firstDay, lastDay) {
  await getButton(page, 'Plan a trip').click();
  await getButton(page, 'Country: Choose a country').click();
  await pickCountry(page, country);
  await getField(page, 'First day').fill(firstDay);
  await getField(page, 'Last day').fill(lastDay);
}

async function addTrip(page, country, firstDay, lastDay) {
  await enterTrip(page, country, firstDay, lastDay);
  await getButton(page, 'Save trip').click();
}

test.beforeEach(async ({ page }) => {
  await visit(page, '/visas', { history: HISTORY });
  await page.getByRole('radio', { name: 'Planner' }).click();
});

test('a trip that breaks a later one is shortened as suggested', async ({ page }) => {
  // 70 days in France and 30 in Italy share one window, so France must shrink to 60.
  await addTrip(page, 'France', '2026-03-01', '2026-05-09');
  await addTrip(page, 'Italy', '2026-06-01', '2026-06-30');
  await expect(getPlan(page, 'France')).toContainText('Breaks a later trip');
  await expect(getPlan(page, 'Italy')).toContainText('10 days over');
  await expectAccessible(page);

  await getPlan(page, 'France').click();
  await expect(page.getByTestId('plan-check')).toContainText(
    'It leaves too few days for Italy (Jun 1 – 30).',
  );
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Shorten to 60 days/ }).click();
  await expect(getField(page, 'Last day')).toHaveValue('Apr 29, 2026');
  await getButton(page, 'Save trip').click();

  await expect(getText(page, 'Fits')).toHaveCount(2);
  await expect(getPlan(page, 'Italy')).toContainText('peaks at 90 of 90 days');
});

test('two weeks in the US move the qualifying date by two weeks', async ({ page }) => {
  await enterTrip(page, 'United States', '2026-07-01', '2026-07-14');
  await expect(
    getText(page, '14 days in the United States moves your qualifying date to Dec 10'),
  ).toBeVisible();
  await getButton(page, 'Save trip').click();
  await expect(getText(page, 'Your plans move your qualifying date to Dec 10')).toBeVisible();
});
