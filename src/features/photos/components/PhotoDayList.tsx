import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Inline, Stack, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { CardSlice } from '@/features/trips/components/CardSlice';
import type { Day } from '@/utils/day';
import type { PhotoDay } from '../types/backfill.types';
import { describeGroup, groupPhotoDays, type DayGroup } from '../utils/day-groups';
import { PhotoDayRow } from './PhotoDayRow';

interface SelectionProps {
  selectedDays: ReadonlySet<Day>;
  onSelect: (days: readonly Day[], isSelected: boolean) => void;
}

interface Props extends SelectionProps {
  photoDays: readonly PhotoDay[];
  header: ReactElement;
}

/** An item without `photoDay` is the heading of `group`. */
interface ListItem {
  group: DayGroup;
  photoDay?: PhotoDay;
}

function toListItems(group: DayGroup): ListItem[] {
  return [{ group }, ...group.photoDays.map((photoDay) => ({ group, photoDay }))];
}

function GroupHeading({ group, selectedDays, onSelect }: SelectionProps & { group: DayGroup }): ReactNode {
  const days = group.photoDays.map(({ day }) => day);
  const isFullySelected = days.every((day) => selectedDays.has(day));
  const label = isFullySelected ? 'Clear' : 'Select all';
  return (
    <Inline gap={4} style={styles.heading}>
      <Stack gap={1} grow>
        <Text variant="subtitle" role="heading" color={group.kind === 'warning' ? 'warning' : undefined}>
          {group.title}
        </Text>
        <Text variant="detail">{describeGroup(group)}</Text>
      </Stack>
      {days.length > 1 && (
        <Button
          label={label}
          aria-label={`${label}: ${group.title}`}
          variant="link"
          onPress={() => onSelect(days, !isFullySelected)}
        />
      )}
    </Inline>
  );
}

/** The days that a scan found, grouped by gap, each with a checkbox. */
export function PhotoDayList({ photoDays, header, selectedDays, onSelect }: Props): ReactNode {
  const ledger = useLedger();
  const items = groupPhotoDays(photoDays, ledger).flatMap(toListItems);

  function renderItem({ item: { group, photoDay } }: { item: ListItem }): ReactElement {
    if (!photoDay) return <GroupHeading group={group} selectedDays={selectedDays} onSelect={onSelect} />;
    return (
      <CardSlice first={photoDay === group.photoDays[0]} last={photoDay === group.photoDays.at(-1)}>
        <PhotoDayRow
          photoDay={photoDay}
          today={ledger.today}
          isSelected={selectedDays.has(photoDay.day)}
          onChange={(isSelected) => onSelect([photoDay.day], isSelected)}
        />
      </CardSlice>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ group, photoDay }) => String(photoDay?.day ?? group.title)}
      getItemType={({ photoDay }) => (photoDay ? 'day' : 'heading')}
      renderItem={renderItem}
      ListHeaderComponent={header}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: 4, paddingTop: 18, paddingBottom: 8 },
  content: { paddingBottom: 24 },
});
