import type { ReactNode } from 'react';
import { FormPrefill } from '@/features/reports/components/FormPrefill';
import { PaidGate } from '@/features/subscriptions/components/PaidGate';

export function FormPrefillScreen(): ReactNode {
  return (
    <PaidGate>
      <FormPrefill />
    </PaidGate>
  );
}
