import fc from 'fast-check';
import { getDistance } from 'geolib';
import { analyzePhotos } from '@/features/photos/services/analyze-photos';
import { fromIso, HOUR_MS, MINUTE_MS } from '@/utils/day';
import { CITIES } from '../../../dev/sample/cities';
import { journeyFixes } from '../../../dev/sample/journey';
import { openApp } from '../../support/app';
import { createFix, createPhoto, createRange, formatDays, scanPhotos } from './support';

/** `times` are `DDThh:mm` in UTC, in March 2025. */
const createPhotos = (city, ...times) => times.map((time) => createPhoto(city, `2025-03-${time}Z`));

const MARCH_11 = fromIso('2025-03-11');
const getWarning = ({ days }) => days.find(({ day }) => day === MARCH_11).warning;

describe('forwarded photos', () => {
  test('one from another continent is dropped', async () => {
    const { result } = await scanPhotos([
      ...createPhotos('Paris', '11T09:00', '11T15:00'),
      ...createPhotos('Sydney', '11T10:00'),
    ]);
    expect([formatDays(result), result.skipCounts]).toEqual([['2025-03-11 FR'], { implausible: 1 }]);
  });

  test('one between two different countries is dropped', async () => {
    const { result } = await scanPhotos([
      ...createPhotos('Paris', '11T08:00'),
      ...createPhotos('Sydney', '11T10:00'),
      ...createPhotos('London', '11T15:00'),
    ]);
    expect(formatDays(result)).toEqual(['2025-03-11 FR GB']);
  });

  test('a series that outnumbers the day’s own photos is dropped, using days outside the range', async () => {
    const items = [
      ...createPhotos('Paris', '09T12:00', '10T12:00', '11T16:30', '12T12:00'),
      ...createPhotos('New York', '11T15:00', '11T16:00', '11T17:00'),
    ];
    const { result } = await scanPhotos(items, {}, [createRange('2025-03-11')]);
    expect([formatDays(result), result.skipCounts]).toEqual([['2025-03-11 FR'], { implausible: 3 }]);
  });

  test('one background point outweighs any number of photos', async () => {
    const fixes = [createFix('Paris', '2025-03-10T23:00+01:00')];
    const { result } = await scanPhotos(createPhotos('Sydney', '11T01:00', '11T02:00', '11T03:00'), {
      fixes,
    });
    expect([result.days, result.skipCounts]).toEqual([[], { implausible: 3 }]);
  });
});

describe('outliers', () => {
  const parisPhotos = createPhotos('Paris', '10T12:00', '12T12:00');

  test('a possible one-day trip to another continent starts unselected', async () => {
    const { result, selectedDays } = await scanPhotos([
      ...parisPhotos,
      ...createPhotos('Bangkok', '11T12:00'),
    ]);
    expect([getWarning(result), selectedDays.has(MARCH_11)]).toEqual(['outlier', false]);
  });

  test('a possible one-day trip home starts selected, so that it is not assumed abroad', async () => {
    const { result, selectedDays } = await scanPhotos([
      ...parisPhotos,
      ...createPhotos('New York', '11T12:00'),
    ]);
    expect([getWarning(result), selectedDays.has(MARCH_11)]).toEqual(['outlier', true]);
  });

  test('background points reveal an outlier too', async () => {
    const fixes = [
      createFix('Paris', '2025-03-09T12:00+01:00'),
      createFix('London', '2025-03-13T12:00+00:00'),
    ];
    const { result } = await scanPhotos(createPhotos('Bangkok', '11T12:00'), { fixes });
    expect(getWarning(result)).toBe('outlier');
  });

  test('a layover between two continents is no outlier', async () => {
    const { result } = await scanPhotos([
      ...createPhotos('Paris', '10T12:00'),
      ...createPhotos('Bangkok', '11T12:00'),
      ...createPhotos('Sydney', '12T08:00'),
    ]);
    expect(getWarning(result)).toBeNull();
  });

  test('a weekend on another continent with one photo per day is no outlier', async () => {
    const { result } = await scanPhotos([
      ...createPhotos('Paris', '10T08:00', '14T12:00'),
      ...createPhotos('Bangkok', '11T08:00', '12T12:00'),
    ]);
    expect(getWarning(result)).toBeNull();
  });
});

describe('days that have a record', () => {
  const assumedInFrance = {
    fixes: [createFix('Paris', '2025-03-09T12:00+01:00'), createFix('Paris', '2025-03-13T12:00+01:00')],
  };

  test.each([
    ['a manual stay', { stays: [{ country: 'FR', start: '2025-03-01', end: '2025-03-20' }] }],
    ['an assumed day', assumedInFrance],
  ])('a photo that contradicts %s starts unselected', async (_, scenario) => {
    const { result, selectedDays } = await scanPhotos(createPhotos('London', '11T12:00'), scenario);
    expect([getWarning(result), selectedDays.size]).toEqual(['conflict', 0]);
  });

  test('a photo that confirms an assumed day starts selected', async () => {
    const { selectedDays } = await scanPhotos(createPhotos('Paris', '11T12:00'), assumedInFrance);
    expect([...selectedDays]).toEqual([MARCH_11]);
  });
});

describe('properties', () => {
  const OPTIONS = { seed: 8, numRuns: 50 };
  const cityArbitrary = fc.constantFrom(...Object.keys(CITIES));
  const photosArbitrary = fc.array(
    fc
      .tuple(cityArbitrary, fc.integer({ min: 0, max: 4 * 24 * 60 }))
      .map(([city, minutes]) =>
        createPhoto(city, new Date(Date.UTC(2025, 2, 10) + minutes * MINUTE_MS).toISOString()),
      ),
    { maxLength: 30, size: 'max' },
  );
  let app;
  beforeAll(async () => {
    app = await openApp({ today: '2025-03-31' });
  });
  const runAnalysis = (photos) => analyzePhotos(app.core, photos, null, () => undefined);

  test('every photo is either offered or counted as skipped', () =>
    fc.assert(
      fc.asyncProperty(photosArbitrary, async (photos) => {
        const { days, skipCounts } = await runAnalysis(photos);
        const counts = [...days.map(({ photoCount }) => photoCount), ...Object.values(skipCounts)];
        expect(counts.reduce((sum, count) => sum + count, 0)).toBe(photos.length);
      }),
      OPTIONS,
    ));

  test('no leg between offered photos exceeds both 100 km and 1,300 km/h', () =>
    fc.assert(
      fc.asyncProperty(photosArbitrary, async (photos) => {
        const { days } = await runAnalysis(photos);
        const points = days.flatMap((day) => day.points).sort((a, b) => a.timestamp - b.timestamp);
        points.slice(1).forEach((point, index) => {
          const hours = (point.timestamp - points[index].timestamp) / HOUR_MS;
          expect(getDistance(points[index], point) / 1000).toBeLessThanOrEqual(Math.max(100, 1300 * hours));
        });
      }),
      OPTIONS,
    ));

  test('the result does not depend on the order of the photos', () =>
    fc.assert(
      fc.asyncProperty(photosArbitrary, async (photos) => {
        expect(await runAnalysis([...photos].reverse())).toEqual(await runAnalysis(photos));
      }),
      OPTIONS,
    ));

  test('no photo of a real journey is skipped', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.record({ city: cityArbitrary, days: fc.integer({ min: 2, max: 4 }) }), {
          minLength: 2,
          maxLength: 5,
        }),
        async (legs) => {
          const fixes = journeyFixes(app.core.geo, legs, fromIso('2025-03-25'), 3);
          const photos = fixes.map(({ lat, lon, timestamp }) => ({ uri: '', lat, lon, takenAt: timestamp }));
          expect((await runAnalysis(photos)).skipCounts).toEqual({});
        },
      ),
      OPTIONS,
    ));
});
