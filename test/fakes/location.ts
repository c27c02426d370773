import { createFixDispatcher } from '@/services/location/fix-dispatcher';

/**
 * Starts with no permission and no position. `status` is the reported access, `answers` lists the grants that
 * the user accepts, and `mode` is the active capture mode or null. `emit` dispatches a fix while `mode` is set.
 */
export function fakeLocation(clock) {
  const dispatcher = createFixDispatcher();
  const location = {
    status: { level: 'none', canAsk: true, precise: true, servicesOn: true },
    answers: ['while-using', 'always'],
    position: null,
    mode: null,
    onFixes: dispatcher.setHandler,
    getAccess: async () => ({ ...location.status }),
    async requestAccess(grant) {
      if (location.answers.includes(grant)) location.status.level = grant;
    },
    openServicesSettings: async () => undefined,
    async start(mode) {
      dispatcher.enable();
      location.mode = mode;
    },
    async stop() {
      location.mode = null;
      await dispatcher.disable();
    },
    async emit({ timestamp = clock.now(), lat, lon, accuracy = 20 }) {
      if (location.mode) await dispatcher.dispatch([{ timestamp, lat, lon, accuracyM: accuracy }]);
    },
    async samplePosition() {
      if (location.position) await location.emit(location.position);
      return location.position !== null;
    },
  };
  return location;
}
