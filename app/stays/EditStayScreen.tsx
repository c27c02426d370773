import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { BackHeader, EmptyState, Screen } from '@/components/ui';
import { useCore } from '@/features/days/hooks/use-ledger';
import { StayForm } from '@/features/stays/components/StayForm';
import { StaysUnread } from '@/features/stays/components/StaysUnread';
import { readStays } from '@/features/stays/services/stay.service';
import { useAsync } from '@/hooks/use-async';

const TITLE = 'Edit stay';

export function EditStayScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { db } = useCore();
  // Read once, so that the form outlives the removal of its stay and can close itself.
  const { value: stays, ...reading } = useAsync(useCallback(() => db.read(readStays), [db]));
  const stay = stays?.find(({ id }) => id === route.params.id);
  if (stay) return <StayForm key={stay.id} title={TITLE} initial={stay} saved={stay} />;
  return (
    <Screen header={<BackHeader title={TITLE} />}>
      {stays ? (
        <EmptyState
          icon="search-outline"
          title="This stay is gone"
          message="It has been removed. Go back to see your other stays."
        />
      ) : (
        <StaysUnread {...reading} />
      )}
    </Screen>
  );
}
