import { DAY_MS, dayAt, HOUR_MS, MINUTE_MS, type Day } from '@/utils/day';
import type { Alert, AlertLog, ScheduledAlert } from '../types/alert.types';

/** iOS keeps 64 pending notifications per app. The remainder is reserved for other features. */
const MAX_PENDING_ALERTS = 60;

/** iOS rejects a trigger in the past, so an alert due within this interval is sent immediately. */
const MIN_TRIGGER_DELAY_MS = 10_000;

interface Timing {
  now: number;
  alertHour: number;
  /** Returns the device's minutes east of UTC at `instant`. */
  getOffset: (instant: number) => number;
}

interface Schedule {
  immediate: Alert[];
  /** Sorted by delivery time. */
  pending: ScheduledAlert[];
}

function getDeliveryTime(day: Day, { alertHour, getOffset }: Timing): number {
  const localTime = day * DAY_MS + alertHour * HOUR_MS;
  // The second lookup corrects the estimate when a daylight-saving transition lies between the two instants.
  const estimate = localTime - getOffset(localTime) * MINUTE_MS;
  return localTime - getOffset(estimate) * MINUTE_MS;
}

/** Returns `log.sentDays` plus the pending alerts whose delivery time is not after `now`. */
export function getSentDays(log: AlertLog, now: number): AlertLog['sentDays'] {
  const delivered = log.pending.filter(({ at }) => at <= now);
  // A date later than in any time zone was logged under a wrong clock, and would suppress the real alert.
  const latestLocalDay = dayAt(now, 0) + 1;
  const logged = Object.entries(log.sentDays).filter(([, sentDay]) => sentDay <= latestLocalDay);
  return Object.fromEntries([...logged, ...delivered.map(({ id, dueDay }) => [id, dueDay] as const)]);
}

/** Drops the alerts already sent and splits the rest by delivery time. An overdue alert is sent immediately. */
export function scheduleAlerts(
  alerts: readonly Alert[],
  sentDays: AlertLog['sentDays'],
  timing: Timing,
): Schedule {
  const unsent = alerts
    .filter(({ id, eventStartDay }) => (sentDays[id] ?? -Infinity) < eventStartDay)
    .map((alert) => ({
      ...alert,
      at: alert.isImmediate ? timing.now : getDeliveryTime(alert.dueDay, timing),
    }));
  const earliestTrigger = timing.now + MIN_TRIGGER_DELAY_MS;
  return {
    immediate: unsent.filter(({ at }) => at < earliestTrigger),
    pending: unsent
      .filter(({ at }) => at >= earliestTrigger)
      .sort((a, b) => a.at - b.at)
      .slice(0, MAX_PENDING_ALERTS),
  };
}
