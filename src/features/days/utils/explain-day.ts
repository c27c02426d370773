import { countryInSentence } from '@/utils/countries';
import { formatDay, formatList } from '@/utils/format';
import type { Claim, DayRecord, Ledger } from '../types/day.types';
import { isForeign } from './foreign';
import { isCounted } from './ledger';

export type DayStanding = 'counts' | 'on-track' | 'gap' | 'not-counted';

export function standingOf(ledger: Ledger, record: DayRecord): DayStanding {
  if (isCounted(ledger, record)) return 'counts';
  if (isCounted({ ...ledger, today: record.day + 1 }, record)) return 'on-track';
  return record.isGap ? 'gap' : 'not-counted';
}

/** The condition under which the IRS lets a claimable day count. */
export const CLAIM_CONDITIONS: Record<Claim, string> = {
  passage: 'The IRS lets this day count if you were only passing between foreign places, for under 24 hours.',
  'flight-home': 'This day counts if you were still in or over a foreign country at midnight.',
};

function explainHome({ countries, carriedCountry }: DayRecord, { home }: Ledger): string {
  const notForeign = countries.filter((country) => !isForeign(country, home));
  const place = notForeign.includes(home)
    ? countryInSentence(home)
    : `${formatList(notForeign.map(countryInSentence))}, which the IRS does not treat as foreign`;
  if (notForeign.length === countries.length) return `You were in ${place}.`;
  if (notForeign.every((country) => country === carriedCountry)) return `The day began in ${place}.`;
  return `You spent part of the day in ${place}.`;
}

/** One plain sentence on why a day counts toward the 330 or does not. */
export function explainDay(ledger: Ledger, record: DayRecord): string {
  const { taxHomeStart, today } = ledger;
  const home = countryInSentence(ledger.home);
  const places = formatList(record.countries.map(countryInSentence));
  if (record.isFullForeignDay && taxHomeStart !== null && record.day < taxHomeStart) {
    return `This full day abroad came before your foreign tax home began on ${formatDay(taxHomeStart)}.`;
  }
  switch (record.reason) {
    case 'abroad':
      if (record.source === 'assumed')
        return `Nothing was recorded, but you were in ${places} before and after.`;
      if (record.day === today)
        return `You have been in ${places} so far, and today joins the count at midnight.`;
      return `You were in ${places}, with no time in ${home} or international waters.`;
    case 'claimed':
      return record.claim === 'passage'
        ? 'You counted this day, as you were passing between foreign places for under 24 hours.'
        : 'You counted this day, as your flight home was still abroad at midnight.';
    case 'home':
      return explainHome(record, ledger);
    case 'at-sea':
      return 'You spent part of the day in or over international waters.';
    case 'over-home':
      return 'You spent part of the day in airspace that is not foreign.';
    case 'airborne':
      return 'Every position was recorded in the air, so the day has no country.';
    case 'arrival':
      return 'Your last known position before this day was not in a foreign country, so it may not have begun abroad.';
    case 'flight-home':
      return 'The day ended at an airport or in the air, and your next position was not in a foreign country.';
    case 'in-transit':
      return 'You were in transit, so this is not a full day in a foreign country.';
    case 'gap':
      return record.day === today
        ? 'Nothing has been recorded yet today.'
        : 'There is no record of where you were.';
  }
}
