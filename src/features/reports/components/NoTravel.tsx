import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '@/components/ui';

/** The empty state of a report that has no trips. */
export function NoTravel({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="airplane-outline"
      title={title}
      message="Add where you were, or bring in your location history, and this fills itself in."
    >
      <Button label="Add a stay" onPress={() => navigation.navigate('AddStay')} />
      <Button label="Import history" variant="secondary" onPress={() => navigation.navigate('Import')} />
    </EmptyState>
  );
}
