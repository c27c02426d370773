import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { TYPE, type TypeVariant } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const type = TYPE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={type.maxScale}
      style={[type.style, { color: colors[color ?? type.color], textAlign: align }, style]}
      {...rest}
    />
  );
}
