import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function OnboardingScreen(): ReactNode {
  return <Screen header={<BackHeader title="Welcome" />}>{null}</Screen>;
}
