import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/ui';

export function TimelineScreen(): ReactNode {
  return <Screen header={<TabHeader title="Timeline" />}>{null}</Screen>;
}
