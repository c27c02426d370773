import { getDistance } from 'geolib';
import { MINUTE_MS } from '@/utils/day';
import { createAppProcess } from './app-process';

export const GEOFENCE_EVENTS = { Enter: 1, Exit: 2 };

const IOS_SIGNIFICANT_CHANGE_M = 500;
const ANDROID_BACKGROUND_INTERVAL_MS = 15 * MINUTE_MS;
/** Both platforms treat `minimumInterval` as a lower bound, and run an unused app's task about once a day. */
const PERIODIC_INTERVAL_MS = 24 * 60 * MINUTE_MS;

/**
 * The OS and the native half of expo-location, expo-task-manager and expo-background-task. Comments name the
 * library source that each rule follows. `loadBundle(appProcess)` runs the app's entry point at each launch.
 */
export function createLocationOs(platform, clock, loadBundle) {
  let lastUpdate = null;
  let lastPeriodicRunAt = clock.now();
  let isInsideGeofence = null;

  const canCapture = () => os.permission.level === 'always' && os.servicesOn;
  const findTaskName = (type) => [...os.tasks].find(([, task]) => task.type === type)?.[0];

  function startConsumer({ type, options }) {
    // LocationTaskConsumer.kt, GeofencingTaskConsumer.kt: without a provider they only log a warning.
    const isAvailable = platform === 'ios' || canCapture();
    if (type === 'updates') os.updateOptions = isAvailable ? options : null;
    if (type === 'geofence') {
      os.geofence = isAvailable ? options.regions[0] : null;
      isInsideGeofence = null;
    }
  }

  function isUpdateDue(reading) {
    if (!os.updateOptions) return false;
    if (!lastUpdate) return true;
    const { timeInterval = 0, distanceInterval = 0 } = os.updateOptions;
    if (platform === 'android') {
      return (
        reading.timestamp - lastUpdate.timestamp >= Math.max(timeInterval, ANDROID_BACKGROUND_INTERVAL_MS)
      );
    }
    // EXLocationTaskConsumer.m starts both services, but only significant-change monitoring relaunches the app.
    const minDistance = os.appProcess?.isAlive ? distanceInterval : IOS_SIGNIFICANT_CHANGE_M;
    return getDistance(lastUpdate.coords, reading.coords) >= minDistance;
  }

  /** Registration reports the initial state, so a task that registers a geofence can trigger itself. */
  async function emitGeofenceEvents() {
    for (let eventCount = 0; os.geofence; eventCount += 1) {
      if (eventCount > 10) throw new Error(`Geofence loop: ${eventCount} events for one position.`);
      const isInside = getDistance(os.geofence, os.coords) <= os.geofence.radius;
      if (isInside === isInsideGeofence) return;
      isInsideGeofence = isInside;
      // EXGeofencingTaskConsumer.m reads `notifyOnEntry`, so iOS ignores `notifyOnEnter`.
      if (isInside && platform === 'android' && !os.geofence.notifyOnEnter) return;
      const eventType = isInside ? GEOFENCE_EVENTS.Enter : GEOFENCE_EVENTS.Exit;
      await os.runTask('geofence', { eventType, region: os.geofence });
    }
  }

  const os = {
    platform,
    clock,
    permission: { level: 'none', precise: true },
    servicesOn: true,
    isOnline: true,
    /** Persisted registrations, as `{ type, options }` by task name. */
    tasks: new Map(),
    /** The active location request and geofence. Either can be null although its task is registered. */
    updateOptions: null,
    geofence: null,
    /** The device's position; null without a signal. */
    coords: null,
    cachedReading: null,
    appProcess: null,

    readPosition() {
      const unknown = platform === 'ios' ? -1 : 0;
      const altitudeAccuracy = os.coords.altitude === undefined ? unknown : 10;
      const defaults = { accuracy: 20, speed: unknown, heading: unknown, altitude: 0, altitudeAccuracy };
      os.cachedReading = { timestamp: clock.now(), coords: { ...defaults, ...os.coords } };
      return os.cachedReading;
    },

    registerTask(taskName, type, options) {
      os.tasks.set(taskName, { type, options });
      startConsumer({ type, options });
    },

    unregisterTask(taskName) {
      const task = os.tasks.get(taskName);
      // EXTaskService.m, TaskService.java.
      if (!task) throw new Error(`Task '${taskName}' not found.`);
      os.tasks.delete(taskName);
      if (task.type === 'updates') os.updateOptions = null;
      if (task.type === 'geofence') os.geofence = null;
    },

    /** Returns the running process, launching one if necessary. */
    launchApp() {
      if (os.appProcess?.isAlive) return os.appProcess;
      os.appProcess = createAppProcess();
      for (const { type, options } of os.tasks.values()) {
        // LocationArguments.kt casts the restored `timeInterval` to Long, which yields null for an Int.
        startConsumer({ type, options: { ...options, timeInterval: undefined } });
      }
      loadBundle(os.appProcess);
      return os.appProcess;
    },

    /** Delivers one event. It is never redelivered, even if the task fails or the process is killed. */
    async runTask(type, data, error = null) {
      const taskName = findTaskName(type);
      if (!taskName) return undefined;
      const appProcess = os.launchApp();
      const executor = appProcess.executors.get(taskName);
      // TaskManager.ts unregisters a task that the bundle did not define while loading.
      if (!executor) return os.unregisterTask(taskName);
      return appProcess.run(() => executor({ data, error }));
    },

    setServicesOn(servicesOn) {
      os.servicesOn = servicesOn;
      if (!servicesOn && platform === 'android') os.geofence = null;
    },

    /** Moves the device to `coords` at the clock's current time, and delivers every event that is due. */
    async moveTo(coords) {
      os.coords = coords;
      if (coords && canCapture()) {
        const reading = os.readPosition();
        if (isUpdateDue(reading)) {
          lastUpdate = reading;
          await os.runTask('updates', { locations: [reading] });
        }
        await emitGeofenceEvents();
      }
      // BackgroundTaskScheduler.swift and .kt require network connectivity.
      if (os.isOnline && clock.now() - lastPeriodicRunAt >= PERIODIC_INTERVAL_MS) {
        lastPeriodicRunAt = clock.now();
        await os.runTask('periodic', null);
      }
    },
  };
  return os;
}
