import type { Ledger } from '@/features/days/types/day.types';
import { countryName, type CountryCode } from '@/utils/countries';
import { overlap, rangeLength, toIso, type Day, type DayRange } from '@/utils/day';
import { toCsv } from './csv';

/** An interval outside a base country that spans at least one midnight. */
export interface Absence {
  /** Null when the ledger starts outside the base country. */
  departureDay: Day | null;
  /** Null when the ledger ends outside the base country. */
  returnDay: Day | null;
  /** Past days with no presence in the base country. Excludes both travel days and includes `gapDays`. */
  wholeDays: number;
  gapDays: number;
  countries: CountryCode[];
}

function createAbsence(departureDay: Day | null): Absence {
  return { departureDay, returnDay: null, wholeDays: 0, gapDays: 0, countries: [] };
}

function addCountries(absence: Absence, countries: readonly CountryCode[]): void {
  for (const country of countries) {
    if (!absence.countries.includes(country)) absence.countries.push(country);
  }
}

/** Gap days alone are not evidence of an absence; another country or an in-transit day is. */
function hasEvidence({ countries, wholeDays, gapDays }: Absence): boolean {
  return countries.length > 0 || wholeDays > gapDays;
}

function listAllAbsences({ days, today }: Ledger, baseCountry: CountryCode): Absence[] {
  const absences: Absence[] = [];
  let current = createAbsence(null);
  for (const { day, countries, primaryCountry, isGap } of days) {
    const baseIndex = countries.indexOf(baseCountry);
    if (baseIndex === -1) {
      addCountries(current, countries);
      if (day < today) current.wholeDays += 1;
      if (day < today && isGap) current.gapDays += 1;
      continue;
    }
    const wasAwayAtMidnight = current.departureDay !== day - 1 || current.countries.length > 0;
    // `countries` is in chronological order, so those before `baseIndex` precede the return.
    if (wasAwayAtMidnight) addCountries(current, countries.slice(0, baseIndex));
    if (hasEvidence(current)) absences.push({ ...current, returnDay: day });
    current = createAbsence(day);
    if (primaryCountry !== null && primaryCountry !== baseCountry) {
      addCountries(current, [...countries.slice(baseIndex + 1), primaryCountry]);
    }
  }
  if (hasEvidence(current)) absences.push(current);
  return absences;
}

/** Returns the absences that overlap `range`, unclipped and newest first, which is Form N-400's order. */
export function listAbsences(ledger: Ledger, range: DayRange, baseCountry: CountryCode): Absence[] {
  return listAllAbsences(ledger, baseCountry)
    .filter(
      ({ departureDay, returnDay }) =>
        (departureDay ?? ledger.firstDay) <= range.end && (returnDay ?? ledger.today) >= range.start,
    )
    .reverse();
}

/** Counts the whole days of `absences` that lie inside `range`. */
export function countWholeDays(
  { firstDay, today }: Ledger,
  absences: readonly Absence[],
  range: DayRange,
): number {
  return absences.reduce((dayCount, { departureDay, returnDay }) => {
    const start = departureDay === null ? firstDay : departureDay + 1;
    const end = Math.min(returnDay ?? today, today) - 1;
    return dayCount + rangeLength(overlap({ start, end }, range));
  }, 0);
}

export function formatAbsenceCountries({ countries }: Absence): string {
  return countries.map(countryName).join(', ') || 'In transit';
}

export function buildAbsencesCsv(absences: readonly Absence[]): string {
  const formatDate = (day: Day | null): string => (day === null ? '' : toIso(day));
  return toCsv([
    ['left', 'returned', 'whole days away', 'countries', 'days with no record'],
    ...absences.map((absence) => [
      formatDate(absence.departureDay),
      formatDate(absence.returnDay),
      absence.wholeDays,
      formatAbsenceCountries(absence),
      absence.gapDays,
    ]),
  ]);
}
