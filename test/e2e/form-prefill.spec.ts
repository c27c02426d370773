import FIELDS from '../fixtures/f2555-2025-fields.json';
import { EXPAT_2025 } from '../fixtures/report-scenarios';
import { parseCsv, readFormFields } from '../support/reports';
import { expectAccessible } from './support/accessibility';
import { getButton, getField, getStat, getText, pickCountry } from './support/actions';
import { downloadFile } from './support/downloads';
import { expect, test, visit } from './support/test';

const openPrefill = (page, history = {}) =>
  visit(page, '/reports/form-2555', {
    history: { ...EXPAT_2025, ...history },
    standIns: { billing: { tier: 'plus' } },
  });

async function exportSummaryRows(page) {
  await getButton(page, 'Export for 2025').click();
  await page.getByRole('radio', { name: 'CSV Tax summary' }).click();
  return parseCsv((await downloadFile(getButton(page, 'Export'))).bytes.toString());
}

test('acceptance check 7: buying Plus at the paywall opens the pre-fill', async ({ page }) => {
  await visit(page, '/reports', { history: EXPAT_2025 });
  await page.getByRole('button', { name: 'Form pre-fill' }).click();
  await expect(getText(page, 'Make every day count')).toBeVisible();
  await expect(page.getByTestId('tax-period')).toBeHidden();

  await getButton(page, 'Start 3-month free trial').click();
  await expect(page.getByTestId('tax-period')).toHaveText('Jan 1 – Dec 31, 2025');
  expect(await exportSummaryRows(page)).toContainEqual(['', 'Full foreign days', '342']);
});

test('entered answers are written to the IRS form', async ({ page }) => {
  await openPrefill(page);
  await page.getByRole('button', { name: 'Main country of work' }).click();
  await pickCountry(page, 'Türkiye');
  await page.getByRole('button', { name: 'Jun 10 – 20, 2025' }).click();
  await getField(page, 'Business days').fill('3');
  await getField(page, 'Income earned, in dollars').fill('1,500');
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await getButton(page, 'Export for 2025').click();
  await expect(page.getByRole('dialog')).toContainText('blank for 1 US visit');
  await expectAccessible(page);
  const { bytes } = await downloadFile(getButton(page, 'Export'));
  expect(await readFormFields(bytes)).toMatchObject({
    [FIELDS['17']]: 'Türkiye',
    [FIELDS['18'][2][4]]: '3',
    [FIELDS['18'][2][5]]: '1,500',
  });
});

test('moving the period changes the figures', async ({ page }) => {
  await openPrefill(page);
  await getField(page, 'Period starts').fill('2025-02-01');
  await expect(getStat(page, 'Days in 2025', 334)).toBeVisible();
  await getButton(page, 'A day later').click();
  await expect(getStat(page, 'Days in 2025', 333)).toBeVisible();
  await getButton(page, 'Use the proposed period').click();
  await expect(getStat(page, 'Days in 2025', 365)).toBeVisible();
  await expectAccessible(page);
});

test('answers are kept per year across a restart', async ({ page }) => {
  await openPrefill(page);
  const residenceOption = page.getByRole('radio', { name: 'Bona fide residence' });
  await residenceOption.click();
  await expect(residenceOption).toBeChecked();
  await page.reload();
  await expect(residenceOption).toBeChecked();
  await getButton(page, 'Next year').click();
  await expect(residenceOption).not.toBeChecked();
});

test('filling a listed gap updates the US count, whatever the home country', async ({ page }) => {
  await openPrefill(page, { home: 'TR' });
  await expect(getStat(page, 'Full days', 342)).toBeVisible();
  await page.getByTestId('finding').click();
  await page.getByRole('button', { name: 'Country:' }).click();
  await pickCountry(page, 'Portugal');
  await page.getByRole('button', { name: /^Save/ }).first().click();
  await expect(getStat(page, 'Full days', 344)).toBeVisible();
});

test('a bona fide residence exports lines 10, 11 and 14', async ({ page }) => {
  await openPrefill(page);
  await page.getByRole('radio', { name: 'Bona fide residence' }).click();
  await getButton(page, 'Enter your residence').click();
  await getField(page, 'Residence began').fill('2023-05-01');
  await page.getByRole('radio', { name: 'Rented room' }).click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Dates qualify')).toBeVisible();
  await expectAccessible(page);
  const rows = await exportSummaryRows(page);
  expect(rows.filter(([line]) => ['10', '11', '14'].includes(line))).toEqual([
    ['10', 'Residence began', '2023-05-01'],
    ['10', 'Residence ended', 'Continues'],
    ['11', 'Living quarters', 'Rented room'],
    ['14', '2024-12-01', '2025-01-10', '', ''],
    ['14', '2025-06-10', '2025-06-20', '', ''],
  ]);
});

test('closing a sheet with typed text asks before discarding it', async ({ page }) => {
  await openPrefill(page);
  await page.getByRole('button', { name: 'Name on your return' }).click();
  await getField(page, 'Full name').fill('<b>=1+1');
  await getButton(page, 'Close').click();
  await expectAccessible(page);
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, '<b>=1+1')).toBeVisible();
});

test('a failed read of the answers can be retried', async ({ page }) => {
  await visit(page, '/reports', { history: EXPAT_2025, standIns: { billing: { tier: 'plus' } } });
  const restoreReads = await page.evaluateHandle(async () => {
    const { db } = (await window.daymark.runtime()).core;
    const { read } = db;
    db.read = () => Promise.reject(new Error('Disk I/O error'));
    return () => Object.assign(db, { read });
  });
  await page.getByRole('button', { name: 'Form pre-fill' }).click();
  await expect(getText(page, 'Your answers couldn’t be read')).toBeVisible();

  await restoreReads.evaluate((restore) => void restore());
  await getButton(page, 'Try again').click();
  await expect(getStat(page, 'Full days', 342)).toBeVisible();
});
