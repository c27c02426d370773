import fc from 'fast-check';
import { handDays } from '@/features/days/utils/hand-days';
import { ledgerOn } from '@/features/days/utils/ledger';
import { resolveDays } from '@/features/days/utils/resolve-days';
import { presenceOf } from '@/features/presence/utils/presence';
import { proposeTaxPeriod } from '@/features/presence/utils/tax-year';
import { fromIso, toIso } from '@/utils/day';

const listDays = (start, end) => Array.from({ length: end - start + 1 }, (_, index) => start + index);

/** The day before the anniversary of `start`, computed on the ISO text. */
function getPeriodEnd(start) {
  const date = toIso(start);
  return fromIso(`${Number(date.slice(0, 4)) + 1}${date.slice(4).replace('-02-29', '-03-01')}`) - 1;
}

function countDaysBetween(daySet, start, end) {
  let count = 0;
  for (let day = start; day <= end; day += 1) if (daySet.has(day)) count += 1;
  return count;
}

function createPeriod(countedDays, start) {
  const end = getPeriodEnd(start);
  return { start, end, fullDays: countDaysBetween(countedDays, start, end) };
}

/** Builds a ledger from consecutive legs, and the set of days that it should count. A null country is a gap. */
function createHistory({ startOffset, legs, trailingGapDays, taxHomeOffset }) {
  const firstDay = fromIso('2023-01-15') + startOffset;
  const stays = [];
  let start = firstDay;
  for (const { country, length } of legs) {
    if (country)
      stays.push({
        country,
        start,
        end: start + length - 1,
        transitDays: [],
        sequence: start,
        batchId: null,
      });
    start += length;
  }
  const today = start - 1 + trailingGapDays;
  const taxHomeStart = taxHomeOffset === null ? null : firstDay + taxHomeOffset;
  const resolved = resolveDays({ traces: new Map(), hand: handDays(stays, []), home: 'US' });
  const foreignDays = stays
    .filter((stay) => stay.country === 'PT')
    .flatMap((stay) => listDays(stay.start, stay.end));
  return {
    ledger: ledgerOn({ home: 'US', taxHomeStart, resolved }, today),
    countedDays: new Set(foreignDays.filter((day) => day < today && day >= (taxHomeStart ?? firstDay))),
    isHomeToday: stays.some((stay) => stay.country === 'US' && stay.end === today),
  };
}

const legArbitrary = fc.oneof(
  fc.record({ country: fc.constant('PT'), length: fc.integer({ min: 1, max: 340 }) }),
  fc.record({ country: fc.constantFrom('US', null), length: fc.integer({ min: 1, max: 37 }) }),
);

/** Histories of a few years around the leap day of 2024. */
const historyArbitrary = fc
  .record({
    startOffset: fc.nat(420),
    legs: fc.array(legArbitrary, { minLength: 1, maxLength: 8 }),
    trailingGapDays: fc.constantFrom(0, 0, 1, 20, 400),
    taxHomeOffset: fc.option(fc.nat(500), { freq: 2 }),
  })
  .map(createHistory);

const assertForHistories = (check) =>
  fc.assert(fc.property(historyArbitrary, check), { seed: 1, numRuns: 60 });

test('the best window equals a brute-force search', () => {
  assertForHistories(({ ledger, countedDays }) => {
    const [expected = null] = [...countedDays]
      .map((start) => createPeriod(countedDays, start))
      .sort((a, b) => b.fullDays - a.fullDays || b.start - a.start);
    expect(presenceOf(ledger).best).toEqual(expected);
  });
});

test('the total and trailing counts equal a day-by-day count', () => {
  assertForHistories(({ ledger, countedDays }) => {
    expect(presenceOf(ledger)).toMatchObject({
      fullDays: countedDays.size,
      trailingDays: countDaysBetween(countedDays, ledger.today - 365, ledger.today - 1),
    });
  });
});

test('the qualifying date is the earliest 330th day of any open period', () => {
  assertForHistories(({ ledger, countedDays, isHomeToday }) => {
    const { today, taxHomeStart } = ledger;
    const firstFutureDay = Math.max(isHomeToday ? today + 1 : today, taxHomeStart ?? today);
    const projectedDays = [...countedDays, ...listDays(firstFutureDay, today + 1000)];
    const openPeriods = listDays(today - 366, today + 600)
      .map((start) => ({ start, end: getPeriodEnd(start) }))
      .filter(({ end }) => end >= today);
    const qualifyingDays = openPeriods.flatMap(
      ({ start, end }) => projectedDays.filter((day) => day >= start && day <= end)[329] ?? [],
    );
    const earliest = Math.min(...qualifyingDays);
    expect(presenceOf(ledger).qualifiesOn).toBe(earliest < today ? null : earliest);
  });
});

test('the proposed tax period ranks first among all periods that overlap the year', () => {
  const yearDays = new Set(listDays(fromIso('2024-01-01'), fromIso('2024-12-31')));
  const candidates = listDays(fromIso('2022-12-25'), fromIso('2024-12-31'))
    .map((start) => ({ start, daysInYear: countDaysBetween(yearDays, start, getPeriodEnd(start)) }))
    .filter(({ daysInYear }) => daysInYear > 0);

  assertForHistories(({ ledger, countedDays }) => {
    const periods = candidates.map((candidate) => ({
      ...candidate,
      ...createPeriod(countedDays, candidate.start),
    }));
    const [bestQualifying] = periods
      .filter((period) => period.fullDays >= 330)
      .sort((a, b) => b.daysInYear - a.daysInYear || b.fullDays - a.fullDays);
    const fullest = { qualified: false, fullDays: Math.max(...periods.map((period) => period.fullDays)) };
    expect(proposeTaxPeriod(ledger, 2024)).toMatchObject(bestQualifying ?? fullest);
  });
});
