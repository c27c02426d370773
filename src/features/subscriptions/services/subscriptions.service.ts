import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import type { Services } from '@/services/services.types';

export interface SubscriptionsService {
  store: StoreApi<object>;
  verify(): Promise<void>;
}

export async function createSubscriptions(db: Database, services: Services): Promise<SubscriptionsService> {
  return {
    store: createStore(() => ({})),
    verify: async () => undefined,
  };
}
