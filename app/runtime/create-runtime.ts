import { createAlerts, type AlertsService } from '@/features/alerts/services/alerts.service';
import type { Core } from '@/features/days/types/core.types';
import { createPlanner, type PlannerService } from '@/features/planner/services/planner.service';
import {
  createSubscriptions,
  type SubscriptionsService,
} from '@/features/subscriptions/services/subscriptions.service';
import { createTracking, type TrackingService } from '@/features/tracking/services/tracking.service';
import { createVisas, type VisasService } from '@/features/visas/services/visas.service';
import { createWidgets } from '@/features/widgets/services/widgets.service';
import type { Services } from '@/services/services.types';
import { coalesce } from '@/utils/queue';

/** The whole app without its screens. The background task runs the same one. */
export interface Runtime {
  core: Core;
  subscriptions: SubscriptionsService;
  tracking: TrackingService;
  visas: VisasService;
  planner: PlannerService;
  alerts: AlertsService;
  /** Brings widgets and notifications in step with what the screens show. Every change calls it. */
  refresh(): Promise<void>;
  /** Catches up with whatever happened while the app was not in front. */
  resume(): Promise<void>;
  /** Reads everything again, after the database's contents were replaced. */
  reload(): Promise<void>;
}

export async function createRuntime(core: Core, services: Services): Promise<Runtime> {
  const subscriptions = await createSubscriptions(core.db, services);
  const tracking = await createTracking(core, services);
  const visas = await createVisas(core);
  const planner = await createPlanner(core);
  const alerts = await createAlerts(core, services, visas, subscriptions);
  const widgets = createWidgets(core, services, visas, subscriptions);

  // One part that fails must not hold up the others. Each is tried again at the next change or resume.
  const refresh = coalesce(async () => {
    await Promise.allSettled([widgets.publish(), alerts.publish(), tracking.publish()]);
  });
  for (const { store } of [core.journal, core.settings, visas, subscriptions])
    store.subscribe(() => void refresh());

  async function resume(): Promise<void> {
    await Promise.allSettled([
      core.journal.catchUp().finally(refresh),
      tracking.resume(),
      subscriptions.verify(),
    ]);
    await refresh();
  }

  async function reload(): Promise<void> {
    for (const part of [core.settings, core.journal, visas, planner]) await part.reload();
    await tracking.resume();
    await refresh();
  }

  return { core, subscriptions, tracking, visas, planner, alerts, refresh, resume, reload };
}
