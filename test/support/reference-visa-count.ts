/**
 * A plain day-by-day visa count that shares no code with the engine.
 * A `calendar` maps each day to the countries visited on it, ending with the one where the day ended.
 */

const isInArea = (rule, country) => rule.countryCodes.includes(country);

export function createCalendar(ledger, rule) {
  const calendar = new Map();
  for (const { day, countries, presumedIn } of ledger.days) {
    const isPresumed = presumedIn?.every((country) => isInArea(rule, country));
    calendar.set(day, isPresumed ? presumedIn : countries);
  }
  return calendar;
}

/** Returns a copy of `calendar` with the stay appended to each of its days. */
export function addStay(calendar, { country, start, end }) {
  const extended = new Map(calendar);
  for (let day = start; day <= end; day += 1) extended.set(day, [...(extended.get(day) ?? []), country]);
  return extended;
}

function isCountable({ countFrom, exemptions }, day) {
  if (countFrom !== null && day < countFrom) return false;
  return !exemptions.some(({ start, end }) => start <= day && day <= end);
}

function isUsed(calendar, rule, day) {
  const countries = calendar.get(day) ?? [];
  const relevantCountries = rule.counting === 'midnight' ? countries.slice(-1) : countries;
  return isCountable(rule, day) && relevantCountries.some((country) => isInArea(rule, country));
}

function getWindowStart(rule, day) {
  if (rule.kind === 'rolling') return day - rule.windowDays + 1;
  const year = new Date(day * 86_400_000).getUTCFullYear();
  return [year, year - 1]
    .map((startYear) => Date.UTC(startYear, rule.yearStartMonth - 1, rule.yearStartDate) / 86_400_000)
    .find((start) => start <= day);
}

function countVisitDays(calendar, rule, lastDay) {
  let count = 0;
  let gapDays = 0;
  let isVisitOpen = false;
  for (let day = calendar.keys().next().value; day <= lastDay; day += 1) {
    const inArea = (calendar.get(day) ?? []).map((country) => isInArea(rule, country));
    const isReentry = inArea.at(-1) && inArea.includes(false);
    const isOutside = inArea.length > 0 && !inArea.includes(true);
    if (!isVisitOpen || isReentry || isOutside) {
      count = 0;
      gapDays = 0;
    }
    if (inArea.length === 0) {
      if (isCountable(rule, day)) gapDays += 1;
      continue;
    }
    count += gapDays + (isUsed(calendar, rule, day) ? 1 : 0);
    gapDays = 0;
    isVisitOpen = inArea.at(-1);
  }
  return count;
}

export function countUsedDays(calendar, rule, lastDay) {
  if (rule.kind === 'visit') return countVisitDays(calendar, rule, lastDay);
  let count = 0;
  for (let day = getWindowStart(rule, lastDay); day <= lastDay; day += 1)
    if (isUsed(calendar, rule, day)) count += 1;
  return count;
}

/** Returns the first used day in the range on which the count exceeds the limit, or null. */
export function findFirstDayOver(calendar, rule, { start, end }) {
  for (let day = start; day <= end; day += 1) {
    if (isUsed(calendar, rule, day) && countUsedDays(calendar, rule, day) > rule.maxDays) return day;
  }
  return null;
}
