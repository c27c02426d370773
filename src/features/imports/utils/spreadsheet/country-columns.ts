import { UserError } from '@/utils/errors';
import { ERROR_MESSAGES } from '../../constants/error-messages';
import type { AskQuestion } from '../../types/import.types';
import type { Column, CountryColumns } from '../../types/spreadsheet.types';
import { hasCountry, parseCountries } from './cells';
import { findColumn, HEADINGS } from './headings';
import { askColumn } from './questions';

const countCountryCells = ({ samples }: Column): number => samples.filter(hasCountry).length;

function mayHoldCountries(column: Column, sampleRowCount: number): boolean {
  const { heading, samples } = column;
  if (HEADINGS.unrelatedCountry.test(heading)) return false;
  if (heading.startsWith('countr')) return samples.length > 0;
  if (HEADINGS.country.test(heading)) return samples.some(hasCountry);
  // "No" and "In" are also the codes of Norway and India.
  if (samples.every((cell) => /^(yes|no|in|out)$/i.test(cell))) return false;
  return countCountryCells(column) * 2 >= sampleRowCount;
}

function findColumnWithMostCountries(columns: readonly Column[], pattern: RegExp): Column | undefined {
  return columns
    .filter(({ heading }) => pattern.test(heading))
    .sort((a, b) => countCountryCells(b) - countCountryCells(a))[0];
}

async function selectCountryColumn(
  columns: readonly Column[],
  askQuestion: AskQuestion,
): Promise<Column | undefined> {
  const columnByHeading =
    findColumnWithMostCountries(columns, /\bcountr/) ??
    findColumnWithMostCountries(columns, HEADINGS.country);
  if (columnByHeading) return columnByHeading;
  const distinctContents = new Set(columns.map(({ samples }) => samples.map(parseCountries).join()));
  return distinctContents.size > 1 ? askColumn(askQuestion, columns, 'the country') : columns[0];
}

/** Rejects a column of airport or state codes, in which FRA (Frankfurt) and CA (California) would parse as countries. */
function assertCountryCodes({ label, heading, samples }: Column): void {
  const codes = [...new Set(samples.filter((cell) => /^[A-Z]{2,3}$/.test(cell)))];
  const unknownCodes = codes.filter((code) => !hasCountry(code));
  if (!heading.includes('countr') && unknownCodes.length > 0 && unknownCodes.length * 2 >= codes.length) {
    throw new UserError(
      `“${label}” holds codes that aren’t countries, such as ${unknownCodes[0]}. Add a Country column with each country’s name.`,
    );
  }
}

/** Identifies the country column and, in a list of border crossings, the origin column. */
export async function findCountryColumns(
  columns: readonly Column[],
  sampleRowCount: number,
  askQuestion: AskQuestion,
): Promise<CountryColumns> {
  const visitColumns = columns.filter((column) => mayHoldCountries(column, sampleRowCount));
  const candidates =
    visitColumns.length > 0
      ? visitColumns
      : columns.filter(({ heading }) => heading === 'country of residence');
  const origin = candidates.length > 1 ? findColumn(candidates, HEADINGS.origin) : undefined;
  const country = await selectCountryColumn(
    candidates.filter((column) => column !== origin),
    askQuestion,
  );
  if (country) assertCountryCodes(country);
  else if (findColumn(columns, HEADINGS.latitude)) throw new UserError(ERROR_MESSAGES.coordinateColumns);
  return { countryColumn: country?.index, originColumn: origin?.index };
}
