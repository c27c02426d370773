import { parseExif } from '@/services/photos/parse-exif';
import { formatDays, pickPhotos } from './support';

const SEOUL_TAGS = { GPSLatitude: 37.57, GPSLongitude: 126.98, DateTimeOriginal: '2025:03:10 23:40:00' };
const SEOUL_INSTANT = Date.parse('2025-03-10T23:40+09:00');

const parseTags = (tags) => parseExif('file:///photo.jpg', { ...SEOUL_TAGS, ...tags });

test.each([
  ['signed', { GPSLatitude: -34.6, GPSLongitude: -58.38 }],
  [
    'unsigned with references',
    { GPSLatitude: 34.6, GPSLatitudeRef: 'S', GPSLongitude: 58.38, GPSLongitudeRef: 'W' },
  ],
  [
    'signed with references',
    { GPSLatitude: -34.6, GPSLatitudeRef: 'S', GPSLongitude: -58.38, GPSLongitudeRef: 'W' },
  ],
])('34.60 S, 58.38 W is Argentina when %s', async (_, tags) => {
  const { result } = await pickPhotos([parseTags(tags)]);
  expect(formatDays(result)).toEqual(['2025-03-10 AR']);
});

test('OffsetTimeOriginal determines the instant', () => {
  expect(parseTags({ OffsetTimeOriginal: '-03:30' }).takenAt).toBe(Date.parse('2025-03-10T23:40-03:30'));
});

test('the GPS timestamp determines the instant when there is no offset', () => {
  expect(parseTags({ GPSDateStamp: '2025:03:10', GPSTimeStamp: '14:40:00.00' }).takenAt).toBe(SEOUL_INSTANT);
});

test('a GPS date from a week-number rollover is ignored', () => {
  expect(parseTags({ GPSDateStamp: '2005:07:25', GPSTimeStamp: '14:40:00' }).takenAt).toBeNull();
});

test('a time without an offset is read in the zone at the position', async () => {
  const { result } = await pickPhotos([parseTags({})]);
  expect(result.days[0].points[0].timestamp).toBe(SEOUL_INSTANT);
});

test('a time just after a DST change gets the new offset', async () => {
  const newYorkTags = { GPSLatitude: 40.71, GPSLongitude: -74, DateTimeOriginal: '2025:03:09 04:00:00' };
  const { result } = await pickPhotos([parseTags(newYorkTags)]);
  expect(result.days[0].points[0].timestamp).toBe(Date.parse('2025-03-09T04:00-04:00'));
});

test.each(['0000:00:00 00:00:00', '    :  :     :  :  ', '2025:02:30 10:00:00', undefined])(
  'DateTimeOriginal %p is skipped as noTime',
  async (DateTimeOriginal) => {
    const { result } = await pickPhotos([parseTags({ DateTimeOriginal })]);
    expect(result.skipCounts).toEqual({ noTime: 1 });
  },
);

test('zeroed coordinates are reported as withheld', () => {
  expect(parseTags({ GPSLatitude: 0, GPSLongitude: 0 })).toMatchObject({ lat: null, readError: 'withheld' });
});

test('a photo at cruising altitude is no visit to the country below', async () => {
  const { preview } = await pickPhotos([parseTags({ GPSAltitude: 10_500 })]);
  expect(preview.after.days[0]).toMatchObject({ countries: [], pointCount: 1 });
});

test('a photo at cruising altitude is previewed without the country below', async () => {
  const { result } = await pickPhotos([parseTags({ GPSAltitude: 10_500 })]);
  expect(result.days[0].countries).toEqual([null]);
});
