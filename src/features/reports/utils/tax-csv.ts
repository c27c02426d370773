import { countryName } from '@/utils/countries';
import { toIso } from '@/utils/day';
import type { Filing, PresenceFiling, ResidenceFiling } from '../types/filing.types';
import { listFindings } from './checks';
import { toCsv, type CsvRow } from './csv';
import { buildDayList } from './day-list';
import { explainExclusion, getTestResult, TEST_NAMES } from './describe-filing';
import { CSV_FORMAT, formatVisitCells, listFormLines, VISIT_TABLES } from './form-lines';

/** Returns an empty separator row, `header` and `rows`; nothing if `rows` is empty. */
function buildSection(header: CsvRow, rows: CsvRow[]): CsvRow[] {
  return rows.length > 0 ? [[], header, ...rows] : [];
}

function buildPresenceSections({ visits }: PresenceFiling): CsvRow[] {
  const { line, columns } = VISIT_TABLES.presence;
  return buildSection(
    ['Line', ...columns, 'Full foreign days'],
    visits.map((visit) => [line, ...formatVisitCells('presence', visit, CSV_FORMAT), visit.foreignDays]),
  );
}

function buildResidenceSections({ visits, tripsAway }: ResidenceFiling): CsvRow[] {
  const { line, columns } = VISIT_TABLES.residence;
  return [
    ...buildSection(
      ['Line', ...columns],
      visits.map((visit) => [line, ...formatVisitCells('residence', visit, CSV_FORMAT)]),
    ),
    ...buildSection(
      ['', 'Trip away', 'Start', 'End', 'Days'],
      tripsAway.map((trip) => ['', countryName(trip.country), toIso(trip.start), toIso(trip.end), trip.days]),
    ),
  ];
}

/** Serializes the form's lines, then the visit table, then the findings. */
export function buildSummaryCsv(filing: Filing): string {
  const { answers, year, test, checks, qualifiesOn } = filing;
  return toCsv([
    ['Line', 'Item', 'Value'],
    ['', 'Name', answers.filerName],
    ['', 'Tax year', year],
    ['', 'Test', TEST_NAMES[test]],
    ['', 'Result', getTestResult(filing).label],
    ...(qualifiesOn === null ? [] : [['', 'Expected to qualify on', toIso(qualifiesOn)]]),
    filing.test === 'presence'
      ? ['', 'Full foreign days', filing.period.fullDays]
      : ['', 'Country of residence', filing.residence ? countryName(filing.residence.country) : ''],
    ['', 'Gaps present', checks.gaps.length > 0 ? 'Yes' : 'No'],
    ...listFormLines(filing, CSV_FORMAT).map(({ line, label, value }) => [line, label, value]),
    ['', 'Note', explainExclusion(filing)],
    ...(filing.test === 'presence' ? buildPresenceSections(filing) : buildResidenceSections(filing)),
    ...buildSection(
      ['', 'To check', 'Start', 'End'],
      listFindings(checks).map(({ message, start, end }) => ['', message, toIso(start), toIso(end)]),
    ),
  ]);
}

export function buildDayListCsv(filing: Filing): string {
  return toCsv([
    ['Date', 'Countries', 'Counts', 'Why', 'Source'],
    ...buildDayList(filing).map(({ day, countries, counts, explanation, source }) => [
      toIso(day),
      countries,
      counts ? 'Yes' : 'No',
      explanation,
      source,
    ]),
  ]);
}
