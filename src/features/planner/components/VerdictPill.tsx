import type { ReactNode } from 'react';
import { Pill, type IconName } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import type { PlanCheck, Verdict } from '../types/check.types';
import { describeVerdict, VERDICT_TONES } from '../utils/describe-check';

export function getVerdictIcon(verdict: Verdict): IconName {
  return verdict === 'fits' ? 'checkmark-circle' : 'alert-circle';
}

export function VerdictPill({ check }: { check: PlanCheck }): ReactNode {
  const { today, home } = useLedger();
  const { verdict, plan } = check;
  if (verdict === 'no-rule')
    return <Pill label={plan.country === home ? 'Home' : describeVerdict(check, today)} />;
  return (
    <Pill
      label={describeVerdict(check, today)}
      tone={VERDICT_TONES[verdict]}
      icon={getVerdictIcon(verdict)}
    />
  );
}
