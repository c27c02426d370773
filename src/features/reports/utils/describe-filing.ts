import { REQUIRED_DAYS } from '@/features/presence/utils/period';
import { proposeTaxPeriod, type TaxPeriod } from '@/features/presence/utils/tax-year';
import type { Tone } from '@/theme/colors';
import { countryInSentence } from '@/utils/countries';
import { dayOf, rangeLength, yearRange } from '@/utils/day';
import { formatDay, formatRange, plural, preventLineBreaks } from '@/utils/format';
import type { Filing, PresenceFiling, ResidenceFiling } from '../types/filing.types';
import type { Figure } from '../types/report.types';
import type { TaxTest } from '../types/tax.types';
import { createCountFigure } from './figures';
import { DISPLAY_FORMAT } from './form-lines';

export const TEST_NAMES: Record<TaxTest, string> = {
  presence: 'Physical presence',
  residence: 'Bona fide residence',
};

const NO_VALUE = '–';

export function getTestResult({ test, exclusion, qualifiesOn }: Filing): { label: string; tone: Tone } {
  // Dates alone do not establish that a residence is bona fide.
  if (exclusion) return { label: test === 'presence' ? 'Test met' : 'Dates qualify', tone: 'success' };
  return qualifiesOn === null
    ? { label: 'Test not met', tone: 'warning' }
    : { label: 'Not met yet', tone: 'accent' };
}

function formatShortfall({ fullDays }: TaxPeriod): string {
  return `${plural(REQUIRED_DAYS - fullDays, 'day')} short of ${REQUIRED_DAYS}`;
}

function explainCustomPeriod({ period, proposedPeriod, year }: PresenceFiling): string {
  const proposal = `The proposed one, ${formatRange(proposedPeriod)},`;
  if (!period.qualified) {
    const shortfall = `You chose this period, which is ${formatShortfall(period)}.`;
    return proposedPeriod.qualified ? `${shortfall} ${proposal} meets the test.` : shortfall;
  }
  const dayDifference = proposedPeriod.daysInYear - period.daysInYear;
  return dayDifference > 0
    ? `You chose this period. ${proposal} has ${plural(dayDifference, 'more day')} in ${year}.`
    : 'You chose this period. It gives the same exclusion as the proposed one.';
}

function explainProposedPeriod({ period, year, ledger }: PresenceFiling): string {
  const taxYear = yearRange(year);
  if (period.fullDays === 0) return `No 12-month period that reaches into ${year} has a full day abroad.`;
  if (!period.qualified) {
    return `Of the 12-month periods that reach into ${year}, this has the most full days abroad. It is ${formatShortfall(period)}.`;
  }
  if (period.daysInYear === rangeLength(taxYear)) {
    return `The calendar year itself has at least ${REQUIRED_DAYS} full days abroad, so the whole exclusion for ${year} applies.`;
  }
  const reason = `Of the periods with ${REQUIRED_DAYS} full days abroad, this has the most days in ${year}, so it gives the largest exclusion.`;
  const canIncrease = period.end >= ledger.today - 1 && period.end < taxYear.end;
  return canIncrease ? `${reason} More days abroad can still raise it.` : reason;
}

function explainResidence({ residence, exclusion, qualifiesOn, year, ledger }: ResidenceFiling): string {
  if (!residence) {
    return 'For people who have settled in a foreign country for a whole calendar year or longer.';
  }
  const { country, end, firstWholeYear } = residence;
  const subject = `Your residence in ${countryInSentence(country)}`;
  if (exclusion) {
    const reason = `${subject} covers all of ${firstWholeYear}. The IRS also weighs your ties there and your intent to stay.`;
    const isYearInProgress = end === null && ledger.today < yearRange(year).end;
    return isYearInProgress ? `${reason} Days in ${year} are counted through today.` : reason;
  }
  if (qualifiesOn !== null) return `${subject} has yet to cover a whole tax year, January 1 to December 31.`;
  if (end !== null && end < yearRange(firstWholeYear).end) {
    return `${subject} doesn’t cover a whole tax year, January 1 to December 31.`;
  }
  return `${subject} has no day in ${year} with a foreign tax home.`;
}

/** Explains the test result and, for the presence test, the choice of period. */
export function explainFiling(filing: Filing): string {
  if (filing.test === 'residence') {
    const { residence, exclusion, ledger, year } = filing;
    const explanation = explainResidence(filing);
    const hasAlternative =
      residence !== null && exclusion === null && proposeTaxPeriod(ledger, year).qualified;
    return hasAlternative
      ? `${explanation} You already meet the physical presence test for ${year}.`
      : explanation;
  }
  const isProposed = filing.period.start === filing.proposedPeriod.start;
  return isProposed ? explainProposedPeriod(filing) : explainCustomPeriod(filing);
}

/** States the projected qualifying date; null when there is none. */
export function describeProjection({ test, qualifiesOn }: Filing): string | null {
  if (qualifiesOn === null) return null;
  return `${test === 'presence' ? 'Stay abroad' : 'Stay resident'} and you qualify on ${preventLineBreaks(formatDay(qualifiesOn))}`;
}

/** Relates the projected qualifying date to the return's due date. */
export function explainExtension({ year, qualifiesOn }: Filing): string {
  if (qualifiesOn !== null && qualifiesOn < dayOf(year + 1, 4, 15)) {
    return `That is before your ${year} return is due, so you won’t need Form 2350 to ask for more time.`;
  }
  return `Your return is normally due on April 15, ${year + 1}, or June 15 if you live and work abroad. If that is too soon, file Form 2350 by then. It extends filing, not payment.`;
}

/** Returns the footnote for lines 37 to 40. */
export function explainExclusion({ exclusion, year }: Filing): string {
  if (!exclusion) return 'Lines 37 to 40 stay blank until the test is met.';
  if (exclusion.cap === null) {
    return `Daymark doesn’t have the maximum exclusion for ${year}, so lines 37 and 40 are blank.`;
  }
  return 'Line 40 is a limit. You can exclude no more than your foreign earned income.';
}

export function getFilingFigures(filing: Filing): Figure[] {
  const limit = filing.exclusion?.limit ?? null;
  const daysInYear = filing.test === 'presence' ? filing.period.daysInYear : filing.exclusion?.days;
  return [
    filing.test === 'presence'
      ? { label: 'Full days', value: String(filing.period.fullDays) }
      : createCountFigure(filing.visits.length, 'US visit', 'US visits'),
    { label: `Days in ${filing.year}`, value: String(daysInYear ?? NO_VALUE) },
    { label: 'Exclusion limit', value: limit === null ? NO_VALUE : DISPLAY_FORMAT.formatDollars(limit) },
  ];
}
