import { join } from 'node:path';
import { createFixes, LISBON, toRecordsJson } from '../support/history-files';
import { expectAccessible } from './support/accessibility';
import { getBestDays, getButton, getStat, getText, openTab, pickCountry } from './support/actions';
import { expect, test, visit } from './support/test';

const getFixturePath = (name) => join(__dirname, '../fixtures/imports', name);
const createFile = (name, ...lines) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(lines.join('\n')),
});

async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (await chooser).setFiles(file);
}

async function importFixture(page, name) {
  await chooseFile(page, getFixturePath(name));
  await getButton(page, 'Add to my history').click();
}

test('a Google Timeline imported from the empty Timeline appears there as trips', async ({ page }) => {
  await visit(page, '/timeline');
  await getButton(page, 'Import history').click();
  await importFixture(page, 'timeline-android.json');
  await expect(getText(page, '7 days added')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'See my timeline').click();
  await expect(page.getByTestId('trip')).toHaveText([/France.*4 days/, /Portugal.*4 days/]);
});

test('Home offers an import until one is saved', async ({ page }) => {
  await visit(page, '/');
  await getButton(page, 'Import history').click();
  await importFixture(page, 'track.gpx');
  await expect(getText(page, '7 days added')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getBestDays(page)).toHaveText('7');
  await expect(page.getByTestId('import-offer')).toBeHidden();
});

test('Settings leads to the instructions for getting a file', async ({ page }) => {
  await visit(page, '/settings');
  await page.getByRole('button', { name: /^Import/ }).click();
  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Google Timeline on Android' }).click();
  await expect(page.getByRole('dialog')).toContainText('Export Timeline data');
  await expectAccessible(page);
});

test('the preview lists every unreadable row with its line and cause', async ({ page }) => {
  await visit(page, '/import');
  const invalidRows = [1, 2, 3, 4, 5].map((month) => `Spain,2025-0${month}-32,2025-06-01`);
  await chooseFile(
    page,
    createFile('log.csv', 'Country,Start,End', 'Japan,2025-07-01,2025-07-10', ...invalidRows),
  );
  await expect(getText(page, '10 new days')).toBeVisible();
  await getButton(page, 'Show all 5').click();
  await expect(page.getByRole('dialog').getByTestId('skipped-row').last()).toContainText(
    'Line 7“2025-05-32” isn’t a date.',
  );
  await expectAccessible(page);
});

test('turning off the travel day switch counts the day after a US stay', async ({ page }) => {
  await visit(page, '/import');
  await chooseFile(page, createFile('log.csv', 'USA,2025-03-01,2025-03-31', 'Mexico,2025-04-01,2025-04-30'));
  await expect(getStat(page, 'Full days', '+29')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Mark 1 day in transit' }).click();
  await getButton(page, 'Add to my history').click();
  await expect(getBestDays(page).filter({ visible: true })).toHaveText('30');
});

test('an ambiguous spreadsheet is read according to the answers', async ({ page }) => {
  await visit(page, '/import');
  await chooseFile(page, createFile('log.csv', 'Start;End', '01/02/2025;03/02/2025'));
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expectAccessible(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Country: Choose a country').click();
  await pickCountry(page, 'Italy');
  await getButton(page, 'Continue').click();
  await expect(page.getByTestId('imported-trip')).toHaveText(/Italy.*Feb 1 – 3, 2025/);
});

test('a tablet that stayed at home is left out by default', async ({ page }) => {
  await visit(page, '/import');
  await chooseFile(page, getFixturePath('takeout-records-two-devices.json'));
  await expect(page.getByRole('checkbox', { name: 'Tablet' })).not.toBeChecked();
  await getButton(page, 'Continue').click();
  await expect(page.getByTestId('imported-trip')).toHaveText([/Portugal/]);
});

test('a past import can be undone after a restart', async ({ page }) => {
  await visit(page, '/import');
  await importFixture(page, 'stays.csv');
  await expect(getButton(page, 'See my timeline')).toBeVisible();
  await page.reload();
  await getButton(page, 'Undo stays.csv').click();
  await getButton(page, 'Undo import').click();
  await expect(getText(page, 'Import undone')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Timeline');
  await expect(getText(page, 'No travel recorded yet')).toBeVisible();
});

test('a file with no usable row is reported as a failure with its causes', async ({ page }) => {
  await visit(page, '/import');
  await chooseFile(page, createFile('log.csv', 'Country,Start,End', 'Atlantis,2025-04-01,2025-04-30'));
  await expect(getText(page, 'No travel history found')).toBeVisible();
  await expect(page.getByTestId('skipped-row')).toContainText('“Atlantis” isn’t a country');
  await expectAccessible(page);
});

test('a large file shows progress and can be cancelled', async ({ page }) => {
  await visit(page, '/import');
  await chooseFile(
    page,
    createFile('Records.json', toRecordsJson(createFixes(LISBON, '2015-01-01T00:00:00Z', 100_000, 60))),
  );
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await expect(getBestDays(page)).toHaveText('0');
});

test('leaving an unsaved preview asks first', async ({ page }) => {
  await visit(page, '/import');
  await chooseFile(page, getFixturePath('track.gpx'));
  await expect(getText(page, '7 new days')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getBestDays(page).filter({ visible: true })).toHaveText('0');
});
