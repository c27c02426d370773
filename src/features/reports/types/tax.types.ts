import type { CountryCode } from '@/utils/countries';
import type { Day, DayRange } from '@/utils/day';

/** The physical presence test and the bona fide residence test. */
export const TAX_TESTS = ['presence', 'residence'] as const;
export type TaxTest = (typeof TAX_TESTS)[number];

/** The choices of line 11, in the form's order. */
export const HOUSING_KINDS = ['purchased', 'rented', 'room', 'employer'] as const;
export type Housing = (typeof HOUSING_KINDS)[number];

/** Business done between two dates of a visit to the US or one of its territories. */
export interface UsWork extends DayRange {
  country: CountryCode;
  days: number;
  /** Whole US dollars. */
  income: number;
}

/** What the user has said about one tax year. */
export interface TaxAnswers {
  taxYear: number;
  test: TaxTest;
  filerName: string;
  /** Null follows the proposed period. */
  periodStart: Day | null;
  employmentCountry: CountryCode | null;
  residenceCountry: CountryCode | null;
  residenceStart: Day | null;
  /** Null while the residence continues. */
  residenceEnd: Day | null;
  housing: Housing | null;
  usWork: UsWork[];
}
