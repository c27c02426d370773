import type { DayRecord, Ledger } from '@/features/days/types/day.types';
import { isForeign } from '@/features/days/utils/foreign';
import { isCounted, recordOn, recordsIn } from '@/features/days/utils/ledger';
import { REQUIRED_DAYS } from '@/features/presence/utils/period';
import type { TaxPeriod } from '@/features/presence/utils/tax-year';
import { rangeLength, toRanges, type Day, type DayRange } from '@/utils/day';
import { plural } from '@/utils/format';
import type { Checks } from '../types/filing.types';
import { getCoverage } from './coverage';

export type FindingKind =
  'gap' | 'before-record' | 'travel-day' | 'possible-travel-day' | 'claimable' | 'cuba';

export interface Finding extends DayRange {
  kind: FindingKind;
  message: string;
}

const MESSAGES: Record<FindingKind, (duration: string) => string> = {
  gap: (duration) => `${duration} with no record.`,
  'before-record': (duration) => `${duration} before your record begins.`,
  'travel-day': () =>
    'A full day abroad right beside a day with no time abroad. A travel day may be missing.',
  'possible-travel-day': () =>
    'Counted as a full day. If you traveled to or from the US on it, mark it in transit.',
  claimable: () => 'A travel day that isn’t counted here. The IRS may allow it.',
  cuba: (duration) =>
    `${duration} in Cuba, counted here. Time there in breach of US travel restrictions doesn’t qualify.`,
};

function isWhollyAtHome({ inTransit, countries }: DayRecord): boolean {
  return !inTransit && countries.length > 0 && !countries.some((country) => isForeign(country, 'US'));
}

function isMissingTravelDay(ledger: Ledger, { day, reason, source }: DayRecord): boolean {
  // A claimed day is a travel day that the user has already reviewed.
  if (reason === 'claimed') return false;
  return [recordOn(ledger, day - 1), recordOn(ledger, day + 1)].some((neighbor) => {
    if (!neighbor || !isWhollyAtHome(neighbor)) return false;
    // If both days come from points, those points show a flight in foreign airspace at midnight.
    return source === 'manual' || neighbor.source === 'manual';
  });
}

/** A stay typed as "Portugal from March 15" counts March 15, although it may be the day of the flight. */
function isPossibleTravelDay(ledger: Ledger, record: DayRecord): boolean {
  const { day, reason, source } = record;
  if (reason === 'claimed' || isMissingTravelDay(ledger, record)) return false;
  if (day === ledger.firstDay) return true;
  const isPastGap = (neighborDay: Day): boolean =>
    neighborDay < ledger.today && recordOn(ledger, neighborDay)?.isGap === true;
  return source === 'manual' && (isPastGap(day - 1) || isPastGap(day + 1));
}

function isClaimable(ledger: Ledger, record: DayRecord): boolean {
  if (record.claim === null || record.isFullForeignDay) return false;
  return isCounted(ledger, { ...record, isFullForeignDay: true });
}

function listCountedDays(ledger: Ledger, range: DayRange, predicate: (record: DayRecord) => boolean): Day[] {
  return recordsIn(ledger, range)
    .filter((record) => isCounted(ledger, record) && predicate(record))
    .map((record) => record.day);
}

/** Runs the checks that apply to both tests. Travel days matter only to the presence test. */
export function runCommonChecks(ledger: Ledger, range: DayRange): Checks {
  return {
    ...getCoverage(ledger, range),
    cubaRanges: toRanges(listCountedDays(ledger, range, (record) => record.countries.includes('CU'))),
    missingTravelDays: [],
    possibleTravelDays: [],
    claimableDays: [],
  };
}

export function runPresenceChecks(ledger: Ledger, period: TaxPeriod): Checks {
  const possibleTravelDays = listCountedDays(ledger, period, (record) => isPossibleTravelDay(ledger, record));
  const claimableRecords = recordsIn(ledger, period).filter((record) => isClaimable(ledger, record));
  const isWholeYearQualified = period.qualified && period.daysInYear === rangeLength(period);
  return {
    ...runCommonChecks(ledger, period),
    missingTravelDays: listCountedDays(ledger, period, (record) => isMissingTravelDay(ledger, record)),
    possibleTravelDays: period.fullDays - possibleTravelDays.length < REQUIRED_DAYS ? possibleTravelDays : [],
    claimableDays: isWholeYearQualified ? [] : claimableRecords.map((record) => record.day),
  };
}

function createFinding(kind: FindingKind, range: DayRange): Finding {
  return { ...range, kind, message: MESSAGES[kind](plural(rangeLength(range), 'day')) };
}

function createDayFindings(kind: FindingKind, days: readonly Day[]): Finding[] {
  return days.map((day) => createFinding(kind, { start: day, end: day }));
}

/** Flattens `checks` into user-facing findings. Those that can overstate the count come first. */
export function listFindings(checks: Checks): Finding[] {
  return [
    ...createDayFindings('travel-day', checks.missingTravelDays),
    ...createDayFindings('possible-travel-day', checks.possibleTravelDays),
    ...checks.cubaRanges.map((range) => createFinding('cuba', range)),
    ...checks.gaps.map((gap) => createFinding('gap', gap)),
    ...(checks.beforeRecord ? [createFinding('before-record', checks.beforeRecord)] : []),
    ...createDayFindings('claimable', checks.claimableDays),
  ];
}
