import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, Flag, Row } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import type { Ledger } from '@/features/days/types/day.types';
import type { Stay } from '@/features/days/types/edit.types';
import { recordsIn } from '@/features/days/utils/ledger';
import { CardSlice } from '@/features/trips/components/CardSlice';
import { countryName } from '@/utils/countries';
import { rangeLength } from '@/utils/day';
import { formatRange, plural } from '@/utils/format';

function describeStay(ledger: Ledger, stay: Stay): string {
  const shows = recordsIn(ledger, stay).some((record) => record.countries.includes(stay.country));
  const length = shows ? plural(rangeLength(stay), 'day') : 'Replaced';
  return `${formatRange(stay)} · ${length}${stay.batchId ? ' · Imported' : ''}`;
}

/** Every stay, also those that later ones hide from the timeline. Each opens its form. */
export function StayList({ stays }: { stays: readonly Stay[] }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  return (
    <FlashList
      data={stays}
      keyExtractor={(stay) => stay.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon="create-outline"
          title="No stays entered"
          message="Stays that you add or import from a spreadsheet are listed here."
        />
      }
      renderItem={({ item: stay, index }) => (
        <CardSlice first={index === 0} last={index === stays.length - 1}>
          <Row
            testID="stay"
            leading={<Flag code={stay.country} />}
            title={countryName(stay.country)}
            detail={describeStay(ledger, stay)}
            onPress={() => navigation.navigate('EditStay', { id: stay.id })}
          />
        </CardSlice>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
});
