import type { Printer } from '@/services/printer/printer.types';
import { countryInSentence } from '@/utils/countries';
import { toIso } from '@/utils/day';
import type { ReportFile } from '../types/report.types';
import { buildAbsencesCsv } from '../utils/absences';
import { renderTravelHtml } from '../utils/print/travel-document';
import type { TravelReport } from '../utils/travel-report';
import { tripsCsv } from '../utils/trip-list';

function encodeCsv({ query, trips, absences }: TravelReport): Uint8Array {
  return new TextEncoder().encode(query.layout === 'trips' ? tripsCsv(trips) : buildAbsencesCsv(absences));
}

export async function buildTravelFile(
  report: TravelReport,
  format: 'pdf' | 'csv',
  printer: Printer,
): Promise<ReportFile> {
  const { layout, baseCountry, start, end } = report.query;
  return {
    kind: 'trips',
    title: layout === 'trips' ? 'Travel history' : `Absences from ${countryInSentence(baseCountry)}`,
    range: { start, end },
    name: `daymark-${layout}-${toIso(start)}-to-${toIso(end)}.${format}`,
    bytes: format === 'pdf' ? await printer.toPdf(renderTravelHtml(report)) : encodeCsv(report),
  };
}
