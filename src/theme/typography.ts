import type { TextStyle } from 'react-native';
import type { ColorName } from './colors';

export const FONTS = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

interface TypeStyle {
  style: TextStyle;
  color: ColorName;
  /** How far the system's text size may enlarge it. Large type needs less help. */
  maxScale: number;
}

function type(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  color: ColorName,
  more?: TextStyle,
): TypeStyle {
  return { style: { fontFamily, fontSize, lineHeight, ...more }, color, maxScale: fontSize >= 20 ? 1.3 : 2 };
}

export const TYPE = {
  hero: type(FONTS.extraBold, 36, 42, 'heading', { letterSpacing: -1.2 }),
  title: type(FONTS.extraBold, 28, 34, 'heading', { letterSpacing: -0.8 }),
  headline: type(FONTS.extraBold, 22, 28, 'heading', { letterSpacing: -0.6 }),
  figure: type(FONTS.extraBold, 20, 26, 'heading', { letterSpacing: -0.5 }),
  subtitle: type(FONTS.bold, 17, 22, 'heading', { letterSpacing: -0.3 }),
  label: type(FONTS.bold, 15, 20, 'heading', { letterSpacing: -0.2 }),
  prose: type(FONTS.medium, 16, 26, 'body'),
  body: type(FONTS.medium, 14, 20, 'body'),
  bodyStrong: type(FONTS.bold, 14, 20, 'heading'),
  detail: type(FONTS.medium, 13, 18, 'secondary'),
  small: type(FONTS.medium, 12, 16, 'secondary'),
  smallStrong: type(FONTS.bold, 12, 16, 'heading'),
  tab: type(FONTS.semiBold, 11, 14, 'secondary'),
  caption: type(FONTS.extraBold, 11, 15, 'secondary', { letterSpacing: 1.2, textTransform: 'uppercase' }),
};

export type TypeVariant = keyof typeof TYPE;
