import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/providers/services.context';
import { TOUCH_SIZE } from '@/theme/theme';
import type { Day, DayRange } from '@/utils/day';
import { WEEKDAY_NAMES } from '@/utils/format';
import { weeksOf } from '@/utils/month';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { Text } from './Text';

/** A month's dates in weeks that start as the device's region has them. */
export function MonthGrid({
  month,
  renderDay,
}: {
  month: DayRange;
  renderDay: (day: Day) => ReactNode;
}): ReactNode {
  const weekStart = useServices().device.weekStart();
  const weekdays = [...WEEKDAY_NAMES.slice(weekStart), ...WEEKDAY_NAMES.slice(0, weekStart)];
  return (
    <View style={styles.grid}>
      <View aria-hidden testID="weekdays" style={[styles.week, styles.names]}>
        {weekdays.map((name) => (
          <Text key={name} variant="smallStrong" color="secondary" align="center" style={styles.cell}>
            {name[0]}
          </Text>
        ))}
      </View>
      {weeksOf(month, weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={styles.cell}>
              {day !== null && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface PagerProps {
  title: string;
  unit: 'month' | 'year';
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (step: -1 | 1) => void;
}

/** The title of a month or year, with the way to the one before and after. */
export function Pager({ title, unit, hasPrevious = true, hasNext = true, onStep }: PagerProps): ReactNode {
  return (
    <Inline gap={0} style={styles.pager}>
      <Text variant="subtitle" role="heading" style={styles.cell}>
        {title}
      </Text>
      <IconButton
        plain
        color="accent"
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        plain
        color="accent"
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid spreads into its parent's padding, so that each date stays a full target.
  grid: { width: '100%', minWidth: 7 * TOUCH_SIZE, alignSelf: 'center' },
  week: { flexDirection: 'row' },
  names: { paddingBottom: 8 },
  cell: { flex: 1 },
  pager: { marginVertical: -6, marginRight: -8, paddingLeft: 2 },
});
