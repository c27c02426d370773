import { expectAccessible } from './support/accessibility';
import { getBestDays, getButton, getField, getStat, getText, openTab } from './support/actions';
import { expect, follow, test, visit } from './support/test';

/** 31 days in January, of which the 21 from January 11 count. */
const HISTORY = {
  today: '2025-12-31',
  taxHomeStart: '2025-01-11',
  stays: [{ country: 'FR', start: '2025-01-01', end: '2025-01-31' }],
  fixes: [{ at: '2025-10-01T12:00:00-04:00', lat: 40.71, lon: -74.01 }],
  rules: [{ preset: 'schengen' }],
};

const OFFER_TITLE = 'Keep a copy of your history';

async function openSetting(page, title) {
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: title }).click();
}

async function downloadBackup(page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Back up now').click();
  return download;
}

async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(file);
}

async function deleteAllData(page) {
  await openSetting(page, 'Delete all data');
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').click();
  await expect(getText(page, 'All data deleted')).toBeVisible();
}

async function relaunchOnDate(page, date) {
  const clock = { state: { shiftMs: Date.parse(`${date}T20:00:00Z`) - Date.now() }, version: 0 };
  await page.evaluate((json) => localStorage.setItem('daymark-dev:clock', json), JSON.stringify(clock));
  await page.reload();
}

test('acceptance check 11: deleting all data returns to the empty state with the entitlement intact', async ({
  page,
}) => {
  await visit(page, '/', { history: HISTORY, standIns: { billing: { tier: 'plus' } } });
  await expect(getBestDays(page)).toHaveText('21');

  await deleteAllData(page);

  await expect(getBestDays(page)).toHaveText('0');
  await openTab(page, 'Timeline');
  await expect(getText(page, 'No travel recorded yet')).toBeVisible();
  await getButton(page, 'Settings').click();
  await expect(getText(page, 'Daymark Plus')).toBeVisible();
});

test('deletion is disabled until DELETE is typed exactly', async ({ page }) => {
  await visit(page, '/settings/delete');
  await getField(page, 'Type DELETE to confirm').fill('delete');
  await expect(getButton(page, 'Delete everything')).toBeDisabled();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await expect(getButton(page, 'Delete everything')).toBeEnabled();
  await expectAccessible(page);
});

test('backup, delete-all and restore bring back the count, trips, rules and settings', async ({ page }) => {
  await visit(page, '/settings/backup', { history: HISTORY });
  const download = await downloadBackup(page);
  await follow(page, '/');
  await deleteAllData(page);

  await openSetting(page, 'Restore a backup');
  await chooseFile(page, await download.path());
  await getButton(page, 'Restore').click();

  await expect(getBestDays(page)).toHaveText('21');
  await openTab(page, 'Timeline');
  await expect(getButton(page, 'France, Jan 1 – 31, 2025, 31 days')).toBeVisible();
  await expect(getButton(page, 'United States, Oct 1, 2025, 1 day')).toBeVisible();
  await openTab(page, 'Visas');
  await expect(getText(page, 'Schengen Area')).toBeVisible();
  await getButton(page, 'Settings').click();
  await expect(getText(page, 'Abroad since Jan 11, 2025')).toBeVisible();
});

test('Settings shows the date of the last confirmed backup', async ({ page }) => {
  await visit(page, '/settings', { history: HISTORY });
  await page.getByRole('button', { name: 'No backup yet' }).click();
  await expect(getStat(page, 'Stays', 1)).toBeVisible();
  await downloadBackup(page);
  await expect(getText(page, 'Did you save the file?')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Yes, it’s saved').click();
  await expect(getText(page, 'Dec 31, 2025')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'Last backup Dec 31, 2025')).toBeVisible();
});

test('the restore preview compares the backup with the data it would replace', async ({ page }) => {
  await visit(page, '/settings/restore', { history: HISTORY });
  await chooseFile(page, 'test/fixtures/format-1/backup.zip');

  await expect(getText(page, 'Covers Jan 1 – Sep 1, 2025')).toBeVisible();
  await expect(getStat(page, 'Locations', '1 now, 6 in the backup')).toBeVisible();
  await expect(page.getByText('You will lose your record of Sep 2 – Oct 1, 2025.')).toBeVisible();
  await expectAccessible(page);
});

test('a file that is not a backup is rejected with the cause', async ({ page }) => {
  await visit(page, '/settings/restore');
  await chooseFile(page, { name: 'trips.csv', mimeType: 'text/csv', buffer: Buffer.from('country,start') });

  await expect(page.getByRole('alert')).toContainText('It isn’t a Daymark backup.');
  await expectAccessible(page);
});

test('Home offers a backup of a week-old history until the offer is dismissed', async ({ page }) => {
  await visit(page, '/', { history: HISTORY });
  await relaunchOnDate(page, '2026-01-07');
  await expect(getText(page, OFFER_TITLE)).toBeVisible();

  await getButton(page, 'Ask in a month').click();

  await expect(getText(page, OFFER_TITLE)).toBeHidden();
});
