import { createServiceContext } from '@/providers/service-context';
import type { SubscriptionsService } from '../services/subscriptions.service';

export const [SubscriptionsContext, useSubscriptionsService] =
  createServiceContext<SubscriptionsService>('Subscriptions');
