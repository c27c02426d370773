import { describeCard } from '@/features/visas/utils/describe-card';
import { ruleStatus } from '@/features/visas/utils/rule-status';
import { createLedger, createPresetRule } from '../../support/visa-fixtures';

const YEAR_AT_HOME = ['US', '2024-01-01', '2025-01-01'];

function getCard(today, stays, presetId = 'schengen') {
  const ledger = createLedger(today, stays);
  return describeCard(ledger, ruleStatus(ledger, createPresetRule(presetId)));
}

test('a complete record shows the balance and the last safe day, without notes', () => {
  expect(getCard('2025-03-26', [YEAR_AT_HOME, ['DE', '2025-01-01', '2025-03-26']])).toEqual({
    badge: '5 remaining',
    notes: [],
    deadline: { label: 'Last safe day', date: 'Mon, Mar 31' },
  });
});

test('a stay that outlasts the balance shows its countdown and explains the difference', () => {
  // On June 30 the window holds 59 of the 60 earlier days, and each further day replaces one of them.
  const stays = [
    YEAR_AT_HOME,
    ['DE', '2025-01-01', '2025-03-01'],
    ['GB', '2025-03-01', '2025-06-30'],
    ['DE', '2025-06-30', '2025-06-30'],
  ];
  expect(getCard('2025-06-30', stays)).toMatchObject({
    badge: '89 days left',
    notes: ['30 remaining now, more as you stay'],
  });
});

test('after all 90 days are used, the next available day is when January 1 leaves the window', () => {
  const stays = [YEAR_AT_HOME, ['DE', '2025-01-01', '2025-03-31'], ['GB', '2025-03-31', '2025-04-10']];
  expect(getCard('2025-04-10', stays)).toMatchObject({
    badge: 'No days left',
    deadline: { label: 'Next available day', date: 'Mon, Jun 30' },
  });
});

test('after a yearly limit is passed, the next available day is the first of the next year', () => {
  const stays = [YEAR_AT_HOME, ['CO', '2025-01-01', '2025-07-10'], ['PE', '2025-07-10', '2025-08-01']];
  expect(getCard('2025-08-01', stays, 'colombia-year').deadline.date).toBe('Thu, Jan 1, 2026');
});

test('a visit that began with the record says that earlier days are missing', () => {
  expect(getCard('2025-04-01', [['GB', '2025-04-01', '2025-04-01']], 'uk').notes).toEqual([
    'No record before Apr 1',
  ]);
});

test('gap days in the window are shown as unknown', () => {
  expect(getCard('2025-02-01', [YEAR_AT_HOME, ['DE', '2025-01-04', '2025-02-01']]).notes).toEqual([
    '2 unknown days',
  ]);
});
