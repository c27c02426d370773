import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function ImportScreen(): ReactNode {
  return <Screen header={<BackHeader title="Import history" />}>{null}</Screen>;
}
