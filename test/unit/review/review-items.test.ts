import { listReviewItems } from '@/features/review/utils/review-items';
import { fromIso, toIso } from '@/utils/day';
import { openApp } from '../../support/app';

/** The gaps start on February 1 and April 1. */
const HISTORY = {
  today: '2025-05-31',
  stays: [
    { country: 'FR', start: '2025-01-01', end: '2025-01-31' },
    { country: 'ES', start: '2025-03-01', end: '2025-03-31' },
    { country: 'IT', start: '2025-05-01', end: '2025-05-31' },
  ],
};

async function listLabels(selectedDay) {
  const app = await openApp(HISTORY);
  return listReviewItems(app.ledger(), selectedDay).map((item) =>
    item.range ? toIso(item.range.start) : item.key,
  );
}

test('gaps are listed newest first', async () => {
  expect(await listLabels(null)).toEqual(['Gaps', '2025-04-01', '2025-02-01']);
});

test('the gap that contains the selected day is listed first', async () => {
  expect(await listLabels(fromIso('2025-02-10'))).toEqual([
    'This gap',
    '2025-02-01',
    'Other gaps',
    '2025-04-01',
  ]);
});
