import { countryName } from '@/utils/countries';
import type { Filing } from '../../types/filing.types';
import {
  formatResidenceEnd,
  formatVisitCells,
  hasNoTravel,
  IRS_FORMAT,
  listExclusionLines,
  NO_TRAVEL_STATEMENT,
} from '../form-lines';
import type { FieldMap } from './blank-forms';

interface FormEntries {
  /** Text by field name. */
  textFields: Map<string, string>;
  /** The names of the check boxes to check. */
  checkBoxes: string[];
  /** The rows of line 14 or 18 that go on a continuation sheet. */
  overflowRows: string[][];
}

function setFields(entries: FormEntries, names: string[], values: (string | undefined)[] = []): void {
  names.forEach((name, index) => {
    const value = values[index];
    if (value) entries.textFields.set(name, value);
  });
}

/** If `rows` overflow the table, its last row refers to the continuation sheet. */
function setTable(entries: FormEntries, tableFields: string[][], rows: string[][]): void {
  let formRows = rows;
  if (rows.length > tableFields.length) {
    formRows = [...rows.slice(0, tableFields.length - 1), ['See attached']];
    entries.overflowRows = rows.slice(tableFields.length - 1);
  }
  tableFields.forEach((names, index) => setFields(entries, names, formRows[index]));
}

/** Maps `filing` to field values. Either Part II or Part III is filled, never both. */
export function buildFormEntries(filing: Filing, fields: FieldMap): FormEntries {
  const { formatDate } = IRS_FORMAT;
  const entries: FormEntries = { textFields: new Map(), checkBoxes: [], overflowRows: [] };
  const visitRows = filing.visits.map((visit) => formatVisitCells(filing.test, visit, IRS_FORMAT));

  setFields(entries, [fields.name], [filing.answers.filerName]);
  if (filing.test === 'presence') {
    const { period, employmentCountry } = filing;
    const statementRows = NO_TRAVEL_STATEMENT.map((text) => [text]);
    setFields(entries, fields.line16, [formatDate(period.start), formatDate(period.end)]);
    if (employmentCountry) setFields(entries, [fields.line17], [countryName(employmentCountry)]);
    setTable(entries, fields.line18, hasNoTravel(filing) ? statementRows : visitRows);
  } else if (filing.residence) {
    const { residence } = filing;
    setFields(entries, fields.line10, [
      formatDate(residence.start),
      formatResidenceEnd(residence, IRS_FORMAT),
    ]);
    entries.checkBoxes.push(fields.line11[residence.housing]);
    setTable(entries, fields.line14, visitRows);
  }

  const [cap, days, fraction, limit] = listExclusionLines(filing, IRS_FORMAT).map(({ value }) => value);
  setFields(entries, [fields.line37, fields.line38, fields.line40], [cap, days, limit]);
  setFields(entries, fields.line39, fraction?.split('.'));
  return entries;
}
