import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function ReviewScreen(): ReactNode {
  return <Screen header={<BackHeader title="Review days" />}>{null}</Screen>;
}
