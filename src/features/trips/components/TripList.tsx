import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GapTile, Inline, Row, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import type { CountryCode } from '@/utils/countries';
import { rangeLength, toIso } from '@/utils/day';
import { plural } from '@/utils/format';
import { buildTimeline, formatRowDates, type TimelineItem } from '../utils/timeline';
import type { Trip } from '../utils/trips';
import { CardSlice } from './CardSlice';
import { TripRow } from './TripRow';

interface Props {
  /** Null lists every country. */
  country: CountryCode | null;
  selectedId: string | undefined;
  header: ReactElement;
  onSelect: (trip: Trip) => void;
}

export function TripList({ country, selectedId, header, onSelect }: Props): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const { today } = ledger;

  function open(trip: Trip): void {
    onSelect(trip);
    navigation.navigate('Day', { date: toIso(trip.start) });
  }

  function renderItem({ item }: { item: TimelineItem }): ReactElement {
    if (item.kind === 'year') {
      return (
        <Inline spread wrap gap={4} align="baseline" style={styles.year}>
          <Text variant="subtitle" role="heading">
            {item.year}
          </Text>
          <Text variant="detail">{item.summary}</Text>
        </Inline>
      );
    }
    return (
      <CardSlice first={item.first} last={item.last}>
        {item.kind === 'trip' ? (
          <TripRow
            trip={item.trip}
            today={today}
            selected={item.trip.id === selectedId}
            onOpen={open}
            onSelect={onSelect}
          />
        ) : (
          <Row
            testID="timeline-gap"
            leading={<GapTile size={34} />}
            title={plural(rangeLength(item.gap), 'gap day')}
            detail={formatRowDates(item.gap, today)}
            onPress={() => navigation.navigate('Review', { date: toIso(item.gap.start) })}
          />
        )}
      </CardSlice>
    );
  }

  return (
    <FlashList
      key={country}
      testID="trips"
      data={buildTimeline(ledger, country)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      ListHeaderComponent={header}
      // A new trip comes in at the top, and must not be scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  year: { paddingHorizontal: 4, paddingTop: 16, paddingBottom: 8 },
  content: { paddingBottom: 24 },
});
