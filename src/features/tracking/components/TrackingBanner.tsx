import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Banner, Button, useAction } from '@/components/ui';
import { useSetting } from '@/features/settings/hooks/use-settings';
import { useTracking, useTrackingService } from '../hooks/use-tracking';
import { SILENT_DAYS } from '../utils/health';
import { HealthBanner } from './HealthBanner';

/** Asks for notifications at the moment when they make sense: once the user has got tracking going. */
function ReminderOffer(): ReactNode {
  const { health, asked, notifications } = useTracking();
  const wanted = useSetting('silenceReminder');
  const answer = useAction(useTrackingService().setReminder);
  if (health !== 'working' || asked === null || !wanted || notifications !== 'undetermined') return null;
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
        onPress={() => answer.run(true)}
      />
      <Button label="No thanks" variant="secondary" grow onPress={() => answer.run(false)} />
    </Banner>
  );
}

/** Home's word on capture. It says nothing while all is well. */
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
