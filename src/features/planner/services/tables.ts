import { defineTable } from '@/db/table';
import type { PlannedTrip } from '../types/plan.types';

export const plannedTripsTable = defineTable<PlannedTrip>('planned_trips', {
  id: 'plain',
  country: 'plain',
  start: 'plain',
  end: 'plain',
});
