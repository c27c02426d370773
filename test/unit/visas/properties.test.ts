import fc from 'fast-check';
import { listCountedTrips } from '@/features/visas/utils/counted-trips';
import { ruleStatus } from '@/features/visas/utils/rule-status';
import { findEarliestEntry } from '@/features/visas/utils/stay-limit';
import { dailyCounts } from '@/features/visas/utils/usage';
import { addStay, countUsedDays, createCalendar, findFirstDayOver } from '../../support/reference-visa-count';
import { createRuleArbitrary, ledgerArbitrary, RULE_VARIANTS } from '../../support/visa-fixtures';

const OPTIONS = { seed: 5, numRuns: 150 };

function findFirstDayOverDuringStay(calendar, rule, start, end) {
  return findFirstDayOver(addStay(calendar, { country: 'JP', start, end }), rule, { start, end });
}

describe.each(RULE_VARIANTS)('$kind rule counted by $counting', (variant) => {
  const ruleArbitrary = createRuleArbitrary(variant);
  const assertProperty = (predicate) =>
    fc.assert(fc.property(ledgerArbitrary, ruleArbitrary, predicate), OPTIONS);

  test('days used today equal the plain count', () => {
    assertProperty((ledger, rule) => {
      expect(ruleStatus(ledger, rule).used).toBe(
        countUsedDays(createCalendar(ledger, rule), rule, ledger.today),
      );
    });
  });

  test('days used on every date equal the plain count', () => {
    assertProperty((ledger, rule) => {
      const calendar = createCalendar(ledger, rule);
      const counts = dailyCounts(ledger, rule, { start: ledger.firstDay, end: ledger.today });
      // The plain count adds a gap inside a visit only once it reaches the day after the gap.
      const days = [...calendar.keys()].filter(
        (day) => rule.kind !== 'visit' || calendar.get(day).length > 0,
      );
      expect(days.map((day) => counts[day - ledger.firstDay])).toEqual(
        days.map((day) => countUsedDays(calendar, rule, day)),
      );
    });
  });

  test('staying through the last safe day never exceeds the limit', () => {
    assertProperty((ledger, rule) => {
      const { lastSafeDay } = ruleStatus(ledger, rule);
      fc.pre(lastSafeDay !== null);
      expect(
        findFirstDayOverDuringStay(createCalendar(ledger, rule), rule, ledger.today, lastSafeDay),
      ).toBeNull();
    });
  });

  test('staying one day past the last safe day always exceeds the limit', () => {
    assertProperty((ledger, rule) => {
      const { lastSafeDay } = ruleStatus(ledger, rule);
      fc.pre(lastSafeDay !== null);
      const calendar = createCalendar(ledger, rule);
      expect(findFirstDayOverDuringStay(calendar, rule, ledger.today, lastSafeDay + 1)).toBe(lastSafeDay + 1);
    });
  });

  test('there is no last safe day exactly when today is or would be over the limit', () => {
    assertProperty((ledger, rule) => {
      const { today } = ledger;
      const calendar = createCalendar(ledger, rule);
      const isOver = countUsedDays(calendar, rule, today) > rule.maxDays && !ruleStatus(ledger, rule).exempt;
      const wouldBeOver = findFirstDayOverDuringStay(calendar, rule, today, today) === today;
      expect(ruleStatus(ledger, rule).lastSafeDay === null).toBe(isOver || wouldBeOver);
    });
  });

  test('the worst-case day is the last safe day with every gap spent in the area', () => {
    assertProperty((ledger, rule) => {
      const { worstCaseDay } = ruleStatus(ledger, rule);
      fc.pre(worstCaseDay !== null);
      const entries = [...createCalendar(ledger, rule)];
      const filled = new Map(
        entries.map(([day, countries]) => [day, countries.length > 0 ? countries : ['JP']]),
      );
      expect(findFirstDayOverDuringStay(filled, rule, ledger.today, worstCaseDay + 1)).toBe(worstCaseDay + 1);
    });
  });

  test('the trips that count add up to the days used', () => {
    assertProperty((ledger, rule) => {
      const total = listCountedTrips(ledger, rule).reduce((sum, { start, end }) => sum + end - start + 1, 0);
      expect(total).toBe(ruleStatus(ledger, rule).used);
    });
  });

  test('the earliest entry is the first day from which the whole stay fits', () => {
    assertProperty((ledger, rule) => {
      const { today } = ledger;
      const stayLength = Math.min(rule.maxDays, 20);
      const fitsFrom = (entry) => {
        const calendar = addStay(createCalendar(ledger, rule), {
          country: 'US',
          start: today,
          end: entry - 1,
        });
        return findFirstDayOverDuringStay(calendar, rule, entry, entry + stayLength - 1) === null;
      };
      fc.pre(!ruleStatus(ledger, rule).inArea);
      let expected = today;
      while (!fitsFrom(expected)) expected += 1;
      expect(findEarliestEntry(ledger, rule, today, stayLength)).toBe(expected);
    });
  });
});
