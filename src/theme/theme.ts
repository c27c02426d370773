import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

/** The smallest side of anything that can be tapped. */
export const TOUCH_SIZE = 44;

const PHONE = {
  gutter: 20,
  cardPadding: 16,
  cardRadius: 18,
  gap: 12,
  rowHeight: 64,
  buttonHeight: 56,
  smallButtonHeight: 46,
};

const SIZES = {
  small: { ...PHONE, gutter: 12, cardPadding: 14 },
  phone: PHONE,
  tablet: {
    gutter: 28,
    cardPadding: 20,
    cardRadius: 20,
    gap: 16,
    rowHeight: 72,
    buttonHeight: 60,
    smallButtonHeight: 52,
  },
};

/** From `tablet` the tabs become a rail. From `wide` there is also room for two columns beside it. */
export type Layout = 'small' | 'phone' | 'tablet' | 'wide';

export interface Theme {
  dark: boolean;
  layout: Layout;
  isTablet: boolean;
  colors: Colors;
  sizes: typeof PHONE;
  shadows: { card: string; button: string; bar: string };
}

export function layoutFor(width: number): Layout {
  if (width >= 1000) return 'wide';
  if (width >= 768) return 'tablet';
  return width >= 360 ? 'phone' : 'small';
}

export function createTheme(dark: boolean, layout: Layout): Theme {
  const isTablet = layout === 'tablet' || layout === 'wide';
  return {
    dark,
    layout,
    isTablet,
    colors: dark ? DARK_COLORS : LIGHT_COLORS,
    sizes: SIZES[layout === 'wide' ? 'tablet' : layout],
    shadows: {
      card: '0 3px 10px rgba(17, 24, 39, 0.04)',
      button: `0 5px 12px rgba(74, 111, 227, ${dark ? 0 : 0.22})`,
      bar: '0 -4px 12px rgba(17, 24, 39, 0.06)',
    },
  };
}
