import { PDFDocument } from 'pdf-lib';
import { EXPAT_2025, THREE_TRIPS } from '../fixtures/report-scenarios';
import { parseCsv } from '../support/reports';
import { expectAccessible } from './support/accessibility';
import { getButton, getField, getStat, getText, pickCountry } from './support/actions';
import { downloadFile } from './support/downloads';
import { expect, test, visit } from './support/test';

async function exportCsv(page) {
  return parseCsv((await downloadFile(getButton(page, 'Export CSV'))).bytes.toString());
}

/** Exports a CSV, opens its sheet from the past reports, and returns the exported file. */
async function openPastReport(page) {
  await visit(page, '/reports', { history: THREE_TRIPS });
  await page.getByRole('button', { name: 'Trip export' }).click();
  const file = await downloadFile(getButton(page, 'Export CSV'));
  await getButton(page, 'Back').click();
  await page.getByTestId('past-report').click();
  return file;
}

test('acceptance check 9: three trips export as three CSV rows', async ({ page }) => {
  await visit(page, '/reports', { history: THREE_TRIPS });
  await expect(getText(page, 'No reports yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Trip export' }).click();
  expect(await exportCsv(page)).toEqual([
    ['country', 'start', 'end', 'days'],
    ['Türkiye', '2025-01-01', '2025-03-31', '90'],
    ['Curaçao', '2025-03-31', '2025-04-20', '21'],
    ['São Tomé and Príncipe', '2025-04-20', '2025-12-31', '256'],
  ]);
});

test('a shortcut sets the range of the preview and the PDF', async ({ page }) => {
  await visit(page, '/reports/trips', { history: EXPAT_2025 });
  await page.getByRole('radio', { name: 'This year' }).click();
  await expect(getStat(page, 'Trip', 1)).toBeVisible();
  const pdf = await PDFDocument.load((await downloadFile(getButton(page, 'Export PDF'))).bytes);
  expect(pdf.getTitle()).toBe('Travel history · Jan 1 – Mar 1, 2026');
});

test('a reversed range shows an error until it is corrected', async ({ page }) => {
  await visit(page, '/reports/trips', { history: EXPAT_2025 });
  await getField(page, 'Last day').fill('2020-01-01');
  await getButton(page, 'Export CSV').click();
  await expect(page.getByRole('alert')).toHaveText('The last day can’t be before the first.');
  await page.getByRole('radio', { name: 'Last year' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('absences from a chosen country export as one row each', async ({ page }) => {
  await visit(page, '/reports/trips', { history: EXPAT_2025 });
  await page.getByRole('radio', { name: 'Absences' }).click();
  await page.getByRole('button', { name: 'Time away from' }).click();
  await pickCountry(page, 'Portugal');
  await getField(page, 'First day').fill('2025-02-01');
  expect((await exportCsv(page)).slice(1)).toEqual([
    ['2025-06-10', '2025-07-23', '42', 'United States, Türkiye, Curaçao, São Tomé and Príncipe', '2'],
  ]);
});

test('a failed export can be retried', async ({ page }) => {
  await visit(page, '/reports/trips', { history: THREE_TRIPS });
  await page.evaluate(() => {
    const { put } = Cache.prototype;
    Cache.prototype.put = () => {
      Cache.prototype.put = put;
      return Promise.reject(new Error('Quota exceeded'));
    };
  });
  await getButton(page, 'Export CSV').click();
  await expect(getText(page, 'The export didn’t finish')).toBeVisible();
  await expectAccessible(page);
  const file = await downloadFile(getButton(page, 'Try again'));
  expect(file.name).toBe('daymark-trips-2025-01-01-to-2025-12-31.csv');
});

test('a past report can be shared again', async ({ page }) => {
  const exportedFile = await openPastReport(page);
  expect(await downloadFile(getButton(page, 'Share again'))).toEqual(exportedFile);
});

test('a past report can be deleted', async ({ page }) => {
  await openPastReport(page);
  await getButton(page, 'Delete').click();
  await expectAccessible(page);
  await getButton(page, 'Delete file').click();
  await expect(getText(page, 'No reports yet')).toBeVisible();
});
