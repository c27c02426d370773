import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RuleForm } from '@/features/visas/components/form/RuleForm';
import { BLANK_RULE, findPreset } from '@/features/visas/constants/presets';

export function AddVisaRuleScreen({ route }: StaticScreenProps<{ preset?: string } | undefined>): ReactNode {
  const preset = findPreset(route.params?.preset);
  return <RuleForm key={preset?.id} defaultValues={preset?.fields ?? BLANK_RULE} />;
}
