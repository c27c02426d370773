import type { ReactNode } from 'react';
import { Sheet, Text, useAction } from '@/components/ui';
import { ConsentButtons, LocationDisclosure } from '../components/LocationDisclosure';
import { useTracking, useTrackingService } from '../hooks/use-tracking';
import { SYSTEM_LABELS } from '../constants/system-labels';

/** Shows the disclosure, then each OS prompt that is still needed to reach the "always" level. */
export function DisclosureSheet({ onClose }: { onClose: () => void }): ReactNode {
  const tracking = useTrackingService();
  const { access } = useTracking();
  const agree = useAction(async () => {
    const { level } = access.level === 'none' ? await tracking.requestAccess('while-using') : access;
    if (level === 'while-using') await tracking.requestAccess('always');
    onClose();
  });
  const firstStep = access.level === 'none' ? `“${SYSTEM_LABELS.whileUsing}”, then ` : '';
  return (
    <Sheet
      title="Let location keep count"
      onClose={onClose}
      footer={<ConsentButtons busy={agree.busy} onAgree={agree.run} onDecline={onClose} />}
    >
      <LocationDisclosure />
      <Text variant="detail">{`When your phone asks, choose ${firstStep}“${SYSTEM_LABELS.alwaysAnswer}”.`}</Text>
    </Sheet>
  );
}
