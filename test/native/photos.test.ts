import { androidPermissions, infoPlist } from './support/project';

test('the iOS photo prompt states what is read and where photos stay', () => {
  expect(infoPlist().NSPhotoLibraryUsageDescription).toMatch(/where and when.*stay on this phone/);
});

test.each(['NSPhotoLibraryAddUsageDescription', 'NSCameraUsageDescription', 'NSMicrophoneUsageDescription'])(
  'Info.plist has no %s',
  (key) => {
    expect(infoPlist()).not.toHaveProperty(key);
  },
);

test('iOS does not repeat the limited access alert on each launch', () => {
  expect(infoPlist().PHPhotoLibraryPreventAutomaticLimitedAccessAlert).toBe(true);
});

test('the Android media permissions cover only photos and their positions', async () => {
  const { asked } = await androidPermissions();
  expect(asked.filter((name) => name.includes('MEDIA'))).toEqual([
    'ACCESS_MEDIA_LOCATION',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VISUAL_USER_SELECTED',
  ]);
});

test('the Android camera and microphone permissions are blocked', async () => {
  expect((await androidPermissions()).blocked).toEqual(expect.arrayContaining(['CAMERA', 'RECORD_AUDIO']));
});
