import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Work } from '@/db/database';
import type { Core } from '@/features/days/types/core.types';
import type { Undo } from '@/features/days/types/edit.types';
import { checked } from '@/features/visas/utils/rule-schema';
import type { PlanFields, PlannedTrip } from '../types/plan.types';
import { createPlanSchema } from '../utils/plan-schema';
import { plannedTripsTable } from './tables';

interface PlannerState {
  /** Earliest first, past ones included. */
  plans: readonly PlannedTrip[];
}

export interface PlannerService {
  store: StoreApi<PlannerState>;
  /** Adds a trip, or changes the one with this id. */
  save(fields: PlanFields, id?: string): Promise<void>;
  remove(id: string): Promise<Undo>;
  reload(): Promise<void>;
}

const readState: Work<PlannerState> = async (sql) => ({
  plans: await plannedTripsTable.select(sql, 'ORDER BY start, "end", id'),
});

export async function createPlanner({ db, newId, journal }: Core): Promise<PlannerService> {
  const saved = await db.read(readState);
  const store = createStore<PlannerState>(() => saved);
  const change = async (work: Work<unknown>): Promise<void> =>
    store.setState(await db.write((sql) => work(sql).then(() => readState(sql))));

  return {
    store,
    async save(fields, id = newId()) {
      const otherPlans = store.getState().plans.filter((plan) => plan.id !== id);
      const valid = await checked(createPlanSchema(journal.store.getState().today, otherPlans), fields);
      await change((sql) => plannedTripsTable.insert(sql, [{ ...valid, id }], 'REPLACE'));
    },
    async remove(id) {
      const removed = store.getState().plans.filter((plan) => plan.id === id);
      await change((sql) => plannedTripsTable.remove(sql, 'WHERE id = ?', [id]));
      return () => change((sql) => plannedTripsTable.insert(sql, removed, 'IGNORE'));
    },
    reload: async () => store.setState(await db.read(readState)),
  };
}
