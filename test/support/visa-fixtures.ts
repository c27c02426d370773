import fc from 'fast-check';
import { handDays } from '@/features/days/utils/hand-days';
import { ledgerOn } from '@/features/days/utils/ledger';
import { resolveDays } from '@/features/days/utils/resolve-days';
import { BLANK_RULE, findPreset } from '@/features/visas/constants/presets';
import { fromIso } from '@/utils/day';

export const createRule = (fields) => ({ ...BLANK_RULE, id: 'rule', sequence: 1, ...fields });

export const createPresetRule = (id, fields) => createRule({ ...findPreset(id).fields, id, ...fields });

export const createRange = (start, end) => ({ start: fromIso(start), end: fromIso(end) });

/** Creates a stay or a planned trip from ISO dates. */
export const createTrip = (country, start, end) => ({
  id: `${country}-${start}`,
  country,
  ...createRange(start, end),
});

/** Resolves manual `stays` into a ledger with the app's own day resolution. */
function buildLedger(today, stays, settings = {}) {
  const hand = handDays(
    stays.map((stay, index) => ({
      sequence: index,
      savedAt: index,
      ongoing: false,
      transitDays: [],
      ...stay,
    })),
    [],
  );
  const { home = 'US', taxHomeStart = null } = settings;
  return ledgerOn({ home, taxHomeStart, resolved: resolveDays({ traces: new Map(), hand, home }) }, today);
}

/** `buildLedger` for ISO dates. Each stay is `[country, start, end]`. */
export const createLedger = (today, stays = [], settings = {}) =>
  buildLedger(
    fromIso(today),
    stays.map((stay) => createTrip(...stay)),
    settings,
  );

/** Generated histories start shortly before a new year and a leap day. */
const HISTORY_START = fromIso('2023-12-01');

/** An `offset` of 0 shares a travel day with the previous leg, 1 adjoins it, and more leaves a gap. */
const legArbitrary = fc.record({
  country: fc.constantFrom('JP', 'JP', 'KR', 'TH', 'US'),
  offset: fc.constantFrom(0, 0, 0, 1, 2, 9),
  length: fc.oneof(fc.constant(1), fc.integer({ min: 2, max: 30 }), fc.integer({ min: 2, max: 30 })),
});

export const legsArbitrary = fc.array(legArbitrary, { minLength: 1, maxLength: 8 });

export function chainLegs(legs, firstDay) {
  let previousEnd = firstDay;
  return legs.map(({ country, offset, length }, index) => {
    const start = previousEnd + offset;
    previousEnd = start + length - 1;
    return { id: `leg-${index}`, country, start, end: previousEnd };
  });
}

export const ledgerArbitrary = fc
  .record({ legs: legsArbitrary, ongoing: fc.boolean(), trailingGap: fc.constantFrom(0, 0, 0, 1, 6) })
  .map(({ legs, ongoing, trailingGap }) => {
    const stays = chainLegs(legs, HISTORY_START);
    stays.at(-1).ongoing = ongoing;
    return buildLedger(stays.at(-1).end + trailingGap, stays);
  });

const dayArbitrary = fc.integer({ min: HISTORY_START, max: HISTORY_START + 200 });
const periodArbitrary = fc
  .tuple(dayArbitrary, fc.nat(20))
  .map(([start, length]) => ({ start, end: start + length }));

/** Generates rules for Japan and South Korea. */
export const createRuleArbitrary = ({ kind, counting }) =>
  fc
    .record({
      maxDays: fc.integer({ min: 1, max: 60 }),
      windowMargin: fc.integer({ min: 1, max: 60 }),
      yearStartMonth: fc.integer({ min: 1, max: 5 }),
      yearStartDate: fc.integer({ min: 1, max: 28 }),
      countFrom: fc.oneof(fc.constant(null), fc.constant(null), dayArbitrary),
      exemptions: fc.array(periodArbitrary, { maxLength: 2 }),
    })
    .map(({ windowMargin, ...fields }) =>
      createRule({
        ...fields,
        kind,
        counting,
        countryCodes: ['JP', 'KR'],
        windowDays: kind === 'rolling' ? fields.maxDays + windowMargin : null,
      }),
    );

export const RULE_VARIANTS = ['rolling', 'visit', 'yearly'].flatMap((kind) =>
  ['presence', 'midnight'].map((counting) => ({ kind, counting })),
);
