import { describePlanImpact, describeTotalImpact } from '@/features/planner/utils/describe-impact';
import { forecastPresence } from '@/features/planner/utils/presence-forecast';
import { fromIso } from '@/utils/day';
import { createLedger, createTrip } from '../../support/visa-fixtures';

describe('abroad since January 1, with day 330 on November 26', () => {
  const ledger = createLedger('2025-06-01', [['MX', '2025-01-01', '2025-06-01']]);
  const baseline = fromIso('2025-11-26');
  const twoWeeksAtHome = createTrip('US', '2025-07-01', '2025-07-14');

  test('two weeks in the US move the qualifying date by two weeks', () => {
    expect(describePlanImpact(ledger, twoWeeksAtHome, []).headline).toBe(
      '14 days in the United States moves your qualifying date to Dec 10',
    );
  });

  test('a foreign trip leaves the date unchanged', () => {
    expect(forecastPresence(ledger, [createTrip('FR', '2025-07-01', '2025-07-14')]).qualifiesOn).toBe(
      baseline,
    );
  });

  test('days in Puerto Rico are not foreign', () => {
    expect(forecastPresence(ledger, [createTrip('PR', '2025-07-01', '2025-07-05')]).qualifiesOn).toBe(
      baseline + 5,
    );
  });

  test('arriving abroad the day after a US trip costs that day too', () => {
    const plans = [twoWeeksAtHome, createTrip('FR', '2025-07-15', '2025-07-31')];
    expect(forecastPresence(ledger, plans).qualifiesOn).toBe(baseline + 15);
  });

  test('36 days in the US restart the count after the trip', () => {
    expect(forecastPresence(ledger, [createTrip('US', '2025-07-01', '2025-08-05')]).qualifiesOn).toBe(
      fromIso('2025-08-05') + 330,
    );
  });

  test('the total adds up several trips', () => {
    const plans = [twoWeeksAtHome, createTrip('US', '2025-09-01', '2025-09-06')];
    expect(describeTotalImpact(ledger, plans).detail).toContain('20 days later');
  });
});

test('from home, the count starts the day after the first foreign trip begins', () => {
  const ledger = createLedger('2025-01-15', [['US', '2025-01-01', '2025-01-15']]);
  expect(forecastPresence(ledger, [createTrip('ES', '2025-03-01', '2025-03-31')]).qualifiesOn).toBe(
    fromIso('2025-03-01') + 330,
  );
});

test.each([
  ['2025-08-04', 'would still hold 330 full days'],
  ['2025-08-05', 'would hold only 329 full days'],
])('after qualifying, the 12 months through a US trip from July 1 to %s %s', (end, expected) => {
  const ledger = createLedger('2025-06-01', [['MX', '2024-01-01', '2025-06-01']]);
  expect(describePlanImpact(ledger, createTrip('US', '2025-07-01', end), []).detail).toContain(expected);
});
