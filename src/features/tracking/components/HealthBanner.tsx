import { useState, type ReactNode } from 'react';
import { Banner, Button, showToast, useAction } from '@/components/ui';
import { useServices } from '@/providers/services.context';
import { useTracking, useTrackingService } from '../hooks/use-tracking';
import { DisclosureSheet } from '../modals/DisclosureSheet';
import { describeTrouble, type Remedy } from '../utils/describe-health';

/** What keeps capture from working, with the action that mends it. Children are further buttons. */
export function HealthBanner({ children }: { children?: ReactNode }): ReactNode {
  const { clock, device, location } = useServices();
  const tracking = useTrackingService();
  const trouble = describeTrouble(useTracking(), clock);
  const [disclosing, setDisclosing] = useState(false);

  const remedies: Record<Remedy, () => Promise<void>> = {
    'turn-on': () => tracking.setOn(true),
    prompt: async () => setDisclosing(true),
    'app-settings': () => device.openSystemSettings(),
    'services-settings': () => location.openServicesSettings(),
    retry: async () => {
      const found = await tracking.restart();
      if (!found) showToast('No location yet. Try again outdoors, or with Wi-Fi on.');
    },
  };
  const mend = useAction((remedy: Remedy) => remedies[remedy](), 'That didn’t work. Try again.');

  return (
    <>
      {trouble && (
        <Banner tone={trouble.tone} icon={trouble.icon} title={trouble.title} message={trouble.message}>
          <Button
            label={trouble.action}
            variant="secondary"
            grow
            busy={mend.busy}
            onPress={() => mend.run(trouble.remedy)}
          />
          {children}
        </Banner>
      )}
      {disclosing && <DisclosureSheet onClose={() => setDisclosing(false)} />}
    </>
  );
}
