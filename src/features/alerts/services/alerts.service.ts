import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '@/features/days/types/core.types';
import type { SubscriptionsService } from '@/features/subscriptions/services/subscriptions.service';
import type { VisasService } from '@/features/visas/services/visas.service';
import type { Services } from '@/services/services.types';

export interface AlertsService {
  store: StoreApi<object>;
  publish(): Promise<void>;
}

export async function createAlerts(
  core: Core,
  services: Services,
  visas: VisasService,
  subscriptions: SubscriptionsService,
): Promise<AlertsService> {
  return {
    store: createStore(() => ({})),
    publish: async () => undefined,
  };
}
