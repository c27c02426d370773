import { expectAccessible } from './support/accessibility';
import { getBestDays, getButton, getText, openTab, pickCountry } from './support/actions';
import { expect, test, visit } from './support/test';

const LONDON = { lat: 51.5074, lon: -0.1278 };
const PARIS = { lat: 48.8566, lon: 2.3522 };
const DENVER = { lat: 39.74, lon: -104.99 };

test('acceptance check 4: transit day', async ({ page }) => {
  await visit(page, '/', {
    history: { today: '2026-03-20', stays: [{ country: 'MX', start: '2026-03-01', end: '2026-03-10' }] },
  });
  await expect(getBestDays(page)).toHaveText('10');
  await openTab(page, 'Calendar');
  await getButton(page, 'Thursday, March 5, 2026. Mexico. Counted').click();
  await page.getByRole('switch', { name: 'In transit' }).click();
  await getButton(page, 'Save day').click();
  await expect(getText(page, 'This day doesn’t count toward 330')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Thursday, March 5, 2026. Mexico. In transit')).toBeVisible();
  await openTab(page, 'Home');
  await expect(getBestDays(page)).toHaveText('9');
});

test('acceptance check 10: day fix', async ({ page }) => {
  const fixes = ['01', '02', '03'].map((date) => ({ at: `2025-03-${date}T12:00:00Z`, ...LONDON }));
  await visit(page, '/calendar', { history: { today: '2025-03-05', fixes } });
  await getButton(page, 'Monday, March 3, 2025. United Kingdom. Counted').click();
  await getButton(page, 'Delete this day’s points').click();
  await getButton(page, 'Save day').click();
  await expect(getText(page, 'This day is a gap')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Monday, March 3, 2025. Gap')).toBeVisible();
  await openTab(page, 'Timeline');
  await expect(getText(page, 'Mar 1 – 2').last()).toBeVisible();
});

test('the previous day’s points can be listed in full', async ({ page }) => {
  const fixes = [10, 11, 12, 13, 14].map((hour) => ({ at: `2025-03-01T${hour}:00:00Z`, ...LONDON }));
  await visit(page, '/day/2025-03-02', { history: { today: '2025-03-05', fixes } });
  await getButton(page, 'Previous day').click();
  await getButton(page, 'Show all 5 points').click();
  await expect(getText(page, '12:00 PM')).toBeVisible();
  await expectAccessible(page);
});

test.describe('a travel day with a stray point', () => {
  test.beforeEach(async ({ page }) => {
    const fixes = [
      { at: '2025-03-01T12:00:00Z', ...LONDON },
      { at: '2025-03-02T15:00:00+01:00', ...PARIS },
      { at: '2025-03-02T15:05:00+01:00', ...DENVER },
      { at: '2025-03-02T15:10:00+01:00', ...PARIS },
    ];
    await visit(page, '/day/2025-03-02', { history: { today: '2025-03-05', fixes } });
  });

  async function overrideWithUnitedStates(page) {
    await page.getByRole('button', { name: 'Override country' }).click();
    await pickCountry(page, 'United States', 'usa');
  }

  async function saveOverride(page) {
    await overrideWithUnitedStates(page);
    await getButton(page, 'Save day').click();
    await expect(getText(page, 'You were in the United States.')).toBeVisible();
  }

  test('explains its countries and points', async ({ page }) => {
    await expect(getText(page, 'Carried over from the day before')).toBeVisible();
    await expect(getText(page, '3:05 PM')).toBeVisible();
    await expect(page.getByText('Not counted: too far from the points')).toBeVisible();
    await expectAccessible(page);
  });

  test('asks before discarding an unsaved override', async ({ page }) => {
    await overrideWithUnitedStates(page);
    await getButton(page, 'Close').click();
    await getButton(page, 'Keep editing').click();
    await expect(getButton(page, 'Save day')).toBeVisible();
  });

  test('counts again after an override is undone', async ({ page }) => {
    await saveOverride(page);
    await getButton(page, 'Undo').click();
    await expect(getText(page, 'This day counts toward 330')).toBeVisible();
  });

  test('counts again after it is reverted to recorded', async ({ page }) => {
    await saveOverride(page);
    await page.getByRole('button', { name: 'Revert to recorded' }).click();
    await expect(getText(page, 'This day counts toward 330')).toBeVisible();
  });
});
