import type { Ledger } from '@/features/days/types/day.types';
import { isForeign } from '@/features/days/utils/foreign';
import { homeDayName } from '@/features/days/utils/home-words';
import { recordOn } from '@/features/days/utils/ledger';
import { MAX_ASSUMED_DAYS } from '@/features/days/utils/silent-days';
import { countFullDays, earliestStart, REQUIRED_DAYS } from '@/features/presence/utils/period';
import { isTodaySpoiled, presenceOf } from '@/features/presence/utils/presence';
import { findLastLocatedDay } from '@/features/trips/utils/trips';
import type { Day } from '@/utils/day';
import { plural } from '@/utils/format';
import type { Alert } from '../types/alert.types';

const HOME_PATH = '';

/** Ascending. Each threshold produces at most one alert per stay at home. */
const HOME_DAY_THRESHOLDS = [0, 1, 3, 7];

/** The largest possible allowance: a leap year minus the required days. */
const MAX_HOME_DAYS = 366 - REQUIRED_DAYS;

/** With fewer full days than this, the time abroad is treated as a vacation and not as an attempt at the test. */
const MIN_FULL_DAYS = 30;

interface Allowance {
  daysLeft: number;
  body: string;
}

/** Returns the home-day allowance that Home will show on `day` if the user stays home; null if there is none. */
function projectAllowance(ledger: Ledger, day: Day): Allowance | null {
  const trailingSurplus = countFullDays(ledger, { start: day - 365, end: day - 1 }) - REQUIRED_DAYS;
  if (trailingSurplus > 0) {
    return {
      daysLeft: trailingSurplus,
      body: `That includes today and travel days. With more, your last 365 days can fall short of ${REQUIRED_DAYS}.`,
    };
  }
  const { best, spareDays } = presenceOf(ledger);
  if (best === null || spareDays === null || day > best.end) return null;
  const daysLeft = spareDays - (day - ledger.today) - (isTodaySpoiled(ledger) ? 0 : 1);
  if (daysLeft < 0) return null;
  return {
    daysLeft,
    body: `That’s after today, travel days included. With more, these 12 months fall short of ${REQUIRED_DAYS}.`,
  };
}

/** Returns the low-allowance alerts while the last known country is not foreign. */
export function planHomeDayAlerts(ledger: Ledger): Alert[] {
  const lastCountry = findLastLocatedDay(ledger)?.primaryCountry;
  if (!lastCountry || isForeign(lastCountry, ledger.home)) return [];
  if ((presenceOf(ledger).best?.fullDays ?? 0) < MIN_FULL_DAYS) return [];

  const lastFullDay = ledger.firstDay + ledger.days.findLastIndex((record) => record.isFullForeignDay);
  const dayName = homeDayName(ledger.home);
  const alertsByThreshold = new Map<number, Alert>();
  for (let day = ledger.today; day <= ledger.today + MAX_HOME_DAYS; day += 1) {
    const allowance = projectAllowance(ledger, day);
    if (allowance === null) break;
    const { daysLeft, body } = allowance;
    const threshold = HOME_DAY_THRESHOLDS.find((candidate) => daysLeft <= candidate);
    if (threshold === undefined || alertsByThreshold.has(threshold)) continue;
    alertsByThreshold.set(threshold, {
      id: `home-days-${threshold}`,
      title: daysLeft === 0 ? `No ${dayName}s left` : `${plural(daysLeft, dayName)} left`,
      body,
      path: HOME_PATH,
      dueDay: day,
      eventStartDay: lastFullDay + 1,
      isImmediate: false,
    });
  }
  return [...alertsByThreshold.values()];
}

/** Returns whether the 12 months that end the day before `day` contain the required full days. */
function hasQualifiedBefore(ledger: Ledger, day: Day): boolean {
  return countFullDays(ledger, { start: earliestStart(day - 1), end: day - 1 }) >= REQUIRED_DAYS;
}

/** Returns the alert for reaching 330. It is scheduled ahead only once the 330th day has a record. */
export function planQualifiedAlerts(ledger: Ledger): Alert[] {
  const { today } = ledger;
  // Assumed days are counted retroactively, so the count can turn out to have reached 330 this long ago.
  const eventStartDay = today - MAX_ASSUMED_DAYS;
  if (hasQualifiedBefore(ledger, eventStartDay)) return [];

  const hasQualified = hasQualifiedBefore(ledger, today);
  const qualifiesAtMidnight =
    presenceOf(ledger).qualifiesOn === today && recordOn(ledger, today)?.isFullForeignDay === true;
  if (!hasQualified && !qualifiesAtMidnight) return [];
  return [
    {
      id: 'qualified',
      title: `You reached ${REQUIRED_DAYS} days`,
      body: `Your record has ${REQUIRED_DAYS} full days abroad in 12 months, as the physical presence test requires.`,
      path: HOME_PATH,
      dueDay: hasQualified ? today : today + 1,
      eventStartDay,
      isImmediate: false,
    },
  ];
}
