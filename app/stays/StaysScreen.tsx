import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BackHeader, IconButton, Screen } from '@/components/ui';
import { StayList } from '@/features/stays/components/StayList';
import { StaysUnread } from '@/features/stays/components/StaysUnread';
import { useStays } from '@/features/stays/hooks/use-stays';

export function StaysScreen(): ReactNode {
  const navigation = useNavigation();
  const { value: stays, ...reading } = useStays();
  return (
    <Screen
      scroll={false}
      header={
        <BackHeader title="Your stays" subtitle="Entered or imported">
          <IconButton icon="add" label="Add a stay" onPress={() => navigation.navigate('AddStay')} />
        </BackHeader>
      }
    >
      {stays ? <StayList stays={stays} /> : <StaysUnread {...reading} />}
    </Screen>
  );
}
