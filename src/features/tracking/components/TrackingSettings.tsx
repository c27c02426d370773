import type { ReactNode } from 'react';

export function TrackingSettings(): ReactNode {
  return null;
}
