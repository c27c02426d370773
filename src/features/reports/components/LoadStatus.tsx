import type { ReactNode } from 'react';
import { Banner, Button, Loading } from '@/components/ui';

interface Props {
  /** What is being loaded, as a plural noun. */
  subject: string;
  /** Undefined while the load is pending. */
  error: unknown;
  onRetry: () => void;
}

export function LoadStatus({ subject, error, onRetry }: Props): ReactNode {
  if (error === undefined) return <Loading label={`Loading your ${subject}`} />;
  return (
    <Banner tone="danger" title={`Your ${subject} couldn’t be read`} message="Nothing was changed.">
      <Button label="Try again" icon="refresh" variant="secondary" grow onPress={onRetry} />
    </Banner>
  );
}
