import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function EditStayScreen(props: StaticScreenProps<{ id: string }>): ReactNode {
  return <Screen header={<BackHeader title="Edit stay" />}>{null}</Screen>;
}
