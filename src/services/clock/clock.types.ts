import { dayAt, type Day } from '@/utils/day';

export interface Clock {
  now(): number;
  /** Reads the device's time zone afresh. The result gives that zone's minutes east of UTC at any instant. */
  readZone(): (instant: number) => number;
}

export function todayOn(clock: Clock): Day {
  const now = clock.now();
  return dayAt(now, clock.readZone()(now));
}
