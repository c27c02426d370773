import type { CountryCode } from '@/utils/countries';
import type { DayRange } from '@/utils/day';

export interface PlanFields extends DayRange {
  country: CountryCode;
}

/** A trip that the user means to take. It is never part of the record. */
export interface PlannedTrip extends PlanFields {
  id: string;
}
