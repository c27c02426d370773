import type { ReactNode } from 'react';
import { Screen, BackHeader } from '@/components/ui';

export function TermsScreen(): ReactNode {
  return <Screen header={<BackHeader title="Terms" />}>{null}</Screen>;
}
