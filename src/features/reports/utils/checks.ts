import type { DayRecord, Ledger } from '@/features/days/types/day.types';
import { isForeign } from '@/features/days/utils/foreign';
import { isCounted, recordOn, recordsIn } from '@/features/days/utils/ledger';
import { rangeLength, toRanges, type DayRange } from '@/utils/day';
import { plural } from '@/utils/format';
import type { Checks } from '../types/filing.types';
import { getCoverage } from './coverage';

export type FindingKind = 'gap' | 'before-record' | 'travel-day' | 'cuba';

export interface Finding extends DayRange {
  kind: FindingKind;
  message: string;
}

const MESSAGES: Record<FindingKind, (duration: string) => string> = {
  gap: (duration) => `${duration} with no record.`,
  'before-record': (duration) => `${duration} before your record begins.`,
  'travel-day': () =>
    'A full day abroad right beside a day with no time abroad. A travel day may be missing.',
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

export function runChecks(ledger: Ledger, range: DayRange): Checks {
  const countedRecords = recordsIn(ledger, range).filter((record) => isCounted(ledger, record));
  const cubaRecords = countedRecords.filter((record) => record.countries.includes('CU'));
  return {
    ...getCoverage(ledger, range),
    cubaRanges: toRanges(cubaRecords.map((record) => record.day)),
    missingTravelDays: countedRecords
      .filter((record) => isMissingTravelDay(ledger, record))
      .map((record) => record.day),
  };
}

function createFinding(kind: FindingKind, range: DayRange): Finding {
  return { ...range, kind, message: MESSAGES[kind](plural(rangeLength(range), 'day')) };
}

/** Flattens `checks` into user-facing findings. Those that can overstate the count come first. */
export function listFindings({ gaps, beforeRecord, missingTravelDays, cubaRanges }: Checks): Finding[] {
  return [
    ...missingTravelDays.map((day) => createFinding('travel-day', { start: day, end: day })),
    ...cubaRanges.map((range) => createFinding('cuba', range)),
    ...gaps.map((gap) => createFinding('gap', gap)),
    ...(beforeRecord ? [createFinding('before-record', beforeRecord)] : []),
  ];
}
