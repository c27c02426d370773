import type { ObjectSchema } from 'yup';
import type { Ledger } from '@/features/days/types/day.types';
import { gapsOf } from '@/features/days/utils/ledger';
import { staySchema } from '@/features/stays/utils/stay-schema';
import { dayOf, parseIso, partsOf, type Day, type DayRange } from '@/utils/day';

export type ScopeKind = 'gaps' | 'recent' | 'custom';

/** The dates to scan. `start` and `end` apply only to the `custom` kind. */
export interface ScanScope extends DayRange {
  kind: ScopeKind;
}

/** Route parameters, as `YYYY-MM-DD`. */
export type ScopeParams = { start?: string; end?: string };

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

/** Returns disjoint ranges, oldest first. */
export function getScopeRanges(ledger: Ledger, { kind, start, end }: ScanScope): DayRange[] {
  if (kind === 'gaps') return gapsOf(ledger);
  return [kind === 'recent' ? getRecentRange(ledger.today) : { start, end }];
}
