import type { ReactNode } from 'react';
import { BackHeader, Screen } from '@/components/ui';
import { ReviewList } from '@/features/review/components/ReviewList';

export function ReviewScreen(): ReactNode {
  return (
    <Screen scroll={false} header={<BackHeader title="Review days" />}>
      <ReviewList />
    </Screen>
  );
}
