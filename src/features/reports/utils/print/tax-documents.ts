import { REQUIRED_DAYS } from '@/features/presence/utils/period';
import { countryInSentence } from '@/utils/countries';
import { formatDay, formatRange } from '@/utils/format';
import type { Filing, PresenceFiling, ResidenceFiling } from '../../types/filing.types';
import { listFindings } from '../checks';
import { buildDayChart } from '../day-chart';
import { buildDayList } from '../day-list';
import {
  describeProjection,
  explainExclusion,
  explainExtension,
  explainFiling,
  getFilingFigures,
  getTestResult,
  TEST_NAMES,
} from '../describe-filing';
import {
  DISPLAY_FORMAT,
  formatVisitCells,
  hasNoTravel,
  listFormLines,
  NO_TRAVEL_STATEMENT,
  VISIT_TABLES,
} from '../form-lines';
import { getVisitName } from '../visits';
import { renderCaption, renderDayChart, renderFigures, renderNote, renderTitle, type Block } from './blocks';
import { renderDocument } from './document';
import { renderTable, type Cell } from './table';
import { renderGapNote, renderTripTable } from './travel-document';

const LINE_18_WIDTHS = [undefined, 92, 92, 70, 86, 96, 76];

function renderTaxDocument(filing: Filing, title: string, blocks: Block[]): string {
  const { year, test, range, answers, ledger, checks } = filing;
  const subtitle = [answers.filerName, `${TEST_NAMES[test]} test`, formatRange(range)].filter(Boolean);
  return renderDocument({
    title: `${title} · Tax year ${year}`,
    footerItems: [
      answers.filerName,
      `Made on ${formatDay(ledger.today)}`,
      checks.gaps.length > 0 ? 'gaps present' : '',
    ],
    blocks: [renderTitle(`${title} for ${year}`, subtitle.join(' · ')), ...blocks],
  });
}

function explainPresenceTable(filing: PresenceFiling): string {
  const { taxHomeStart } = filing.ledger;
  const sentences = [
    'Dates are those of each whole trip, and days are those inside the period.',
    'A full day split between foreign countries is listed under the last of them.',
  ];
  if (taxHomeStart !== null && taxHomeStart > filing.period.start) {
    sentences.push(`Days before your foreign tax home began on ${formatDay(taxHomeStart)} are not counted.`);
  }
  if (hasNoTravel(filing)) {
    sentences.push(`With no travel to report, line 18 of the form reads: “${NO_TRAVEL_STATEMENT.join(' ')}”`);
  }
  return sentences.join(' ');
}

function renderPresenceTable(filing: PresenceFiling): Block {
  const labels = [...VISIT_TABLES.presence.columns, `Count toward ${REQUIRED_DAYS}`];
  const visitRows = filing.visits.map((visit): Cell[] => {
    const [name = '', ...cells] = formatVisitCells('presence', visit, DISPLAY_FORMAT);
    return [{ text: name, flag: visit.country }, ...cells, { text: String(visit.foreignDays) }];
  });
  const total: Cell = { text: String(filing.period.fullDays), color: 'accent' };
  return renderTable({
    heading: 'Line 18: travel during the period',
    columns: labels.map((label, index) => ({ label, width: LINE_18_WIDTHS[index], alignRight: index > 2 })),
    rows: [...visitRows, [{ text: 'Full foreign days' }, '', '', '', '', '', total]],
    footnote: explainPresenceTable(filing),
  });
}

function renderUsVisits({ visits, year }: ResidenceFiling): Block {
  if (visits.length === 0) {
    return renderNote(
      'neutral',
      'Line 14',
      `The record shows no visit to the US or its territories in ${year}.`,
    );
  }
  return renderTable({
    heading: 'Line 14: visits to the US and its territories',
    columns: [
      { label: 'Place' },
      ...VISIT_TABLES.residence.columns.map((label, index) => ({ label, width: 125, alignRight: index > 1 })),
    ],
    rows: visits.map((visit) => [
      { text: getVisitName(visit), flag: visit.country },
      ...formatVisitCells('residence', visit, DISPLAY_FORMAT),
    ]),
  });
}

function renderResidenceTables(filing: ResidenceFiling): Block[] {
  if (!filing.residence) return [];
  const heading = `Trips away from ${countryInSentence(filing.residence.country)}`;
  return [renderUsVisits(filing), renderTripTable(heading, filing.tripsAway)];
}

function renderResult(filing: Filing): Block {
  const { label, tone } = getTestResult(filing);
  const explanation = explainFiling(filing);
  const projection = describeProjection(filing);
  return renderNote(
    tone,
    label,
    projection ? `${explanation} ${projection}. ${explainExtension(filing)}` : explanation,
  );
}

export function renderSummaryHtml(filing: Filing): string {
  return renderTaxDocument(filing, 'Form 2555 summary', [
    renderFigures(getFilingFigures(filing)),
    ...(filing.test === 'presence' ? [renderDayChart(buildDayChart(filing.ledger, filing.range))] : []),
    renderResult(filing),
    ...renderGapNote(filing.checks, 'The gaps are listed under “To check before filing”.'),
    renderTable({
      heading: 'Lines of the form',
      columns: [
        { label: 'Line', width: 50 },
        { label: 'Item' },
        { label: 'Entry', width: 300, alignRight: true },
      ],
      rows: listFormLines(filing, DISPLAY_FORMAT).map(({ line, label, value }) => [
        { text: String(line), color: 'accent' },
        label,
        { text: value },
      ]),
      footnote: `${explainExclusion(filing)} The form’s other lines are for you or your preparer. This is not tax advice.`,
    }),
    ...(filing.test === 'presence' ? [renderPresenceTable(filing)] : renderResidenceTables(filing)),
    renderTable({
      heading: 'To check before filing',
      columns: [{ label: 'Dates', width: 190 }, { label: 'What to check' }],
      rows: listFindings(filing.checks).map((finding) => [{ text: formatRange(finding) }, finding.message]),
    }),
  ]);
}

export function renderDayListHtml(filing: Filing): string {
  return renderTaxDocument(filing, 'Day list', [
    renderDayChart(buildDayChart(filing.ledger, filing.range)),
    ...renderGapNote(filing.checks, 'A day with no record is not counted.'),
    renderCaption(
      'A day counts when it was spent in foreign countries from midnight to midnight. Recorded: the phone’s location. Imported: a location history file. Photo: where a photo was taken. Assumed: a silent day between two records in one country. Manual: entered by you. Claimed: a travel day that you chose to count.',
    ),
    renderTable({
      heading: 'Day by day',
      isDense: true,
      columns: [
        { label: 'Date', width: 76 },
        { label: 'Countries', width: 180 },
        { label: 'Counts', width: 52 },
        { label: 'Why' },
        { label: 'Source', width: 60 },
      ],
      rows: buildDayList(filing).map(({ day, countries, counts, explanation, source }) => [
        formatDay(day),
        { text: countries },
        counts ? { text: 'Yes', color: 'success' } : { text: 'No', color: 'warning' },
        explanation,
        source,
      ]),
    }),
  ]);
}
