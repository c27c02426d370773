import type { ReactNode } from 'react';

export function ActiveRules(): ReactNode {
  return null;
}
