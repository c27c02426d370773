import { fromIso } from '@/utils/day';
import { formatRange, formatTime } from '@/utils/format';
import { monthOf, weeksOf } from '@/utils/month';

test.each([
  ['2026-10-09', '2026-10-09', 'Oct 9'],
  ['2026-10-09', '2026-10-10', 'Oct 9 – 10'],
  ['2025-10-25', '2025-11-02', 'Oct 25 – Nov 2, 2025'],
  ['2025-11-19', '2026-11-18', 'Nov 19, 2025 – Nov 18, 2026'],
])('%s to %s reads %s', (start, end, expected) => {
  expect(formatRange({ start: fromIso(start), end: fromIso(end) }, fromIso('2026-11-18'))).toBe(expected);
});

test('a time is read at its own offset', () => {
  expect(formatTime(Date.parse('2025-06-01T18:20:00Z'), 345)).toBe('12:05 AM');
});

test.each([
  [0, 4],
  [1, 3],
  [6, 5],
])('with weeks that start on day %i, October 2026 starts in column %i', (weekStart, column) => {
  const first = fromIso('2026-10-01');
  expect(weeksOf(monthOf(first), weekStart)[0].indexOf(first)).toBe(column);
});
