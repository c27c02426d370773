import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/ui';

export function HomeScreen(): ReactNode {
  return <Screen header={<TabHeader title="Home" />}>{null}</Screen>;
}
