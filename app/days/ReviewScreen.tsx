import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BackHeader, Screen } from '@/components/ui';
import { ReviewList } from '@/features/review/components/ReviewList';
import { parseIso } from '@/utils/day';

export function ReviewScreen({ route }: StaticScreenProps<{ date?: string } | undefined>): ReactNode {
  return (
    <Screen scroll={false} header={<BackHeader title="Review days" />}>
      <ReviewList selectedDay={parseIso(route.params?.date ?? '')} />
    </Screen>
  );
}
