import type { Sql } from '@/services/sqlite/sqlite.types';
import { isCountryCode, type CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { UserError } from '@/utils/errors';
import type { Core } from '../types/core.types';
import type { DayEdit, Deletion, Undo } from '../types/edit.types';
import type { Point } from '../types/point.types';
import { addPoints, readPoints, removePoints } from './points';
import { dayEditsTable } from './tables';

/** A field that is left out stays as it is. */
export interface DayChange {
  overrideCountry?: CountryCode | null;
  inTransit?: boolean | null;
  claimed?: boolean;
  deletePoints?: readonly Point[];
}

function blankEdit(day: Day): DayEdit {
  return { day, overrideCountry: null, overriddenAt: null, inTransit: null, claimed: false, deletions: [] };
}

/** Whether `revertDay` would change the edit. */
export function isRevertible({ overrideCountry, inTransit, claimed }: DayEdit): boolean {
  return overrideCountry !== null || inTransit !== null || claimed;
}

export async function readDayEdit(sql: Sql, day: Day): Promise<DayEdit> {
  const [edit] = await dayEditsTable.select(sql, 'WHERE day = ?', [day]);
  return edit ?? blankEdit(day);
}

export async function writeDayEdit(sql: Sql, edit: DayEdit): Promise<void> {
  if (isRevertible(edit) || edit.deletions.length > 0) await dayEditsTable.insert(sql, [edit], 'REPLACE');
  else await dayEditsTable.remove(sql, 'WHERE day = ?', [edit.day]);
}

/** A stored point also stands for the fixes thinned out between it and the next point of its run. */
function deletionOf({ timestamp, source, countryCode }: Point, dayPoints: readonly Point[]): Deletion {
  const next = dayPoints.find((other) => other.timestamp > timestamp);
  const runsOn = next?.source === source && next.countryCode === countryCode;
  return { source, country: countryCode, from: timestamp, to: runsOn ? next.timestamp - 1 : timestamp };
}

/** Saves what the user changed about a day. */
export async function editDay(
  { journal, settings, clock }: Core,
  day: Day,
  change: DayChange,
): Promise<Undo> {
  const { overrideCountry, inTransit, claimed, deletePoints = [] } = change;
  if (day > journal.store.getState().today) throw new UserError('A day in the future can’t be edited.');
  if (overrideCountry && !isCountryCode(overrideCountry)) throw new UserError('Choose a country.');

  const before = await journal.change(async (sql) => {
    const saved = await readDayEdit(sql, day);
    const edit = { ...saved };
    if (overrideCountry !== undefined) {
      edit.overrideCountry = overrideCountry;
      edit.overriddenAt = overrideCountry === null ? null : clock.now();
    }
    if (inTransit !== undefined) edit.inTransit = inTransit;
    if (claimed !== undefined) edit.claimed = claimed;
    if (deletePoints.length > 0) {
      const dayPoints = await readPoints(
        sql,
        { start: day, end: day },
        settings.store.getState().timeZoneMode,
      );
      edit.deletions = [...saved.deletions, ...deletePoints.map((point) => deletionOf(point, dayPoints))];
      await removePoints(sql, deletePoints);
    }
    await writeDayEdit(sql, edit);
    return saved;
  });

  return () =>
    journal.change(async (sql) => {
      await writeDayEdit(sql, before);
      await addPoints(sql, deletePoints);
    });
}

/** Clears a day's override, marks and claim. Deleted points stay deleted. */
export async function revertDay({ journal }: Core, day: Day): Promise<Undo> {
  const before = await journal.change(async (sql) => {
    const saved = await readDayEdit(sql, day);
    await writeDayEdit(sql, { ...blankEdit(day), deletions: saved.deletions });
    return saved;
  });
  return () => journal.change((sql) => writeDayEdit(sql, before));
}
