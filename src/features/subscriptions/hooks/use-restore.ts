import { showToast, useAction } from '@/components/ui';
import type { Action } from '@/components/ui/use-action';
import { useSubscriptionsService } from './use-subscriptions';

export function useRestore(): Action<[]> {
  const subscriptions = useSubscriptionsService();
  return useAction(async () => {
    const found = await subscriptions.restore();
    showToast(found ? 'Your plan is restored' : 'This store account has no plan to restore.');
  }, 'Purchases couldn’t be restored. Try again.');
}
