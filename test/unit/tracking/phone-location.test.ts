import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@/utils/day';
import { GEOFENCE_EVENTS } from '../../fakes/os/location-os';
import { installApp } from './support/phone';

const LISBON = { latitude: 38.7077, longitude: -9.1466 };
const MADRID = { latitude: 40.4168, longitude: -3.7038 };

/** Advances the clock by `minutes` and returns a reading at `coords`, without delivering it. */
function takeReading(phone, minutes, coords) {
  phone.advanceMinutes(minutes);
  phone.os.coords = coords;
  return phone.os.readPosition();
}

const deliverReadings = (phone, ...locations) => phone.os.runTask('updates', { locations });
const getTaskTypes = ({ os }) => [...os.tasks.values()].map((task) => task.type).sort();

describe.each(['ios', 'android'])('on %s', (platform) => {
  let phone;
  beforeEach(async () => {
    phone = await installApp(platform, LISBON);
  });

  test('onboarding registers location updates, a geofence and the periodic task', () => {
    expect(getTaskTypes(phone)).toEqual(['geofence', 'periodic', 'updates']);
  });

  test('turning tracking off unregisters every task', async () => {
    await (await phone.openApp()).tracking.setOn(false);
    expect(getTaskTypes(phone)).toEqual([]);
  });

  test('turning tracking off also works after the permission is revoked', async () => {
    phone.os.permission.level = 'none';
    await (await phone.openApp()).tracking.setOn(false);
    expect(getTaskTypes(phone)).toEqual([]);
  });

  test('a downgrade to "while using" unregisters every task', async () => {
    phone.os.permission.level = 'while-using';
    await phone.openApp();
    expect(getTaskTypes(phone)).toEqual([]);
  });

  test('opening the app saves a sample with only the "while using" permission', async () => {
    phone.os.permission.level = 'while-using';
    phone.advanceMinutes(300);
    phone.os.coords = MADRID;
    await phone.openApp();
    expect(await phone.readCountries()).toEqual(['PT', 'ES']);
  });

  test('a location update relaunches a killed app and is saved', async () => {
    phone.os.appProcess.kill();
    await deliverReadings(phone, takeReading(phone, 300, MADRID));
    expect(await phone.readCountries()).toEqual(['PT', 'ES']);
  });

  test('a geofence exit saves the current position instead of the center of the region', async () => {
    takeReading(phone, 300, MADRID);
    await phone.os.runTask('geofence', { eventType: GEOFENCE_EVENTS.Exit, region: phone.os.geofence });
    expect(await phone.readCountries()).toEqual(['PT', 'ES']);
  });

  test('the geofence follows the device', async () => {
    await deliverReadings(phone, takeReading(phone, 300, MADRID));
    expect(phone.os.geofence).toMatchObject(MADRID);
  });

  test('the periodic task saves a point on a stationary day', async () => {
    phone.advanceMinutes(24 * 60);
    await phone.os.runTask('periodic', null);
    expect((await phone.readPoints()).at(-1).timestamp).toBe(phone.clock.now());
  });

  test('an unknown speed and altitude are stored as null', async () => {
    expect(await phone.readPoints()).toMatchObject([{ speed: null, altitude: null }]);
  });

  test.each(['updates', 'geofence'])('an error event of the %s task is ignored', async (type) => {
    await phone.os.runTask(type, platform === 'ios' ? null : {}, { code: 0, message: 'Location unknown' });
    expect(await phone.readCountries()).toEqual(['PT']);
  });

  test('approximate permission is reported as such', async () => {
    phone.os.permission.precise = false;
    expect((await phone.openApp()).tracking.store.getState().health).toBe('approximate');
  });

  test('disabled location services are not reported as a denied permission', async () => {
    phone.os.setServicesOn(false);
    expect((await phone.openApp()).tracking.store.getState().health).toBe('services-off');
  });
});

test.each([
  ['ios', 'low', { accuracy: 2, distanceInterval: 500, pausesUpdatesAutomatically: false }],
  [
    'ios',
    'precise',
    { accuracy: 3, showsBackgroundLocationIndicator: true, pausesUpdatesAutomatically: false },
  ],
  ['android', 'low', { accuracy: 3, distanceInterval: 0, timeInterval: 30 * MINUTE_MS }],
  ['android', 'precise', { accuracy: 4, distanceInterval: 0, timeInterval: 10 * MINUTE_MS }],
])('on %s, the %s mode requests its documented options', async (platform, accuracyMode, expected) => {
  const phone = await installApp(platform, LISBON);
  await (await phone.openApp()).core.settings.update({ accuracyMode });
  await setImmediate();
  expect(phone.os.updateOptions).toEqual(expected);
});

describe('after an Android process restart', () => {
  let phone;
  beforeEach(async () => {
    phone = await installApp('android', LISBON);
    phone.os.appProcess.kill();
  });

  test('the periodic task restores the update interval', async () => {
    await phone.os.runTask('periodic', null);
    expect(phone.os.updateOptions.timeInterval).toBe(30 * MINUTE_MS);
  });

  test('the periodic task restarts updates that were dropped while location services were off', async () => {
    phone.os.setServicesOn(false);
    phone.os.launchApp();
    phone.os.setServicesOn(true);
    expect(phone.os.updateOptions).toBeNull();
    await phone.os.runTask('periodic', null);
    expect(phone.os.updateOptions).not.toBeNull();
  });

  test('a false geofence exit does not register the same region again', async () => {
    const region = phone.os.geofence;
    await phone.os.runTask('geofence', { eventType: GEOFENCE_EVENTS.Exit, region });
    expect(phone.os.geofence).toBe(region);
  });
});

describe('readings', () => {
  let phone;
  beforeEach(async () => {
    phone = await installApp('ios', LISBON);
  });

  /** Makes the next position request hang, and returns the function that completes it. */
  function deferPositionRequest() {
    let resolveRequest;
    const request = new Promise((resolve) => (resolveRequest = resolve));
    jest.spyOn(phone.os, 'readPosition').mockReturnValueOnce(request);
    phone.advanceMinutes(300);
    return async (coords) => {
      resolveRequest(takeReading(phone, 0, coords));
      await setImmediate();
    };
  }

  test('a repeat of the same position within seconds is not saved', async () => {
    await deliverReadings(phone, takeReading(phone, 0.1, LISBON));
    expect(await phone.readPoints()).toHaveLength(1);
  });

  test('a repeat of the same position just after midnight is saved', async () => {
    const beforeMidnight = takeReading(phone, 11 * 60 + 59, LISBON);
    await deliverReadings(phone, beforeMidnight, takeReading(phone, 2, LISBON));
    expect((await phone.readPoints()).at(-1).timestamp).toBe(Date.parse('2026-01-02T00:01Z'));
  });

  test('a much more accurate reading of the same position is saved', async () => {
    await deliverReadings(phone, takeReading(phone, 0.1, { ...LISBON, accuracy: 5 }));
    expect(await phone.readPoints()).toMatchObject([{ accuracyM: 20 }, { accuracyM: 5 }]);
  });

  test('a reading delivered after a flight takes the time zone at its position', async () => {
    const reading = takeReading(phone, 300, MADRID);
    phone.advanceMinutes(14 * 60);
    phone.clock.offsetMin = 9 * 60;
    await deliverReadings(phone, reading);
    expect((await phone.readPoints()).at(-1).tzOffsetMin).toBe(60);
  });

  test('a reading at (0, 0) does not move the geofence', async () => {
    await deliverReadings(phone, takeReading(phone, 60, { latitude: 0, longitude: 0 }));
    expect(phone.os.geofence).toMatchObject(LISBON);
  });

  test('a batch whose write failed is saved with the next batch', async () => {
    await phone.query(
      `CREATE TRIGGER fail BEFORE INSERT ON points BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );
    await expect(deliverReadings(phone, takeReading(phone, 300, MADRID))).rejects.toMatchObject({
      message: 'disk full',
    });
    await phone.query('DROP TRIGGER fail');
    await deliverReadings(phone, takeReading(phone, 300, LISBON));
    expect(await phone.readCountries()).toEqual(['PT', 'ES', 'PT']);
  });

  test('without a signal, the periodic task saves a position cached within the hour', async () => {
    const { timestamp } = takeReading(phone, 24 * 60, LISBON);
    phone.os.coords = null;
    phone.advanceMinutes(45);
    await phone.os.runTask('periodic', null);
    expect((await phone.readPoints()).at(-1).timestamp).toBe(timestamp);
  });

  test('a position request that hangs times out after 8 seconds', async () => {
    const { tracking } = await phone.openApp();
    deferPositionRequest();
    const hasFix = tracking.restart();
    await setImmediate();
    jest.advanceTimersByTime(8000);
    expect(await hasFix).toBe(false);
  });

  test('a position that arrives after the timeout is saved', async () => {
    const completeRequest = deferPositionRequest();
    await phone.openApp();
    jest.advanceTimersByTime(8000);
    await completeRequest(MADRID);
    expect(await phone.readCountries()).toEqual(['PT', 'ES']);
  });

  test('a position that arrives after tracking was turned off is discarded', async () => {
    const completeRequest = deferPositionRequest();
    await (await phone.openApp()).tracking.setOn(false);
    await completeRequest(MADRID);
    expect(await phone.readCountries()).toEqual(['PT']);
  });
});

test('after a kill at any step of a task, the next launch counts exactly the committed fixes', async () => {
  const outcomes = new Set();
  for (let stepCount = 0, wasKilled = true; wasKilled; stepCount += 1) {
    const phone = await installApp('android', LISBON);
    phone.os.appProcess.stepsUntilKill = stepCount;
    await deliverReadings(phone, takeReading(phone, 300, MADRID));
    wasKilled = !phone.os.appProcess.isAlive;
    phone.os.appProcess.kill();
    const committedCountries = await phone.readCountries();
    outcomes.add(committedCountries.join());

    phone.os.coords = null;
    phone.advanceMinutes(10);
    const { core } = await phone.openApp();
    expect(core.journal.store.getState().days[0].countries).toEqual(committedCountries);
  }
  expect([...outcomes]).toEqual(['PT', 'PT,ES']);
});
