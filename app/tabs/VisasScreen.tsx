import type { ReactNode } from 'react';
import { Screen, TabHeader } from '@/components/ui';
import { RuleList } from '@/features/visas/components/RuleList';

export function VisasScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Visas" />}>
      <RuleList />
    </Screen>
  );
}
