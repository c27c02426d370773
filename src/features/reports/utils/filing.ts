import type { Ledger } from '@/features/days/types/day.types';
import { isForeign } from '@/features/days/utils/foreign';
import { countFullDays, earliestStart } from '@/features/presence/utils/period';
import { qualifyingDate } from '@/features/presence/utils/presence';
import { proposeTaxPeriod, taxPeriodFrom } from '@/features/presence/utils/tax-year';
import { countryTotals } from '@/features/trips/utils/trips';
import type { CountryCode } from '@/utils/countries';
import { overlap, partsOf, rangeLength, yearRange, type Day } from '@/utils/day';
import type { Filing, PresenceFiling, Residence, ResidenceFiling } from '../types/filing.types';
import type { TaxAnswers } from '../types/tax.types';
import { runCommonChecks, runPresenceChecks } from './checks';
import { computeExclusion } from './exclusion';
import { tripsIn } from './trip-list';
import { isUsVisit, listVisits } from './visits';

/** A return can be amended for three years, so those years are selectable even without data. */
const AMENDABLE_YEARS = 3;

/** Returns the selectable tax years. The default is last year, unless the ledger starts this year. */
export function getTaxYears({ firstDay, today }: Ledger): {
  minYear: number;
  maxYear: number;
  defaultYear: number;
} {
  const currentYear = partsOf(today).year;
  const firstRecordedYear = partsOf(firstDay).year;
  return {
    minYear: Math.min(firstRecordedYear, currentYear - 1 - AMENDABLE_YEARS),
    maxYear: currentYear,
    defaultYear: firstRecordedYear < currentYear ? currentYear - 1 : currentYear,
  };
}

/** Returns the foreign countries visited in `year`, in descending order of days. */
export function listForeignCountries(ledger: Ledger, year: number): CountryCode[] {
  return countryTotals(ledger, yearRange(year))
    .map(({ country }) => country)
    .filter((country) => isForeign(country, 'US'));
}

/** Returns the projected date of day 330, provided that its period has a counted day by the end of `year`. */
function projectQualifyingDate(ledger: Ledger, year: number): Day | null {
  const date = qualifyingDate(ledger);
  if (date === null) return null;
  const countedDays = countFullDays(ledger, { start: earliestStart(date), end: yearRange(year).end });
  return countedDays > 0 ? date : null;
}

function buildPresenceFiling(ledger: Ledger, answers: TaxAnswers): PresenceFiling {
  const { taxYear: year, periodStart, usWork } = answers;
  const proposedPeriod = proposeTaxPeriod(ledger, year);
  const period = periodStart === null ? proposedPeriod : taxPeriodFrom(ledger, year, periodStart);
  return {
    test: 'presence',
    year,
    answers,
    ledger,
    period,
    proposedPeriod,
    range: { start: period.start, end: period.end },
    employmentCountry: answers.employmentCountry ?? listForeignCountries(ledger, year)[0] ?? null,
    visits: listVisits(ledger, period, usWork),
    checks: runPresenceChecks(ledger, period),
    exclusion: period.qualified ? computeExclusion(year, period.daysInYear) : null,
    qualifiesOn: proposedPeriod.qualified ? null : projectQualifyingDate(ledger, year),
  };
}

function getResidence(answers: TaxAnswers): Residence | null {
  const { residenceCountry: country, residenceStart: start, residenceEnd: end, housing } = answers;
  if (country === null || start === null || housing === null) return null;
  return { country, start, end, housing, firstWholeYear: partsOf(start - 1).year + 1 };
}

function buildResidenceFiling(ledger: Ledger, answers: TaxAnswers): ResidenceFiling {
  const year = answers.taxYear;
  const range = yearRange(year);
  const residence = getResidence(answers);
  const filing: ResidenceFiling = {
    test: 'residence',
    year,
    answers,
    ledger,
    residence,
    range,
    visits: listVisits(ledger, range, answers.usWork).filter(isUsVisit),
    checks: runCommonChecks(ledger, range),
    tripsAway: [],
    exclusion: null,
    qualifiesOn: null,
  };
  if (!residence) return filing;

  const residentRange = overlap({ start: residence.start, end: residence.end ?? ledger.today }, range);
  // A qualifying day requires a foreign tax home as well as the residence.
  const qualifyingDays = rangeLength({
    start: Math.max(residentRange.start, ledger.taxHomeStart ?? -Infinity),
    end: residentRange.end,
  });
  const wholeYearEnd = yearRange(residence.firstWholeYear).end;
  const isMet = qualifyingDays > 0 && wholeYearEnd <= (residence.end ?? ledger.today - 1);
  const canBeMet = qualifyingDays > 0 && residence.end === null;
  return {
    ...filing,
    tripsAway: tripsIn(ledger, residentRange).filter(
      // Excludes the trips that end on `residence.start` or start on `residence.end`.
      ({ country, start, end }) =>
        country !== residence.country && end > residence.start && start < (residence.end ?? Infinity),
    ),
    exclusion: isMet ? computeExclusion(year, qualifyingDays) : null,
    qualifiesOn: !isMet && canBeMet ? wholeYearEnd : null,
  };
}

/** Computes the form for `answers.taxYear`. `ledger.home` must be the US. */
export function buildFiling(ledger: Ledger, answers: TaxAnswers): Filing {
  return answers.test === 'presence'
    ? buildPresenceFiling(ledger, answers)
    : buildResidenceFiling(ledger, answers);
}

/** Whether the filing has a residence (residence test) or a trip in the tax year (presence test). */
export function hasContent(filing: Filing): boolean {
  if (filing.test === 'residence') return filing.residence !== null;
  return tripsIn(filing.ledger, yearRange(filing.year)).length > 0;
}
