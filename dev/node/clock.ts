import type { Clock } from '@/services/clock/clock.types';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Day } from '@/utils/day';

/** A clock that stands still until `instant` or `offsetMin` is assigned. */
export interface SetClock extends Clock {
  instant: number;
  offsetMin: number;
}

export function clockAt(day: Day, hour: number, offsetMin = 0): SetClock {
  const clock: SetClock = {
    instant: day * DAY_MS + hour * HOUR_MS - offsetMin * MINUTE_MS,
    offsetMin,
    now: () => clock.instant,
    readZone: () => () => clock.offsetMin,
  };
  return clock;
}
