import type { CountryCode } from '@/utils/countries';

/** What to call a day at home: "US day" for most users, "home day" for the rest. */
export function homeDayName(home: CountryCode): string {
  return home === 'US' ? 'US day' : 'home day';
}
