import type { Ledger } from '@/features/days/types/day.types';
import type { TaxPeriod } from '@/features/presence/utils/tax-year';
import type { Trip } from '@/features/trips/utils/trips';
import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';
import type { Coverage } from './report.types';
import type { Housing, TaxAnswers, UsWork } from './tax.types';

/** A row of line 14 or 18. `start` and `end` are the whole trip's; the counts cover `clippedRange`. */
export interface Visit extends DayRange {
  id: string;
  /** Null for a claimed day that has no foreign country. */
  country: CountryCode | null;
  /** The intersection of the trip and the filing's range. */
  clippedRange: DayRange;
  /** False if `start` is only the date on which recording began. */
  hasArrivalDate: boolean;
  isOngoing: boolean;
  /** Column (d) of line 18. */
  fullDays: number;
  /** The full days that count toward the 330. */
  foreignDays: number;
  /** Null unless an answer is saved for exactly `country` and `clippedRange`. */
  work: UsWork | null;
}

/** A visit to the US or one of its territories. */
export interface UsVisit extends Visit {
  country: CountryCode;
}

/** Lines 37 to 40. `cap` and `limit` are in dollars, and null for a year with no known cap. */
export interface Exclusion {
  cap: number | null;
  days: number;
  /** Formatted to three decimals, such as "0.384". */
  fraction: string;
  limit: number | null;
}

/** Data problems that the user should review before filing. */
export interface Checks extends Coverage {
  cubaRanges: DayRange[];
  /** Counted days adjacent to a day spent wholly in the US. */
  missingTravelDays: Day[];
  /** Counted days adjacent to a day with no data. Empty if the period has 330 days without them. */
  possibleTravelDays: Day[];
  /** Uncounted days that the user may claim. Empty if the whole tax year already qualifies. */
  claimableDays: Day[];
}

export interface Residence {
  country: CountryCode;
  start: Day;
  /** Null while the residence continues. */
  end: Day | null;
  housing: Housing;
  /** The first calendar year that starts on or after `start`. */
  firstWholeYear: number;
}

interface FilingBase {
  year: number;
  answers: TaxAnswers;
  /** Its `home` is always the US. */
  ledger: Ledger;
  /** The range of the visits, checks and day list: the 12-month period, or the tax year. */
  range: DayRange;
  visits: Visit[];
  checks: Checks;
  /** Null unless the test is met. */
  exclusion: Exclusion | null;
  /** The earliest date on which an unmet test can be met; null if it is met or cannot be. */
  qualifiesOn: Day | null;
}

export interface PresenceFiling extends FilingBase {
  test: 'presence';
  period: TaxPeriod;
  proposedPeriod: TaxPeriod;
  employmentCountry: CountryCode | null;
}

export interface ResidenceFiling extends FilingBase {
  test: 'residence';
  /** Null until the user has entered it. */
  residence: Residence | null;
  tripsAway: Trip[];
}

/** The computed contents of one tax year's Form 2555. */
export type Filing = PresenceFiling | ResidenceFiling;
