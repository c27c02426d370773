import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';
import { FONTS } from './typography';

export function paperTheme({ dark, colors }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const { card } = colors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      background: colors.page,
      onBackground: colors.heading,
      surface: card,
      onSurface: colors.heading,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.secondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger,
      inverseSurface: colors.heading,
      inverseOnSurface: colors.page,
      inversePrimary: colors.accentTint,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function navigationTheme({ dark, colors }: Theme): NavigationTheme {
  const font = (fontFamily: string): NavigationTheme['fonts']['regular'] => ({
    fontFamily,
    fontWeight: 'normal',
  });
  return {
    dark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.heading,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: font(FONTS.medium),
      medium: font(FONTS.semiBold),
      bold: font(FONTS.bold),
      heavy: font(FONTS.extraBold),
    },
  };
}
