import { registerTaskAsync } from 'expo-background-task';
import { Accuracy, startLocationUpdatesAsync, type LocationTaskOptions } from 'expo-location';
import { getTaskOptionsAsync, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';
import { MINUTE_MS } from '@/utils/day';
import type { CaptureMode } from './location.types';

/** The system keeps these names across app updates, and drops a registration whose name is no longer defined. */
export const TASKS = { updates: 'daymark.updates', fence: 'daymark.fence', periodic: 'daymark.periodic' };

const PERIOD_MINUTES = 60;

/** Nothing is deferred, because the library's buffer dies with the process. */
function updateOptions(): Record<CaptureMode, LocationTaskOptions> {
  if (Platform.OS === 'android') {
    return {
      low: { accuracy: Accuracy.Balanced, distanceInterval: 0, timeInterval: 30 * MINUTE_MS },
      precise: { accuracy: Accuracy.High, distanceInterval: 0, timeInterval: 10 * MINUTE_MS },
    };
  }
  // Once iOS has paused updates, it does not start them again by itself.
  const unpaused = { pausesUpdatesAutomatically: false };
  return {
    low: { ...unpaused, accuracy: Accuracy.Low, distanceInterval: 500 },
    precise: { ...unpaused, accuracy: Accuracy.Balanced, showsBackgroundLocationIndicator: true },
  };
}

export async function register(mode: CaptureMode): Promise<void> {
  await startLocationUpdatesAsync(TASKS.updates, updateOptions()[mode]);
  await registerTaskAsync(TASKS.periodic, { minimumInterval: PERIOD_MINUTES });
}

/**
 * Asks again for the updates that are registered. When Android restarts the process, the library loses
 * their interval, and asks for nothing at all if location is switched off at that moment.
 */
export async function renew(): Promise<void> {
  const saved = await getTaskOptionsAsync<LocationTaskOptions | null>(TASKS.updates);
  const options = Object.values(updateOptions()).find(({ accuracy }) => accuracy === saved?.accuracy);
  if (options) await startLocationUpdatesAsync(TASKS.updates, options);
}

/** Goes through the task manager, since Android's `stopGeofencingAsync` throws once permission is revoked. */
export async function unregister(): Promise<void> {
  for (const name of Object.values(TASKS)) {
    if (await isTaskRegisteredAsync(name)) await unregisterTaskAsync(name);
  }
}
