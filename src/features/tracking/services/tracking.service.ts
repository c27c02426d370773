import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '@/features/days/types/core.types';
import type { Services } from '@/services/services.types';

export interface TrackingService {
  store: StoreApi<object>;
  resume(): Promise<void>;
  publish(): Promise<void>;
}

export async function createTracking(core: Core, services: Services): Promise<TrackingService> {
  return {
    store: createStore(() => ({})),
    resume: async () => undefined,
    publish: async () => undefined,
  };
}
