import { describeLeadDays } from '@/features/alerts/utils/describe-schedule';

test.each([
  [[0, 1, 14, 7], '14, 7 and 1 days before your last safe day, and on it'],
  [[1], '1 day before your last safe day'],
  [[0], 'On your last safe day'],
  [[], 'No countdown reminders'],
])('lead days %j are described as "%s"', (leadDays, expected) => {
  expect(describeLeadDays(leadDays)).toBe(expected);
});
