import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function PhotoBackfillScreen(
  props: StaticScreenProps<{ start?: string; end?: string } | undefined>,
): ReactNode {
  return <Screen header={<BackHeader title="Photo backfill" />}>{null}</Screen>;
}
