import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { v4 } from 'uuid';
import { once } from '@/utils/memoize';
import type { Device } from './device.types';

export const phoneDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  weekStart: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
  dateOrder: once(() => {
    const options = { month: 'numeric', day: 'numeric', timeZone: 'UTC' } as const;
    const november22 = new Intl.DateTimeFormat(getLocales()[0].languageTag, options).format(
      Date.UTC(2000, 10, 22),
    );
    return november22.startsWith('11') ? 'month-first' : 'day-first';
  }),
  tick: () => void selectionAsync().catch(() => undefined),
  openUrl: async (url) => void (await openURL(url)),
  openSystemSettings: openSettings,
};

/** Hermes has no global `crypto`, so uuid is handed its random bytes. */
export function newId(): string {
  return v4({ random: getRandomBytes(16) });
}
