import { useState, type ReactNode } from 'react';
import { Banner, Button, showToast, useAction } from '@/components/ui';
import { useServices } from '@/providers/services.context';
import { useTracking, useTrackingService } from '../hooks/use-tracking';
import { DisclosureSheet } from '../modals/DisclosureSheet';
import { describeHealthIssue, type RecoveryAction } from '../utils/describe-health';

/** Shows the current health issue and its recovery action. `children` are additional buttons. */
export function HealthBanner({ children }: { children?: ReactNode }): ReactNode {
  const { clock, device, location } = useServices();
  const tracking = useTrackingService();
  const issue = describeHealthIssue(useTracking(), clock);
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  const handlers: Record<RecoveryAction, () => Promise<void>> = {
    'turn-on': () => tracking.setOn(true),
    prompt: async () => setIsDisclosureOpen(true),
    'app-settings': () => device.openSystemSettings(),
    'services-settings': () => location.openServicesSettings(),
    retry: async () => {
      const hasFix = await tracking.restart();
      if (!hasFix) showToast('No location yet. Try again outdoors, or with Wi-Fi on.');
    },
  };
  const recover = useAction((action: RecoveryAction) => handlers[action](), 'That didn’t work. Try again.');

  return (
    <>
      {issue && (
        <Banner tone={issue.tone} icon={issue.icon} title={issue.title} message={issue.message}>
          <Button
            label={issue.actionLabel}
            variant="secondary"
            grow
            busy={recover.busy}
            onPress={() => recover.run(issue.action)}
          />
          {children}
        </Banner>
      )}
      {isDisclosureOpen && <DisclosureSheet onClose={() => setIsDisclosureOpen(false)} />}
    </>
  );
}
