import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function PaywallScreen(): ReactNode {
  return <Screen header={<BackHeader title="Plans" />}>{null}</Screen>;
}
