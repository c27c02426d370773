import { getBackupStatus } from '@/features/backup/utils/backup-status';
import { DAY_MS, dayAt, fromIso } from '@/utils/day';

const TODAY = fromIso('2026-06-01');

const getPastTimestamp = (ageDays) => (ageDays === null ? null : (TODAY - ageDays) * DAY_MS);

test.each`
  historyAge | backupAge | dismissalAge | expected
  ${null}    | ${null}   | ${null}      | ${false}
  ${6}       | ${null}   | ${null}      | ${false}
  ${7}       | ${null}   | ${null}      | ${true}
  ${100}     | ${29}     | ${null}      | ${false}
  ${100}     | ${30}     | ${null}      | ${true}
  ${100}     | ${null}   | ${29}        | ${false}
  ${100}     | ${null}   | ${30}        | ${true}
`(
  'isOfferDue is $expected at ages in days: history $historyAge, backup $backupAge, dismissal $dismissalAge',
  ({ historyAge, backupAge, dismissalAge, expected }) => {
    const timestamps = {
      firstSavedAt: getPastTimestamp(historyAge),
      lastBackupAt: getPastTimestamp(backupAge),
      offerDismissedAt: getPastTimestamp(dismissalAge),
    };
    expect(getBackupStatus(timestamps, TODAY, (timestamp) => dayAt(timestamp, 0)).isOfferDue).toBe(expected);
  },
);
