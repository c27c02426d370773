import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner, Button, useAction } from '@/components/ui';
import { useServices } from '@/providers/services.context';
import { useAlertsService } from '../hooks/use-alerts';

/** Renders a warning with a recovery action unless notification permission is granted. */
export function PermissionBanner(): ReactNode {
  const { device } = useServices();
  const alerts = useAlertsService();
  const permission = useStore(alerts.store, (state) => state.permission);
  const requestPermission = useAction(() => alerts.setEnabled(true));
  const openSettings = useAction(() => device.openSystemSettings(), 'Settings couldn’t be opened.');

  if (permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title="Alerts can’t reach you"
      message="Notifications are off for Daymark, so you won’t be warned before a limit."
    >
      {permission === 'denied' ? (
        <Button label="Open phone settings" variant="secondary" onPress={() => openSettings.run()} />
      ) : (
        <Button label="Allow notifications" variant="secondary" onPress={() => requestPermission.run()} />
      )}
    </Banner>
  );
}
