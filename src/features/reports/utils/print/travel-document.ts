import type { Trip } from '@/features/trips/utils/trips';
import { countryInSentence, countryName, type CountryCode } from '@/utils/countries';
import { rangeLength, type Day } from '@/utils/day';
import { formatDay, formatNumber, formatRange, plural } from '@/utils/format';
import type { Coverage } from '../../types/report.types';
import { formatAbsenceCountries } from '../absences';
import { countGapDays } from '../coverage';
import { getTravelFigures, type TravelReport } from '../travel-report';
import { renderCaption, renderFigures, renderNote, renderTitle, type Block } from './blocks';
import { renderDocument } from './document';
import { renderTable, type Cell } from './table';

function createCountryCell(country: CountryCode): Cell {
  return { text: countryName(country), flag: country };
}

const TRIPS_FOOTNOTE =
  'A trip counts its first and last day, so a travel day is in two trips. A trip that runs past either end of these dates is shown whole.';

export function renderTripTable(heading: string, trips: readonly Trip[]): Block {
  return renderTable({
    heading,
    footnote: TRIPS_FOOTNOTE,
    columns: [
      { label: 'Country' },
      { label: 'First day', width: 130 },
      { label: 'Last day', width: 130 },
      { label: 'Days', width: 80, alignRight: true },
    ],
    rows: trips.map(({ country, start, end, days }) => [
      createCountryCell(country),
      formatDay(start),
      formatDay(end),
      formatNumber(days),
    ]),
  });
}

/** Returns the "Gaps present" note, or no block if `coverage` has no gaps. */
export function renderGapNote(coverage: Coverage, detail: string): Block[] {
  if (coverage.gaps.length === 0) return [];
  const message = `There is no record for ${plural(countGapDays(coverage), 'day')}. ${detail}`;
  return [renderNote('warning', 'Gaps present', message)];
}

function renderAbsences({ absences, query, isUpToDate }: TravelReport): Block[] {
  const baseName = countryInSentence(query.baseCountry);
  if (absences.length === 0) {
    const message = `The record shows no night away from ${baseName} in these dates.`;
    return [renderNote('neutral', 'No absences', message)];
  }
  const formatDate = (day: Day | null): string => (day === null ? 'Not recorded' : formatDay(day));
  return [
    renderCaption(
      'Whole days leave out the days of leaving and returning, and include any with no record. A trip out and back on one date is not listed. An absence that runs past either end of these dates is shown whole, but the total above counts only these dates.',
    ),
    renderTable({
      heading: `Absences from ${baseName}`,
      columns: [
        { label: 'Left', width: 110 },
        { label: 'Returned', width: 110 },
        { label: 'Countries' },
        { label: 'Days with no record', width: 80, alignRight: true },
        { label: 'Whole days away', width: 80, alignRight: true },
      ],
      rows: absences.map((absence) => [
        formatDate(absence.departureDay),
        absence.returnDay === null && isUpToDate ? 'Still away' : formatDate(absence.returnDay),
        { text: formatAbsenceCountries(absence) },
        absence.gapDays > 0 ? { text: formatNumber(absence.gapDays), color: 'warning' } : '0',
        formatNumber(absence.wholeDays),
      ]),
    }),
  ];
}

function renderCountryTotals({ trips, totals }: TravelReport): Block {
  const tripCounts = new Map<CountryCode, number>();
  for (const { country } of trips) tripCounts.set(country, (tripCounts.get(country) ?? 0) + 1);
  return renderTable({
    heading: 'Countries visited',
    columns: [
      { label: 'Country' },
      { label: 'Trips', width: 80, alignRight: true },
      { label: 'Days within these dates', width: 150, alignRight: true },
    ],
    rows: totals.map(({ country, days }) => [
      createCountryCell(country),
      formatNumber(tripCounts.get(country) ?? 0),
      formatNumber(days),
    ]),
  });
}

export function renderTravelHtml(report: TravelReport): string {
  const { query, gaps, beforeRecord, today } = report;
  const title = query.layout === 'trips' ? 'Travel history' : 'Record of absences';
  return renderDocument({
    title: `${title} · ${formatRange(query)}`,
    footerItems: [`Made on ${formatDay(today)}`, gaps.length > 0 ? 'gaps present' : ''],
    blocks: [
      renderTitle(title, formatRange(query)),
      renderFigures(getTravelFigures(report)),
      ...renderGapNote(report, 'Any travel in a gap is missing here. The gaps are listed at the end.'),
      ...(beforeRecord
        ? [
            renderNote(
              'neutral',
              'The record begins later',
              `It holds nothing for ${formatRange(beforeRecord)}.`,
            ),
          ]
        : []),
      ...(query.layout === 'trips'
        ? [renderCountryTotals(report), renderTripTable('Trips', report.trips)]
        : [...renderAbsences(report), renderCountryTotals(report)]),
      renderTable({
        heading: 'Gaps in the record',
        columns: [{ label: 'Dates' }, { label: 'Days', width: 80, alignRight: true }],
        rows: gaps.map((gap) => [formatRange(gap), formatNumber(rangeLength(gap))]),
      }),
    ],
  });
}
