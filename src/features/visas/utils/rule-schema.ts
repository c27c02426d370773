import {
  array,
  boolean,
  number,
  object,
  string,
  type ObjectSchema,
  type Schema,
  type ValidationError,
} from 'yup';
import { realDay, type DayRange } from '@/utils/day';
import { UserError } from '@/utils/errors';
import { countrySchema, daySchema } from '@/utils/field-schemas';
import type { Counting, RuleFields, RuleKind, VisaRule, ZoneId } from '../types/rule.types';

const LONGEST_DAYS = 3660;
const COMMON_YEAR = 2025;

const wholeNumber = number().typeError('Enter a whole number.').integer('Enter a whole number.');
export const dayCountSchema = wholeNumber
  .min(1, 'Enter 1 or more.')
  .max(LONGEST_DAYS, 'Enter 3,660 or less.');

export const rangeSchema: ObjectSchema<DayRange> = object({
  start: daySchema.required('Enter the first day.'),
  end: daySchema
    .required('Enter the last day.')
    .test(
      'in-order',
      'The last day can’t be before the first.',
      (end, { parent }) => !(end < (parent as DayRange).start),
    ),
});

export const ruleSchema: ObjectSchema<RuleFields> = object({
  name: string().trim().defined().max(80, 'Use 80 characters or fewer.'),
  presetId: string().nullable().defined(),
  zone: string<ZoneId>().oneOf(['schengen']).nullable().defined(),
  countryCodes: array(countrySchema)
    .required()
    .test('has-area', 'Choose at least one country.', (codes, { parent }) =>
      Boolean((parent as RuleFields).zone || codes?.length),
    ),
  kind: string<RuleKind>().oneOf(['rolling', 'visit', 'yearly']).required(),
  maxDays: dayCountSchema
    .required('Enter the limit.')
    .test('within-window', 'The limit must be smaller than the window.', (maxDays, { parent }) => {
      const { kind, windowDays } = parent as RuleFields;
      return kind !== 'rolling' || !windowDays || maxDays < windowDays;
    })
    .test(
      'within-year',
      'The limit must be smaller than 365.',
      (maxDays, { parent }) => (parent as RuleFields).kind !== 'yearly' || maxDays < 365,
    ),
  windowDays: dayCountSchema
    .nullable()
    .defined('Enter the window.')
    .when('kind', {
      is: 'rolling',
      then: (schema) => schema.required('Enter the window.'),
      otherwise: (schema) => schema.transform(() => null),
    }),
  yearStartMonth: wholeNumber
    .required('Enter the month.')
    .min(1, 'Enter 1 to 12.')
    .max(12, 'Enter 1 to 12.')
    .when('kind', { is: 'yearly', otherwise: (schema) => schema.transform(() => 1) }),
  yearStartDate: wholeNumber
    .required('Enter the day.')
    .test('in-month', 'Enter a day that this month has every year.', (date, { parent }) => {
      const month = (parent as RuleFields).yearStartMonth;
      return realDay(COMMON_YEAR, month, 1) === null || realDay(COMMON_YEAR, month, date) !== null;
    })
    .when('kind', { is: 'yearly', otherwise: (schema) => schema.transform(() => 1) }),
  counting: string<Counting>().oneOf(['presence', 'midnight']).required(),
  countFrom: daySchema.nullable().defined(),
  exemptions: array(rangeSchema).required(),
  active: boolean().required(),
});

/** One row of the rules table. */
export const visaRuleRowSchema: ObjectSchema<VisaRule> = ruleSchema.shape({
  id: string().required(),
  sequence: number().integer().required(),
});

/** The value as a form would submit it. Throws the message that the form would show. */
export function checked<Value>(schema: Schema<Value>, value: Value): Promise<Value> {
  return schema.validate(value, { stripUnknown: true }).catch((error: ValidationError) => {
    throw new UserError(error.message);
  });
}
