import { BRAND, DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { androidManifest, androidPermissions, readNative } from './support/project';

const resource = (path) => readNative(`android/app/src/main/res/${path}`);

const FOR_CAPTURE = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  // The task manager schedules jobs that outlive a reboot, which crash without it.
  'RECEIVE_BOOT_COMPLETED',
];
const FOR_PHOTOS = [
  'ACCESS_MEDIA_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'WRITE_EXTERNAL_STORAGE',
];
const USED = [...FOR_CAPTURE, ...FOR_PHOTOS, 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE'];

test('the manifest asks for what capture needs, and for nothing that the app does not use', async () => {
  const { asked } = await androidPermissions();
  expect(asked).toEqual(expect.arrayContaining(FOR_CAPTURE));
  expect(asked.filter((name) => !USED.includes(name))).toEqual([]);
});

test('nothing goes into a cloud backup or a transfer to another device', async () => {
  expect((await androidManifest()).application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const rules = resource('xml/data_extraction_rules.xml');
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
  expect(resource('mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  expect(resource('values/colors.xml')).toContain(`"iconBackground">${BRAND.blue}<`);
  expect(resource('values/colors.xml')).toContain(`"splashscreen_background">${LIGHT_COLORS.page}<`);
  expect(resource('values-night/colors.xml')).toContain(`"splashscreen_background">${DARK_COLORS.page}<`);
});
