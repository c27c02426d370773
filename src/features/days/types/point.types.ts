import type { Fix } from '@/services/location/fix.types';
import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';

export type PointSource = 'background' | 'import' | 'photo' | 'manual';

/**
 * How a point counts, given the points around it. A `vague` one counts in a neighbouring country, an
 * `airborne` one is no visit, and a `stray` or a `superseded` photo does not count at all.
 */
export type Verdict = 'counted' | 'vague' | 'airborne' | 'stray' | 'superseded';

/** A stored fix. Its time, source and position are its identity, so a repeat is stored once. */
export interface Point extends Required<Fix> {
  tzOffsetMin: number;
  source: PointSource;
  /** The import or photo scan that brought it. */
  batchId: string | null;
  createdAt: number;
  /** Where it lies; null in international waters. */
  countryCode: CountryCode | null;
  /** Other countries that its accuracy circle reaches, joined with commas. */
  nearbyCountries: string;
  nearAirport: boolean;
  /** Minutes east of UTC in the time zone at its position. */
  zoneOffsetMin: number;
  verdict: Verdict;
  /** Where it counts. It differs from `countryCode` only for a vague point. */
  countedIn: CountryCode | null;
}

/** Consecutive counted points with one date and one country, all on the ground or all in the air. */
export interface Span {
  day: Day;
  country: CountryCode | null;
  airborne: boolean;
  from: number;
  to: number;
  fromAirport: boolean;
  toAirport: boolean;
}

/** What the points alone say about one date. Cached, so that counting never reads the points. */
export interface DayTrace {
  day: Day;
  /** Every stored point, counted or not. */
  pointCount: number;
  /** The most direct source among the counted points. */
  source: PointSource;
  spans: Span[];
}
