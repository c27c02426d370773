import { array, boolean, number, object, string, type ObjectSchema } from 'yup';
import type { DayEdit } from '@/features/days/types/edit.types';
import { daySchema, nullableCountrySchema } from '@/utils/field-schemas';
import { POINT_SOURCES } from './point-sources';

export const dayEditSchema: ObjectSchema<DayEdit> = object({
  day: daySchema.required(),
  overrideCountry: nullableCountrySchema,
  overriddenAt: number().nullable().defined(),
  inTransit: boolean().nullable().defined(),
  claimed: boolean().required(),
  deletions: array(
    object({
      source: string().oneOf(POINT_SOURCES).required(),
      country: nullableCountrySchema,
      from: number().required(),
      to: number().required(),
    }),
  ).required(),
});
