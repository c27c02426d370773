import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useStays } from '../hooks/use-stays';

/** Opens the list of stays. Renders nothing while there are none. */
export function StaysButton(): ReactNode {
  const navigation = useNavigation();
  const { value: stays = [] } = useStays();
  if (stays.length === 0) return null;
  return (
    <Button
      grow
      label="Edit stays"
      icon="create-outline"
      variant="secondary"
      onPress={() => navigation.navigate('Stays')}
    />
  );
}
