import { useStore } from 'zustand';
import { createServiceContext } from '@/providers/service-context';
import type { PlannerService } from '../services/planner.service';
import type { PlannedTrip } from '../types/plan.types';

export const [PlannerContext, usePlannerService] = createServiceContext<PlannerService>('Planner');

/** Includes trips that have ended. */
export function usePlans(): readonly PlannedTrip[] {
  return useStore(usePlannerService().store, (state) => state.plans);
}
