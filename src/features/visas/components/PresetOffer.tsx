import type { ReactNode } from 'react';

export function PresetOffer(): ReactNode {
  return null;
}
