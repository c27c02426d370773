import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { DaySheet } from '@/features/days/modals/DaySheet';
import { parseIso, toIso } from '@/utils/day';

export function DayScreen({ route }: StaticScreenProps<{ date: string }>): ReactNode {
  const navigation = useNavigation();
  const { today } = useLedger();
  return (
    <DaySheet
      day={Math.min(parseIso(route.params.date) ?? today, today)}
      onDay={(day) => navigation.dispatch(CommonActions.setParams({ date: toIso(day) }))}
      onClose={() => navigation.goBack()}
    />
  );
}
