import { useState, type ReactNode } from 'react';
import { Columns, Screen, Segments, TabHeader } from '@/components/ui';
import { Planner } from '@/features/planner/components/Planner';
import { RuleList } from '@/features/visas/components/RuleList';
import { useTheme } from '@/theme/use-theme';

type VisasView = 'rules' | 'planner';

const VIEW_OPTIONS: { value: VisasView; label: string }[] = [
  { value: 'rules', label: 'Rules' },
  { value: 'planner', label: 'Planner' },
];

export function VisasScreen(): ReactNode {
  const { layout } = useTheme();
  const [view, setView] = useState<VisasView>('rules');
  return (
    <Screen wide header={<TabHeader title="Visas" />}>
      {layout === 'wide' ? (
        <Columns left={<RuleList />} right={<Planner />} />
      ) : (
        <>
          <Segments label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
          {view === 'rules' ? <RuleList /> : <Planner />}
        </>
      )}
    </Screen>
  );
}
