import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function PrivacyScreen(): ReactNode {
  return <Screen header={<BackHeader title="Privacy" />}>{null}</Screen>;
}
