import { GEOFENCE_EVENTS } from './location-os';

let os;

/** Routes the modules below to `locationOs`. Tests install them with `jest.mock`. */
export function setCurrentOs(locationOs) {
  os = locationOs;
}

function defineNativeFunction(implementation) {
  return (...args) => os.appProcess.step(() => implementation(...args));
}

function hasPermission(grant) {
  // With location services off, iOS reports the app's authorization as denied.
  if (os.platform === 'ios' && !os.servicesOn) return false;
  return os.permission.level === 'always' || os.permission.level === grant;
}

function assertPermission(grant) {
  if (!hasPermission(grant)) throw new Error(`Location permission '${grant}' is not granted.`);
}

function getAccuracyDetails() {
  if (os.platform === 'ios') return { ios: { accuracy: os.permission.precise ? 'full' : 'reduced' } };
  return { android: { accuracy: os.permission.precise ? 'fine' : 'coarse' } };
}

export const expoLocation = {
  Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4 },
  GeofencingEventType: GEOFENCE_EVENTS,
  hasServicesEnabledAsync: defineNativeFunction(() => os.servicesOn),
  getForegroundPermissionsAsync: defineNativeFunction(() => ({
    granted: hasPermission('while-using'),
    canAskAgain: true,
    ...getAccuracyDetails(),
  })),
  getBackgroundPermissionsAsync: defineNativeFunction(() => ({
    granted: hasPermission('always'),
    canAskAgain: true,
  })),
  requestForegroundPermissionsAsync: defineNativeFunction(() => {
    os.permission.level = 'while-using';
  }),
  requestBackgroundPermissionsAsync: defineNativeFunction(() => {
    if (hasPermission('while-using')) os.permission.level = 'always';
  }),
  getLastKnownPositionAsync: defineNativeFunction(({ maxAge }) => {
    assertPermission('while-using');
    const reading = os.cachedReading;
    return reading && os.clock.now() - reading.timestamp <= maxAge ? reading : null;
  }),
  getCurrentPositionAsync: defineNativeFunction(() => {
    assertPermission('while-using');
    if (!os.coords || !os.servicesOn) throw new Error('Current location is unavailable.');
    return os.readPosition();
  }),
  startLocationUpdatesAsync: defineNativeFunction((taskName, options) => {
    // LocationModule.swift checks only the foreground permission; LocationModule.kt checks both.
    assertPermission(os.platform === 'ios' ? 'while-using' : 'always');
    os.registerTask(taskName, 'updates', options);
  }),
  startGeofencingAsync: defineNativeFunction((taskName, regions) => {
    assertPermission('always');
    os.registerTask(taskName, 'geofence', { regions });
  }),
};

export const expoTaskManager = {
  defineTask: (taskName, executor) => os.appProcess.executors.set(taskName, executor),
  isTaskRegisteredAsync: defineNativeFunction((taskName) => os.tasks.has(taskName)),
  getTaskOptionsAsync: defineNativeFunction((taskName) => os.tasks.get(taskName)?.options ?? null),
  unregisterTaskAsync: defineNativeFunction((taskName) => os.unregisterTask(taskName)),
};

export const expoBackgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: defineNativeFunction((taskName, options) => {
    if (!os.appProcess.executors.has(taskName)) throw new Error(`Task '${taskName}' is not defined.`);
    if (!os.tasks.has(taskName)) os.registerTask(taskName, 'periodic', options);
  }),
};

export const reactNative = {
  Platform: {
    get OS() {
      return os.platform;
    },
  },
};
