import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import type { DayEdit, HandDay, Stay } from '../types/edit.types';
import { layStays } from './lay-stays';

export const UNTOUCHED: HandDay = {
  countries: [],
  besidePoints: [],
  continues: false,
  ongoingAt: null,
  asideUntil: null,
  overrideCountry: null,
  inTransit: null,
  claimed: false,
  pointsDeleted: false,
};

function fromStays(day: Day, stays: readonly Stay[], nextDay: readonly Stay[] = []): HandDay {
  const continuing = stays.findLast((stay) => nextDay.includes(stay));
  const endedIn = (continuing ?? stays.at(-1))?.country;
  const countries: CountryCode[] = [];
  const besidePoints: CountryCode[] = [];
  const hand = { ...UNTOUCHED, countries, besidePoints, continues: continuing !== undefined };
  let lastWord: Stay | undefined;
  for (const stay of stays) {
    const { country, start, end, transitDays, replaces, savedAt, sequence } = stay;
    const isEndDay = day === start || day === end;
    if (country !== endedIn && !countries.includes(country)) countries.push(country);
    if (isEndDay || replaces) besidePoints.push(country);
    if (!isEndDay && replaces) hand.asideUntil = savedAt;
    if (transitDays.includes(day)) hand.inTransit = true;
    if (day === end && country === endedIn && sequence > (lastWord?.sequence ?? -Infinity)) lastWord = stay;
  }
  if (lastWord?.ongoing && !continuing) hand.ongoingAt = lastWord.savedAt;
  if (endedIn) countries.push(endedIn);
  return hand;
}

function withEdit(
  hand: HandDay,
  { overrideCountry, overriddenAt, inTransit, claimed, deletions }: DayEdit,
): HandDay {
  const marked = {
    ...hand,
    inTransit: inTransit ?? hand.inTransit,
    claimed,
    pointsDeleted: deletions.length > 0,
  };
  const wasReplaced = (hand.asideUntil ?? -Infinity) > (overriddenAt ?? -Infinity);
  if (overrideCountry === null || wasReplaced) return marked;
  return {
    ...marked,
    countries: [overrideCountry],
    besidePoints: [overrideCountry],
    continues: false,
    ongoingAt: hand.countries.at(-1) === overrideCountry ? hand.ongoingAt : null,
    asideUntil: overriddenAt,
    overrideCountry,
  };
}

/** Everything that the user has said, by date. */
export function handDays(stays: readonly Stay[], edits: readonly DayEdit[]): Map<Day, HandDay> {
  const layer = layStays(stays);
  const days = new Map<Day, HandDay>();
  layer.forEach((onDay, day) => days.set(day, fromStays(day, onDay, layer.get(day + 1))));
  for (const edit of edits) days.set(edit.day, withEdit(days.get(edit.day) ?? UNTOUCHED, edit));
  return days;
}
