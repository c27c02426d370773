import { PDFDocument } from 'pdf-lib';
import { PAGE } from '@/features/reports/utils/print/styles';
import { renderDayListHtml, renderSummaryHtml } from '@/features/reports/utils/print/tax-documents';
import { renderTravelHtml } from '@/features/reports/utils/print/travel-document';
import { THREE_HUNDRED_TRIPS } from '../fixtures/report-scenarios';
import { openApp } from '../support/app';
import { createResidenceAnswers, getFiling, getTravelReport } from '../support/reports';
import { expect, test } from './support/test';

const LONGEST_NAME = { filerName: 'W'.repeat(70) };

const RENDERERS = {
  'trip list': (app) => renderTravelHtml(getTravelReport(app)),
  'absence list': (app) => renderTravelHtml(getTravelReport(app, { layout: 'absences', baseCountry: 'PT' })),
  'presence summary': (app) => renderSummaryHtml(getFiling(app, 2025, LONGEST_NAME)),
  'residence summary': (app) =>
    renderSummaryHtml(getFiling(app, 2025, createResidenceAnswers('GS', '2023-05-01'))),
  'day list': (app) => renderDayListHtml(getFiling(app, 2025, LONGEST_NAME)),
};

let app;
test.beforeAll(async () => {
  app = await openApp(THREE_HUNDRED_TRIPS);
});

for (const [name, renderHtml] of Object.entries(RENDERERS)) {
  test(`each page of the ${name} of 300 trips fits one sheet`, async ({ page }) => {
    await page.setContent(renderHtml(app));
    const pageSizes = await page
      .locator('.page')
      .evaluateAll((elements) => elements.map((element) => [element.scrollWidth, element.scrollHeight]));
    const pdf = await PDFDocument.load(await page.pdf({ preferCSSPageSize: true }));
    expect(pageSizes).toEqual(Array(pdf.getPageCount()).fill([PAGE.width, PAGE.height]));
  });
}

test('each of 300 trips is printed under a header row on its page', async ({ page }) => {
  await page.setContent(RENDERERS['trip list'](app));
  const tripTables = page.locator('.page table', { has: page.locator('thead', { hasText: 'First day' }) });
  await expect(tripTables.locator('tbody tr:has(.flagged)')).toHaveCount(300);
});
