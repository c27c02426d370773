import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/ui';
import type { RuleStatus } from '../types/status.types';
import { URGENCY_TONES } from '../utils/describe-rule';

export function UsageBar({ status: { rule, used, urgency } }: { status: RuleStatus }): ReactNode {
  return (
    <ProgressBar
      value={used}
      max={rule.maxDays}
      tone={urgency === 'fine' ? 'accent' : URGENCY_TONES[urgency]}
    />
  );
}
