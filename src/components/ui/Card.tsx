import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme/use-theme';
import { IconTile, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Without padding, for content that runs to the edges. */
  flush?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
}

export function Card({ flush, onPress, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  return onPress ? <Touchable onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />;
}

/** A card's uppercase caption, with anything that belongs across from it as children. */
export function CardHeader({
  icon,
  caption,
  children,
}: {
  icon?: IconName;
  caption: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Inline gap={8} spread wrap>
      <Inline gap={8} style={{ flexShrink: 1 }}>
        {icon && <IconTile name={icon} size={32} />}
        <Text variant="caption" role="heading" style={{ flexShrink: 1 }}>
          {caption}
        </Text>
      </Inline>
      {children}
    </Inline>
  );
}

const useStyles = makeStyles(({ colors, sizes, shadows }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: sizes.cardRadius,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  padded: { padding: sizes.cardPadding, gap: 12 },
  flush: { overflow: 'hidden' },
}));
