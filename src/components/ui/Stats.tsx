import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { makeStyles } from '@/theme/use-theme';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string | number;
  color?: ColorName;
}

/** Above this font scale, the figures wrap onto a second line rather than break inside a number. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.15;

/** Two or three figures side by side, each over its label. */
export function Stats({ items }: { items: readonly Stat[] }): ReactNode {
  const styles = useStyles();
  const canWrap = useWindowDimensions().fontScale > MAX_SINGLE_LINE_FONT_SCALE;
  return (
    <View style={[styles.stats, canWrap && styles.wrapping]}>
      {items.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, index > 0 && !canWrap && styles.ruled]}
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
  wrapping: { flexWrap: 'wrap', columnGap: 16 },
  stat: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
  ruled: { paddingLeft: 12, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
