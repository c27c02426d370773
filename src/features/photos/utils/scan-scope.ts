import type { ObjectSchema } from 'yup';
import type { Ledger } from '@/features/days/types/day.types';
import { gapsOf } from '@/features/days/utils/ledger';
import { MAX_ASSUMED_DAYS } from '@/features/days/utils/silent-days';
import { staySchema } from '@/features/stays/utils/stay-schema';
import { dayOf, parseIso, partsOf, type Day, type DayRange } from '@/utils/day';

type ScopeKind = 'gaps' | 'recent' | 'custom';

/** The dates to scan. `start` and `end` apply only to the `custom` kind. */
export interface ScanScope extends DayRange {
  kind: ScopeKind;
}

/** Route parameters, as `YYYY-MM-DD`. */
export type ScopeParams = { start?: string; end?: string };

export function findGap(ledger: Ledger, day: Day): DayRange | undefined {
  return gapsOf(ledger).find(({ start, end }) => day >= start && day <= end);
}

/** Starts on January 1 of last year, so that it covers the tax year being filed and the last 12 months. */
export function getRecentRange(today: Day): DayRange {
  return { start: dayOf(partsOf(today).year - 1, 1, 1), end: today };
}

/** A custom range has the date rules of a stay: both dates present, in order and not in the future. */
export function createRangeSchema(today: Day): ObjectSchema<DayRange> {
  return staySchema(today).pick(['start', 'end']);
}

export function getInitialScope(ledger: Ledger, params: ScopeParams = {}): ScanScope {
  const start = parseIso(params.start ?? '');
  const end = parseIso(params.end ?? '') ?? ledger.today;
  if (start !== null) return { kind: 'custom', start, end };
  return { kind: gapsOf(ledger).length > 0 ? 'gaps' : 'recent', ...getRecentRange(ledger.today) };
}

/**
 * Extends `range` over the remainder of a partly covered gap, if that remainder is short enough to be assumed.
 * Otherwise accepted photos could make those days count although their own photos show a visit home.
 */
function extendToGapEdges(ledger: Ledger, range: DayRange): DayRange {
  const { start, end } = range;
  const firstGapStart = findGap(ledger, start)?.start ?? start;
  const lastGapEnd = findGap(ledger, end)?.end ?? end;
  return {
    start: start - firstGapStart <= MAX_ASSUMED_DAYS ? firstGapStart : start,
    end: lastGapEnd - end <= MAX_ASSUMED_DAYS ? lastGapEnd : end,
  };
}

/** Returns disjoint ranges, oldest first. */
export function getScopeRanges(ledger: Ledger, { kind, start, end }: ScanScope): DayRange[] {
  if (kind === 'gaps') return gapsOf(ledger);
  return [extendToGapEdges(ledger, kind === 'recent' ? getRecentRange(ledger.today) : { start, end })];
}
