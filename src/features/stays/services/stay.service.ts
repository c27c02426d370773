import type { ValidationError } from 'yup';
import type { Work } from '@/db/database';
import { staysTable } from '@/features/days/services/tables';
import type { Core } from '@/features/days/types/core.types';
import type { Stay, Undo } from '@/features/days/types/edit.types';
import type { Sql } from '@/services/sqlite/sqlite.types';
import { UserError } from '@/utils/errors';
import type { Extension } from '../utils/extension';
import { staySchema, type StayFields } from '../utils/stay-schema';

export type StayDraft = StayFields & Partial<Pick<Stay, 'transitDays' | 'ongoing' | 'replaces' | 'batchId'>>;

/** Takes back one write. */
export type Reversal = Work<unknown>;

/** The place in the order of entry that comes after every stay there is. */
export async function nextSequence(sql: Sql): Promise<number> {
  const [latest] = await staysTable.select(sql, 'ORDER BY sequence DESC LIMIT 1');
  return (latest?.sequence ?? 0) + 1;
}

/** Writes valid drafts after every stay there is. Call it inside `journal.change` or `journal.preview`. */
export async function appendStays(sql: Sql, core: Core, drafts: readonly StayDraft[]): Promise<Stay[]> {
  const { today } = core.journal.store.getState();
  const sequence = await nextSequence(sql);
  const stays = drafts.map((draft, index): Stay => ({
    id: core.newId(),
    sequence: sequence + index,
    country: draft.country,
    start: draft.start,
    end: draft.end,
    transitDays: draft.transitDays ?? [],
    ongoing: draft.end === today && (draft.ongoing ?? true),
    replaces: draft.replaces ?? false,
    batchId: draft.batchId ?? null,
    savedAt: core.clock.now(),
  }));
  await staysTable.insert(sql, stays);
  return stays;
}

/** Every stay, newest first. */
export function readStays(sql: Sql): Promise<Stay[]> {
  return staysTable.select(sql, 'ORDER BY start DESC, sequence DESC');
}

export async function checkStay({ journal }: Core, fields: StayFields): Promise<void> {
  await staySchema(journal.store.getState().today)
    .validate(fields)
    .catch((error: ValidationError) => {
      throw new UserError(error.message);
    });
}

export function deletionOf({ id }: Stay): Reversal {
  return (sql) => staysTable.remove(sql, 'WHERE id = ?', [id]);
}

export async function updateStay(sql: Sql, stay: Stay, change: Partial<Stay>): Promise<Reversal> {
  await staysTable.insert(sql, [{ ...stay, ...change }], 'REPLACE');
  return (later) => staysTable.insert(later, [stay], 'REPLACE');
}

/** Saves a change that gives the reversals of its writes, in the order it made them. */
export async function changeWithUndo({ journal }: Core, work: Work<Reversal[]>): Promise<Undo> {
  const reversals = (await journal.change(work)).reverse();
  return () =>
    journal.change(async (sql) => {
      for (const reverse of reversals) await reverse(sql);
    });
}

export async function addStays(core: Core, drafts: readonly StayDraft[]): Promise<Undo> {
  await Promise.all(drafts.map((draft) => checkStay(core, draft)));
  return changeWithUndo(core, async (sql) => (await appendStays(sql, core, drafts)).map(deletionOf));
}

export function removeStay(core: Core, stay: Stay): Promise<Undo> {
  return changeWithUndo(core, async (sql) => {
    await deletionOf(stay)(sql);
    return [(later) => staysTable.insert(later, [stay], 'REPLACE')];
  });
}

export function extendStay(core: Core, { stay, ...days }: Extension): Promise<Undo> {
  if (!stay) return addStays(core, [days]);
  return changeWithUndo(core, async (sql) => [
    await updateStay(sql, stay, { end: days.end, ongoing: true, savedAt: core.clock.now() }),
  ]);
}
