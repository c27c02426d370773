import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Work } from '@/db/database';
import type { Core } from '@/features/days/types/core.types';
import type { Undo } from '@/features/days/types/edit.types';
import type { RuleFields, VisaRule } from '../types/rule.types';
import { areaName } from '../utils/area';
import { checked, ruleSchema } from '../utils/rule-schema';
import { visaRulesTable } from './tables';

interface VisasState {
  /** In the order of entry. */
  rules: readonly VisaRule[];
}

export interface VisasService {
  store: StoreApi<VisasState>;
  /** Adds a rule, or changes the one with this id. A rule with no name takes its area's. Gives the id. */
  save(fields: RuleFields, id?: string): Promise<string>;
  remove(id: string): Promise<Undo>;
  reload(): Promise<void>;
}

const readState: Work<VisasState> = async (sql) => ({
  rules: await visaRulesTable.select(sql, 'ORDER BY sequence'),
});

export async function createVisas({ db, newId }: Core): Promise<VisasService> {
  const saved = await db.read(readState);
  const store = createStore<VisasState>(() => saved);
  const change = async (work: Work<unknown>): Promise<void> =>
    store.setState(await db.write((sql) => work(sql).then(() => readState(sql))));

  return {
    store,
    async save(fields, id = newId()) {
      const valid = await checked(ruleSchema, fields);
      await change(async (sql) => {
        const { rules } = await readState(sql);
        const sequence = rules.find((rule) => rule.id === id)?.sequence ?? (rules.at(-1)?.sequence ?? 0) + 1;
        await visaRulesTable.insert(
          sql,
          [{ ...valid, id, sequence, name: valid.name || areaName(valid) }],
          'REPLACE',
        );
      });
      return id;
    },
    async remove(id) {
      const removed = store.getState().rules.filter((rule) => rule.id === id);
      await change((sql) => visaRulesTable.remove(sql, 'WHERE id = ?', [id]));
      return () => change((sql) => visaRulesTable.insert(sql, removed, 'IGNORE'));
    },
    reload: async () => store.setState(await db.read(readState)),
  };
}
