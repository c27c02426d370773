import JSZip from 'jszip';
import { deleteReport, exportReport, readReports } from '@/features/reports/services/reports.service';
import { buildTaxFile, listTaxOutputs } from '@/features/reports/services/tax-files';
import { renderDayListHtml, renderSummaryHtml } from '@/features/reports/utils/print/tax-documents';
import { buildSummaryCsv } from '@/features/reports/utils/tax-csv';
import { fromIso } from '@/utils/day';
import { EXPAT_2025 } from '../../fixtures/report-scenarios';
import { openApp } from '../../support/app';
import { getFiling, parseCsv, parseRange } from '../../support/reports';

const FILE = {
  kind: 'trips',
  title: 'Travel history',
  range: parseRange('2025-01-01', '2025-12-31'),
  name: 'trips.csv',
  bytes: Uint8Array.of(1, 2, 3),
};

let app;
let files;
beforeEach(async () => {
  app = await openApp(EXPAT_2025);
  files = app.services.exports;
});

async function expectNoReports() {
  expect(await app.core.db.read(readReports)).toEqual([]);
  expect(files.files.size).toBe(0);
}

describe('saved reports', () => {
  test('an export shares the file', async () => {
    await exportReport(app.core, files, FILE);
    expect(files.shared).toEqual([{ name: FILE.name, bytes: FILE.bytes }]);
  });

  test('the list is sorted newest first', async () => {
    await exportReport(app.core, files, { ...FILE, title: 'First' });
    await exportReport(app.core, files, { ...FILE, title: 'Second' });
    expect((await app.core.db.read(readReports)).map((report) => report.title)).toEqual(['Second', 'First']);
  });

  test('deleting removes the row and the file', async () => {
    await exportReport(app.core, files, FILE);
    const [report] = await app.core.db.read(readReports);
    await deleteReport(app.core.db, files, report);
    await expectNoReports();
  });

  test('a full disk leaves no report', async () => {
    files.diskIsFull = true;
    await expect(exportReport(app.core, files, FILE)).rejects.toThrow('No space');
    await expectNoReports();
  });

  test('a failed share leaves no report', async () => {
    files.share = () => Promise.reject(new Error('Sharing is unavailable'));
    await expect(exportReport(app.core, files, FILE)).rejects.toThrow('unavailable');
    await expectNoReports();
  });
});

describe('tax files', () => {
  const listTitles = (filing) => listTaxOutputs(filing).map((output) => output.title);

  test('the ZIP contains every other file', async () => {
    const filing = getFiling(app, 2025);
    const archive = listTaxOutputs(filing).find((output) => output.format === 'zip');
    const zip = await JSZip.loadAsync((await buildTaxFile(filing, archive, app.services)).bytes);
    expect(Object.keys(zip.files)).toEqual([
      'daymark-2025-form-2555.pdf',
      'daymark-2025-tax-summary.pdf',
      'daymark-2025-tax-summary.csv',
      'daymark-2025-day-list.pdf',
      'daymark-2025-day-list.csv',
    ]);
  });

  test('the IRS form is not offered for another year', () => {
    expect(listTitles(getFiling(app, 2026))).not.toContain('Form 2555');
  });

  test('the IRS form is not offered when the test is not met', () => {
    expect(listTitles(getFiling(app, 2025, { periodStart: fromIso('2024-06-01') }))).not.toContain(
      'Form 2555',
    );
  });
});

describe('user text', () => {
  test.each([
    ['summary', renderSummaryHtml],
    ['day list', renderDayListHtml],
  ])('markup is escaped in the %s', (_name, renderHtml) => {
    const html = renderHtml(getFiling(app, 2025, { filerName: '<b>Name' }));
    expect(html).toContain('&#60;b&#62;Name');
    expect(html).not.toContain('<b>Name');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
    'the formula %j is escaped in the CSV',
    (filerName) => {
      const rows = parseCsv(buildSummaryCsv(getFiling(app, 2025, { filerName })));
      expect(rows).toContainEqual(['', 'Name', `'${filerName}`]);
    },
  );
});
