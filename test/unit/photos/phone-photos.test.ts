import { launchImageLibraryAsync } from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import { phonePhotos } from '@/services/photos/phone-photos';

const mockGetLocation = jest.fn();
const mockDeleteFile = jest.fn();

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ delete: () => mockDeleteFile(uri) })) }));
jest.mock('expo-media-library', () => ({
  Asset: jest.fn((id) => ({ getLocation: () => mockGetLocation(id) })),
}));
jest.mock('expo-media-library/legacy', () => ({
  getAssetsAsync: jest.fn(),
  getAssetInfoAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied' })),
}));

const RANGE = { startTime: 1000, endTime: 9000 };
const LOCATION = { latitude: -34.6, longitude: -58.38 };
const EXPECTED_PHOTO = { uri: 'ph://1', lat: -34.6, lon: -58.38, takenAt: 5000 };

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  MediaLibrary.getAssetsAsync.mockResolvedValue({
    assets: [{ id: '1', uri: 'ph://1', creationTime: 5000 }],
    endCursor: '1',
    hasNextPage: false,
  });
});

test('iOS reads a position without the call that downloads the original', async () => {
  mockGetLocation.mockResolvedValueOnce(LOCATION);
  expect(await phonePhotos.readPage(RANGE)).toEqual({ photos: [EXPECTED_PHOTO] });
  expect(MediaLibrary.getAssetInfoAsync).not.toHaveBeenCalled();
});

test('Android reads a position from the unredacted asset info', async () => {
  Platform.OS = 'android';
  MediaLibrary.getAssetInfoAsync.mockResolvedValueOnce({ location: LOCATION });
  expect(await phonePhotos.readPage(RANGE)).toEqual({ photos: [EXPECTED_PHOTO] });
});

test.each([
  ['Cannot access ExifInterface because of missing ACCESS_MEDIA_LOCATION permission', 'withheld'],
  ['Could not read file', 'unreadable'],
])('the Android error "%s" marks the photo as %s', async (message, readError) => {
  Platform.OS = 'android';
  MediaLibrary.getAssetInfoAsync.mockRejectedValueOnce(new Error(message));
  expect((await phonePhotos.readPage(RANGE)).photos).toMatchObject([{ lat: null, readError }]);
});

test('the query includes startTime although createdAfter is exclusive', async () => {
  await phonePhotos.readPage(RANGE);
  expect(MediaLibrary.getAssetsAsync.mock.lastCall[0]).toMatchObject({
    createdAfter: 999,
    createdBefore: 9000,
  });
});

test.each([
  [{ granted: true, status: 'granted', accessPrivileges: 'all' }, 'full'],
  [{ granted: true, status: 'granted', accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, status: 'denied', accessPrivileges: 'none' }, 'denied'],
  [{ granted: false, status: 'undetermined', accessPrivileges: 'none' }, 'undetermined'],
])('the permission %j maps to %s', async (response, expected) => {
  MediaLibrary.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await phonePhotos.getAccess()).toBe(expected);
});

test('the picker’s cached copies are deleted', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'file:///cache/1.jpg', type: 'image' }],
  });
  await phonePhotos.pickPhotos();
  expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/1.jpg']]);
});

test('a picked file that Android did not copy is not deleted', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'content://documents/1', type: null }],
  });
  await phonePhotos.pickPhotos();
  expect(mockDeleteFile).not.toHaveBeenCalled();
});

test('Android requests media location access before the first pick', async () => {
  Platform.OS = 'android';
  MediaLibrary.getPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'undetermined' });
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true });
  await phonePhotos.pickPhotos();
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo']);
});
