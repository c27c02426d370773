import type { ReactNode } from 'react';
import { makeStyles } from '@/theme/use-theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  role?: 'radio' | 'checkbox';
  leading?: ReactNode;
  onPress: () => void;
}

/** One of several short choices, laid out in an `Inline`. */
export function Chip({ label, selected, role = 'radio', leading, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {leading}
      <Text variant="bodyStrong" color={selected ? 'accent' : 'body'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
