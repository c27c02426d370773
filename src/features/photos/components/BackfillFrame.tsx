import type { ComponentProps, ReactNode } from 'react';
import { BackHeader, Screen } from '@/components/ui';

/** The layout that every step of a backfill shares. */
export function BackfillFrame(props: Omit<ComponentProps<typeof Screen>, 'header'>): ReactNode {
  return <Screen header={<BackHeader title="Photo backfill" />} {...props} />;
}
