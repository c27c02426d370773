import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner, Button, useAction } from '@/components/ui';
import { useSetting } from '@/features/settings/hooks/use-settings';
import { useTracking, useTrackingService } from '../hooks/use-tracking';
import { SILENT_DAYS } from '../utils/health';
import { HealthBanner } from './HealthBanner';

/** Requests the notification permission in context, after the user has granted background location. */
function ReminderOffer(): ReactNode {
  const { health, lastRequestedGrant, notificationPermission } = useTracking();
  const isReminderOn = useSetting('silenceReminder');
  const setReminder = useAction(useTrackingService().setReminder);
  if (health !== 'working' || lastRequestedGrant === null) return null;
  if (!isReminderOn || notificationPermission !== 'undetermined') return null;
  return (
    <Banner
      tone="success"
      title="Tracking is on"
      message={`A phone can stop an app without telling you. Want a reminder if ${SILENT_DAYS} days pass with no location?`}
    >
      <Button
        label="Remind me"
        icon="notifications-outline"
        variant="secondary"
        grow
        onPress={() => setReminder.run(true)}
      />
      <Button label="No thanks" variant="link" onPress={() => setReminder.run(false)} />
    </Banner>
  );
}

/** The tracking banners on Home. */
export function TrackingBanner(): ReactNode {
  const navigation = useNavigation();
  const { health } = useTracking();
  return (
    <>
      <HealthBanner>
        {health === 'denied' && (
          <Button
            label="Enter by hand"
            variant="secondary"
            grow
            onPress={() => navigation.navigate('AddStay')}
          />
        )}
      </HealthBanner>
      <ReminderOffer />
    </>
  );
}
