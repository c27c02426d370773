import { countryInSentence } from '@/utils/countries';
import type { Point, PointSource } from '../types/point.types';

export const SOURCE_NAMES: Record<PointSource, string> = {
  background: 'Background',
  import: 'Imported',
  photo: 'Photo',
  manual: 'Manual',
};

/** "38.71° N, 9.14° W". */
export function formatPosition({ lat, lon }: Point): string {
  return `${Math.abs(lat).toFixed(2)}°\u00A0${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(2)}°\u00A0${lon < 0 ? 'W' : 'E'}`;
}

/** Why a point is not simply a visit to where it lies; null when it is. */
export function explainPoint(
  { timestamp, verdict, countedIn }: Point,
  asideUntil: number | null,
): string | null {
  if (asideUntil !== null && timestamp <= asideUntil) return 'Not counted: you replaced this day’s record.';
  const place = countedIn ? countryInSentence(countedIn) : 'international waters';
  switch (verdict) {
    case 'stray':
      return 'Not counted: too far from the points before and after it to be real.';
    case 'superseded':
      return 'Not counted: a background point covers the same hour.';
    case 'airborne':
      return `In the air over ${place}, which is no visit.`;
    case 'vague':
      return `Too imprecise to cross the border, so it counts in ${place}.`;
    case 'counted':
      return countedIn ? null : 'In international waters.';
  }
}
