import { resolve } from 'node:path';
import type { Ledger } from '@/features/days/types/day.types';
import { presenceOf } from '@/features/presence/utils/presence';
import { proposeTaxPeriod } from '@/features/presence/utils/tax-year';
import { tripsOf } from '@/features/trips/utils/trips';
import { createVisas } from '@/features/visas/services/visas.service';
import { fromIso, toIso, type Day } from '@/utils/day';
import { applyScenario, toFix } from '../scenario/apply-scenario';
import { ruleResults } from '../scenario/rules';
import type { Scenario } from '../scenario/scenario.types';
import { clockAt } from './clock';
import { openNodeCore } from './core';
import { importFile } from './import-file';

const CLOCK_HOUR = 23;

function isoOrNull(day: Day | null | undefined): string | null {
  return typeof day === 'number' ? toIso(day) : null;
}

function describeLedger(ledger: Ledger, usLedger: Ledger, taxYears: readonly number[]): object {
  const { fullDays, best, qualified, daysToGo, trailingDays, homeDaysLeft, qualifiesOn } = presenceOf(ledger);
  return {
    days: Object.fromEntries(
      ledger.days.map((record) => [
        toIso(record.day),
        {
          countries: [...record.countries].sort(),
          full: record.isFullForeignDay && record.day < ledger.today,
          gap: record.isGap,
          assumed: record.source === 'assumed',
          inTransit: record.inTransit,
        },
      ]),
    ),
    trips: [...tripsOf(ledger)]
      .sort((a, b) => a.start - b.start || a.end - b.end || (a.country < b.country ? -1 : 1))
      .map(({ country, start, end, days }) => ({ country, start: toIso(start), end: toIso(end), days })),
    presence: {
      fullDays,
      bestDays: best?.fullDays ?? 0,
      bestStart: isoOrNull(best?.start),
      bestEnd: isoOrNull(best?.end),
      qualified,
      daysToGo,
      trailingDays,
      homeDaysLeft,
      qualifiesOn: isoOrNull(qualifiesOn),
    },
    taxYears: Object.fromEntries(
      taxYears.map((year) => {
        const period = proposeTaxPeriod(usLedger, year);
        return [year, { ...period, start: toIso(period.start), end: toIso(period.end) }];
      }),
    ),
  };
}

async function play(scenario: Scenario, folder: string): Promise<object> {
  if (!scenario.today) throw new Error('A scenario needs "today".');
  const latest = (scenario.fixes ?? [])
    .map(toFix)
    .sort((a, b) => a.timestamp - b.timestamp)
    .at(-1);
  const core = await openNodeCore(clockAt(fromIso(scenario.today), CLOCK_HOUR, latest?.tzOffsetMin));
  try {
    const visas = await createVisas(core);
    await applyScenario(core, visas, scenario, (path) => importFile(core, resolve(folder, path)));
    const ledger = core.journal.store.getState();
    return {
      ...describeLedger(ledger, core.journal.withHome('US'), scenario.taxYears ?? []),
      rules: ruleResults(visas, ledger),
    };
  } finally {
    await core.db.close();
  }
}

/** Runs a scenario on an empty in-memory app. Files that it imports are found from `folder`. */
export function replayScenario(scenario: Scenario, folder = '.'): Promise<object> {
  return play(scenario, folder).catch((error: Error) => ({ error: error.message }));
}
