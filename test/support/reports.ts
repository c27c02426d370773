import { parse } from 'papaparse';
import { PDFCheckBox, PDFDocument, PDFTextField } from 'pdf-lib';
import { getYearAnswers } from '@/features/reports/services/tax-answers.service';
import { buildFiling } from '@/features/reports/utils/filing';
import { buildTravelReport, getLedgerRange } from '@/features/reports/utils/travel-report';
import { fromIso } from '@/utils/day';

export const parseRange = (start, end) => ({ start: fromIso(start), end: fromIso(end) });

export const parseCsv = (text) => parse(text, { delimiter: ',', skipEmptyLines: true }).data;

/** Builds the filing of an `openApp` result for `year`, with `answers` merged into the defaults. */
export const getFiling = (app, year, answers = {}) =>
  buildFiling(app.core.journal.withHome('US'), { ...getYearAnswers([], year), ...answers });

/** Builds the trip export of an `openApp` result. `query` defaults to every trip. */
export const getTravelReport = (app, query = {}) =>
  buildTravelReport(app.ledger(), {
    layout: 'trips',
    baseCountry: 'US',
    ...getLedgerRange(app.ledger()),
    ...query,
  });

export const createResidenceAnswers = (country, start, end = null) => ({
  test: 'residence',
  residenceCountry: country,
  residenceStart: fromIso(start),
  residenceEnd: end && fromIso(end),
  housing: 'rented',
});

/** Returns the non-empty text fields and checked boxes of a PDF, by field name. */
export async function readFormFields(bytes) {
  const values = {};
  for (const field of (await PDFDocument.load(bytes)).getForm().getFields()) {
    if (field instanceof PDFTextField && field.getText()) values[field.getName()] = field.getText();
    if (field instanceof PDFCheckBox && field.isChecked()) values[field.getName()] = true;
  }
  return values;
}
