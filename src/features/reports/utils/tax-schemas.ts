import { boolean, number, object, string, type ObjectSchema } from 'yup';
import { isForeign } from '@/features/days/utils/foreign';
import { earliestStart } from '@/features/presence/utils/period';
import type { CountryCode } from '@/utils/countries';
import { rangeLength, yearRange, type Day, type DayRange } from '@/utils/day';
import { countrySchema, daySchema } from '@/utils/field-schemas';
import { formatDay, plural } from '@/utils/format';
import { HOUSING_KINDS, type Housing, type UsWork } from '../types/tax.types';

export interface ResidenceFields {
  country: CountryCode;
  start: Day;
  isOngoing: boolean;
  end: Day | null;
  housing: Housing;
}

type WorkFields = Pick<UsWork, 'days' | 'income'>;

/** The Latin letters and punctuation that the font embedded in the IRS form has glyphs for. */
const LATIN_TEXT =
  /^[\u0020-\u007e\u00a0\u00c0-\u0148\u014a-\u01c3\u01c5-\u024f\u1e00-\u1e9b\u1e9d-\u1eff\u2010-\u201f]*$/;

export const filerSchema: ObjectSchema<{ filerName: string }> = object({
  filerName: string()
    .transform((text: string) => text.normalize('NFC'))
    .trim()
    .defined()
    .max(70, 'Use 70 characters or fewer.')
    .matches(LATIN_TEXT, 'Use Latin letters, as on your tax return.'),
});

/** Returns the start dates of the 12-month periods that overlap `year`. */
export function getPeriodStartRange(year: number): DayRange {
  const { start, end } = yearRange(year);
  return { start: earliestStart(start), end };
}

export function createPeriodSchema(year: number): ObjectSchema<{ start: Day }> {
  const { start, end } = getPeriodStartRange(year);
  const message = `Enter a date from ${formatDay(start)} to ${formatDay(end)}.`;
  return object({ start: daySchema.required(message).min(start, message).max(end, message) });
}

export function createResidenceSchema(year: number, today: Day): ObjectSchema<ResidenceFields> {
  const taxYear = yearRange(year);
  const pastDaySchema = daySchema.max(today, 'This date is in the future.');
  const endSchema = pastDaySchema
    .required('Enter the day you moved away.')
    .test(
      'in-order',
      'This can’t be before the day you moved there.',
      (end, { parent }) => end === null || !(end < (parent as ResidenceFields).start),
    )
    .min(taxYear.start, `This is before the ${year} tax year.`);
  return object({
    country: countrySchema.test('is-foreign', 'The IRS doesn’t treat this as a foreign country.', (code) =>
      isForeign(code, 'US'),
    ),
    start: pastDaySchema
      .required('Enter the day you moved there.')
      .test('in-year', `This is after the ${year} tax year.`, (start) => !(start > taxYear.end)),
    isOngoing: boolean().required(),
    end: number()
      .nullable()
      .defined()
      .when('isOngoing', ([isOngoing], schema) => (isOngoing ? schema.transform(() => null) : endSchema)),
    housing: string().oneOf(HOUSING_KINDS).required('Choose the kind of home.'),
  });
}

export function createWorkSchema(visitRange: DayRange): ObjectSchema<WorkFields> {
  const maxDays = rangeLength(visitRange);
  const countSchema = number().typeError('Enter a whole number.').required('Enter a number, or 0 for none.');
  return object({
    days: countSchema.max(maxDays, `These dates hold only ${plural(maxDays, 'day')}.`),
    income: countSchema
      .max(999_999_999, 'Enter less than $1 billion.')
      .test(
        'has-days',
        'Income needs at least one business day.',
        (income, { parent }) => !(income > 0 && (parent as WorkFields).days === 0),
      ),
  });
}
