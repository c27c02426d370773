import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { IconButton, Screen, Segments, TabHeader } from '@/components/ui';
import { MonthView } from '@/features/calendar/components/MonthView';
import { YearView } from '@/features/calendar/components/YearView';
import { useLedger } from '@/features/days/hooks/use-ledger';
import type { DayRange } from '@/utils/day';
import { monthOf } from '@/utils/month';

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

export function CalendarScreen(): ReactNode {
  const navigation = useNavigation();
  const { today } = useLedger();
  const [view, setView] = useState<'month' | 'year'>('month');
  const [chosen, setChosen] = useState<DayRange>();
  const month = chosen ?? monthOf(today);

  function openMonth(next: DayRange): void {
    setChosen(next);
    setView('month');
  }

  return (
    <Screen
      wide
      header={
        <TabHeader title="Calendar">
          <IconButton icon="add" label="Add a stay" onPress={() => navigation.navigate('AddStay')} />
        </TabHeader>
      }
    >
      <Segments label="Calendar view" options={VIEWS} value={view} onChange={setView} />
      {view === 'month' ? (
        <MonthView month={month} onMonth={setChosen} />
      ) : (
        <YearView month={month} onMonth={setChosen} onOpenMonth={openMonth} />
      )}
    </Screen>
  );
}
