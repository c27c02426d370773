import { recordOn } from '@/features/days/utils/ledger';
import { groupPhotoDays } from '@/features/photos/utils/day-groups';
import { getInitialScope, getScopeRanges } from '@/features/photos/utils/scan-scope';
import { fromIso } from '@/utils/day';
import { openApp } from '../../support/app';
import {
  createFix,
  createPhoto,
  createRange,
  formatDays,
  MARCH,
  openBackfill,
  PARIS_TO_LONDON,
  pickPhotos,
  scanPhotos,
} from './support';

const PARIS_PHOTO = createPhoto('Paris', '2025-03-10T12:00+01:00');

const TWO_GAPS = {
  today: '2025-03-20',
  stays: [
    { country: 'FR', start: '2025-03-01', end: '2025-03-09' },
    { country: 'GB', start: '2025-03-12', end: '2025-03-14' },
    { country: 'DE', start: '2025-03-16', end: '2025-03-20' },
  ],
};

const createBurst = (photoCount) =>
  Array.from({ length: photoCount }, (_, index) => ({
    ...PARIS_PHOTO,
    takenAt: PARIS_PHOTO.takenAt + index * 1000,
  }));

describe('scope', () => {
  const getDefaultRanges = (app, params) =>
    getScopeRanges(app.ledger(), getInitialScope(app.ledger(), params));

  test('the default is every gap', async () => {
    expect(getDefaultRanges(await openApp(TWO_GAPS))).toEqual([
      createRange('2025-03-10', '2025-03-11'),
      createRange('2025-03-15'),
    ]);
  });

  test('an empty history defaults to this year and last', async () => {
    expect(getDefaultRanges(await openApp({ today: '2025-03-20' }))).toEqual([
      createRange('2024-01-01', '2025-03-20'),
    ]);
  });

  test('route parameters replace the default', async () => {
    const ranges = getDefaultRanges(await openApp(TWO_GAPS), { start: '2025-03-15', end: '2025-03-15' });
    expect(ranges).toEqual([createRange('2025-03-15')]);
  });

  test('a range that covers part of a short gap is extended to the whole gap', async () => {
    const ranges = getDefaultRanges(await openApp(PARIS_TO_LONDON), {
      start: '2025-03-11',
      end: '2025-03-11',
    });
    expect(ranges).toEqual([createRange('2025-03-10', '2025-03-12')]);
  });

  test('a range is not extended over more days than can be assumed', async () => {
    const app = await openApp({
      today: '2025-06-30',
      stays: [{ country: 'FR', start: '2025-01-01', end: '2025-01-01' }],
    });
    const ranges = getDefaultRanges(app, { start: '2025-03-11', end: '2025-03-11' });
    expect(ranges).toEqual([createRange('2025-03-11')]);
  });

  test('a photo at home just before the range keeps the arrival day from counting', async () => {
    const items = [createPhoto('New York', '2025-03-09T18:00-04:00'), PARIS_PHOTO];
    const { preview } = await scanPhotos(items, {}, [createRange('2025-03-10')]);
    expect(recordOn(preview.after, fromIso('2025-03-10')).isFullForeignDay).toBe(false);
  });

  test('photos just outside the range are neither offered nor counted as skipped', async () => {
    const items = [PARIS_PHOTO, { ...PARIS_PHOTO, lat: null, lon: null }];
    const { result } = await scanPhotos(items, {}, [createRange('2025-03-11')]);
    expect([result.days, result.skipCounts]).toEqual([[], {}]);
  });

  test('a photo near two ranges is read once', async () => {
    const { result } = await scanPhotos([PARIS_PHOTO], {}, [
      createRange('2025-03-10'),
      createRange('2025-03-12'),
    ]);
    expect(result.days[0].photoCount).toBe(1);
  });
});

describe('dates', () => {
  test.each([
    ['Seoul', '2025-03-10T23:40+09:00', -8 * 60, 'KR'],
    ['Seoul', '2025-03-10T23:40+09:00', 13 * 60, 'KR'],
    ['Sydney', '2025-03-10T00:10+11:00', 0, 'AU'],
    ['San Francisco', '2025-03-10T23:50-07:00', 9 * 60, 'US'],
  ])('%s at %s keeps its date on a device at offset %i', async (city, time, deviceOffsetMin, country) => {
    const { app, controller, getState } = await openBackfill([createPhoto(city, time)]);
    app.services.clock.offsetMin = deviceOffsetMin;
    await controller.scanLibrary([createRange('2025-03-10')]);
    expect(formatDays(getState().result)).toEqual([`2025-03-10 ${country}`]);
  });

  test('a wall-clock time of 23:40 in Seoul keeps its date', async () => {
    const photo = {
      ...createPhoto('Seoul', '2025-03-10T23:40Z'),
      takenAt: null,
      localTime: Date.parse('2025-03-10T23:40Z'),
    };
    const { result } = await pickPhotos([photo], TWO_GAPS);
    expect(formatDays(result)).toEqual(['2025-03-10 KR']);
  });

  test('days are grouped by gap, newest gap first', async () => {
    const items = [
      createPhoto('Paris', '2025-02-20T12:00Z'),
      PARIS_PHOTO,
      createPhoto('London', '2025-03-11T12:00Z'),
      createPhoto('Berlin', '2025-03-15T12:00Z'),
    ];
    const { app, result } = await pickPhotos(items, TWO_GAPS);
    const groups = groupPhotoDays(result.days, app.ledger());
    expect(groups.map(({ title, photoDays }) => [title, photoDays.length])).toEqual([
      ['Mar 15', 1],
      ['Mar 10 – 11', 2],
      ['February 2025', 1],
    ]);
  });
});

describe('skipped photos', () => {
  test.each([
    ['noLocation', { lat: null, lon: null }],
    ['noTime', { takenAt: null }],
    ['future', { takenAt: Date.parse('2025-04-01T12:00Z') }],
    ['implausible', { lat: 0, lon: 0 }],
    ['implausible', { lat: 91 }],
    ['implausible', { lat: NaN }],
    ['implausible', { lon: 400, takenAt: null, localTime: PARIS_PHOTO.takenAt }],
    ['withheld', { lat: null, lon: null, readError: 'withheld' }],
    ['unreadable', { lat: null, lon: null, readError: 'unreadable' }],
  ])('the reason is %s for %j', async (reason, overrides) => {
    const { kind, result } = await pickPhotos([{ ...PARIS_PHOTO, ...overrides }]);
    expect([kind, result.skipCounts]).toEqual(['empty', { [reason]: 1 }]);
  });

  test('a photo that agrees with a recorded day is not offered', async () => {
    const { result } = await scanPhotos([createPhoto('Paris', '2025-03-09T18:00+01:00')], PARIS_TO_LONDON);
    expect([result.days, result.skipCounts]).toEqual([[], { alreadyRecorded: 1 }]);
  });

  test('a photo from another country never replaces a background point in the same hour', async () => {
    const fixes = [createFix('Paris', '2025-03-10T12:01+01:00')];
    const { result } = await scanPhotos([createPhoto('London', '2025-03-10T12:59+01:00')], { fixes });
    expect([result.days, result.skipCounts]).toEqual([[], { alreadyRecorded: 1 }]);
  });

  test('a day with an override is not offered', async () => {
    const { result } = await scanPhotos([PARIS_PHOTO], { edits: [{ date: '2025-03-10', country: 'DE' }] });
    expect([result.days, result.skipCounts]).toEqual([[], { alreadyRecorded: 1 }]);
  });
});

describe('access', () => {
  test('a refused prompt ends in the denied state', async () => {
    const { photos, controller, getState } = await openBackfill([PARIS_PHOTO]);
    photos.promptResponse = 'denied';
    await controller.scanLibrary([MARCH]);
    expect(getState()).toEqual({ kind: 'denied' });
  });

  test('limited access is reported without another prompt', async () => {
    const { photos, controller, getState } = await openBackfill([PARIS_PHOTO]);
    photos.access = 'limited';
    await controller.scanLibrary([MARCH]);
    expect([getState().result.isAccessLimited, photos.promptCount]).toEqual([true, 0]);
  });

  test('a cancelled picker leaves the state unchanged', async () => {
    expect((await pickPhotos([])).kind).toBe('idle');
  });
});

describe('paging', () => {
  test('a burst across several pages is counted in full and thinned to its first and last photo', async () => {
    const { result } = await scanPhotos(createBurst(450));
    expect([result.days[0].photoCount, result.days[0].points.length]).toEqual([450, 2]);
  });

  test('progress is reported before each page', async () => {
    const { controller } = await openBackfill(createBurst(450));
    const readCounts = [];
    controller.store.subscribe(
      ({ progress }) => progress?.totalCount === 450 && readCounts.push(progress.readCount),
    );
    await controller.scanLibrary([MARCH]);
    expect(readCounts).toEqual([0, 200, 400]);
  });

  test('cancelling reads no further page', async () => {
    const { photos, controller } = await openBackfill(createBurst(450));
    const readPage = jest.spyOn(photos, 'readPage');
    controller.store.subscribe(({ progress }) => progress?.totalCount === 450 && controller.resetBackfill());
    await controller.scanLibrary([MARCH]);
    expect(readPage).toHaveBeenCalledTimes(1);
  });

  test.each(['reading', 'matching', 'counting'])('cancelling while %s returns to idle', async (stage) => {
    const { controller, getState } = await openBackfill([PARIS_PHOTO]);
    controller.store.subscribe(({ progress }) => progress?.stage === stage && controller.resetBackfill());
    await controller.scanLibrary([MARCH]);
    expect(getState()).toEqual({ kind: 'idle' });
  });

  test('a page that rejects ends in the failed state', async () => {
    const { photos, controller, getState } = await openBackfill([PARIS_PHOTO]);
    jest.spyOn(photos, 'readPage').mockRejectedValue(new Error('Permission revoked.'));
    await controller.scanLibrary([MARCH]);
    expect(getState()).toEqual({ kind: 'failed' });
  });
});
