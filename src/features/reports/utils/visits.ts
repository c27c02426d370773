import type { DayRecord, Ledger } from '@/features/days/types/day.types';
import { isForeign, US_TERRITORIES } from '@/features/days/utils/foreign';
import { isCounted, recordsIn } from '@/features/days/utils/ledger';
import type { Trip } from '@/features/trips/utils/trips';
import { countryName, type CountryCode } from '@/utils/countries';
import { overlap, rangeLength, type DayRange } from '@/utils/day';
import type { UsVisit, Visit } from '../types/filing.types';
import type { UsWork } from '../types/tax.types';
import { findOngoingTrip, tripsIn } from './trip-list';

export function isUsVisit(visit: Visit): visit is UsVisit {
  return visit.country !== null && (visit.country === 'US' || US_TERRITORIES.includes(visit.country));
}

export function getVisitName({ country }: Visit): string {
  return country === null ? 'In transit, under 24 hours' : countryName(country);
}

/** A travel day belongs to two trips but counts once, so it is attributed to its last foreign country. */
function getAttributedCountry({ countries, primaryCountry }: DayRecord): CountryCode | null {
  if (isForeign(primaryCountry, 'US')) return primaryCountry;
  return countries.findLast((country) => isForeign(country, 'US')) ?? null;
}

function listAttributedDays(ledger: Ledger, range: DayRange, country: CountryCode | null): DayRecord[] {
  return recordsIn(ledger, range).filter(
    (record) => isCounted(ledger, record) && getAttributedCountry(record) === country,
  );
}

/** Counts the days of `range` spent only in `trip.country`, excluding the trip's first and last days. */
function countInteriorDays(ledger: Ledger, range: DayRange, trip: Trip): number {
  return recordsIn(ledger, range).filter(
    ({ day, countries, inTransit }) =>
      day > trip.start && day < trip.end && countries.length === 1 && !inTransit,
  ).length;
}

/** The ledger's first point shows where the user already was, whereas a manual stay states an arrival. */
function hasArrivalDate({ days: [firstRecord] }: Ledger, { start, country }: Trip): boolean {
  return (
    start !== firstRecord?.day || country !== firstRecord.countries[0] || firstRecord.source === 'manual'
  );
}

function matchesVisit(work: UsWork, country: CountryCode, { start, end }: DayRange): boolean {
  return work.country === country && work.start === start && work.end === end;
}

function buildTransitVisit({ day }: DayRecord): Visit {
  return {
    id: `transit-${day}`,
    country: null,
    start: day,
    end: day,
    clippedRange: { start: day, end: day },
    hasArrivalDate: true,
    isOngoing: false,
    fullDays: 1,
    foreignDays: 1,
    work: null,
  };
}

/** Returns the visits that overlap `range`, by start date. Their `foreignDays` sum to its counted days. */
export function listVisits(ledger: Ledger, range: DayRange, usWork: readonly UsWork[]): Visit[] {
  const ongoingTrip = findOngoingTrip(ledger);
  const tripVisits = tripsIn(ledger, range).map((trip): Visit => {
    const { id, country, start, end } = trip;
    const clippedRange = overlap(trip, range);
    const foreignDays = listAttributedDays(ledger, clippedRange, country).length;
    return {
      id,
      country,
      start,
      end,
      clippedRange,
      hasArrivalDate: hasArrivalDate(ledger, trip),
      isOngoing: trip === ongoingTrip,
      fullDays: isForeign(country, 'US') ? foreignDays : countInteriorDays(ledger, clippedRange, trip),
      foreignDays,
      work: usWork.find((work) => matchesVisit(work, country, clippedRange)) ?? null,
    };
  });
  const transitVisits = listAttributedDays(ledger, range, null).map(buildTransitVisit);
  return [...tripVisits, ...transitVisits].sort((a, b) => a.start - b.start || a.end - b.end);
}

/** Finds the last answer that overlaps `visit`, as a default for when its dates or the period have changed. */
export function findPreviousWork(usWork: readonly UsWork[], visit: UsVisit): UsWork | undefined {
  return (
    visit.work ??
    usWork.findLast((work) => work.country === visit.country && rangeLength(overlap(work, visit)) > 0)
  );
}

/** Returns `usWork` with the answer for `visit` inserted or replaced. */
export function upsertWork(
  usWork: readonly UsWork[],
  { country, clippedRange }: UsVisit,
  { days, income }: Pick<UsWork, 'days' | 'income'>,
): UsWork[] {
  return [
    ...usWork.filter((work) => !matchesVisit(work, country, clippedRange)),
    { country, ...clippedRange, days, income },
  ];
}
