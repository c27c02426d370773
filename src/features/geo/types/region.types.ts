import type { CountryCode } from '@/utils/countries';

/** The part of a country that is in one time zone. */
export interface Region {
  country: CountryCode;
  /** An IANA time zone name. */
  zone: string;
}
