import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { RuleForm } from '@/features/visas/components/form/RuleForm';
import { useRules } from '@/features/visas/hooks/use-visas';
import { NotFoundScreen } from './NotFoundScreen';

export function EditVisaRuleScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  // Captured on mount, so that the form stays mounted to navigate back after it deletes the rule.
  const [rule] = useState(useRules().find(({ id }) => id === route.params.id));
  return rule ? <RuleForm defaultValues={rule} ruleId={rule.id} /> : <NotFoundScreen subject="rule" />;
}
