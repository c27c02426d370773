import { string, type ObjectSchema } from 'yup';
import { rangeSchema } from '@/features/visas/utils/rule-schema';
import { countryInSentence } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { countrySchema } from '@/utils/field-schemas';
import { formatRange } from '@/utils/format';
import type { PlanFields, PlannedTrip } from '../types/plan.types';
import { findOverlappingPlan, HORIZON_DAYS, listUpcomingPlans } from './plans';

const fieldsSchema: ObjectSchema<PlanFields> = rangeSchema.shape({ country: countrySchema });

/** One row of the planned trips table. */
export const plannedTripRowSchema: ObjectSchema<PlannedTrip> = fieldsSchema.shape({
  id: string().required(),
});

/** A trip may have started, but it must not have ended or overlap one of `otherPlans`. */
export function createPlanSchema(today: Day, otherPlans: readonly PlannedTrip[]): ObjectSchema<PlanFields> {
  return fieldsSchema.test('schedulable', ({ start, end }, { createError }) => {
    // Missing, malformed and reversed dates are reported by the field schemas.
    if (!Number.isInteger(start) || !Number.isInteger(end) || end < start) return true;
    if (end < today)
      return createError({ path: 'end', message: 'This date has passed. Add past travel as a stay.' });
    if (end > today + HORIZON_DAYS)
      return createError({ path: 'end', message: 'Plan up to five years ahead.' });
    if (start < today - HORIZON_DAYS)
      return createError({ path: 'start', message: 'This date is over five years ago.' });
    const conflict = findOverlappingPlan(listUpcomingPlans(otherPlans, today), { start, end });
    if (!conflict) return true;
    return createError({
      path: start >= conflict.start ? 'start' : 'end',
      message: `This overlaps your trip to ${countryInSentence(conflict.country)}, ${formatRange(conflict, today)}.`,
    });
  });
}
