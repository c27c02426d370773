import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { PlanForm } from '@/features/planner/components/PlanForm';
import { usePlans } from '@/features/planner/hooks/use-planner';
import { NotFoundScreen } from './NotFoundScreen';

export function EditPlanScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  // Captured on mount, so that the form stays mounted to navigate back after it deletes the trip.
  const [plan] = useState(usePlans().find(({ id }) => id === route.params.id));
  return plan ? <PlanForm defaultValues={plan} planId={plan.id} /> : <NotFoundScreen subject="trip" />;
}
