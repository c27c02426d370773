import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AlertsContext } from '@/features/alerts/hooks/use-alerts';
import { CoreContext } from '@/features/days/hooks/use-ledger';
import { PlannerContext } from '@/features/planner/hooks/use-planner';
import { SettingsContext } from '@/features/settings/hooks/use-settings';
import { SubscriptionsContext } from '@/features/subscriptions/hooks/use-subscriptions';
import { TrackingContext } from '@/features/tracking/hooks/use-tracking';
import { VisasContext } from '@/features/visas/hooks/use-visas';
import { createServiceContext } from '@/providers/service-context';
import { ThemeProvider } from '@/providers/theme.provider';
import type { Runtime } from './create-runtime';
import { useLifecycle } from './use-lifecycle';

const [RuntimeContext, useRuntime] = createServiceContext<Runtime>('Runtime');

export { useRuntime };

/** Hands each feature its own service, so that no feature needs to know the whole runtime. */
export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  const appearance = useStore(runtime.core.settings.store, (settings) => settings.appearance);
  useLifecycle(runtime);
  return (
    <RuntimeContext value={runtime}>
      <CoreContext value={runtime.core}>
        <SettingsContext value={runtime.core.settings}>
          <SubscriptionsContext value={runtime.subscriptions}>
            <TrackingContext value={runtime.tracking}>
              <VisasContext value={runtime.visas}>
                <PlannerContext value={runtime.planner}>
                  <AlertsContext value={runtime.alerts}>
                    <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
                  </AlertsContext>
                </PlannerContext>
              </VisasContext>
            </TrackingContext>
          </SubscriptionsContext>
        </SettingsContext>
      </CoreContext>
    </RuntimeContext>
  );
}
