import { string, type ObjectSchema } from 'yup';
import { rangeSchema } from '@/features/visas/utils/rule-schema';
import type { Day } from '@/utils/day';
import { countrySchema } from '@/utils/field-schemas';
import type { PlanFields, PlannedTrip } from '../types/plan.types';

const FIVE_YEARS = 1826;

const fieldsSchema: ObjectSchema<PlanFields> = rangeSchema.shape({ country: countrySchema });

/** One row of the planned trips table. */
export const plannedTripRowSchema: ObjectSchema<PlannedTrip> = fieldsSchema.shape({
  id: string().required(),
});

/** A trip may have started already, but it may not be over. */
export function planSchema(today: Day): ObjectSchema<PlanFields> {
  return fieldsSchema.test('ahead', ({ end }, { createError }) => {
    if (typeof end !== 'number') return true;
    if (end < today)
      return createError({ path: 'end', message: 'This date has passed. Add past travel as a stay.' });
    if (end > today + FIVE_YEARS)
      return createError({ path: 'end', message: 'Plan up to five years ahead.' });
    return true;
  });
}
