export const LIGHT_COLORS = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  thumb: '#FFFFFF',
  border: '#E5E7EB',
  outline: '#7C8BA1',
  heading: '#111827',
  body: '#334155',
  secondary: '#5B6B82',
  accent: '#3559C7',
  onAccent: '#FFFFFF',
  accentTint: '#DCE6FF',
  selected: '#E8EEFF',
  chart: '#4A6FE3',
  success: '#15803D',
  successTint: '#DCFCE7',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  warningFill: '#D97706',
  hatch: '#F6D58A',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  scrim: 'rgba(15, 23, 42, 0.42)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  page: '#0B1220',
  card: '#151E30',
  inset: '#1E293B',
  thumb: '#334155',
  border: '#2A364B',
  outline: '#6B7C96',
  heading: '#F1F5F9',
  body: '#CBD5E1',
  secondary: '#9AA9BF',
  accent: '#9DB4FF',
  onAccent: '#0B1220',
  accentTint: '#22315C',
  selected: '#1D2A4D',
  chart: '#7C9BFF',
  success: '#4ADE80',
  successTint: '#12351F',
  warning: '#FBBF24',
  warningTint: '#3A2A0C',
  warningFill: '#FBBF24',
  hatch: '#5C4514',
  danger: '#FCA5A5',
  dangerTint: '#3F1A1D',
  scrim: 'rgba(2, 6, 16, 0.66)',
};

/** The logo's colours, the same in both themes. */
export const BRAND = { blue: '#4A6FE3', white: '#FFFFFF', gold: '#FCD34D' };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** For each tone: text that reads on its tint, the tint, and the fill of a bar or ring. */
export const TONES: Record<Tone, { text: ColorName; tint: ColorName; fill: ColorName }> = {
  neutral: { text: 'body', tint: 'inset', fill: 'outline' },
  accent: { text: 'accent', tint: 'accentTint', fill: 'chart' },
  success: { text: 'success', tint: 'successTint', fill: 'success' },
  warning: { text: 'warning', tint: 'warningTint', fill: 'warningFill' },
  danger: { text: 'danger', tint: 'dangerTint', fill: 'danger' },
};
