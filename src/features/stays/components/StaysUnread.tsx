import type { ReactNode } from 'react';
import { Button, EmptyState, Loading } from '@/components/ui';
import type { Async } from '@/hooks/use-async';

/** Stands in while the stays are being read, or when that failed. */
export function StaysUnread({ error, reload }: Omit<Async<unknown>, 'value'>): ReactNode {
  if (error === undefined) return <Loading label="Loading your stays" />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Your stays couldn’t be read"
      message="Nothing was changed."
    >
      <Button label="Try again" onPress={reload} />
    </EmptyState>
  );
}
