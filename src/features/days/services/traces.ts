import { defineLocalState } from '@/db/local-state';
import { defineTable } from '@/db/table';
import { readSettings } from '@/features/settings/services/settings.service';
import type { TimeZoneMode } from '@/features/settings/types/settings.types';
import type { Sql } from '@/services/sqlite/sqlite.types';
import { DAY_MS, dayAt, toRanges, type Day, type DayRange } from '@/utils/day';
import type { DayTrace, Point } from '../types/point.types';
import { judgePoints } from '../utils/judge-points';
import { redundantPoints } from '../utils/thin-points';
import { traceDays } from '../utils/trace-days';
import { markStale, readUtcDays, removePoints, staleDaysTable } from './points';
import { pointsTable } from './tables';

/** The traces that now stand for a range of dates. A date without one has no points. */
export interface TracePatch extends DayRange {
  traces: DayTrace[];
}

const daysTable = defineTable<{ day: Day; trace: DayTrace }>('days', { day: 'plain', trace: 'json' });

/** The setting that the cached traces were dated by. Clearing it has them all rebuilt. */
const tracedBy = defineLocalState<TimeZoneMode | null>('tracedBy', null);

/** A point sways verdicts up to 60 hours away: 48 through the stray rule, then 12 through the vague rule. */
const VERDICT_REACH = 3;
const DAYS_PER_PASS = 120;

function pad({ start, end }: DayRange, days: number): DayRange {
  return { start: start - days, end: end + days };
}

/** Judges the points near `stale` again, and gives those whose judgement changed. */
function rejudge(points: Point[], stale: DayRange): Point[] {
  const reach = pad(stale, VERDICT_REACH);
  const judgements = judgePoints(points, reach.start * DAY_MS);
  return points.filter((point, index) => {
    const { verdict, countedIn } = judgements[index] ?? point;
    if (verdict === point.verdict && countedIn === point.countedIn) return false;
    if (dayAt(point.timestamp, 0) > reach.end) return false;
    point.verdict = verdict;
    point.countedIn = countedIn;
    return true;
  });
}

/**
 * Deletes the redundant background points between the UTC dates `start` and `end`, and returns the rest of
 * `points`. Imported points are thinned before they are saved, so that undoing an import is exact.
 */
async function thinPoints(sql: Sql, points: Point[], { start, end }: DayRange): Promise<Point[]> {
  const candidates = points.filter(
    ({ timestamp }) => timestamp >= start * DAY_MS && timestamp < (end + 1) * DAY_MS,
  );
  const redundant = new Set(
    [...redundantPoints(candidates)].filter((point) => point.source === 'background'),
  );
  await removePoints(sql, [...redundant]);
  return points.filter((point) => !redundant.has(point));
}

/** One bounded pass. `rippled` is the latest UTC date on which a verdict changed. */
async function retrace(
  sql: Sql,
  stale: DayRange,
  mode: TimeZoneMode,
  skipThinning: boolean,
): Promise<{ patch: TracePatch; rippled: Day }> {
  const points = await readUtcDays(sql, pad(stale, 2 * VERDICT_REACH));
  const changed = rejudge(points, stale);
  await pointsTable.insert(sql, changed, 'REPLACE');

  const retainedPoints = skipThinning ? points : await thinPoints(sql, points, pad(stale, VERDICT_REACH));
  const { start, end } = pad(stale, VERDICT_REACH + 1);
  const traces = traceDays(retainedPoints, mode).filter(({ day }) => day >= start && day <= end);
  await daysTable.remove(sql, 'WHERE day BETWEEN ? AND ?', [start, end]);
  await daysTable.insert(
    sql,
    traces.map((trace) => ({ day: trace.day, trace })),
  );
  return { patch: { start, end, traces }, rippled: dayAt(changed.at(-1)?.timestamp ?? -Infinity, 0) };
}

/** Brings verdicts and traces up to date with the points, and says what it rewrote. */
export async function refreshTraces(sql: Sql, { skipThinning = false } = {}): Promise<TracePatch[]> {
  const { timeZoneMode } = await readSettings(sql);
  if ((await tracedBy.read(sql)) !== timeZoneMode) {
    await markStale(sql);
    await tracedBy.write(sql, timeZoneMode);
  }
  const staleDays = (await staleDaysTable.select(sql, 'ORDER BY day')).map((row) => row.day);
  const patches: TracePatch[] = [];
  for (let { start, end } of toRanges(staleDays, 4 * VERDICT_REACH)) {
    while (start <= end) {
      const passEnd = Math.min(end, start + DAYS_PER_PASS - 1);
      const { patch, rippled } = await retrace(sql, { start, end: passEnd }, timeZoneMode, skipThinning);
      patches.push(patch);
      // A verdict rests on the ones before it, so a change is followed forward until it dies out.
      end = Math.max(end, rippled);
      start = passEnd + 1;
    }
  }
  if (patches.length > 0) await staleDaysTable.remove(sql);
  return patches;
}

/** Reads every trace as one text, which crosses from SQLite far quicker than thousands of rows. */
export async function readTraces(sql: Sql): Promise<Map<Day, DayTrace>> {
  const [row] = await sql.all<{ joined: string | null }>('SELECT group_concat(trace) AS joined FROM days');
  const traces = new Map<Day, DayTrace>();
  for (const trace of JSON.parse(`[${row?.joined ?? ''}]`) as DayTrace[]) traces.set(trace.day, trace);
  return traces;
}
