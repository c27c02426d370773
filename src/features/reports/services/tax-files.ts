import type { Services } from '@/services/services.types';
import type { Filing } from '../types/filing.types';
import type { FileFormat, ReportFile } from '../types/report.types';
import { findBlankForm } from '../utils/irs/blank-forms';
import { renderDayListHtml, renderSummaryHtml } from '../utils/print/tax-documents';
import { buildDayListCsv, buildSummaryCsv } from '../utils/tax-csv';

type FileServices = Pick<Services, 'assets' | 'printer'>;

/** A kind of file that a filing can be exported as. */
interface TaxOutput {
  title: string;
  detail: string;
  format: FileFormat;
  buildBytes(filing: Filing, services: FileServices): Promise<Uint8Array>;
}

const IRS_FORM: TaxOutput = {
  title: 'Form 2555',
  detail: 'The IRS form, filled and editable',
  format: 'pdf',
  async buildBytes(filing, { assets }) {
    // A dynamic import keeps pdf-lib and fontkit out of start-up and the background task.
    const { fillForm } = await import('../utils/irs/fill-form');
    return fillForm(filing, assets);
  },
};

const WORKSHEETS: TaxOutput[] = [
  {
    title: 'Tax summary',
    detail: 'Every figure, explained',
    format: 'pdf',
    buildBytes: (filing, { printer }) => printer.toPdf(renderSummaryHtml(filing)),
  },
  {
    title: 'Tax summary',
    detail: 'The figures, for a spreadsheet',
    format: 'csv',
    buildBytes: async (filing) => new TextEncoder().encode(buildSummaryCsv(filing)),
  },
  {
    title: 'Day list',
    detail: 'Which days count, and why',
    format: 'pdf',
    buildBytes: (filing, { printer }) => printer.toPdf(renderDayListHtml(filing)),
  },
  {
    title: 'Day list',
    detail: 'The days, for a spreadsheet',
    format: 'csv',
    buildBytes: async (filing) => new TextEncoder().encode(buildDayListCsv(filing)),
  },
];

/** Bundles the other outputs, because expo-sharing shares one file per call. */
const ARCHIVE: TaxOutput = {
  title: 'All tax files',
  detail: 'One file for your accountant',
  format: 'zip',
  async buildBytes(filing, services) {
    const { default: JSZip } = await import('jszip');
    const zip = new JSZip();
    for (const output of listDocuments(filing)) {
      const { name, bytes } = await buildTaxFile(filing, output, services);
      zip.file(name, bytes);
    }
    return zip.generateAsync({ type: 'uint8array' });
  },
};

/** Returns the user-facing reason why the IRS form cannot be filled, or null if it can. */
export function explainMissingForm({ year, exclusion }: Filing): string | null {
  if (!findBlankForm(year)) {
    return `Daymark doesn’t have the IRS form for ${year}. Copy the summary’s lines onto it.`;
  }
  return exclusion ? null : 'The IRS form is filled in once the test is met.';
}

function listDocuments(filing: Filing): TaxOutput[] {
  return explainMissingForm(filing) === null ? [IRS_FORM, ...WORKSHEETS] : WORKSHEETS;
}

export function listTaxOutputs(filing: Filing): TaxOutput[] {
  return [...listDocuments(filing), ARCHIVE];
}

export async function buildTaxFile(
  filing: Filing,
  output: TaxOutput,
  services: FileServices,
): Promise<ReportFile> {
  const { test, year, range } = filing;
  const slug = output.title.toLowerCase().replace(/ /g, '-');
  return {
    kind: test,
    title: `${output.title} for ${year}`,
    range,
    name: `daymark-${year}-${slug}.${output.format}`,
    bytes: await output.buildBytes(filing, services),
  };
}
