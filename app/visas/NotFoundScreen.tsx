import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BackHeader, Button, EmptyState, Screen } from '@/components/ui';

/** Shown when a link has the id of a deleted rule or planned trip. */
export function NotFoundScreen({ subject }: { subject: 'rule' | 'trip' }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<BackHeader title="Visas" />}>
      <EmptyState icon="search-outline" title={`This ${subject} is gone`} message="It has been deleted.">
        <Button
          label="Go to Visas"
          onPress={() => navigation.navigate('Tabs', { screen: 'Visas' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
