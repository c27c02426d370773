import type { ReactNode } from 'react';
import { Pill } from '@/components/ui';
import type { RuleStatus } from '../types/status.types';
import { shortStatus, URGENCY_TONES } from '../utils/describe-rule';

/** Uses the neutral tone when no deadline is running. */
export function StatusPill({ status }: { status: RuleStatus }): ReactNode {
  const { urgency, inArea, exempt } = status;
  const label = shortStatus(status);
  if (urgency === 'fine' && (!inArea || exempt)) return <Pill label={label} />;
  return (
    <Pill
      label={label}
      tone={URGENCY_TONES[urgency]}
      icon={urgency === 'fine' ? 'checkmark-circle' : 'alert-circle'}
    />
  );
}
