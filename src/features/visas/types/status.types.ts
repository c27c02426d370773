import type { DayRecord } from '@/features/days/types/day.types';
import type { Day } from '@/utils/day';
import type { VisaRule } from './rule.types';

/** What a rule needs to know about a date. */
export type Whereabouts = Pick<
  DayRecord,
  'day' | 'countries' | 'primaryCountry' | 'carriedCountry' | 'presumedIn' | 'isGap' | 'source'
>;

/** One entry a date from `firstDay`: a ledger, or a ledger carried on by planned trips. */
export interface Itinerary {
  firstDay: Day;
  days: readonly Whereabouts[];
}

/** `close` and `last-day` arise only while the user is in the area. */
export type Urgency = 'fine' | 'close' | 'last-day' | 'over';

export interface RuleStatus {
  rule: VisaRule;
  today: Day;
  /** The first date of today's window, year or visit; null for a per-visit rule between visits. */
  windowStart: Day | null;
  /** Includes today and presumed days. */
  used: number;
  remaining: number;
  overBy: number;
  presumedDays: number;
  unknownDays: number;
  /** The user is in the area now, by today's record or by presumption. Only then is there a deadline. */
  inArea: boolean;
  /** Today lies before the rule's start date or in an exempt period. */
  exempt: boolean;
  /** If the user is there today and stays. Null when today would be over the limit. */
  lastSafeDay: Day | null;
  /** The date after `lastSafeDay`, or today when there is none. */
  firstDayOver: Day;
  /** Safe days after today. It passes `remaining` when old days leave the window during the stay. */
  daysLeft: number;
  /** `lastSafeDay` if every unknown day was spent in the area. */
  worstCaseDay: Day | null;
  /** The first date with a day to use. Set only outside the area, while `lastSafeDay` is null. */
  earliestReturnDay: Day | null;
  /** Only the coming midnight is over the limit, so leaving today still keeps within it. */
  overAtMidnight: boolean;
  urgency: Urgency;
}
