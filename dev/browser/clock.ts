import type { Clock } from '@/services/clock/clock.types';
import { phoneClock } from '@/services/clock/phone-clock';
import { stored } from '../stored';

export const useClockShift = stored('clock', { shiftMs: 0 });

/** The real clock, plus however far the developer panel has advanced it. */
export const browserClock: Clock = {
  ...phoneClock,
  now: () => phoneClock.now() + useClockShift.getState().shiftMs,
};
