import type { ValidationError } from 'yup';
import { staysTable } from '@/features/days/services/tables';
import type { Core } from '@/features/days/types/core.types';
import type { Stay, Undo } from '@/features/days/types/edit.types';
import type { Sql } from '@/services/sqlite/sqlite.types';
import { UserError } from '@/utils/errors';
import { staySchema, type StayFields } from '../utils/stay-schema';

export type StayDraft = StayFields &
  Partial<Pick<Stay, 'startInTransit' | 'endInTransit' | 'ongoing' | 'replaces' | 'batchId'>>;

/** Writes valid drafts after every stay there is. Call it inside `journal.change` or `journal.preview`. */
export async function appendStays(sql: Sql, core: Core, drafts: readonly StayDraft[]): Promise<Stay[]> {
  const { today } = core.journal.store.getState();
  const [latest] = await staysTable.select(sql, 'ORDER BY sequence DESC LIMIT 1');
  const stays = drafts.map((draft, index): Stay => ({
    id: core.newId(),
    sequence: (latest?.sequence ?? 0) + index + 1,
    country: draft.country,
    start: draft.start,
    end: draft.end,
    startInTransit: draft.startInTransit ?? false,
    endInTransit: draft.endInTransit ?? false,
    ongoing: draft.end === today && (draft.ongoing ?? true),
    replaces: draft.replaces ?? false,
    batchId: draft.batchId ?? null,
    savedAt: core.clock.now(),
  }));
  await staysTable.insert(sql, stays);
  return stays;
}

export async function addStays(core: Core, drafts: readonly StayDraft[]): Promise<Undo> {
  const schema = staySchema(core.journal.store.getState().today);
  await Promise.all(drafts.map((draft) => schema.validate(draft))).catch((error: ValidationError) => {
    throw new UserError(error.message);
  });
  const stays = await core.journal.change((sql) => appendStays(sql, core, drafts));
  return () =>
    core.journal.change(async (sql) => {
      for (const { id } of stays) await staysTable.remove(sql, 'WHERE id = ?', [id]);
    });
}
