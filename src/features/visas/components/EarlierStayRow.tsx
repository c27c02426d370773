import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile, Row } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { formatDay } from '@/utils/format';

/** Asks for travel from before the ledger's first day, when a rule's window reaches back that far. */
export function EarlierStayRow(): ReactNode {
  const navigation = useNavigation();
  const { days, firstDay, today } = useLedger();
  return (
    <Row
      leading={<IconTile name="add" size={34} />}
      title="Add an earlier stay"
      detail={
        days.length > 0
          ? `Your record starts on ${formatDay(firstDay, today)}. Days there before that count too.`
          : 'Nothing is recorded yet. Days you’ve already spent there count too.'
      }
      onPress={() => navigation.navigate('AddStay')}
    />
  );
}
