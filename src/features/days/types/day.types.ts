import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import type { HandDay } from './edit.types';
import type { DayTrace, PointSource } from './point.types';

/** Why a day is a full foreign day (the first two) or is not. */
export type DayReason =
  | 'abroad'
  | 'claimed'
  /** One of its countries is not foreign. */
  | 'home'
  /** A point lies in or above international waters. */
  | 'at-sea'
  /** An airborne point lies above a country that is not foreign. */
  | 'over-home'
  /** Every point is airborne, so it has no country. */
  | 'airborne'
  /** The last known position before it was not foreign. */
  | 'arrival'
  /** It ended in the air or at an airport, and the next point is not foreign. */
  | 'flight-home'
  | 'in-transit'
  | 'gap';

/** A `passage` is under 24 hours outside foreign countries, between two of them. */
export type Claim = 'passage' | 'flight-home';

export interface DayRecord {
  day: Day;
  /** In the order of the day. */
  countries: readonly CountryCode[];
  /** Where the day ended. */
  primaryCountry: CountryCode | null;
  /** A country that the day has only because the day before ended there. */
  carriedCountry: CountryCode | null;
  overrideCountry: CountryCode | null;
  /** The day's points up to this instant are set aside. */
  asideUntil: number | null;
  inTransit: boolean;
  /** For today this means "on track". `isCounted` says whether a day is in the 330. */
  isFullForeignDay: boolean;
  isGap: boolean;
  reason: DayReason;
  /** What the countries rest on; null when nothing is known. */
  source: PointSource | 'assumed' | null;
  /** The ground on which the user may count the day, or did. */
  claim: Claim | null;
  pointCount: number;
  /** For a day with no country: a visa rule presumes it used when all of these lie in the rule's area. */
  presumedIn: readonly CountryCode[] | null;
}

/** Everything that days are worked out from. */
export interface Evidence {
  traces: ReadonlyMap<Day, DayTrace>;
  hand: ReadonlyMap<Day, HandDay>;
  home: CountryCode;
}

/** The whole history as of one date. Never mutated, so whatever is derived from it can be memoized on it. */
export interface Ledger {
  today: Day;
  home: CountryCode;
  taxHomeStart: Day | null;
  /** The date of `days[0]`; tomorrow when nothing is recorded. */
  firstDay: Day;
  /** One record a date, from the first recorded day through today. */
  days: readonly DayRecord[];
  /** Every worked-out date. The last one stands for any later date on which nothing is recorded. */
  resolved: readonly DayRecord[];
}
