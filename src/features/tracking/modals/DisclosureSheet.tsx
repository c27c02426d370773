import type { ReactNode } from 'react';
import { Sheet, Text, useAction } from '@/components/ui';
import { ConsentButtons, LocationDisclosure } from '../components/LocationDisclosure';
import { useTracking, useTrackingService } from '../hooks/use-tracking';
import { SYSTEM_WORDS } from '../utils/system-words';

/** The disclosure, then each prompt that is still needed for "always". */
export function DisclosureSheet({ onClose }: { onClose: () => void }): ReactNode {
  const tracking = useTrackingService();
  const { access } = useTracking();
  const agree = useAction(async () => {
    const { level } = access.level === 'none' ? await tracking.ask('while-using') : access;
    if (level === 'while-using') await tracking.ask('always');
    onClose();
  });
  const first = access.level === 'none' ? `“${SYSTEM_WORDS.whileUsing}”, then ` : '';
  return (
    <Sheet
      title="Let your phone keep count"
      onClose={onClose}
      footer={<ConsentButtons busy={agree.busy} onAgree={agree.run} onDecline={onClose} />}
    >
      <LocationDisclosure />
      <Text variant="detail">{`When your phone asks, choose ${first}“${SYSTEM_WORDS.alwaysAnswer}”.`}</Text>
    </Sheet>
  );
}
