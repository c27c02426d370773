import type { CountryCode } from '@/utils/countries';

/** Offline answers about a position, from the bundled boundary and airport files. */
export interface Geo {
  /** The country whose land or 12-nautical-mile sea holds the position; null in international waters. */
  countryAt(lat: number, lon: number): CountryCode | null;
  /** Countries other than the position's own that a circle around it reaches, sorted. */
  countriesNear(lat: number, lon: number, radiusM: number): readonly CountryCode[];
  /** Minutes east of UTC in the time zone at the position, at that instant. */
  offsetAt(lat: number, lon: number, instant: number): number;
  /** Whether a large or medium airport lies within 5 km. */
  isNearAirport(lat: number, lon: number): boolean;
}
