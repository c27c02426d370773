import { existsSync } from 'node:fs';
import { AndroidConfig } from 'expo/config-plugins';
import { BRAND, DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { dependencies } from '../../package.json';
import { androidManifest, androidPermissions, nativePath, readNative } from './support/project';

const readResource = (path) => readNative(`android/app/src/main/res/${path}`);

const CAPTURE_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  // The task manager schedules jobs that outlive a reboot, which crash without it.
  'RECEIVE_BOOT_COMPLETED',
];
const PHOTO_PERMISSIONS = [
  'ACCESS_MEDIA_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'WRITE_EXTERNAL_STORAGE',
];
const NETWORK_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET'];
const USED_PERMISSIONS = [
  ...CAPTURE_PERMISSIONS,
  ...PHOTO_PERMISSIONS,
  ...NETWORK_PERMISSIONS,
  'POST_NOTIFICATIONS',
  'VIBRATE',
];

/** The permissions that Gradle merges in from the manifests of the app's npm dependencies. */
async function readLibraryPermissions() {
  const manifestPaths = Object.keys(dependencies)
    .map((name) => nativePath(`node_modules/${name}/android/src/main/AndroidManifest.xml`))
    .filter((path) => existsSync(path));
  const manifests = await Promise.all(
    manifestPaths.map((path) => AndroidConfig.Manifest.readAndroidManifestAsync(path)),
  );
  return manifests
    .flatMap((manifest) => AndroidConfig.Permissions.getPermissions(manifest))
    .map((name) => name.replace('android.permission.', ''));
}

test('the manifest requests the permissions that capture needs', async () => {
  expect((await androidPermissions()).asked).toEqual(expect.arrayContaining(CAPTURE_PERMISSIONS));
});

test('neither the app nor a library requests an unused permission', async () => {
  const { asked, blocked } = await androidPermissions();
  const merged = [...asked, ...(await readLibraryPermissions())].filter((name) => !blocked.includes(name));
  expect(merged.filter((name) => !USED_PERMISSIONS.includes(name))).toEqual([]);
});

test('the launcher badge permissions are blocked', async () => {
  expect((await androidPermissions()).blocked).toContain('READ_APP_BADGE');
});

test('nothing goes into a cloud backup or a transfer to another device', async () => {
  expect((await androidManifest()).application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const rules = readResource('xml/data_extraction_rules.xml');
  expect(rules).not.toContain('<include');
  for (const route of ['cloud-backup', 'device-transfer']) {
    const [, section] = new RegExp(`<${route}>(.*)</${route}>`, 's').exec(rules);
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      expect(section).toContain(`<exclude domain="${domain}" path="." />`);
    }
  }
});

test('daymark:// links open the app', async () => {
  const [{ activity }] = (await androidManifest()).application;
  const filters = activity.find(({ $ }) => $['android:name'] === '.MainActivity')['intent-filter'];
  expect(filters.flatMap(({ data = [] }) => data).map(({ $ }) => $['android:scheme'])).toContain('daymark');
});

test('the icon and the splash screen have the theme’s colours', () => {
  expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  expect(readResource('values/colors.xml')).toContain(`"iconBackground">${BRAND.blue}<`);
  expect(readResource('values/colors.xml')).toContain(`"splashscreen_background">${LIGHT_COLORS.page}<`);
  expect(readResource('values-night/colors.xml')).toContain(`"splashscreen_background">${DARK_COLORS.page}<`);
});
