import { object, type ObjectSchema } from 'yup';
import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';
import { countrySchema, daySchema } from '@/utils/field-schemas';

export interface StayFields extends DayRange {
  country: CountryCode;
}

export function staySchema(today: Day): ObjectSchema<StayFields> {
  const pastDay = daySchema.max(today, 'This date is in the future.');
  return object({
    country: countrySchema,
    start: pastDay.required('Enter the first day.'),
    end: pastDay
      .required('Enter the last day.')
      .test(
        'in-order',
        'The last day can’t be before the first.',
        (end, { parent }) => !(end < (parent as DayRange).start),
      ),
  });
}
