import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function DayScreen(props: StaticScreenProps<{ date: string }>): ReactNode {
  return <Screen header={<BackHeader title="Day" />}>{null}</Screen>;
}
