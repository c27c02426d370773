import { addPoints, removePointsWhere } from '@/features/days/services/points';
import { staysTable } from '@/features/days/services/tables';
import type { Core } from '@/features/days/types/core.types';
import type { Point } from '@/features/days/types/point.types';
import { dateOf } from '@/features/days/utils/place-fix';
import { appendStays, type StayDraft } from '@/features/stays/services/stay.service';
import type { Sql } from '@/services/sqlite/sqlite.types';
import type { DayRange } from '@/utils/day';
import type { Additions, Batch, BatchDraft, BatchPreview, Interval } from '../types/batch.types';
import { batchesTable } from './tables';

/** Hears the share of the points written so far, from 0 to 1. Throwing from it abandons the whole batch. */
export type OnProgress = (share: number) => void | Promise<void>;

type PointKey = Pick<Point, 'timestamp' | 'lat' | 'lon'>;

const POINTS_PER_STEP = 2000;

const pointKey = ({ timestamp, lat, lon }: PointKey): string => `${timestamp} ${lat} ${lon}`;
const stayKey = ({ country, start, end }: StayDraft): string => `${country} ${start} ${end}`;

function rangeOf({ settings }: Core, { points = [], stays = [] }: BatchDraft): DayRange {
  const { timeZoneMode } = settings.store.getState();
  const range = { start: Infinity, end: -Infinity };
  const days = points.map((point) => dateOf(point, timeZoneMode));
  for (const day of days.concat(stays.flatMap(({ start, end }) => [start, end]))) {
    range.start = Math.min(range.start, day);
    range.end = Math.max(range.end, day);
  }
  return range;
}

/** The runs of stored points that are all among `points`. */
async function findRepeats(sql: Sql, points: readonly Point[]): Promise<Interval[]> {
  if (!points[0]) return [];
  const stored = await sql.all<PointKey>(
    'SELECT timestamp, lat, lon FROM points WHERE source = ? ORDER BY timestamp',
    [points[0].source],
  );
  const held = new Set(stored.length > 0 ? points.map(pointKey) : []);
  const repeats: Interval[] = [];
  let run: Interval | undefined;
  for (const point of stored) {
    if (!held.has(pointKey(point))) run = undefined;
    else if (run) run.to = point.timestamp;
    else repeats.push((run = { from: point.timestamp, to: point.timestamp }));
  }
  return repeats;
}

/**
 * Omits stays that are stored or were imported before. A stored stay that overlaps an added one is added again,
 * because rows of one file add to each other whereas a later batch replaces an earlier one.
 */
async function selectStaysToAdd(sql: Sql, stays: readonly StayDraft[]): Promise<StayDraft[]> {
  const storedKeys = new Set((await staysTable.select(sql)).map(stayKey));
  const importedKeys = new Set((await batchesTable.select(sql)).flatMap((batch) => batch.stayKeys));
  const isStored = (stay: StayDraft): boolean => storedKeys.has(stayKey(stay));
  const isNew = (stay: StayDraft): boolean => !isStored(stay) && !importedKeys.has(stayKey(stay));

  const uniqueStays = [...new Map(stays.map((stay) => [stayKey(stay), stay])).values()];
  const isTransitMark = ({ start, end, transitDays = [] }: StayDraft): boolean =>
    start === end && transitDays.length > 0;
  const storedStays = uniqueStays.filter(isStored);
  const selectedStays = new Set([...uniqueStays.filter(isNew), ...storedStays.filter(isTransitMark)]);
  // The iterator also visits the stays that this loop adds.
  for (const stay of selectedStays) {
    if (isTransitMark(stay)) continue;
    for (const other of storedStays) {
      if (other.start < stay.end && other.end > stay.start) selectedStays.add(other);
    }
  }
  return uniqueStays.filter((stay) => selectedStays.has(stay));
}

async function addDraft(
  sql: Sql,
  core: Core,
  { points = [], stays = [] }: BatchDraft,
  batchId: string,
  onProgress?: OnProgress,
): Promise<Additions> {
  let addedPoints = 0;
  for (let from = 0; from < points.length; from += POINTS_PER_STEP) {
    const page = points.slice(from, from + POINTS_PER_STEP).map((point) => ({ ...point, batchId }));
    addedPoints += await addPoints(sql, page);
    await onProgress?.((from + page.length) / points.length);
  }
  const staysToAdd = await selectStaysToAdd(sql, stays);
  await appendStays(
    sql,
    core,
    staysToAdd.map((stay) => ({ ...stay, batchId })),
  );
  return { addedPoints, addedStays: staysToAdd.length };
}

export function addsNothing({ addedPoints, addedStays }: Additions): boolean {
  return addedPoints + addedStays === 0;
}

/** The history as it would be with a draft. Saves nothing. */
export async function previewBatch(
  core: Core,
  draft: BatchDraft,
  onProgress?: OnProgress,
): Promise<BatchPreview> {
  let additions: Additions = { addedPoints: 0, addedStays: 0 };
  const after = await core.journal.preview(async (sql) => {
    additions = await addDraft(sql, core, draft, core.newId(), onProgress);
  });
  return { ...additions, range: rangeOf(core, draft), before: core.journal.store.getState(), after };
}

/** Saves a draft in one transaction. Null when the history held all of it already. */
export function saveBatch(core: Core, draft: BatchDraft, onProgress?: OnProgress): Promise<Batch | null> {
  const { kind, title, points = [], stays = [] } = draft;
  return core.journal.change(async (sql) => {
    const id = core.newId();
    const repeats = await findRepeats(sql, points);
    if (addsNothing(await addDraft(sql, core, draft, id, onProgress))) return null;
    const [latest] = await batchesTable.select(sql, 'ORDER BY sequence DESC LIMIT 1');
    const batch: Batch = {
      id,
      sequence: (latest?.sequence ?? 0) + 1,
      kind,
      title,
      ...rangeOf(core, draft),
      pointCount: points.length,
      repeats,
      stayKeys: [...new Set(stays.map(stayKey))],
      createdAt: core.clock.now(),
    };
    await batchesTable.insert(sql, [batch]);
    return batch;
  });
}

/** Gives each later batch the points and stays that it held too, so that it stays whole. */
async function handOver(sql: Sql, id: string): Promise<void> {
  const later = 'WHERE sequence > (SELECT sequence FROM batches WHERE id = ?) ORDER BY sequence';
  for (const heir of await batchesTable.select(sql, later, [id])) {
    for (const { from, to } of heir.repeats) {
      const statement = 'UPDATE points SET batchId = ? WHERE batchId = ? AND timestamp BETWEEN ? AND ?';
      await sql.run(statement, [heir.id, id, from, to]);
    }
    const held = new Set(heir.stayKeys);
    for (const stay of await staysTable.select(sql, 'WHERE batchId = ?', [id])) {
      if (held.has(stayKey(stay)))
        await sql.run('UPDATE stays SET batchId = ? WHERE id = ?', [heir.id, stay.id]);
    }
  }
}

/** Removes all that a batch alone brought. Hand-made stays and day edits stay. */
export function undoBatch({ journal }: Core, id: string): Promise<void> {
  return journal.change(async (sql) => {
    await handOver(sql, id);
    await removePointsWhere(sql, 'WHERE batchId = ?', [id]);
    await staysTable.remove(sql, 'WHERE batchId = ?', [id]);
    await batchesTable.remove(sql, 'WHERE id = ?', [id]);
  });
}

/** Newest first. */
export function listBatches({ db }: Core): Promise<Batch[]> {
  return db.read((sql) => batchesTable.select(sql, 'ORDER BY sequence DESC'));
}
