import { setImmediate } from 'node:timers/promises';
import { canPrompt } from '@/features/tracking/utils/health';
import { DAY_MS, fromIso } from '@/utils/day';
import { clockAt } from '../../../dev/node/clock';
import { CITIES } from '../../../dev/sample/cities';
import { fakeLocation } from '../../fakes/location';
import { openApp } from '../../support/app';

/** Opens the app with the "always" permission at 12:00 UTC on 2027-01-07. */
async function openTrackingApp(access = {}) {
  const clock = clockAt(fromIso('2027-01-07'), 12);
  const location = fakeLocation(clock);
  Object.assign(location.status, { level: 'always' }, access);
  const app = await openApp({}, { clock, location });
  await app.resume();
  return {
    ...app,
    clock,
    location,
    getState: app.tracking.store.getState,
    getReminderTime: () => app.services.notifier.pending.get('tracking-silence')?.at,
  };
}

describe('health', () => {
  test.each([
    ['working', {}],
    ['denied', { level: 'none' }],
    ['while-using', { level: 'while-using' }],
    ['while-using', { level: 'while-using', precise: false }],
    ['approximate', { precise: false }],
    ['services-off', { servicesOn: false }],
    ['services-off', { servicesOn: false, level: 'none' }],
  ])('is %s on resume after the access changed to %j', async (expectedHealth, access) => {
    const app = await openTrackingApp();
    Object.assign(app.location.status, access);
    await app.resume();
    expect(app.getState().health).toBe(expectedHealth);
  });

  test.each([
    ['working', 3 * DAY_MS - 1],
    ['silent', 3 * DAY_MS],
  ])('is %s at %i ms after the last fix', async (expectedHealth, elapsedMs) => {
    const app = await openTrackingApp();
    await app.location.emit(CITIES.Lisbon);
    app.clock.instant += elapsedMs;
    await app.resume();
    expect(app.getState().health).toBe(expectedHealth);
  });

  test('is not silent because of days on which tracking was off', async () => {
    const app = await openTrackingApp();
    await app.location.emit(CITIES.Lisbon);
    await app.tracking.setOn(false);
    app.clock.instant += 30 * DAY_MS;
    await app.tracking.setOn(true);
    expect(app.getState().health).toBe('working');
  });

  test('is failed from a rejected start until a restart succeeds', async () => {
    const app = await openTrackingApp();
    jest.spyOn(app.location, 'start').mockRejectedValueOnce(new Error('Registration failed.'));
    await app.resume();
    expect(app.getState().health).toBe('failed');
    await app.tracking.restart();
    expect(app.getState().health).toBe('working');
  });

  test('a restart that fails again rejects with a message for the user', async () => {
    const app = await openTrackingApp();
    jest.spyOn(app.location, 'start').mockRejectedValue(new Error('Registration failed.'));
    await expect(app.tracking.restart()).rejects.toThrow('Tracking still couldn’t start.');
  });
});

describe('settings', () => {
  test('no fix is saved after tracking is turned off', async () => {
    const app = await openTrackingApp();
    app.location.position = CITIES.Lisbon;
    await app.tracking.setOn(false);
    await app.resume();
    await app.location.emit(CITIES.Lisbon);
    expect(app.ledger().days).toEqual([]);
  });

  test('turning tracking off waits for the fix that is being saved', async () => {
    const app = await openTrackingApp();
    void app.location.emit(CITIES.Lisbon);
    await app.tracking.setOn(false);
    expect(app.ledger().days).toMatchObject([{ countries: ['PT'] }]);
  });

  test('capture does not run until onboarding is done', async () => {
    const app = await openTrackingApp();
    await app.core.settings.update({ onboardingDone: false });
    await setImmediate();
    expect(app.location.mode).toBeNull();
  });

  test('the "always" prompt is not offered again after it was declined', async () => {
    const app = await openTrackingApp({ level: 'while-using' });
    app.location.answers = [];
    expect(canPrompt(app.getState())).toBe(true);
    await app.tracking.requestAccess('always');
    expect(canPrompt(app.getState())).toBe(false);
  });
});

describe('the silence reminder', () => {
  test('is due three days after capture starts if no fix arrives', async () => {
    const app = await openTrackingApp();
    expect(app.getReminderTime()).toBe(Date.parse('2027-01-10T12:00Z'));
  });

  test('is postponed by each fix', async () => {
    const app = await openTrackingApp();
    app.clock.instant += 2 * DAY_MS;
    await app.location.emit(CITIES.Lisbon);
    expect(app.getReminderTime()).toBe(Date.parse('2027-01-12T12:00Z'));
  });

  test.each([
    ['2027-01-08T21:59+09:00', '2027-01-11T21:59+09:00'],
    ['2027-01-08T22:00+09:00', '2027-01-12T08:00+09:00'],
    ['2027-01-08T03:00+09:00', '2027-01-11T08:00+09:00'],
  ])('avoids the night: a fix at %s makes it due at %s', async (fixTime, expectedTime) => {
    const app = await openTrackingApp();
    Object.assign(app.clock, { instant: Date.parse(fixTime), offsetMin: 540 });
    await app.location.emit(CITIES.Tokyo);
    expect(app.getReminderTime()).toBe(Date.parse(expectedTime));
  });

  test('fires only once for one period without fixes', async () => {
    const app = await openTrackingApp();
    for (let dayCount = 0; dayCount < 10; dayCount += 1) {
      app.clock.instant += DAY_MS;
      app.services.notifier.deliver();
      await app.resume();
    }
    expect(app.services.notifier.shown).toMatchObject([{ title: 'No location for 3 days' }]);
  });

  test('is cancelled when tracking is turned off', async () => {
    const app = await openTrackingApp();
    await app.tracking.setOn(false);
    expect(app.getReminderTime()).toBeUndefined();
  });

  test('is cancelled when its own setting is turned off', async () => {
    const app = await openTrackingApp();
    await app.tracking.setReminder(false);
    expect(app.getReminderTime()).toBeUndefined();
  });

  test('is not scheduled for a user who never granted location', async () => {
    const app = await openTrackingApp({ level: 'none' });
    expect(app.getReminderTime()).toBeUndefined();
  });
});
