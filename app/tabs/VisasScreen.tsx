import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/ui';

export function VisasScreen(): ReactNode {
  return <Screen header={<TabHeader title="Visas" />}>{null}</Screen>;
}
