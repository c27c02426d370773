import { createFixOutlet } from '@/services/location/fix-outlet';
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
  city: null,
});

type Reading = Pick<GeolocationCoordinates, 'latitude' | 'longitude' | 'accuracy'>;

const APPROXIMATE_M = 3000;
const WAIT_MS = 8000;

const outlet = createFixOutlet();
let watch: number | undefined;

async function isBrowserAllowed(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
}

function askBrowser(): Promise<GeolocationPosition | GeolocationPositionError> {
  // While a watch runs, the browser keeps its position up to date and answers only when that changes.
  const maximumAge = watch === undefined ? 0 : Infinity;
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, { timeout: WAIT_MS, maximumAge }),
  );
}

async function access(): Promise<LocationAccess> {
  const { level, canAsk, precise, servicesOn } = usePhoneLocation.getState();
  return { level: level ?? ((await isBrowserAllowed()) ? 'always' : 'none'), canAsk, precise, servicesOn };
}

async function read(): Promise<Reading | null> {
  const { city } = usePhoneLocation.getState();
  if (city) return { latitude: CITIES[city].lat, longitude: CITIES[city].lon, accuracy: 20 };
  const answer = (await isBrowserAllowed()) ? await askBrowser() : null;
  return answer && 'coords' in answer ? answer.coords : null;
}

async function deliver(reading: Reading | null): Promise<boolean> {
  const { level, precise, servicesOn } = await access();
  if (!reading || level === 'none' || !servicesOn) return false;
  const timestamp = browserClock.now();
  await outlet.send([
    {
      timestamp,
      tzOffsetMin: browserClock.readZone()(timestamp),
      lat: reading.latitude,
      lon: reading.longitude,
      accuracyM: precise ? reading.accuracy : APPROXIMATE_M,
      // With no speed, a position between two quick moves would be judged as flown over.
      speed: 0,
    },
  ]);
  return true;
}

function stopWatching(): void {
  if (watch !== undefined) navigator.geolocation.clearWatch(watch);
  watch = undefined;
}

export const browserLocation: Location = {
  onFixes: outlet.connect,
  access,
  async request(grant) {
    const { level, canAsk } = await access();
    const { acceptsAlways, city } = usePhoneLocation.getState();
    if (!canAsk || level === 'always' || level === grant) return;
    if (grant === 'always') {
      if (acceptsAlways) usePhoneLocation.setState({ level: grant });
      return;
    }
    const answer = city ? null : await askBrowser();
    const refused = answer && 'code' in answer && answer.code === answer.PERMISSION_DENIED;
    usePhoneLocation.setState(refused ? { level: 'none', canAsk: false } : { level: grant });
  },
  async openServicesSettings() {
    showToast('In a browser, the location switch is in the developer panel.');
  },
  async start() {
    outlet.open();
    const watching = (await access()).level === 'always' && (await isBrowserAllowed());
    stopWatching();
    if (!watching) return;
    watch = navigator.geolocation.watchPosition(({ coords }) => {
      if (!usePhoneLocation.getState().city) void deliver(coords);
    });
  },
  sample: async () =>
    outlet.isOpen() &&
    read()
      .then(deliver)
      .catch(() => false),
  async stop() {
    stopWatching();
    await outlet.close();
  },
};
