import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';

/** What the limit applies to: any run of `windowDays`, one visit, or a year from its start day. */
export type RuleKind = 'rolling' | 'visit' | 'yearly';

/** What uses a date: any time in the area, or ending the date there. */
export type Counting = 'presence' | 'midnight';

export type ZoneId = 'schengen';

/** What the user sets. */
export interface RuleFields {
  name: string;
  /** The preset that it began as. */
  presetId: string | null;
  /** The rule's area is the zone's members, each from its joining date, and `countryCodes`. */
  zone: ZoneId | null;
  countryCodes: CountryCode[];
  kind: RuleKind;
  /** The most days that are still within the limit. */
  maxDays: number;
  /** Null unless the rule is rolling. */
  windowDays: number | null;
  yearStartMonth: number;
  yearStartDate: number;
  counting: Counting;
  countFrom: Day | null;
  /** Periods that use no days, such as those of a residence permit. */
  exemptions: DayRange[];
  active: boolean;
}

export interface VisaRule extends RuleFields {
  id: string;
  /** Its place in the order of entry. */
  sequence: number;
}

export interface Preset {
  id: string;
  /** Going over a `stay` limit is an overstay; going over a `tax` limit can make a tax resident. */
  purpose: 'stay' | 'tax';
  fields: RuleFields;
  note: string;
  source: string;
  /** When the source was read. */
  asOf: Day;
}
