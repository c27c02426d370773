import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/ui';

export function ReportsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Reports" />}>{null}</Screen>;
}
