import type { Work } from '@/db/database';
import { readDayEdit, writeDayEdit } from '@/features/days/services/day-edit.service';
import type { Core } from '@/features/days/types/core.types';
import type { Ledger } from '@/features/days/types/day.types';
import type { Stay, Undo } from '@/features/days/types/edit.types';
import { layStays } from '@/features/days/utils/lay-stays';
import type { Sql } from '@/services/sqlite/sqlite.types';
import type { Day } from '@/utils/day';
import type { StayFields } from '../utils/stay-schema';
import { transitBoxes, type TransitBox } from '../utils/transit-boxes';
import {
  appendStays,
  changeWithUndo,
  checkStay,
  deletionOf,
  nextSequence,
  readStays,
  updateStay,
  type Reversal,
} from './stay.service';

/** What the form asks besides the country and the dates. */
export interface StayChoices extends Pick<Stay, 'ongoing' | 'replaces'> {
  /** The in-transit boxes that the user has touched. The others keep the ticks they start with. */
  transit: Readonly<Record<Day, boolean>>;
}

type StayEntry = StayFields & StayChoices;

type MarkedEntry = StayEntry & Pick<Stay, 'transitDays'>;

/** What saving an entry would do. */
export interface StayPlan {
  entry: StayEntry;
  boxes: TransitBox[];
  before: Ledger;
  after: Ledger;
}

/** Whether the user may still be there: the stay ends today, or was left open and its end has not been moved. */
export function mayBeOngoing(end: Day, today: Day, saved?: Stay): boolean {
  return end === today || (saved?.ongoing === true && end === saved.end);
}

/** An edited stay keeps its place among the others, unless the user now has it replace them. */
async function rewriteStay(sql: Sql, core: Core, saved: Stay, draft: MarkedEntry): Promise<Reversal> {
  const ongoing = draft.ongoing && mayBeOngoing(draft.end, core.journal.store.getState().today, saved);
  const nowReplaces = draft.replaces && !saved.replaces;
  const saysMore = nowReplaces || draft.end > saved.end || (ongoing && !saved.ongoing);
  return updateStay(sql, saved, {
    ...draft,
    ongoing,
    ...(saysMore && { savedAt: core.clock.now() }),
    ...(nowReplaces && { sequence: await nextSequence(sql), batchId: null }),
  });
}

/**
 * Marks `day` in transit. The mark is stored on a stay that covers `day`, so that it is removed with that stay.
 * It is stored in the day's edit when no stay covers it, or when that edit already sets `inTransit`.
 */
async function markInTransit(sql: Sql, day: Day): Promise<Reversal[]> {
  const edit = await readDayEdit(sql, day);
  const coveringStays = layStays(await readStays(sql)).get(day) ?? [];
  const [stay] = coveringStays;
  if (stay && edit.inTransit === null) {
    if (coveringStays.some(({ transitDays }) => transitDays.includes(day))) return [];
    return [await updateStay(sql, stay, { transitDays: [...stay.transitDays, day] })];
  }
  await writeDayEdit(sql, { ...edit, inTransit: true });
  return [(undoSql) => writeDayEdit(undoSql, edit)];
}

function writing(core: Core, entry: StayEntry, boxes: readonly TransitBox[], saved?: Stay): Work<Reversal[]> {
  const marked = boxes.filter((box) => box.ticked && !box.locked).map((box) => box.day);
  const draft: MarkedEntry = {
    ...entry,
    transitDays: marked.filter((day) => day >= entry.start && day <= entry.end),
  };
  return async (sql) => {
    const reversals = saved
      ? [await rewriteStay(sql, core, saved, draft)]
      : (await appendStays(sql, core, [draft])).map(deletionOf);
    for (const day of marked) reversals.push(...(await markInTransit(sql, day)));
    return reversals;
  };
}

/** Works out a new stay, or an edit of `saved`, and saves nothing. */
export async function planStay(core: Core, entry: StayEntry, saved?: Stay): Promise<StayPlan> {
  await checkStay(core, entry);
  const unmarked = await core.journal.preview(writing(core, entry, [], saved));
  const before = core.journal.store.getState();
  const boxes = transitBoxes(before, unmarked, entry, saved).map((box) => ({
    ...box,
    ticked: box.locked || (entry.transit[box.day] ?? box.ticked),
  }));
  const after = boxes.some((box) => box.ticked)
    ? await core.journal.preview(writing(core, entry, boxes, saved))
    : unmarked;
  return { entry, boxes, before, after };
}

/** Plans afresh, so that a save made before the preview has caught up still gets its default ticks. */
export async function saveStay(core: Core, entry: StayEntry, saved?: Stay): Promise<Undo> {
  const { boxes } = await planStay(core, entry, saved);
  return changeWithUndo(core, writing(core, entry, boxes, saved));
}
