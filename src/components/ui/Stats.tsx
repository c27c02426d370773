import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { makeStyles } from '@/theme/use-theme';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string | number;
  color?: ColorName;
}

/** Two or three figures side by side, each over its label. */
export function Stats({ items }: { items: readonly Stat[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stats}>
      {items.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, index > 0 && styles.ruled]}
        >
          <Text variant="figure" color={color}>
            {value}
          </Text>
          <Text variant="small" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stats: { flexDirection: 'row', gap: 8 },
  stat: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  ruled: { paddingLeft: 12, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
