import type { ReactNode } from 'react';

export function RuleAlerts(): ReactNode {
  return null;
}
