import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, CardHeader, EmptyState, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import type { DayRecord, Ledger } from '@/features/days/types/day.types';
import { claimableDaysOf, gapsOf } from '@/features/days/utils/ledger';
import type { DayRange } from '@/utils/day';
import { ClaimCard } from './ClaimCard';
import { GapCard } from './GapCard';

type Item = { key: string } & (
  { kind: 'heading'; aside: string } | { kind: 'gap'; range: DayRange } | { kind: 'claim'; record: DayRecord }
);

function itemsOf(ledger: Ledger): Item[] {
  const under = (key: string, aside: string, items: Item[]): Item[] =>
    items.length > 0 ? [{ kind: 'heading', key, aside }, ...items.reverse()] : [];
  const gaps = gapsOf(ledger).map((range): Item => ({ kind: 'gap', key: `gap ${range.start}`, range }));
  const claims = claimableDaysOf(ledger).map((record): Item => ({
    kind: 'claim',
    key: `claim ${record.day}`,
    record,
  }));
  return [
    ...under('Gaps', 'Not counted until filled', gaps),
    ...under('Days that may count', 'Yours to decide', claims),
  ];
}

function renderItem({ item }: { item: Item }): ReactElement {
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

/** Every gap and every claimable day, newest first. */
export function ReviewList(): ReactNode {
  const navigation = useNavigation();
  const items = itemsOf(useLedger());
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
