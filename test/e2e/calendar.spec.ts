import { expectAccessible } from './support/accessibility';
import { getBestDays, getButton, getStat, openTab } from './support/actions';
import { expect, test, visit } from './support/test';

/** March 1 to 14 and 23 to 30 are full days. March 16 and 17 are a gap. Today is March 31. */
const MARCH_HISTORY = {
  today: '2026-03-31',
  stays: [
    { country: 'FR', start: '2026-03-01', end: '2026-03-10' },
    { country: 'GB', start: '2026-03-10', end: '2026-03-15' },
    { country: 'US', start: '2026-03-18', end: '2026-03-22' },
    { country: 'FR', start: '2026-03-22', end: '2026-03-31' },
  ],
  edits: [{ date: '2026-03-15', inTransit: true }],
};

test('Home, Timeline and Calendar agree on the same history', async ({ page }) => {
  await visit(page, '/', { history: MARCH_HISTORY });
  await expect(getBestDays(page)).toHaveText('22');
  await expect(page.getByRole('button', { name: '2 gap days to review' })).toBeVisible();
  await expect(page.getByTestId('where')).toContainText('Day 10');

  await openTab(page, 'Timeline');
  for (const expected of [
    /^France.*Mar 22 – 31.*10 days/,
    /^United States.*Mar 18 – 22.*5 days/,
    /Mar 16 – 17/,
    /^United Kingdom.*Mar 10 – 15.*6 days/,
    /^France.*Mar 1 – 10.*10 days/,
  ]) {
    await expect(page.getByRole('button', { name: expected })).toBeVisible();
  }

  await openTab(page, 'Calendar');
  await expect(getStat(page, 'Full days', 22)).toBeVisible();
  await expect(getStat(page, 'Gap days', 2)).toBeVisible();
  await expect(getStat(page, 'France', '20 days')).toBeVisible();
  await expect(getStat(page, 'United Kingdom', '6 days')).toBeVisible();
  await expect(getStat(page, 'United States', '5 days')).toBeVisible();
});

test('a calendar day’s accessible name has its date, countries and status', async ({ page }) => {
  await visit(page, '/calendar', { history: MARCH_HISTORY });
  for (const expected of [
    'Tuesday, March 10, 2026. France and United Kingdom. Counted',
    'Sunday, March 15, 2026. United Kingdom. In transit',
    'Monday, March 16, 2026. Gap',
    'Thursday, March 19, 2026. United States. Home',
    'Tuesday, March 31, 2026. France. On track',
  ]) {
    await expect(getButton(page, expected)).toBeVisible();
  }
  await expectAccessible(page);
});

test('the year view opens the selected month', async ({ page }) => {
  await visit(page, '/calendar', { history: MARCH_HISTORY });
  await page.getByRole('radio', { name: 'Year' }).click();
  await expectAccessible(page);
  await getButton(page, 'Previous year').click();
  await getButton(page, 'July 2025').click();
  await expect(getButton(page, 'Friday, July 4, 2025. No record')).toBeVisible();
});

test.describe('with the locale en-GB', () => {
  test.use({ locale: 'en-GB' });

  test('the week starts on Monday', async ({ page }) => {
    await visit(page, '/calendar');
    await expect(page.getByTestId('weekdays')).toHaveText('MTWTFSS');
  });
});
