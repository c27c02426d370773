import { gapsOf, isCounted } from '@/features/days/utils/ledger';
import { presenceOf } from '@/features/presence/utils/presence';
import { tripsOf } from '@/features/trips/utils/trips';
import { HOUR_MS, toIso, toRanges } from '@/utils/day';
import { seededRandom } from '../../../dev/sample/random';
import { openApp } from '../../support/app';
import { createYearSamples, END_TIME, isWithin, REVOKED_PERIOD, START_COORDS } from './support/journey';
import { installApp } from './support/phone';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const KILL_PROBABILITY = 0.1;
/** Exceeds the number of native and SQL calls that the save and the day update make together. */
const MAX_STEPS_UNTIL_KILL = 30;

const samples = createYearSamples();
const formatRange = ({ start, end }) => `${toIso(start)} ${toIso(end)}`;

/** Copies each inserted point to `saved_points` in the same transaction, so that table holds every committed fix. */
async function addAuditTrigger(phone) {
  await phone.query('CREATE TABLE saved_points AS SELECT * FROM points');
  await phone.query(`CREATE TRIGGER audit_points AFTER INSERT ON points BEGIN
    INSERT INTO saved_points SELECT * FROM points WHERE timestamp = NEW.timestamp; END`);
}

/** The user opens the app only at the start, to grant the revoked permission again, and at the end. */
async function simulateYear(platform) {
  const phone = await installApp(platform, START_COORDS, -300);
  const { os, clock } = phone;
  await addAuditTrigger(phone);
  const random = seededRandom(SEED);
  const killedSamples = new Set();

  for (const [index, sample] of samples.entries()) {
    clock.instant = sample.timestamp;
    clock.offsetMin = sample.offsetMin;
    os.isOnline = sample.isOnline;
    phone.notifier.deliver();
    if (isWithin(sample.day, REVOKED_PERIOD)) {
      os.permission.level = 'none';
    } else if (os.permission.level === 'none') {
      os.permission.level = 'always';
      await phone.openApp();
    }

    // A kill before the commit drops the batch. Each event spans two samples, so it survives one kill.
    const shouldKill = random() < KILL_PROBABILITY && !killedSamples.has(samples[index - 1]);
    const appProcess = shouldKill ? os.launchApp() : null;
    if (appProcess) {
      appProcess.stepsUntilKill = Math.floor(random() * MAX_STEPS_UNTIL_KILL);
      killedSamples.add(sample);
    }
    await os.moveTo(sample.coords);
    appProcess?.kill();
  }

  clock.instant = END_TIME;
  const { core } = await phone.openApp();
  return {
    clock,
    killedSamples,
    notices: phone.notifier.shown,
    ledger: core.journal.store.getState(),
    points: await phone.readPoints(),
    savedPoints: await phone.query('SELECT * FROM saved_points'),
  };
}

describe.each(['ios', 'android'])('a simulated year on %s', (platform) => {
  let year;
  beforeAll(async () => {
    year = await simulateYear(platform);
  }, 240_000);

  test('kills land both before and after the commit', () => {
    const savedTimestamps = new Set(year.savedPoints.map((point) => point.timestamp));
    const outcomes = [...year.killedSamples]
      .filter((sample) => sample.isOnline && !sample.isNoise && !isWithin(sample.day, REVOKED_PERIOD))
      .map((sample) => savedTimestamps.has(sample.timestamp));
    expect(new Set(outcomes)).toEqual(new Set([true, false]));
  });

  test('every saved fix is still stored, unless it was thinned from a run in one country', () => {
    const lostPoints = year.savedPoints.filter(({ timestamp, countryCode }) => {
      const nextIndex = year.points.findIndex((point) => point.timestamp >= timestamp);
      const [previous, next] = [year.points[nextIndex - 1], year.points[nextIndex]];
      if (next?.timestamp === timestamp) return false;
      const isInsideRun = previous?.countryCode === countryCode && next?.countryCode === countryCode;
      return !isInsideRun || timestamp - previous.timestamp >= HOUR_MS;
    });
    expect(year.savedPoints.length).toBeGreaterThan(900);
    expect(lostPoints).toEqual([]);
  });

  test('no day with a recorded US presence is counted', () => {
    const usTimestamps = new Set(
      year.savedPoints.filter((point) => point.countryCode === 'US').map((point) => point.timestamp),
    );
    const usDays = new Set(
      samples.filter((sample) => !sample.isNoise && usTimestamps.has(sample.timestamp)).map(({ day }) => day),
    );
    const countedDays = year.ledger.days.filter((record) => isCounted(year.ledger, record));
    // January 1–10, July 31–August 5, August 20 and September 20–22.
    expect(usDays.size).toBe(10 + 6 + 1 + 3);
    expect(countedDays.filter(({ day }) => usDays.has(day))).toEqual([]);
  });

  test('the days that are not full match the itinerary', () => {
    const days = year.ledger.days.filter((record) => !record.isFullForeignDay).map(({ day }) => day);
    expect(toRanges(days).map(formatRange)).toEqual([
      '2026-01-01 2026-01-11', // New York, and the arrival day
      '2026-04-14 2026-04-15', // the ferry
      '2026-07-31 2026-08-05', // Los Angeles
      '2026-08-20 2026-08-20', // the half-hour border crossing
      '2026-09-01 2026-09-24', // no permission, Los Angeles, the skipped date and the arrival day
    ]);
  });

  test('the trailing count is the year less those days', () => {
    expect(presenceOf(year.ledger).trailingDays).toBe(365 - (11 + 2 + 6 + 1 + 24));
  });

  test('the trips match the itinerary, without overflown countries or noise', () => {
    expect(tripsOf(year.ledger).map((trip) => `${trip.country} ${formatRange(trip)}`)).toEqual([
      'US 2026-01-01 2026-01-10',
      'PT 2026-01-11 2026-02-27',
      'ES 2026-02-27 2026-03-01',
      'DE 2026-03-01 2026-04-10',
      'NL 2026-04-10 2026-04-14',
      'GB 2026-04-15 2026-05-21', // May 21 inherits the country of the last point of May 20
      'TH 2026-05-21 2026-07-01',
      'AU 2026-07-01 2026-07-31',
      'US 2026-07-31 2026-08-05',
      'MX 2026-08-05 2026-08-31',
      'US 2026-08-20 2026-08-20',
      'US 2026-09-20 2026-09-22',
      'AU 2026-09-24 2026-11-01',
      'JP 2026-11-01 2027-01-01',
    ]);
  });

  test('only the days without permission are gaps', () => {
    expect(gapsOf(year.ledger)).toEqual([REVOKED_PERIOD]);
  });

  test('the reminder fires once, three days after the permission is revoked', () => {
    const septemberDates = year.notices
      .map(({ at }) => new Date(at - 7 * HOUR_MS).toISOString().slice(0, 10))
      .filter((date) => date.startsWith('2026-09'));
    expect(septemberDates).toEqual(['2026-09-03']);
  });

  test('the incrementally updated days equal a rebuild from the stored points', async () => {
    const rebuilt = await openApp({}, { clock: year.clock });
    await rebuilt.capture(year.points);
    // One large batch is thinned slightly more than single fixes are, so `pointCount` can differ.
    const expectedDays = rebuilt
      .ledger()
      .days.map((record) => ({ ...record, pointCount: expect.any(Number) }));
    expect(year.ledger.days).toEqual(expectedDays);
  });
});
