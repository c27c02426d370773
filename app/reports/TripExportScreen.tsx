import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function TripExportScreen(): ReactNode {
  return <Screen header={<BackHeader title="Trip export" />}>{null}</Screen>;
}
