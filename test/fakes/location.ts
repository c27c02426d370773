import { createFixOutlet } from '@/services/location/fix-outlet';

/**
 * Starts with no access and no position. `status` is what the system reports, `answers` the prompts that the
 * user accepts, and `mode` what is being captured, null when nothing is. `emit` sends a fix while that lasts.
 */
export function fakeLocation(clock) {
  const outlet = createFixOutlet();
  const location = {
    status: { level: 'none', canAsk: true, precise: true, servicesOn: true },
    answers: ['while-using', 'always'],
    position: null,
    mode: null,
    onFixes: outlet.connect,
    access: async () => ({ ...location.status }),
    async request(grant) {
      if (location.answers.includes(grant)) location.status.level = grant;
    },
    openServicesSettings: async () => undefined,
    async start(mode) {
      outlet.open();
      location.mode = mode;
    },
    async stop() {
      location.mode = null;
      await outlet.close();
    },
    async emit({ timestamp = clock.now(), lat, lon, accuracy = 20 }) {
      if (location.mode) await outlet.send([{ timestamp, lat, lon, accuracyM: accuracy }]);
    },
    async sample() {
      if (location.position) await location.emit(location.position);
      return location.position !== null;
    },
  };
  return location;
}
