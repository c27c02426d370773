import type { Core } from '@/features/days/types/core.types';
import type { SubscriptionsService } from '@/features/subscriptions/services/subscriptions.service';
import { getLastPaidDay, isPaid } from '@/features/subscriptions/utils/entitlement';
import type { VisasService } from '@/features/visas/services/visas.service';
import type { Services } from '@/services/services.types';
import type { WidgetSnapshot } from '@/services/widgets/widgets.types';
import { buildSnapshot, LOCKED_SNAPSHOT } from '../utils/snapshot';

interface WidgetsService {
  /** Computes the snapshot from the current ledger, rules and entitlement, and passes it to the widgets. */
  publish(): Promise<void>;
}

export function createWidgets(
  { clock, journal }: Core,
  { widgets }: Pick<Services, 'widgets'>,
  visas: VisasService,
  subscriptions: SubscriptionsService,
): WidgetsService {
  function getSnapshot(): WidgetSnapshot {
    const { entitlement, standing } = subscriptions.current();
    if (!isPaid(standing)) return LOCKED_SNAPSHOT;
    const lastPaidDay = getLastPaidDay(entitlement, clock);
    return buildSnapshot(journal.store.getState(), visas.store.getState().rules, lastPaidDay);
  }

  return { publish: async () => widgets.publish(getSnapshot()) };
}
