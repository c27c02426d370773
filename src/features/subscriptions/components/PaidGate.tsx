import type { ReactNode } from 'react';
import { usePaid } from '../hooks/use-subscriptions';
import { Paywall } from './Paywall';

/** Wraps a whole paid screen. The paywall stands in its place until the user has paid. */
export function PaidGate({ children }: { children: ReactNode }): ReactNode {
  return usePaid() ? children : <Paywall />;
}
