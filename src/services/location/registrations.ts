import { registerTaskAsync } from 'expo-background-task';
import { Accuracy, startLocationUpdatesAsync, type LocationTaskOptions } from 'expo-location';
import { getTaskOptionsAsync, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';
import { MINUTE_MS } from '@/utils/day';
import type { CaptureMode } from './location.types';

/** Do not rename: registrations persist across app updates, and one with an undefined name is unregistered. */
export const TASK_NAMES = {
  updates: 'daymark.updates',
  geofence: 'daymark.geofence',
  periodic: 'daymark.periodic',
};

const PERIODIC_INTERVAL_MINUTES = 60;

/** Deferred updates are not used, because expo-location buffers them in memory and loses them with the process. */
function getUpdateOptions(): Record<CaptureMode, LocationTaskOptions> {
  if (Platform.OS === 'android') {
    return {
      low: { accuracy: Accuracy.Balanced, distanceInterval: 0, timeInterval: 30 * MINUTE_MS },
      precise: { accuracy: Accuracy.High, distanceInterval: 0, timeInterval: 10 * MINUTE_MS },
    };
  }
  // iOS does not resume updates that it paused automatically.
  const common = { pausesUpdatesAutomatically: false };
  return {
    low: { ...common, accuracy: Accuracy.Low, distanceInterval: 500 },
    precise: { ...common, accuracy: Accuracy.Balanced, showsBackgroundLocationIndicator: true },
  };
}

export async function registerTasks(mode: CaptureMode): Promise<void> {
  await startLocationUpdatesAsync(TASK_NAMES.updates, getUpdateOptions()[mode]);
  await registerTaskAsync(TASK_NAMES.periodic, { minimumInterval: PERIODIC_INTERVAL_MINUTES });
}

/**
 * Requests the registered location updates again. After an Android process restart, expo-location drops
 * `timeInterval`, and requests no updates at all if location services are off at that moment.
 */
export async function renewUpdates(): Promise<void> {
  const registered = await getTaskOptionsAsync<LocationTaskOptions | null>(TASK_NAMES.updates);
  const options = Object.values(getUpdateOptions()).find(({ accuracy }) => accuracy === registered?.accuracy);
  if (options) await startLocationUpdatesAsync(TASK_NAMES.updates, options);
}

/** Uses the task manager, because Android's `stopGeofencingAsync` throws after the permission is revoked. */
export async function unregisterTasks(): Promise<void> {
  for (const taskName of Object.values(TASK_NAMES)) {
    if (await isTaskRegisteredAsync(taskName)) await unregisterTaskAsync(taskName);
  }
}
