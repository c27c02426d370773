import { describeRestore } from '@/features/backup/utils/describe-restore';
import { DEFAULT_SETTINGS } from '@/features/settings/types/settings.types';
import { createRange } from '../../support/backup/populate-tables';

const MARCH = createRange('2025-03-01', '2025-03-31');

function createData(dateRange, settings = {}) {
  return {
    rowCounts: { stays: dateRange ? 1 : 0 },
    dateRange,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

test('names the recorded dates on both sides of the backup’s range', () => {
  const current = createData(createRange('2025-02-20', '2025-04-05'));
  expect(describeRestore(createData(MARCH), current)).toContain(
    'You will lose your record of Feb 20 – 28, 2025 and Apr 1 – 5, 2025.',
  );
});

test('names the whole recorded range when the backup is empty', () => {
  expect(describeRestore(createData(null), createData(MARCH))).toContain(
    'You will lose your record of Mar 1 – 31, 2025.',
  );
});

test('names no lost dates when the backup covers the recorded range', () => {
  expect(describeRestore(createData(MARCH), createData(MARCH))).toEqual([
    'Your history and settings become the backup’s. This can’t be undone.',
  ]);
});

test.each([
  [{ homeCountry: 'CA' }, 'Your home country will be Canada.'],
  [{ trackingOn: false }, 'Tracking will be turned off.'],
])('names the changed setting %j', (settings, expectedSentence) => {
  expect(describeRestore(createData(MARCH, settings), createData(null))).toContain(expectedSentence);
});
