import fc from 'fast-check';
import { prepareImport } from '@/features/imports/services/prepare-import';
import { NON_INTERACTIVE_CALLBACKS } from '../../../dev/node/import-file';
import { fileOf } from '../../fakes/file-picker';
import { openApp } from '../../support/app';
import {
  createFixes,
  LISBON,
  NEW_YORK,
  SEOUL,
  toGpx,
  toGpxPoints,
  toGpxTrack,
  toRecordsJson,
} from '../../support/history-files';
import { getDayRecord, importContent, listTrips, readFixture } from '../../support/imports';

/** Each holds the same journey: Lisbon from April 2, a flight over Spain on April 5, and Paris until 00:15 on April 8. */
const JOURNEY_FIXTURES = [
  'timeline-android.json',
  'timeline-ios.json',
  'takeout-records.json',
  'takeout-month.json',
  'track.gpx',
];

const toVisitJson = ({ lat, lon }, startTime, endTime, fields = {}) =>
  JSON.stringify({
    semanticSegments: [
      {
        startTime,
        endTime,
        ...fields,
        visit: { topCandidate: { placeLocation: { latLng: `${lat}°, ${lon}°` } } },
      },
    ],
  });

let app;
beforeEach(async () => {
  app = await openApp({ today: '2025-07-01' });
});

describe.each(JOURNEY_FIXTURES)('%s', (name) => {
  test('gives the trips to Portugal and France, and none to Spain', async () => {
    const { skipped } = await importContent(app, readFixture(name));
    expect(listTrips(app)).toEqual(['PT 2025-04-02 2025-04-05', 'FR 2025-04-05 2025-04-08']);
    expect(skipped).toEqual([]);
  });

  test('is rejected when truncated', async () => {
    await expect(importContent(app, readFixture(name).slice(0, -30))).rejects.toThrow('cut short');
  });
});

describe('Google Timeline', () => {
  test('accepts a byte order mark', async () => {
    await importContent(app, `\ufeff${toVisitJson(LISBON, '2025-04-02T09:00:00Z', '2025-04-02T10:00:00Z')}`);
    expect(listTrips(app)).toEqual(['PT 2025-04-02 2025-04-02']);
  });

  test('reads a degree sign that is split across two chunks', async () => {
    const json = toVisitJson(LISBON, '2025-04-02T09:00:00Z', '2025-04-02T10:00:00Z');
    const file = fileOf(json);
    const splitFile = { ...file, read: (offset) => file.read(offset, json.indexOf('°') + 1) };
    const { plan } = await prepareImport(app.core, [splitFile], NON_INTERACTIVE_CALLBACKS);
    expect(plan.draft.points).toMatchObject([LISBON, LISBON]);
  });

  test('records every date of a visit that is too long to be assumed', async () => {
    await importContent(app, toVisitJson(LISBON, '2025-01-01T20:00:00Z', '2025-03-01T06:00:00Z'));
    expect(app.ledger().days.filter(({ source }) => source === 'import')).toHaveLength(31 + 28 + 1);
  });

  test('dates a visit by the zone at its position when the times are in another zone', async () => {
    await importContent(app, toVisitJson(SEOUL, '2025-04-01T20:00:00-04:00', '2025-04-01T21:00:00-04:00'));
    expect(listTrips(app)).toEqual(['KR 2025-04-02 2025-04-02']);
  });

  test('dates a visit by its offset fields when it has them', async () => {
    const offsets = { startTimeTimezoneUtcOffsetMinutes: -240, endTimeTimezoneUtcOffsetMinutes: -240 };
    await importContent(app, toVisitJson(SEOUL, '2025-04-02T00:00:00Z', '2025-04-02T01:00:00Z', offsets));
    expect(listTrips(app)).toEqual(['KR 2025-04-01 2025-04-01']);
  });
});

describe('Takeout records', () => {
  test('reads a negative longitude that was written as an unsigned integer', async () => {
    await importContent(
      app,
      toRecordsJson([{ ...LISBON, time: '2025-04-02T08:00:00Z', longitudeE7: 2 ** 32 - 91_466_000 }]),
    );
    expect(listTrips(app)).toEqual(['PT 2025-04-02 2025-04-02']);
  });

  test('reads the timestampMs field of exports before 2022', async () => {
    await importContent(app, toRecordsJson([{ ...LISBON, timestampMs: String(Date.UTC(2021, 3, 2, 8)) }]));
    expect(listTrips(app)).toEqual(['PT 2021-04-02 2021-04-02']);
  });

  test('counts skipped points by reason', async () => {
    const time = '2025-04-02T08:00:00Z';
    const { skipped } = await importContent(
      app,
      toRecordsJson([
        { ...LISBON, time },
        { lat: 0, lon: 0, time },
        { lat: 95, lon: 10, time },
        { ...LISBON, time: '2025-02-30T08:00:00Z' },
        { ...LISBON, time: '2030-01-01T08:00:00Z' },
        { ...LISBON, time: '1980-01-06T00:00:10Z' },
      ]),
    );
    expect(skipped).toEqual([
      { subject: '2 points', message: expect.stringContaining('position is missing or impossible') },
      { subject: '1 point', message: expect.stringContaining('time is missing') },
      { subject: '1 point', message: expect.stringContaining('in the future') },
      { subject: '1 point', message: expect.stringContaining('clock wasn’t set') },
    ]);
  });

  test('thins a fix a minute to the first of each hour and the last of each day', async () => {
    const { plan } = await importContent(
      app,
      toRecordsJson(createFixes(LISBON, '2025-01-20T00:00:00Z', 3 * 1440, 1)),
    );
    expect(plan.draft.points).toHaveLength(3 * (24 + 1));
  });

  test('keeps a 10-minute border crossing whatever the order of the records', async () => {
    const sanYsidro = { lat: 32.556, lon: -117.047 };
    const fixes = createFixes({ lat: 32.5149, lon: -117.0382 }, '2025-01-20T08:00:00Z', 3 * 1440, 1);
    for (const fix of fixes.slice(2180, 2190)) Object.assign(fix, sanYsidro);
    const [shuffledFixes] = fc.sample(fc.shuffledSubarray(fixes, { minLength: fixes.length }), {
      seed: 1,
      numRuns: 1,
    });
    await importContent(app, toRecordsJson(shuffledFixes));
    expect(listTrips(app)).toEqual(['MX 2025-01-20 2025-01-22', 'US 2025-01-21 2025-01-21']);
  });
});

describe('several devices', () => {
  test('preselects the device with more records and not one that overlaps it', async () => {
    const { questions } = await importContent(app, readFixture('takeout-records-two-devices.json'), ['1234']);
    expect(questions).toMatchObject([
      { choices: [{ title: 'Phone' }, { title: 'Tablet' }], defaultValues: ['1234'] },
    ]);
  });

  test('preselects both a phone and its replacement', async () => {
    const oldPhone = createFixes({ ...LISBON, deviceTag: 1 }, '2025-01-01T12:00:00Z', 40, 1440);
    const newPhone = createFixes({ ...LISBON, deviceTag: 2 }, '2025-02-09T13:00:00Z', 30, 1440);
    const { questions } = await importContent(app, toRecordsJson([...oldPhone, ...newPhone]), [['1', '2']]);
    expect(questions[0].defaultValues).toEqual(['1', '2']);
  });

  test('imports only the selected device', async () => {
    await importContent(app, readFixture('takeout-records-two-devices.json'), ['1234']);
    expect(listTrips(app)).toEqual(['PT 2025-04-02 2025-04-04']);
  });
});

describe('GPX', () => {
  const lisbonFix = { ...LISBON, time: '2025-04-02T08:00:00Z' };
  const newYorkWaypoint = toGpxPoints('wpt', [{ ...NEW_YORK, time: '2025-04-10T15:00:00Z' }]);

  /** Returns one fix a minute along a straight line, with no speed or altitude. */
  const createLinearTrack = (from, to, minuteCount) =>
    createFixes(from, '2025-04-05T06:00:00Z', minuteCount + 1, 1).map(({ time }, index) => ({
      time,
      lat: from.lat + ((to.lat - from.lat) * index) / minuteCount,
      lon: from.lon + ((to.lon - from.lon) * index) / minuteCount,
    }));
  const paris = { lat: 49.0097, lon: 2.5479 };
  const amsterdam = { lat: 52.3105, lon: 4.7683 };

  test('a densely logged flight is no visit to the country below', async () => {
    await importContent(app, toGpx(createLinearTrack(paris, amsterdam, 35)));
    expect(getDayRecord(app, '2025-04-05').countries).toEqual(['FR', 'NL']);
  });

  test('the same route at 300 km/h is a train ride through Belgium', async () => {
    await importContent(app, toGpx(createLinearTrack(paris, amsterdam, 80)));
    expect(getDayRecord(app, '2025-04-05').countries).toEqual(['FR', 'BE', 'NL']);
  });

  test('dates a UTC time by the zone at its position', async () => {
    await importContent(app, toGpx([{ ...SEOUL, time: '2025-04-01T15:10:00Z' }]));
    expect(listTrips(app)).toEqual(['KR 2025-04-02 2025-04-02']);
  });

  test('accepts namespace prefixes, single quotes and any attribute order', async () => {
    const point = `<g:trkpt lon='-9.1466' lat='38.7077'><g:time> 2025-04-02T08:00:00Z </g:time></g:trkpt>`;
    await importContent(app, `<g:gpx><g:trk><g:trkseg>${point}</g:trkseg></g:trk></g:gpx>`);
    expect(listTrips(app)).toEqual(['PT 2025-04-02 2025-04-02']);
  });

  test('skips a waypoint next to a track', async () => {
    await importContent(app, `<gpx>${newYorkWaypoint}${toGpxTrack([lisbonFix])}</gpx>`);
    expect(listTrips(app)).toEqual(['PT 2025-04-02 2025-04-02']);
  });

  test('imports the waypoints of a file with no track', async () => {
    await importContent(app, `<gpx>${newYorkWaypoint}</gpx>`);
    expect(listTrips(app)).toEqual(['US 2025-04-10 2025-04-10']);
  });

  test('imports the waypoints of an Arc export as visits', async () => {
    await importContent(app, `<gpx creator="Arc App">${newYorkWaypoint}${toGpxTrack([lisbonFix])}</gpx>`);
    expect(listTrips(app)).toEqual(['PT 2025-04-02 2025-04-02', 'US 2025-04-10 2025-04-10']);
  });

  test('finds no history in a planned route', async () => {
    const gpx = `<gpx><rte>${toGpxPoints('rtept', [lisbonFix])}</rte></gpx>`;
    await expect(importContent(app, gpx)).rejects.toThrow(/No travel history.*planned route/);
  });
});
