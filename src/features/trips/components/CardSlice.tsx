import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/ui';
import { makeStyles, useTheme } from '@/theme/use-theme';

interface Props {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of a card, for a list too long to render inside a single `RowGroup`. */
export function CardSlice({ first, last, children }: Props): ReactNode {
  const styles = useStyles();
  const { sizes } = useTheme();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {children}
      {!first && (
        <View style={styles.divider}>
          <Divider inset={sizes.cardPadding} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes: { cardRadius } }) => ({
  slice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: cardRadius, borderTopRightRadius: cardRadius },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: cardRadius, borderBottomRightRadius: cardRadius },
}));
