import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, Work } from '@/db/database';
import type { SettingsService } from '@/features/settings/services/settings.service';
import { todayOn, type Clock } from '@/services/clock/clock.types';
import type { Sql } from '@/services/sqlite/sqlite.types';
import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import type { DayRecord, Ledger } from '../types/day.types';
import type { HandDay } from '../types/edit.types';
import type { DayTrace } from '../types/point.types';
import { handDays } from '../utils/hand-days';
import { ledgerOn } from '../utils/ledger';
import { resolveDays, updateDays } from '../utils/resolve-days';
import { dayEditsTable, staysTable } from './tables';
import { readTraces, refreshTraces, type TracePatch } from './traces';

/** Keeps the ledger in step with the points, stays and edits in the database. */
export interface Journal {
  store: StoreApi<Ledger>;
  /** Changes points, stays or edits, and updates the days, in one transaction. */
  change<T>(work: Work<T>): Promise<T>;
  /** The ledger that a change would give. Saves nothing. */
  preview(work: Work<unknown>): Promise<Ledger>;
  /** The ledger as it would be with another home country. The US tax form always counts from the US. */
  withHome(home: CountryCode): Ledger;
  /** Catches up with the date, the time-zone setting and any points that were saved but not yet counted. */
  catchUp(): Promise<void>;
  /** Reads everything again, after the database's contents were replaced. */
  reload(): Promise<void>;
}

interface Held {
  traces: Map<Day, DayTrace>;
  hand: Map<Day, HandDay>;
}

async function readHand(sql: Sql): Promise<Held['hand']> {
  return handDays(await staysTable.select(sql), await dayEditsTable.select(sql));
}

async function readAll(sql: Sql): Promise<Held> {
  await refreshTraces(sql);
  return { traces: await readTraces(sql), hand: await readHand(sql) };
}

function patched(traces: Held['traces'], patches: readonly TracePatch[]): Held['traces'] {
  for (const patch of patches) {
    for (let day = patch.start; day <= patch.end; day += 1) traces.delete(day);
    for (const trace of patch.traces) traces.set(trace.day, trace);
  }
  return traces;
}

function withOutcome<T>(work: Work<T>): Work<{ result: T; patches: TracePatch[]; hand: Held['hand'] }> {
  return async (sql) => ({
    result: await work(sql),
    patches: await refreshTraces(sql),
    hand: await readHand(sql),
  });
}

export async function createJournal(db: Database, clock: Clock, settings: SettingsService): Promise<Journal> {
  let held = await db.write(readAll);

  const home = (): CountryCode => settings.store.getState().homeCountry;
  const toLedger = (resolved: readonly DayRecord[]): Ledger =>
    ledgerOn(
      { home: home(), taxHomeStart: settings.store.getState().taxHomeStart, resolved },
      todayOn(clock),
    );
  const resolveAll = (from: Held): Ledger => toLedger(resolveDays({ ...from, home: home() }));

  const store = createStore<Ledger>(() => resolveAll(held));
  const publish = (ledger: Ledger): void => store.setState(ledger, true);

  settings.store.subscribe((now, before) => {
    if (now.homeCountry !== before.homeCountry || now.taxHomeStart !== before.taxHomeStart)
      publish(resolveAll(held));
  });

  async function catchUp(): Promise<void> {
    // The date comes first, so that it moves on even when the database cannot be written.
    if (todayOn(clock) !== store.getState().today) publish(toLedger(store.getState().resolved));
    const patches = await db.write(refreshTraces);
    if (patches.length === 0) return;
    const changed = {
      start: Math.min(...patches.map((patch) => patch.start)),
      end: Math.max(...patches.map((patch) => patch.end)),
    };
    const evidence = { traces: patched(held.traces, patches), hand: held.hand, home: home() };
    publish(toLedger(updateDays(store.getState().resolved, evidence, changed)));
  }

  return {
    store,
    catchUp,
    async change(work) {
      const { result, patches, hand } = await db.write(withOutcome(work));
      held = { traces: patched(held.traces, patches), hand };
      publish(resolveAll(held));
      return result;
    },
    async preview(work) {
      const { patches, hand } = await db.rehearse(withOutcome(work));
      return resolveAll({ traces: patched(new Map(held.traces), patches), hand });
    },
    withHome(other) {
      const ledger = store.getState();
      if (other === ledger.home) return ledger;
      return ledgerOn(
        { ...ledger, home: other, resolved: resolveDays({ ...held, home: other }) },
        ledger.today,
      );
    },
    async reload() {
      held = await db.write(readAll);
      publish(resolveAll(held));
    },
  };
}
