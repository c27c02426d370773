import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import type { Claim, DayReason, DayRecord, Evidence } from '../types/day.types';
import type { HandDay } from '../types/edit.types';
import { isForeign } from './foreign';
import { isPassage, type Step } from './track';

/** Where a day that was set by hand ended; null for a day in transit with no country. */
export interface HandEnd {
  day: Day;
  country: CountryCode | null;
}

/** A date that has counted points, and what lies around it. */
export interface RecordedDay {
  day: Day;
  hand: HandDay;
  steps: readonly Step[];
  first: Step;
  last: Step;
  /** The last step of the date before. */
  eve: Step | undefined;
  /** The latest earlier day that was set by hand. */
  handEnd: HandEnd | undefined;
}

/** Something that keeps a day from being full, and the ground on which the user may claim it all the same. */
interface Flaw {
  reason: DayReason;
  claim: Claim | null;
}

function carriedStep({ eve, hand }: RecordedDay): Step | undefined {
  return eve?.span.country && !eve.span.airborne && hand.asideUntil === null ? eve : undefined;
}

function findFlaws(recorded: RecordedDay, home: CountryCode): Flaw[] {
  const { hand, steps, first, last, handEnd } = recorded;
  const flaws: Flaw[] = [];
  const check = (step: Step | undefined, reason: DayReason, otherwise: Claim | null = null): void => {
    if (!step || isForeign(step.span.country, home)) return;
    flaws.push({ reason, claim: isPassage(step, home) ? 'passage' : otherwise });
  };

  for (const country of hand.besidePoints)
    if (!isForeign(country, home)) flaws.push({ reason: 'home', claim: null });
  if (hand.inTransit) flaws.push({ reason: 'in-transit', claim: null });
  check(carriedStep(recorded), 'home');
  for (const step of steps) {
    check(step, step.span.country === null ? 'at-sea' : step.span.airborne ? 'over-home' : 'home');
  }
  // An override speaks for how the day began.
  if (hand.asideUntil === null) {
    if (!handEnd || (first.before && first.before.span.day >= handEnd.day)) check(first.before, 'arrival');
    else if (!isForeign(handEnd.country, home)) flaws.push({ reason: 'arrival', claim: null });
  }
  if (last.span.airborne || last.span.toAirport) check(last.after, 'flight-home', 'flight-home');
  return flaws;
}

function claimFor(flaws: readonly Flaw[]): Claim | null {
  if (flaws.length === 0 || flaws.some((flaw) => flaw.claim === null)) return null;
  return flaws.some((flaw) => flaw.claim === 'flight-home') ? 'flight-home' : 'passage';
}

/** A stay decides where the day ended only when the points do not: it begins after them, or was confirmed after them. */
function endedIn({ hand, last }: RecordedDay, visited: readonly CountryCode[]): CountryCode | undefined {
  const stated = hand.countries.at(-1);
  if (stated === undefined || !hand.besidePoints.includes(stated)) return visited.at(-1);
  const cameLater = (hand.continues && !visited.includes(stated)) || (hand.ongoingAt ?? 0) > last.span.to;
  return cameLater ? stated : visited.at(-1);
}

/** Works out a date that has counted points. */
export function resolveRecordedDay(recorded: RecordedDay, { traces, home }: Evidence): DayRecord {
  const { day, hand, steps } = recorded;
  const carried = carriedStep(recorded)?.span.country ?? null;
  const visited: CountryCode[] = [];
  for (const { span } of steps) if (span.country !== null && !span.airborne) visited.push(span.country);
  const ended = endedIn(recorded, visited);

  const countries: CountryCode[] = carried === null ? [] : [carried];
  const add = (country: CountryCode): void => {
    if (!countries.includes(country)) countries.push(country);
  };
  for (const country of hand.besidePoints) if (country !== ended) add(country);
  visited.forEach(add);
  if (ended !== undefined) add(ended);

  const flaws = findFlaws(recorded, home);
  if (countries.length === 0 && flaws.length === 0) flaws.push({ reason: 'airborne', claim: null });
  const claim = claimFor(flaws);
  const claimed = claim !== null && hand.claimed;
  const mainFlaw = flaws.find((flaw) => flaw.reason === 'home') ?? flaws[0];
  const onlyCarried = carried !== null && !visited.includes(carried) && !hand.besidePoints.includes(carried);
  const trace = traces.get(day);

  return {
    day,
    countries,
    primaryCountry: ended ?? countries.at(-1) ?? null,
    carriedCountry: onlyCarried ? carried : null,
    overrideCountry: hand.overrideCountry,
    asideUntil: hand.asideUntil,
    inTransit: hand.inTransit === true,
    isFullForeignDay: claimed || flaws.length === 0,
    isGap: false,
    reason: claimed ? 'claimed' : (mainFlaw?.reason ?? 'abroad'),
    source: hand.asideUntil === null && trace ? trace.source : 'manual',
    claim,
    pointCount: trace?.pointCount ?? 0,
    presumedIn: null,
  };
}
