import { renderDocument } from '@/features/reports/utils/print/document';
import { renderTable } from '@/features/reports/utils/print/table';

const ROW_COUNTS = Array.from({ length: 70 }, (_, index) => index + 2);

/** Returns the number of data rows on each page of a document that has one table with a footnote. */
function countRowsPerPage(rowCount) {
  const rows = Array(rowCount).fill(['cell']);
  const table = renderTable({ heading: 'Trips', columns: [{ label: 'Country' }], rows, footnote: 'A note.' });
  const pages = renderDocument({ title: 'Report', footerItems: [], blocks: [table] })
    .split('<section')
    .slice(1);
  return pages.map((html) => html.split('<td>cell</td>').length - 1);
}

test('prints every row exactly once', () => {
  const totals = ROW_COUNTS.map((rowCount) => countRowsPerPage(rowCount).reduce((sum, count) => sum + count));
  expect(totals).toEqual(ROW_COUNTS);
});

test('keeps at least two rows on the page of the footnote', () => {
  expect(ROW_COUNTS.filter((rowCount) => countRowsPerPage(rowCount).at(-1) < 2)).toEqual([]);
});

test('omits the footnote of a table with no rows', () => {
  expect(renderTable({ heading: 'Trips', columns: [], rows: [], footnote: 'A note.' }).fragments).toEqual([]);
});
