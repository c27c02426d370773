import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function WidgetHelpScreen(): ReactNode {
  return <Screen header={<BackHeader title="WidgetHelp" />}>{null}</Screen>;
}
