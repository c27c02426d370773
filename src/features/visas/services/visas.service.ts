import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '@/features/days/types/core.types';

export interface VisasService {
  store: StoreApi<object>;
  reload(): Promise<void>;
}

export async function createVisas(core: Core): Promise<VisasService> {
  return {
    store: createStore(() => ({})),
    reload: async () => undefined,
  };
}
