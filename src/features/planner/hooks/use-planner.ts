import { createServiceContext } from '@/providers/service-context';
import type { PlannerService } from '../services/planner.service';

export const [PlannerContext, usePlannerService] = createServiceContext<PlannerService>('Planner');
