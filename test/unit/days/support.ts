import { recordOn } from '@/features/days/utils/ledger';
import { fromIso } from '@/utils/day';
import { openApp } from '../../support/app';

const POSITIONS = {
  lisbon: { lat: 38.7, lon: -9.2 },
  madrid: { lat: 40.4168, lon: -3.7038 },
  atlantic: { lat: 40, lon: -12 },
  newYorkAirport: { lat: 40.6413, lon: -73.7781 },
  torontoAirport: { lat: 43.6777, lon: -79.6248 },
  nassauAirport: { lat: 25.039, lon: -77.4662 },
  tijuana: { lat: 32.4, lon: -116.8 },
  mexicanBorder: { lat: 32.525, lon: -117.035 },
  usBorder: { lat: 32.5505, lon: -117.04 },
  escondido: { lat: 33.12, lon: -117.08 },
};

export const JUNE_2 = fromIso('2025-06-02');

/** Creates a scenario fix in June 2025. `dayAndTime` is `DDTHH:MM` in UTC. */
export const createFix = (dayAndTime, positionName, accuracy) => ({
  at: `2025-06-${dayAndTime}:00Z`,
  ...POSITIONS[positionName],
  accuracy,
});

export const openWithFixes = (fixes) => openApp({ today: '2025-06-20', fixes });

export const getRecord = (app, day) => recordOn(app.ledger(), day);
