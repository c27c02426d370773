import fc from 'fast-check';
import { editDay } from '@/features/days/services/day-edit.service';
import { saveFixes } from '@/features/days/services/intake';
import { readPoints } from '@/features/days/services/points';
import { pointsTable } from '@/features/days/services/tables';
import { addStays } from '@/features/stays/services/stay.service';
import { dayAt } from '@/utils/day';
import { clockAt } from '../../../dev/node/clock';
import { openNodeCore } from '../../../dev/node/core';
import {
  countryArbitrary,
  dayArbitrary,
  FIRST_DAY,
  fixesArbitrary,
  shuffledFixesArbitrary,
  stayArbitrary,
} from '../../support/arbitraries';
import { computeReferenceDays } from '../../support/reference-days';

const RUN_COUNT = 50;

const editArbitrary = fc.record({
  day: dayArbitrary,
  overrideCountry: fc.option(countryArbitrary),
  inTransit: fc.option(fc.boolean()),
  claimed: fc.boolean(),
  deletesPoints: fc.boolean(),
});

/** Opens an empty app whose clock is later than `sortedFixes` and every generated stay. */
function openCoreAfter(sortedFixes) {
  const lastDay = dayAt(sortedFixes.at(-1).timestamp, 0);
  return openNodeCore(clockAt(Math.max(FIRST_DAY + 100, lastDay + 2), 12));
}

async function captureEach(core, fixes) {
  for (const fix of fixes) {
    await saveFixes(core, [fix]);
    await core.journal.catchUp();
  }
}

async function applyEdit(core, { day, deletesPoints, ...change }) {
  const points = await core.db.read((sql) => readPoints(sql, { start: day, end: day }, 'device'));
  await editDay(core, day, { ...change, deletePoints: deletesPoints ? points : [] });
}

async function rebuildLedger(core) {
  await core.db.write((sql) =>
    sql.exec(`DELETE FROM days;
              DELETE FROM local_state;
              UPDATE points SET verdict = 'counted', countedIn = countryCode`),
  );
  await core.journal.reload();
  return core.journal.store.getState();
}

function expectReferenceDays(core, sortedFixes) {
  const records = core.journal.store.getState().days;
  const actual = records.map((record) => ({
    countries: [...record.countries].sort(),
    full: record.isFullForeignDay,
    gap: record.isGap,
  }));
  const days = records.map((record) => record.day);
  expect(actual).toEqual(computeReferenceDays(core.geo, sortedFixes, days));
}

test('fixes captured in order give the same days as the reference implementation', async () => {
  const property = fc.asyncProperty(fixesArbitrary, async (sortedFixes) => {
    const core = await openCoreAfter(sortedFixes);
    await captureEach(core, sortedFixes);
    expectReferenceDays(core, sortedFixes);
  });
  await fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
});

test('the arrival order of stored fixes changes no day', async () => {
  const property = fc.asyncProperty(shuffledFixesArbitrary, async ({ sortedFixes, shuffledFixes }) => {
    const core = await openCoreAfter(sortedFixes);
    await captureEach(core, shuffledFixes);
    // A fix that was thinned before a late neighbour arrived cannot affect that neighbour's verdict.
    const points = await core.db.read((sql) => pointsTable.select(sql));
    const storedTimestamps = new Set(points.map((point) => point.timestamp));
    expectReferenceDays(
      core,
      sortedFixes.filter((fix) => storedTimestamps.has(fix.timestamp)),
    );
  });
  await fc.assert(property, { seed: 2, numRuns: RUN_COUNT });
});

test('capturing the same fixes again changes nothing', async () => {
  const property = fc.asyncProperty(shuffledFixesArbitrary, async ({ sortedFixes, shuffledFixes }) => {
    const core = await openCoreAfter(sortedFixes);
    await saveFixes(core, sortedFixes);
    await core.journal.catchUp();
    const expected = core.journal.store.getState();
    await captureEach(core, shuffledFixes);
    expect(core.journal.store.getState()).toEqual(expected);
  });
  await fc.assert(property, { seed: 3, numRuns: RUN_COUNT });
});

test('an incremental update equals a rebuild', async () => {
  const property = fc.asyncProperty(
    shuffledFixesArbitrary,
    fc.array(stayArbitrary, { maxLength: 4 }),
    fc.array(editArbitrary, { maxLength: 4 }),
    async ({ sortedFixes, shuffledFixes }, stays, edits) => {
      const core = await openCoreAfter(sortedFixes);
      const middleIndex = Math.floor(shuffledFixes.length / 2);
      await captureEach(core, shuffledFixes.slice(0, middleIndex));
      await addStays(core, stays);
      for (const edit of edits) await applyEdit(core, edit);
      await captureEach(core, shuffledFixes.slice(middleIndex));

      const incrementalLedger = core.journal.store.getState();
      expect(incrementalLedger).toEqual(await rebuildLedger(core));
    },
  );
  await fc.assert(property, { seed: 4, numRuns: RUN_COUNT });
});
