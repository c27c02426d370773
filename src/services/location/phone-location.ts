import { BackgroundTaskResult } from 'expo-background-task';
import {
  Accuracy,
  GeofencingEventType,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  startGeofencingAsync,
  type LocationObject,
  type LocationRegion,
} from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { HOUR_MS, MINUTE_MS } from '@/utils/day';
import { createQueue } from '@/utils/queue';
import type { Clock } from '../clock/clock.types';
import { phoneClock } from '../clock/phone-clock';
import { createFixDispatcher } from './fix-dispatcher';
import type { Location } from './location.types';
import { phoneAccess } from './phone-access';
import { getNextGeofence, isDuplicate, toFixes } from './readings';
import { registerTasks, renewUpdates, TASK_NAMES, unregisterTasks } from './registrations';

/** Below the time limit of a background task: about 10 seconds on iOS and 15 on Android. */
const SAMPLE_TIMEOUT_MS = 8000;
const MAX_CACHE_AGE_MS = MINUTE_MS;
/** No longer than the periodic task's interval, so a position cached before capture started is never saved. */
const PERIODIC_MAX_CACHE_AGE_MS = HOUR_MS;

/** An error event has null data on iOS and empty data on Android. */
type UpdatesData = { locations?: LocationObject[] } | null;
type GeofenceData = { eventType?: GeofencingEventType; region?: LocationRegion } | null;

export function createPhoneLocation(clock: Clock): Location {
  const dispatcher = createFixDispatcher();
  /** Serializes registration changes, so that none can undo a later `stop`. */
  const enqueue = createQueue();
  let lastReading: LocationObject | null = null;
  let geofence: LocationRegion | null = null;

  /** Registration throws after the permission is revoked. The next event retries it, and Home reports the cause. */
  function enqueueIgnoringErrors(job: () => Promise<void>): Promise<void> {
    return enqueue(job).catch(() => undefined);
  }

  async function updateGeofence(): Promise<void> {
    const nextGeofence = lastReading && getNextGeofence(geofence, lastReading, clock.now());
    if (!nextGeofence || !(await isTaskRegisteredAsync(TASK_NAMES.updates))) return;
    await startGeofencingAsync(TASK_NAMES.geofence, [nextGeofence]);
    geofence = nextGeofence;
  }

  async function handleReadings(readings: readonly LocationObject[]): Promise<void> {
    if (!dispatcher.isEnabled()) return;
    const newReadings: LocationObject[] = [];
    for (const reading of readings) {
      if (lastReading && isDuplicate(lastReading, reading)) continue;
      newReadings.push(reading);
      lastReading = reading;
    }
    if (newReadings.length === 0) return;
    // The geofence does not wait for the recount: if the OS ends the task first, it must still wake the app.
    await Promise.all([
      dispatcher.dispatch(toFixes(newReadings, clock)),
      enqueueIgnoringErrors(updateGeofence),
    ]);
  }

  async function readPosition(maxCacheAgeMs: number): Promise<LocationObject> {
    // The cached position comes first, because iOS may not complete a new request in the background.
    return (
      (await getLastKnownPositionAsync({ maxAge: maxCacheAgeMs })) ??
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
    );
  }

  /** A reading that arrives after the timeout is still dispatched. */
  async function samplePosition(maxCacheAgeMs: number): Promise<boolean> {
    if (!dispatcher.isEnabled()) return false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise<boolean>((resolve) => {
      timer = setTimeout(() => resolve(false), SAMPLE_TIMEOUT_MS);
    });
    const sample = readPosition(maxCacheAgeMs).then(async (reading) => {
      // The timeout covers only the OS request. Ending a task during the write could lose the fix.
      clearTimeout(timer);
      await handleReadings([reading]);
      return true;
    });
    return Promise.race([sample.catch(() => false), timeout]).finally(() => clearTimeout(timer));
  }

  async function runPeriodicTask(): Promise<BackgroundTaskResult> {
    const [hasFix] = await Promise.all([
      samplePosition(PERIODIC_MAX_CACHE_AGE_MS),
      enqueueIgnoringErrors(renewUpdates),
    ]);
    return hasFix ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  }

  return {
    ...phoneAccess,
    samplePosition: () => samplePosition(MAX_CACHE_AGE_MS),
    onFixes(handler) {
      dispatcher.setHandler(handler);
      defineTask<UpdatesData>(TASK_NAMES.updates, ({ data }) => handleReadings(data?.locations ?? []));
      defineTask<GeofenceData>(TASK_NAMES.geofence, async ({ data }) => {
        if (data?.eventType !== GeofencingEventType.Exit) return;
        geofence ??= data.region ?? null;
        await samplePosition(MAX_CACHE_AGE_MS);
      });
      defineTask(TASK_NAMES.periodic, runPeriodicTask);
    },
    start(mode) {
      dispatcher.enable();
      return enqueue(async () => {
        // Android removes geofences when location is switched off, so the next reading must register a new one.
        lastReading = null;
        geofence = null;
        const { level, servicesOn } = await phoneAccess.getAccess();
        // iOS would keep delivering updates in the background, which the user declined.
        if (level === 'while-using') await unregisterTasks();
        // At level 'none' the registrations stay, so that they resume as soon as the permission is granted again.
        if (level === 'always' && servicesOn) await registerTasks(mode);
      });
    },
    async stop() {
      await Promise.all([dispatcher.disable(), enqueue(unregisterTasks)]);
    },
  };
}

export const phoneLocation = createPhoneLocation(phoneClock);
