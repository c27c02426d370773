import { openSettings, sendIntent } from 'expo-linking';
import {
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import type { Location } from './location.types';

export const phoneAccess: Pick<Location, 'getAccess' | 'requestAccess' | 'openServicesSettings'> = {
  async getAccess() {
    const [foreground, background, servicesOn] = await Promise.all([
      getForegroundPermissionsAsync(),
      getBackgroundPermissionsAsync(),
      hasServicesEnabledAsync(),
    ]);
    const precise = foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse';
    if (!foreground.granted) return { level: 'none', canAsk: foreground.canAskAgain, precise, servicesOn };
    const level = background.granted ? 'always' : 'while-using';
    return { level, canAsk: background.canAskAgain, precise, servicesOn };
  },
  async requestAccess(grant) {
    await (grant === 'always' ? requestBackgroundPermissionsAsync() : requestForegroundPermissionsAsync());
  },
  openServicesSettings: () =>
    Platform.OS === 'android' ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS') : openSettings(),
};
