import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack, Text } from '@/components/ui';
import { useTheme } from '@/theme/use-theme';
import type { DayChart } from '../utils/day-chart';

export function PeriodChart({ chart }: { chart: DayChart }): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack gap={8}>
      <View aria-hidden style={styles.bar}>
        {chart.segments.map(({ color, dayCount }, index) => (
          <View key={index} style={{ flex: dayCount, backgroundColor: colors[color] }} />
        ))}
      </View>
      <View style={styles.legend}>
        {chart.legend.map(({ color, label, dayCount }) => (
          <Inline key={label} gap={5}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="small">
              {label} <Text variant="smallStrong">{dayCount}</Text>
            </Text>
          </Inline>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 18, borderRadius: 6, overflow: 'hidden' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
