import { array, boolean, number, object, string, type NumberSchema, type ObjectSchema } from 'yup';
import type { Stay } from '@/features/days/types/edit.types';
import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';
import { countrySchema, daySchema } from '@/utils/field-schemas';

export interface StayFields extends DayRange {
  country: CountryCode;
}

function fieldsSchema(day: NumberSchema): ObjectSchema<StayFields> {
  return object({
    country: countrySchema,
    start: day.required('Enter the first day.'),
    end: day
      .required('Enter the last day.')
      .test(
        'in-order',
        'The last day can’t be before the first.',
        (end, { parent }) => typeof end !== 'number' || !(end < (parent as DayRange).start),
      ),
  });
}

export function staySchema(today: Day): ObjectSchema<StayFields> {
  return fieldsSchema(daySchema.max(today, 'This date is in the future.'));
}

/** One row of `staysTable`. It may end after today, as it does once the phone has flown east over the date line. */
export const stayRowSchema: ObjectSchema<Stay> = fieldsSchema(daySchema).shape({
  id: string().required(),
  sequence: number().integer().required(),
  transitDays: array(daySchema.required()).required(),
  ongoing: boolean().required(),
  replaces: boolean().required(),
  batchId: string().nullable().defined(),
  savedAt: number().integer().required(),
});
