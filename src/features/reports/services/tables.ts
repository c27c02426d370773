import { array, number, object, string, type ObjectSchema } from 'yup';
import { defineTable } from '@/db/table';
import { countrySchema, daySchema, nullableCountrySchema } from '@/utils/field-schemas';
import type { Report } from '../types/report.types';
import { HOUSING_KINDS, TAX_TESTS, type TaxAnswers } from '../types/tax.types';

export const reportsTable = defineTable<Report>('reports', {
  id: 'plain',
  kind: 'plain',
  title: 'plain',
  rangeStart: 'plain',
  rangeEnd: 'plain',
  createdAt: 'plain',
  path: 'plain',
});

export const taxAnswersTable = defineTable<TaxAnswers>('tax_answers', {
  taxYear: 'plain',
  test: 'plain',
  filerName: 'plain',
  periodStart: 'plain',
  employmentCountry: 'plain',
  residenceCountry: 'plain',
  residenceStart: 'plain',
  residenceEnd: 'plain',
  housing: 'plain',
  usWork: 'json',
});

const optionalDay = daySchema.nullable().defined();
const count = number().integer().min(0).required();

export const taxAnswersSchema: ObjectSchema<TaxAnswers> = object({
  taxYear: number().integer().min(1900).max(2199).required(),
  test: string().oneOf(TAX_TESTS).required(),
  filerName: string().defined(),
  periodStart: optionalDay,
  employmentCountry: nullableCountrySchema,
  residenceCountry: nullableCountrySchema,
  residenceStart: optionalDay,
  residenceEnd: optionalDay,
  housing: string().oneOf(HOUSING_KINDS).nullable().defined(),
  usWork: array(
    object({
      country: countrySchema,
      start: daySchema.required(),
      end: daySchema.required(),
      days: count,
      income: count,
    }),
  ).required(),
});
