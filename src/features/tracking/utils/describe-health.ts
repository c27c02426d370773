import type { IconName } from '@/components/ui';
import { todayOn, type Clock } from '@/services/clock/clock.types';
import type { Tone } from '@/theme/colors';
import { dayAt } from '@/utils/day';
import { formatDay, formatTime } from '@/utils/format';
import type { TrackingState } from '../types/tracking.types';
import { nextPrompt } from './health';
import { SYSTEM_WORDS } from './system-words';

export type Remedy = 'turn-on' | 'prompt' | 'app-settings' | 'services-settings' | 'retry';

/** A fault in words, with the one action that mends it. */
export interface Trouble {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  action: string;
  remedy: Remedy;
}

const { always, locationPage, precise, servicesSwitch } = SYSTEM_WORDS;
const IN_SETTINGS = { action: 'Open phone settings', remedy: 'app-settings' } as const;

/** "today at 8:05 AM" or "Nov 14 at 8:05 AM". */
export function describeMoment(instant: number, clock: Clock): string {
  const offset = clock.readZone()(instant);
  const day = dayAt(instant, offset);
  const today = todayOn(clock);
  return `${day === today ? 'today' : formatDay(day, today)} at ${formatTime(instant, offset)}`;
}

function moreAccess(
  state: TrackingState,
  loss: string,
  action: string,
): Pick<Trouble, 'message' | 'action' | 'remedy'> {
  if (nextPrompt(state)) return { message: loss, action, remedy: 'prompt' };
  return { message: `${loss} In settings, tap ${locationPage} and choose “${always}”.`, ...IN_SETTINGS };
}

export function describeTrouble(state: TrackingState, clock: Clock): Trouble | null {
  switch (state.health) {
    case 'working':
      return null;
    case 'off':
      return {
        tone: 'accent',
        icon: 'pause-circle',
        title: 'Tracking is off',
        message: 'New days stay empty unless you add them yourself.',
        action: 'Turn on tracking',
        remedy: 'turn-on',
      };
    case 'services-off':
      return {
        tone: 'warning',
        icon: 'navigate-circle',
        title: 'Location is off on this phone',
        message: `No days are being recorded. In settings, turn on ${servicesSwitch}.`,
        action: IN_SETTINGS.action,
        remedy: 'services-settings',
      };
    case 'denied':
      return {
        tone: 'warning',
        icon: 'location',
        title: 'Daymark can’t use your location',
        ...moreAccess(state, 'Days aren’t recorded for you.', 'Allow location'),
      };
    case 'while-using':
      return {
        tone: 'warning',
        icon: 'alert-circle',
        title: 'Days will be missed',
        ...moreAccess(
          state,
          'Daymark records your country only when you open it.',
          'Allow in the background',
        ),
      };
    case 'failed':
      return {
        tone: 'danger',
        icon: 'alert-circle',
        title: 'Tracking couldn’t start',
        message: 'Your phone turned down the request. If it does so again, restart the phone.',
        action: 'Restart tracking',
        remedy: 'retry',
      };
    case 'silent':
      return {
        tone: 'warning',
        icon: 'time',
        title: 'No location for days',
        message: `Nothing has come in since ${describeMoment(state.quietSince ?? clock.now(), clock)}. Swiping Daymark away or saving battery can stop tracking.`,
        action: 'Restart tracking',
        remedy: 'retry',
      };
    case 'approximate':
      return {
        tone: 'warning',
        icon: 'locate',
        title: 'Your location is approximate',
        message: `Near a border, a day can land in the wrong country. In settings, tap ${locationPage} and turn on “${precise}”.`,
        ...IN_SETTINGS,
      };
  }
}
