/* eslint-disable @typescript-eslint/no-require-imports -- A `jest.mock` factory cannot reference imports. */
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createPhoneLocation } from '@/services/location/phone-location';
import { fromIso, MINUTE_MS } from '@/utils/day';
import { launch } from '../../../../app/runtime/launch';
import { clockAt } from '../../../../dev/node/clock';
import { nodeSqlite } from '../../../../dev/node/sqlite';
import { setCurrentOs } from '../../../fakes/os/expo-modules';
import { createLocationOs } from '../../../fakes/os/location-os';
import { testServices } from '../../../support/app';

jest.mock('expo-location', () => require('../../../fakes/os/expo-modules').expoLocation);
jest.mock('expo-task-manager', () => require('../../../fakes/os/expo-modules').expoTaskManager);
jest.mock('expo-background-task', () => require('../../../fakes/os/expo-modules').expoBackgroundTask);
jest.mock('react-native', () => require('../../../fakes/os/expo-modules').reactNative);
jest.mock('expo-linking', () => ({}));

// Fake timers keep the timeouts of a killed process from firing.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const databaseDirectory = mkdtempSync(join(tmpdir(), 'daymark-capture-'));
afterAll(() => rmSync(databaseDirectory, { recursive: true }));

const assetCache = {};
const cachedAssets = {
  read: async (path) => (assetCache[path] ??= new Uint8Array(readFileSync(join('assets', path)))),
};

/** A connection that rolls back any open transaction and closes when `appProcess` is killed. */
function createProcessSqlite(databasePath, appProcess) {
  return {
    async open() {
      const sql = await appProcess.step(() => nodeSqlite(databasePath).open());
      await sql.exec('PRAGMA synchronous = OFF');
      void appProcess.exited.then(() => Promise.allSettled([sql.exec('ROLLBACK'), sql.close()]));
      return {
        ...sql,
        exec: (...args) => appProcess.step(() => sql.exec(...args)),
        run: (...args) => appProcess.step(() => sql.run(...args)),
        all: (...args) => appProcess.step(() => sql.all(...args)),
      };
    },
  };
}

/**
 * Installs the app, with its real location adapter, on a fake OS. Onboarding completes with the "always"
 * permission at `coords`, at 12:00 UTC on 2026-01-01.
 */
export async function installApp(platform, coords, offsetMin = 0) {
  const clock = clockAt(fromIso('2026-01-01'), 12);
  clock.offsetMin = offsetMin;
  const services = testServices(undefined, { clock, assets: cachedAssets });
  const databasePath = join(databaseDirectory, `${randomUUID()}.db`);
  let launched;
  const os = createLocationOs(platform, clock, (appProcess) => {
    const sqlite = createProcessSqlite(databasePath, appProcess);
    launched = launch({ ...services, sqlite, location: createPhoneLocation(clock) });
  });
  setCurrentOs(os);
  os.coords = coords;

  const phone = {
    os,
    clock,
    notifier: services.notifier,
    /** Brings the app to the foreground and returns its runtime. */
    openApp: () =>
      os.launchApp().run(async () => {
        const runtime = await launched.runtime();
        await runtime.resume();
        return runtime;
      }),
    advanceMinutes(minutes) {
      clock.instant += minutes * MINUTE_MS;
    },
    /** Runs `statement` on a separate connection, so it sees only committed rows. */
    async query(statement) {
      const sql = await nodeSqlite(databasePath).open();
      return sql.all(statement).finally(sql.close);
    },
    readPoints: () => phone.query('SELECT * FROM points ORDER BY timestamp'),
    readCountries: async () => (await phone.readPoints()).map((point) => point.countryCode),
  };

  const { tracking, core } = await phone.openApp();
  await tracking.requestAccess('while-using');
  await tracking.requestAccess('always');
  await os.appProcess.run(() => core.settings.update({ onboardingDone: true }));
  return phone;
}
