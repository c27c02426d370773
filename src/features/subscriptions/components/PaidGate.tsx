import type { ReactNode } from 'react';

export function PaidGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
