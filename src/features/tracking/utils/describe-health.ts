import type { IconName } from '@/components/ui';
import { todayOn, type Clock } from '@/services/clock/clock.types';
import type { Tone } from '@/theme/colors';
import { dayAt } from '@/utils/day';
import { formatDay, formatTime } from '@/utils/format';
import type { TrackingState } from '../types/tracking.types';
import { canPrompt } from './health';
import { SYSTEM_LABELS } from '../constants/system-labels';

export type RecoveryAction = 'turn-on' | 'prompt' | 'app-settings' | 'services-settings' | 'retry';

/** The banner content for a `Health` value, with its recovery action. */
interface HealthIssue {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  action: RecoveryAction;
}

const { always, locationPage, precise, servicesSwitch } = SYSTEM_LABELS;
const OPEN_APP_SETTINGS = { actionLabel: 'Open phone settings', action: 'app-settings' } as const;

/** "today at 8:05 AM" or "Nov 14 at 8:05 AM". */
export function formatInstant(instant: number, clock: Clock): string {
  const offset = clock.readZone()(instant);
  const day = dayAt(instant, offset);
  const today = todayOn(clock);
  return `${day === today ? 'today' : formatDay(day, today)} at ${formatTime(instant, offset)}`;
}

function describeMissingAccess(
  state: TrackingState,
  consequence: string,
  actionLabel: string,
): Pick<HealthIssue, 'message' | 'actionLabel' | 'action'> {
  if (canPrompt(state)) return { message: consequence, actionLabel, action: 'prompt' };
  return {
    message: `${consequence} In settings, tap ${locationPage} and choose “${always}”.`,
    ...OPEN_APP_SETTINGS,
  };
}

export function describeHealthIssue(state: TrackingState, clock: Clock): HealthIssue | null {
  switch (state.health) {
    case 'working':
      return null;
    case 'off':
      return {
        tone: 'accent',
        icon: 'pause-circle',
        title: 'Tracking is off',
        message: 'New days stay empty unless you add them yourself.',
        actionLabel: 'Turn on tracking',
        action: 'turn-on',
      };
    case 'services-off':
      return {
        tone: 'warning',
        icon: 'navigate-circle',
        title: 'Location is off on this phone',
        message: `No days are being recorded. In settings, turn on ${servicesSwitch}.`,
        actionLabel: OPEN_APP_SETTINGS.actionLabel,
        action: 'services-settings',
      };
    case 'denied':
      return {
        tone: 'warning',
        icon: 'location',
        title: 'Daymark can’t use your location',
        ...describeMissingAccess(state, 'Your days aren’t being recorded.', 'Allow location'),
      };
    case 'while-using':
      return {
        tone: 'warning',
        icon: 'alert-circle',
        title: 'Days will be missed',
        ...describeMissingAccess(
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
        message: 'Your phone didn’t let Daymark run in the background, so days may be missed.',
        actionLabel: 'Restart tracking',
        action: 'retry',
      };
    case 'silent':
      return {
        tone: 'warning',
        icon: 'time',
        title: 'No location for days',
        message: `Nothing has come in since ${formatInstant(state.silentSince ?? clock.now(), clock)}. Swiping Daymark away or saving battery can stop tracking.`,
        actionLabel: 'Restart tracking',
        action: 'retry',
      };
    case 'approximate':
      return {
        tone: 'warning',
        icon: 'locate',
        title: 'Your location is approximate',
        message: `Near a border, a day can land in the wrong country. In settings, tap ${locationPage} and turn on “${precise}”.`,
        ...OPEN_APP_SETTINGS,
      };
  }
}
