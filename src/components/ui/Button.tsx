import type { ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { TOUCH_SIZE } from '@/theme/theme';
import { makeStyles, useTheme } from '@/theme/use-theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'danger' | 'secondary' | 'tinted' | 'link';

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: Variant;
  icon?: IconName;
  busy?: boolean;
  /** Shares a row equally with the buttons beside it. */
  grow?: boolean;
}

/** The width, at the default text size, below which a `grow` button wraps to its own row. */
const GROW_BASIS = 140;

const LABEL_COLORS: Record<Variant, ColorName> = {
  primary: 'onAccent',
  danger: 'onAccent',
  secondary: 'body',
  tinted: 'accent',
  link: 'accent',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[variant],
        grow && [styles.grow, { flexBasis: GROW_BASIS * fontScale }],
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {!busy && icon && <Icon name={icon} size={19} color={variant === 'secondary' ? 'accent' : color} />}
      <Text
        variant={color === 'onAccent' ? 'label' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  color?: ColorName;
  /** Without its bordered square. */
  plain?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'body',
  plain,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.icon, !plain && styles.framed, style]} {...rest}>
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, sizes, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 12,
  },
  primary: {
    minHeight: sizes.buttonHeight,
    borderRadius: 16,
    backgroundColor: colors.accent,
    boxShadow: shadows.button,
  },
  danger: { minHeight: sizes.buttonHeight, borderRadius: 16, backgroundColor: colors.danger },
  secondary: {
    minHeight: sizes.smallButtonHeight,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tinted: { minHeight: sizes.smallButtonHeight, backgroundColor: colors.accentTint },
  link: { paddingHorizontal: 8 },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  icon: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  framed: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
