import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PlanForm } from '@/features/planner/components/PlanForm';
import { isCountryCode } from '@/utils/countries';

export function AddPlanScreen({ route }: StaticScreenProps<{ country?: string } | undefined>): ReactNode {
  const country = route.params?.country ?? '';
  return <PlanForm defaultValues={isCountryCode(country) ? { country } : {}} />;
}
