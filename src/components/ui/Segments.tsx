import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/providers/services.context';
import { makeStyles } from '@/theme/use-theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among two to four. */
export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  const { device } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          style={[styles.segment, option.value === value && styles.thumb]}
          onPress={() => {
            device.tick();
            onChange(option.value);
          }}
        >
          <Text variant="bodyStrong" color={option.value === value ? 'heading' : 'secondary'} align="center">
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: 6, borderRadius: 10 },
  thumb: { backgroundColor: colors.thumb, boxShadow: shadows.card },
}));
