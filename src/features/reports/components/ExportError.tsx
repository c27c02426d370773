import type { ReactNode } from 'react';
import { Banner, Button } from '@/components/ui';

export function ExportError({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Banner
      tone="danger"
      title="The export didn’t finish"
      message="No file was kept. Check that your phone has free space."
    >
      <Button label="Try again" icon="refresh" variant="secondary" grow onPress={onRetry} />
    </Banner>
  );
}
