import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function CountingScreen(): ReactNode {
  return <Screen header={<BackHeader title="Counting" />}>{null}</Screen>;
}
