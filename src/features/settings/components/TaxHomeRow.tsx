import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui';
import { formatDay } from '@/utils/format';
import { useSetting } from '../hooks/use-settings';

export function TaxHomeRow(): ReactNode {
  const navigation = useNavigation();
  const taxHomeStart = useSetting('taxHomeStart');
  return (
    <Row
      icon="briefcase-outline"
      title="Tax home"
      detail={taxHomeStart === null ? 'No start date set' : `Abroad since ${formatDay(taxHomeStart)}`}
      onPress={() => navigation.navigate('TaxHome')}
    />
  );
}
