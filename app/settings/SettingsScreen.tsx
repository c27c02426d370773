import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function SettingsScreen(): ReactNode {
  return <Screen header={<BackHeader title="Settings" />}>{null}</Screen>;
}
