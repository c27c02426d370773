import type { ReactNode } from 'react';

export function BillingSection(): ReactNode {
  return null;
}
