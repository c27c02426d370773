import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/ui';

export function CalendarScreen(): ReactNode {
  return <Screen header={<TabHeader title="Calendar" />}>{null}</Screen>;
}
