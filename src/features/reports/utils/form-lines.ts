import { countryName } from '@/utils/countries';
import { rangeLength, toIso, type Day } from '@/utils/day';
import { formatDay, formatNumber } from '@/utils/format';
import type { Filing, PresenceFiling, Residence, Visit } from '../types/filing.types';
import type { Housing, TaxTest } from '../types/tax.types';
import { getVisitName, isUsVisit } from './visits';

/** The value formatting of one kind of output. */
interface ValueFormat {
  formatDate: (day: Day) => string;
  formatDollars: (amount: number) => string;
  /** The text for an arrival date, US business days or income that the user has not entered. */
  unansweredText: string;
}

export const DISPLAY_FORMAT: ValueFormat = {
  formatDate: (day) => formatDay(day),
  formatDollars: (amount) => `$${formatNumber(amount)}`,
  unansweredText: 'Not entered',
};

export const CSV_FORMAT: ValueFormat = { formatDate: toIso, formatDollars: String, unansweredText: '' };

export const IRS_FORMAT: ValueFormat = {
  formatDate: (day) => toIso(day).replace(/(\d+)-(\d+)-(\d+)/, '$2/$3/$1'),
  formatDollars: formatNumber,
  unansweredText: '',
};

export const HOUSING_NAMES: Record<Housing, string> = {
  purchased: 'Purchased house',
  rented: 'Rented house or apartment',
  room: 'Rented room',
  employer: 'Quarters furnished by employer',
};

/** The line number and columns of each test's visit table, in the form's order. */
export const VISIT_TABLES: Record<TaxTest, { line: number; columns: string[] }> = {
  presence: {
    line: 18,
    columns: [
      'Country',
      'Date arrived',
      'Date left',
      'Full days in country',
      'US business days',
      'US business income',
    ],
  },
  residence: {
    line: 14,
    columns: ['Date arrived in US', 'Date left US', 'US business days', 'US business income'],
  },
};

interface FormLine {
  line: number;
  label: string;
  /** Empty for a blank line. */
  value: string;
}

/** The statement that line 18 prescribes when there is no travel, split to fit two table rows. */
export const NO_TRAVEL_STATEMENT = [
  'Physically present in a foreign country or',
  'countries for the entire 12-month period.',
];

const ONGOING_TEXT = 'Continues';

/** Whether every day of the period counts, in which case line 18 has no travel to report. */
export function hasNoTravel({ period, visits }: PresenceFiling): boolean {
  return period.fullDays === rangeLength(period) && !visits.some(isUsVisit);
}

export function formatResidenceEnd({ end }: Residence, { formatDate }: ValueFormat): string {
  return end === null ? ONGOING_TEXT : formatDate(end);
}

/** Returns one cell per column of `VISIT_TABLES[test]`. */
export function formatVisitCells(test: TaxTest, visit: Visit, format: ValueFormat): string[] {
  const { start, end, hasArrivalDate, isOngoing, fullDays, work } = visit;
  const dateCells = [
    hasArrivalDate ? format.formatDate(start) : format.unansweredText,
    isOngoing ? ONGOING_TEXT : format.formatDate(end),
  ];
  const emptyCell = isUsVisit(visit) ? format.unansweredText : '';
  const workCells = work ? [String(work.days), format.formatDollars(work.income)] : [emptyCell, emptyCell];
  return test === 'presence'
    ? [getVisitName(visit), ...dateCells, String(fullDays), ...workCells]
    : [...dateCells, ...workCells];
}

/** Returns lines 16 and 17 for the presence test, or lines 10 and 11 for the residence test. */
function listTestLines(filing: Filing, format: ValueFormat): FormLine[] {
  if (filing.test === 'presence') {
    const { period, employmentCountry } = filing;
    return [
      { line: 16, label: '12-month period from', value: format.formatDate(period.start) },
      { line: 16, label: '12-month period through', value: format.formatDate(period.end) },
      {
        line: 17,
        label: 'Principal country of employment',
        value: employmentCountry ? countryName(employmentCountry) : '',
      },
    ];
  }
  const { residence } = filing;
  if (!residence) return [];
  return [
    { line: 10, label: 'Residence began', value: format.formatDate(residence.start) },
    { line: 10, label: 'Residence ended', value: formatResidenceEnd(residence, format) },
    { line: 11, label: 'Living quarters', value: HOUSING_NAMES[residence.housing] },
  ];
}

export function listExclusionLines({ exclusion, year }: Filing, format: ValueFormat): FormLine[] {
  const formatAmount = (amount: number | null = null): string =>
    amount === null ? '' : format.formatDollars(amount);
  return [
    { line: 37, label: 'Maximum exclusion', value: formatAmount(exclusion?.cap) },
    { line: 38, label: `Qualifying days in ${year}`, value: String(exclusion?.days ?? '') },
    { line: 39, label: 'Share of the year', value: exclusion?.fraction ?? '' },
    { line: 40, label: 'Your exclusion limit', value: formatAmount(exclusion?.limit) },
  ];
}

/** Returns every single-value line that the app fills, in the form's order. */
export function listFormLines(filing: Filing, format: ValueFormat): FormLine[] {
  return [...listTestLines(filing, format), ...listExclusionLines(filing, format)];
}
