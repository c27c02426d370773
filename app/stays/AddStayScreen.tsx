import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function AddStayScreen(
  props: StaticScreenProps<{ country?: string; start?: string; end?: string } | undefined>,
): ReactNode {
  return <Screen header={<BackHeader title="Add a stay" />}>{null}</Screen>;
}
