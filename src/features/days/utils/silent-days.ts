import type { CountryCode } from '@/utils/countries';
import { DAY_MS, rangeLength, type Day, type DayRange } from '@/utils/day';
import type { DayReason, DayRecord, Evidence } from '../types/day.types';
import type { Span } from '../types/point.types';
import { isForeign } from './foreign';
import { UNTOUCHED } from './hand-days';

/** A run of dates with no counted point, and the spans on either side of it. */
export interface Silence extends DayRange {
  before: Span | undefined;
  after: Span | undefined;
}

/** A longer silence could hide a trip that fails the test by itself. */
export const MAX_ASSUMED_DAYS = 35;

function groundCountry(span: Span | undefined): CountryCode | null {
  return span && !span.airborne ? span.country : null;
}

function isFlight({ start, end, before, after }: Silence): boolean {
  if (start !== end || !before?.toAirport || !after?.fromAirport) return false;
  return before.country !== null && after.country !== null && before.country !== after.country;
}

function isShortForeignFlight({ before, after }: Silence, home: CountryCode): boolean {
  if (!before || !after) return false;
  return isForeign(before.country, home) && isForeign(after.country, home) && after.from - before.to < DAY_MS;
}

/** Each country set by hand during a silence, with the last date it is set on. */
function statedCountries({ start, end }: Silence, { hand }: Evidence): Map<CountryCode, Day> {
  const stated = new Map<CountryCode, Day>();
  for (let day = start; day <= end; day += 1) {
    for (const country of (hand.get(day) ?? UNTOUCHED).countries) stated.set(country, day);
  }
  return stated;
}

function assumedCountry(
  silence: Silence,
  stated: Map<CountryCode, Day>,
  home: CountryCode,
): CountryCode | null {
  const country = groundCountry(silence.before);
  const holds =
    isForeign(country, home) &&
    country === groundCountry(silence.after) &&
    rangeLength(silence) <= MAX_ASSUMED_DAYS &&
    [...stated.keys()].every((other) => other === country);
  return holds ? country : null;
}

function reasonFor(countries: readonly CountryCode[], inTransit: boolean, home: CountryCode): DayReason {
  if (countries.some((country) => !isForeign(country, home))) return 'home';
  if (inTransit) return 'in-transit';
  return countries.length === 0 ? 'gap' : 'abroad';
}

/** Works out each date of a silence: set by hand, in transit, assumed, or a gap. */
export function resolveSilence(silence: Silence, evidence: Evidence): DayRecord[] {
  const { home } = evidence;
  const stated = statedCountries(silence, evidence);
  const assumed = assumedCountry(silence, stated, home);
  const flight = isFlight(silence);

  /** Everywhere the user is known to have been, from `origin` on `since` to the end of the silence. */
  function knownFrom(origin: CountryCode | null, since: Day): CountryCode[] | null {
    const destination = silence.after ? groundCountry(silence.after) : origin;
    if (origin === null || destination === null) return null;
    const later = [...stated].filter(([, lastDay]) => lastDay > since).map(([country]) => country);
    return [...new Set([origin, destination, ...later])];
  }

  const records: DayRecord[] = [];
  let presumedIn = knownFrom(groundCountry(silence.before), silence.start - 1);
  for (let day = silence.start; day <= silence.end; day += 1) {
    const eve = evidence.hand.get(day - 1) ?? UNTOUCHED;
    if (eve.ongoingAt !== null && eve.ongoingAt >= (silence.before?.to ?? -Infinity)) {
      presumedIn = knownFrom(eve.countries.at(-1) ?? null, day - 1);
    }

    const hand = evidence.hand.get(day) ?? UNTOUCHED;
    const isStated = hand.countries.length > 0;
    const isAssumed = !isStated && assumed !== null && !hand.pointsDeleted;
    const countries = isAssumed ? [assumed] : hand.countries;
    const inFlight = flight && !isStated && hand.inTransit === null;
    const inTransit = inFlight || hand.inTransit === true;
    const claim = inFlight && isShortForeignFlight(silence, home) ? 'passage' : null;
    const reason = claim && hand.claimed ? 'claimed' : reasonFor(countries, inTransit, home);
    records.push({
      day,
      countries,
      primaryCountry: countries.at(-1) ?? null,
      carriedCountry: null,
      overrideCountry: hand.overrideCountry,
      asideUntil: hand.asideUntil,
      inTransit,
      isFullForeignDay: reason === 'abroad' || reason === 'claimed',
      isGap: reason === 'gap',
      reason,
      source: isStated ? 'manual' : isAssumed ? 'assumed' : null,
      claim,
      pointCount: evidence.traces.get(day)?.pointCount ?? 0,
      presumedIn: countries.length === 0 ? presumedIn : null,
    });
  }
  return records;
}
