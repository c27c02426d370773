import { createFixDispatcher } from '@/services/location/fix-dispatcher';
import type { Location, LocationAccess } from '@/services/location/location.types';
import { showToast } from '@/components/ui';
import { CITIES, type CityName } from '../sample/cities';
import { stored } from '../stored';
import { browserClock } from './clock';

interface PhoneState extends Omit<LocationAccess, 'level'> {
  /** Null follows the browser's own permission, which counts as "always" when it is granted. */
  level: LocationAccess['level'] | null;
  /** The answer to the "always" prompt, which a browser does not have. */
  acceptsAlways: boolean;
  /** Makes `start` reject, as a refused registration does on a device. */
  failsToStart: boolean;
  /** Where the developer panel put the phone; null for the browser's own position. */
  city: CityName | null;
}

/** Presetting `{ level: 'always' }` gives a phone on which tracking is healthy. */
export const usePhoneLocation = stored<PhoneState>('location', {
  level: null,
  canAsk: true,
  precise: true,
  servicesOn: true,
  acceptsAlways: true,
  failsToStart: false,
  city: null,
});

type Reading = Pick<GeolocationCoordinates, 'latitude' | 'longitude' | 'accuracy'>;

const APPROXIMATE_ACCURACY_M = 3000;
const TIMEOUT_MS = 8000;

const dispatcher = createFixDispatcher();
let watchId: number | undefined;

async function isBrowserAllowed(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
}

function getBrowserPosition(): Promise<GeolocationPosition | GeolocationPositionError> {
  // While a watch runs, the browser keeps its position up to date and answers only when that changes.
  const maximumAge = watchId === undefined ? 0 : Infinity;
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: TIMEOUT_MS, maximumAge }),
  );
}

async function getAccess(): Promise<LocationAccess> {
  const { level, canAsk, precise, servicesOn } = usePhoneLocation.getState();
  return { level: level ?? ((await isBrowserAllowed()) ? 'always' : 'none'), canAsk, precise, servicesOn };
}

async function readPosition(): Promise<Reading | null> {
  const { city } = usePhoneLocation.getState();
  if (city) return { latitude: CITIES[city].lat, longitude: CITIES[city].lon, accuracy: 20 };
  const answer = (await isBrowserAllowed()) ? await getBrowserPosition() : null;
  return answer && 'coords' in answer ? answer.coords : null;
}

async function dispatchReading(reading: Reading | null): Promise<boolean> {
  const { level, precise, servicesOn } = await getAccess();
  if (!reading || level === 'none' || !servicesOn) return false;
  const timestamp = browserClock.now();
  await dispatcher.dispatch([
    {
      timestamp,
      tzOffsetMin: browserClock.readZone()(timestamp),
      lat: reading.latitude,
      lon: reading.longitude,
      accuracyM: precise ? reading.accuracy : APPROXIMATE_ACCURACY_M,
      // With no speed, a position between two quick moves would be judged as flown over.
      speed: 0,
    },
  ]);
  return true;
}

function stopWatching(): void {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

export const browserLocation: Location = {
  onFixes: dispatcher.setHandler,
  getAccess,
  async requestAccess(grant) {
    const { level, canAsk } = await getAccess();
    const { acceptsAlways, city } = usePhoneLocation.getState();
    if (!canAsk || level === 'always' || level === grant) return;
    if (grant === 'always') {
      if (acceptsAlways) usePhoneLocation.setState({ level: grant });
      return;
    }
    const answer = city ? null : await getBrowserPosition();
    const refused = answer && 'code' in answer && answer.code === answer.PERMISSION_DENIED;
    usePhoneLocation.setState(refused ? { level: 'none', canAsk: false } : { level: grant });
  },
  async openServicesSettings() {
    showToast('In a browser, the location switch is in the developer panel.');
  },
  async start() {
    dispatcher.enable();
    if (usePhoneLocation.getState().failsToStart) throw new Error('start failed: failsToStart is true.');
    const watching = (await getAccess()).level === 'always' && (await isBrowserAllowed());
    stopWatching();
    if (!watching) return;
    watchId = navigator.geolocation.watchPosition(({ coords }) => {
      if (!usePhoneLocation.getState().city) void dispatchReading(coords);
    });
  },
  samplePosition: async () =>
    dispatcher.isEnabled() &&
    readPosition()
      .then(dispatchReading)
      .catch(() => false),
  async stop() {
    stopWatching();
    await dispatcher.disable();
  },
};
