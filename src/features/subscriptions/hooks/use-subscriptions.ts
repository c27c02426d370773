import { useStore } from 'zustand';
import { createServiceContext } from '@/providers/service-context';
import type { SubscriptionsService } from '../services/subscriptions.service';
import { isPaid } from '../utils/entitlement';

export const [SubscriptionsContext, useSubscriptionsService] =
  createServiceContext<SubscriptionsService>('Subscriptions');

/** Whether paid features are unlocked. Plus and Premium unlock the same ones. */
export function usePaid(): boolean {
  return useStore(useSubscriptionsService().store, ({ standing }) => isPaid(standing));
}
