import type { ComponentProps, ReactNode } from 'react';
import { BackHeader, Screen } from '@/components/ui';
import { BATCH_LABELS } from '@/features/imports/utils/describe-batch';

/** The layout that every step of a backfill shares. */
export function BackfillFrame(props: Omit<ComponentProps<typeof Screen>, 'header'>): ReactNode {
  return <Screen header={<BackHeader title={BATCH_LABELS.photos.screenTitle} />} {...props} />;
}
