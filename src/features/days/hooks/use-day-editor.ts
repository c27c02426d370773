import { useCallback, useState } from 'react';
import { showToast, useAction } from '@/components/ui';
import type { Action } from '@/components/ui/use-action';
import { useAsync } from '@/hooks/use-async';
import type { Day } from '@/utils/day';
import { editDay, isRevertible, readDayEdit, revertDay, type DayChange } from '../services/day-edit.service';
import { readPoints } from '../services/points';
import type { DayRecord } from '../types/day.types';
import type { Undo } from '../types/edit.types';
import type { Point } from '../types/point.types';
import { recordOn } from '../utils/ledger';
import { useCore, useLedger } from './use-ledger';

export interface DayEditor {
  record: DayRecord | undefined;
  /** The day's points, less those about to be deleted. */
  points: readonly Point[];
  pointsFailed: boolean;
  reloadPoints: () => void;
  /** The day has a saved edit that can be reverted. */
  isRevertible: boolean;
  /** What the user has changed and not yet saved. */
  draft: DayChange;
  isDirty: boolean;
  change: (change: DayChange) => void;
  discard: () => void;
  save: Action<[extra?: DayChange]>;
  revert: Action<[]>;
}

export function pointKey({ timestamp, source, lat, lon }: Point): string {
  return [timestamp, source, lat, lon].join();
}

export function useDayEditor(day: Day): DayEditor {
  const core = useCore();
  const record = recordOn(useLedger(), day);
  const [draft, setDraft] = useState<DayChange>({});

  const load = useCallback(
    () =>
      core.db.read(async (sql) => ({
        edit: await readDayEdit(sql, day),
        points: record
          ? await readPoints(sql, { start: day, end: day }, core.settings.store.getState().timeZoneMode)
          : [],
      })),
    [core, day, record],
  );
  const { value, error, reload } = useAsync(load);
  const stored = value?.edit.day === day ? value : undefined;
  const deleted = new Set(draft.deletePoints?.map(pointKey));

  function change(next: DayChange): void {
    const merged = { ...draft, ...next };
    if (next.deletePoints) merged.deletePoints = [...(draft.deletePoints ?? []), ...next.deletePoints];
    if (merged.inTransit === (record?.inTransit ?? false)) delete merged.inTransit;
    if (merged.overrideCountry === null && !record?.overrideCountry) delete merged.overrideCountry;
    setDraft(merged);
  }

  function finish(message: string, undo: Undo): void {
    setDraft({});
    showToast(message, undo);
  }

  return {
    record,
    points: stored?.points.filter((point) => !deleted.has(pointKey(point))) ?? [],
    pointsFailed: error !== undefined,
    reloadPoints: reload,
    isRevertible: stored !== undefined && isRevertible(stored.edit),
    draft,
    isDirty: Object.keys(draft).length > 0,
    change,
    discard: () => setDraft({}),
    save: useAction(async (extra?: DayChange) =>
      finish('Day saved', await editDay(core, day, { ...draft, ...extra })),
    ),
    revert: useAction(async () => finish('Day reverted to its record', await revertDay(core, day))),
  };
}
