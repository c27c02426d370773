import type { ReactNode } from 'react';

export function TrackingBanner(): ReactNode {
  return null;
}
