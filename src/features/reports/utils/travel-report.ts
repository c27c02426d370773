import { string, type ObjectSchema } from 'yup';
import type { Ledger } from '@/features/days/types/day.types';
import { staySchema } from '@/features/stays/utils/stay-schema';
import { countryTotals, type CountryTotal, type Trip } from '@/features/trips/utils/trips';
import { dayOf, partsOf, yearRange, type Day, type DayRange } from '@/utils/day';
import { countrySchema } from '@/utils/field-schemas';
import { TRAVEL_LAYOUTS, type Coverage, type Figure, type TravelQuery } from '../types/report.types';
import { countWholeDays, listAbsences, type Absence } from './absences';
import { countGapDays, getCoverage } from './coverage';
import { createCountFigure } from './figures';
import { findOngoingTrip, tripsIn } from './trip-list';

/** The contents of a trip export, shared by the preview and the files. */
export interface TravelReport extends Coverage {
  query: TravelQuery;
  today: Day;
  trips: Trip[];
  /** Empty unless `query.layout` is `absences`. */
  absences: Absence[];
  /** The whole days of `absences` inside the dates of `query`. */
  wholeDaysAway: number;
  /** Whether the record reaches the present, so that an absence with no return is still in progress. */
  isUpToDate: boolean;
  totals: CountryTotal[];
}

export function getLedgerRange({ firstDay, today }: Ledger): DayRange {
  return { start: Math.min(firstDay, today), end: today };
}

export function listRangeShortcuts(ledger: Ledger): (DayRange & { label: string })[] {
  const { year, month, date } = partsOf(ledger.today);
  // Clamps February 29 to February 28.
  const fiveYearsAgo = Math.min(dayOf(year - 5, month, date), dayOf(year - 5, month + 1, 0));
  return [
    { label: 'This year', start: dayOf(year, 1, 1), end: ledger.today },
    { label: 'Last year', ...yearRange(year - 1) },
    { label: 'Last 5 years', start: fiveYearsAgo, end: ledger.today },
    { label: 'Everything', ...getLedgerRange(ledger) },
  ];
}

export function createTravelQuerySchema(today: Day): ObjectSchema<TravelQuery> {
  return staySchema(today)
    .pick(['start', 'end'])
    .shape({ layout: string().oneOf(TRAVEL_LAYOUTS).required(), baseCountry: countrySchema });
}

export function buildTravelReport(ledger: Ledger, query: TravelQuery): TravelReport {
  const absences = query.layout === 'absences' ? listAbsences(ledger, query, query.baseCountry) : [];
  return {
    ...getCoverage(ledger, query),
    query,
    today: ledger.today,
    trips: tripsIn(ledger, query),
    absences,
    wholeDaysAway: countWholeDays(ledger, absences, query),
    isUpToDate: findOngoingTrip(ledger) !== undefined,
    totals: countryTotals(ledger, query),
  };
}

export function getTravelFigures(report: TravelReport): Figure[] {
  const { query, trips, absences, wholeDaysAway, totals } = report;
  const gapFigure = createCountFigure(countGapDays(report), 'Gap day', 'Gap days');
  if (query.layout === 'trips') {
    return [
      createCountFigure(trips.length, 'Trip', 'Trips'),
      createCountFigure(totals.length, 'Country', 'Countries'),
      gapFigure,
    ];
  }
  return [
    createCountFigure(absences.length, 'Absence', 'Absences'),
    createCountFigure(wholeDaysAway, 'Whole day away', 'Whole days away'),
    gapFigure,
  ];
}
