import { editDay } from '@/features/days/services/day-edit.service';
import { pointsTable } from '@/features/days/services/tables';
import { recordOn } from '@/features/days/utils/ledger';
import { todayOn } from '@/services/clock/clock.types';
import { phoneClock } from '@/services/clock/phone-clock';
import { fromIso, MINUTE_MS, toIso } from '@/utils/day';
import { CITIES } from '../../../dev/sample/cities';
import { toFix } from '../../../dev/scenario/apply-scenario';
import { openApp } from '../../support/app';

const TIJUANA = { lat: 32.51, lon: -117.05 };
const SAN_YSIDRO = { lat: 32.56, lon: -117.05 };

const createFix = (at, { lat, lon }) => toFix({ at, lat, lon });
const readPoints = (app) => app.core.db.read((sql) => pointsTable.select(sql, 'ORDER BY timestamp'));
const getRecord = (app, date) => recordOn(app.ledger(), fromIso(date));

describe('batches', () => {
  const lisbon = createFix('2027-01-04T10:00+00:00', CITIES.Lisbon);
  const newYork = createFix('2027-01-05T10:00-05:00', CITIES['New York']);
  const porto = createFix('2027-01-07T10:00+00:00', CITIES.Porto);

  test.each([
    ['in order', [[lisbon], [newYork], [porto]]],
    ['in reverse', [[porto], [newYork], [lisbon]]],
    ['late', [[lisbon, porto], [newYork]]],
    ['twice', [[lisbon, newYork], [newYork, porto], [lisbon]]],
  ])('delivered %s give the same days', async (_description, batches) => {
    const app = await openApp();
    for (const batch of batches) await app.capture(batch);
    expect(app.ledger().days.map((record) => record.countries)).toEqual([['PT'], ['PT', 'US'], [], ['PT']]);
  });

  test('delivered during an edit keep both the edit and the fix', async () => {
    const app = await openApp();
    await Promise.all([
      app.capture([lisbon]),
      editDay(app.core, fromIso('2027-01-05'), { overrideCountry: 'ES' }),
      app.capture([porto]),
    ]);
    expect(app.ledger().days.map((record) => record.countries)).toEqual([['PT'], ['ES'], [], ['PT']]);
  });

  test('delivered again do not restore points that the user deleted', async () => {
    const app = await openApp();
    await app.capture([newYork]);
    await editDay(app.core, fromIso('2027-01-05'), { deletePoints: await readPoints(app) });
    await app.capture([newYork]);
    expect(await readPoints(app)).toEqual([]);
  });
});

describe('a day with one fix a minute and a border crossing from 10:10 to 10:39', () => {
  const midnight = Date.parse('2027-01-05T00:00-08:00');
  let storedMinutes;

  beforeAll(async () => {
    const app = await openApp();
    const fixes = Array.from({ length: 1440 }, (_, minute) => ({
      timestamp: midnight + minute * MINUTE_MS,
      accuracyM: 20,
      ...(minute >= 610 && minute < 640 ? SAN_YSIDRO : TIJUANA),
    }));
    for (let index = 0; index < fixes.length; index += 20) await app.capture(fixes.slice(index, index + 20));
    storedMinutes = (await readPoints(app)).map(({ timestamp }) => (timestamp - midnight) / MINUTE_MS);
  });

  test('stores at most three dozen points', () => {
    expect(storedMinutes.length).toBeLessThanOrEqual(36);
  });

  test('keeps its first and last fix', () => {
    expect([storedMinutes[0], storedMinutes.at(-1)]).toEqual([0, 1439]);
  });

  test('keeps both sides of each change of country', () => {
    expect(storedMinutes).toEqual(expect.arrayContaining([609, 610, 639, 640]));
  });
});

describe('after a flight', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Captures a fix with the device clock set to the instant and offset of `at`. */
  async function captureAt(app, at, position) {
    const fix = createFix(at, position);
    Object.assign(app.services.clock, { instant: fix.timestamp, offsetMin: fix.tzOffsetMin });
    await app.capture([fix]);
  }

  test('a fix taken before the device changed time zone moves to the local date', async () => {
    const app = await openApp();
    await captureAt(app, '2027-01-08T11:30-08:00', CITIES.Sydney);
    await captureAt(app, '2027-01-09T07:30+11:00', CITIES.Sydney);
    expect(getRecord(app, '2027-01-08')).toBeUndefined();
    expect(getRecord(app, '2027-01-09').pointCount).toBe(2);
  });

  test('a device that stays in its home time zone keeps dating fixes by it', async () => {
    const app = await openApp();
    await captureAt(app, '2027-01-08T11:30-08:00', CITIES.Sydney);
    await captureAt(app, '2027-01-08T12:30-08:00', CITIES.Sydney);
    expect(getRecord(app, '2027-01-08').pointCount).toBe(2);
  });

  test('today follows the OS time zone although `Date` keeps the previous one', () => {
    const { DateTimeFormat } = Intl;
    let timeZone = 'America/Los_Angeles';
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T20:00Z'));
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, timeZone }));
    expect(toIso(todayOn(phoneClock))).toBe('2027-01-08');
    timeZone = 'Australia/Sydney';
    expect(toIso(todayOn(phoneClock))).toBe('2027-01-09');
  });
});
