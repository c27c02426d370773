import { BRAND } from './colors';

/** Colors of the onboarding illustrations, which use the brand blue in both themes. */
export const SCENE_COLORS = {
  background: { light: [BRAND.blue, '#233C96'], dark: ['#2B469F', '#131F4A'] },
  ocean: ['#6486F2', '#1C3187'],
  land: BRAND.white,
  highlight: BRAND.gold,
  shadow: '0 8px 20px rgba(9, 18, 56, 0.3)',
} as const;
