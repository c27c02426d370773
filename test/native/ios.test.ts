import { entitlements, infoPlist, readNative, readPlist } from './support/project';

test('the background modes are the two that capture uses', () => {
  expect(infoPlist().UIBackgroundModes.sort()).toEqual(['location', 'processing']);
  expect(infoPlist().BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test('both location prompts say what is recorded and where it stays', () => {
  for (const key of ['NSLocationWhenInUseUsageDescription', 'NSLocationAlwaysAndWhenInUseUsageDescription']) {
    expect(infoPlist()[key]).toMatch(/country.*stays on this phone/);
  }
});

test('no purpose string is a library’s default', () => {
  const purposes = Object.entries(infoPlist()).filter(([key]) => key.endsWith('UsageDescription'));
  expect(purposes.filter(([, purpose]) => purpose.includes('$(PRODUCT_NAME)'))).toEqual([]);
});

test('the only entitlement is the widget’s app group', () => {
  // Complete data protection would make every write fail while the phone is locked.
  const others = Object.keys(entitlements()).filter((key) => key !== 'com.apple.security.application-groups');
  expect(others).toEqual([]);
});

test('the privacy manifest declares no tracking, no collected data and a reason for each API', () => {
  const manifest = readPlist('ios/Daymark/PrivacyInfo.xcprivacy');
  expect(manifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
  const reasons = manifest.NSPrivacyAccessedAPITypes.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons);
  expect(reasons.sort()).toEqual(['1C8F.1', '35F9.1', '3B52.1', 'C617.1', 'CA92.1', 'E174.1']);
  expect(readNative('ios/Daymark.xcodeproj/project.pbxproj')).toContain('PrivacyInfo.xcprivacy in Resources');
});

test('every directory with travel data is excluded from iCloud backups before the app starts', () => {
  const [, launch] = /didFinishLaunchingWithOptions(.*?)startReactNative/s.exec(
    readNative('ios/Daymark/AppDelegate.swift'),
  );
  const groups = entitlements()['com.apple.security.application-groups'] ?? [];
  for (const part of ['.documentDirectory', '.libraryDirectory', ...groups, 'isExcludedFromBackup = true']) {
    expect(launch).toContain(part);
  }
});

test('the Files app cannot see the database', () => {
  expect(infoPlist().UIFileSharingEnabled).toBeFalsy();
});

test('daymark:// links open the app', () => {
  expect(infoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('daymark');
});

test('the icon comes in light, dark and tinted', () => {
  const { images } = JSON.parse(readNative('ios/Daymark/Images.xcassets/AppIcon.appiconset/Contents.json'));
  expect(images.map((image) => image.appearances?.[0].value ?? 'light')).toEqual(['light', 'dark', 'tinted']);
});
