import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '@/features/days/types/core.types';

export interface PlannerService {
  store: StoreApi<object>;
  reload(): Promise<void>;
}

export async function createPlanner(core: Core): Promise<PlannerService> {
  return {
    store: createStore(() => ({})),
    reload: async () => undefined,
  };
}
