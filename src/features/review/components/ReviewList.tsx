import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, CardHeader, EmptyState, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import type { Day } from '@/utils/day';
import { listReviewItems, type ReviewItem } from '../utils/review-items';
import { ClaimCard } from './ClaimCard';
import { GapCard } from './GapCard';

function renderItem({ item }: { item: ReviewItem }): ReactElement {
  return (
    <View style={item.kind === 'heading' ? styles.heading : styles.card}>
      {item.kind === 'heading' && (
        <CardHeader caption={item.key}>
          <Text variant="small">{item.aside}</Text>
        </CardHeader>
      )}
      {item.kind === 'gap' && <GapCard range={item.range} />}
      {item.kind === 'claim' && <ClaimCard record={item.record} />}
    </View>
  );
}

/** Every gap and claimable day. The gap that contains `selectedDay` comes first. */
export function ReviewList({ selectedDay }: { selectedDay: Day | null }): ReactNode {
  const navigation = useNavigation();
  const items = listReviewItems(useLedger(), selectedDay);
  if (items.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="Nothing to review"
        message="Your history has no gaps, and no days are waiting for a decision."
      >
        <Button label="Done" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, paddingVertical: 8 },
  card: { paddingBottom: 12 },
});
