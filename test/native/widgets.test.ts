import { existsSync } from 'node:fs';
import {
  androidManifest,
  androidPermissions,
  entitlements,
  nativePath,
  readNative,
  readPlist,
} from './support/project';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const ANDROID_SOURCE = 'android/app/src/main';

describe('iOS', () => {
  const readProject = () => readNative('ios/Daymark.xcodeproj/project.pbxproj');

  test('the widget extension is embedded in the app', () => {
    expect(readProject()).toContain('productType = "com.apple.product-type.app-extension"');
    expect(readProject()).toMatch(/\.appex in Embed Foundation Extensions/);
    expect(readPlist('targets/widget/Info.plist').NSExtension.NSExtensionPointIdentifier).toBe(
      'com.apple.widgetkit-extension',
    );
  });

  test('the extension’s bundle ID extends the app’s, from which the Swift derives the app group', () => {
    expect(readProject()).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.daymark\.mobile\.widget"?;/);
  });

  test('both targets have the same app group', () => {
    const paths = new Set(
      [...readProject().matchAll(/CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g)].map(([, path]) => path),
    );
    expect([...paths].map((path) => readPlist(`ios/${path}`)[APP_GROUPS_KEY])).toEqual([
      ['group.app.daymark.mobile'],
      ['group.app.daymark.mobile'],
    ]);
  });

  test('the app has no push entitlement', () => {
    expect(Object.keys(entitlements())).not.toContain('aps-environment');
  });
});

describe('Android', () => {
  test.each(['DayCountWidget', 'VisaDeadlineWidget'])(
    '%s has a receiver that is not exported',
    async (name) => {
      const [{ receiver }] = (await androidManifest()).application;
      const widgetReceiver = receiver.find(({ $ }) => $['android:name'].endsWith(`.${name}`));
      expect(widgetReceiver.$['android:exported']).toBe('false');
      expect(existsSync(nativePath(`${ANDROID_SOURCE}/java/app/daymark/mobile/widget/${name}.java`))).toBe(
        true,
      );
    },
  );

  test.each(['daycountwidget', 'visadeadlinewidget'])('%s updates every 30 minutes', (name) => {
    expect(readNative(`${ANDROID_SOURCE}/res/xml/widgetprovider_${name}.xml`)).toContain(
      'android:updatePeriodMillis="1800000"',
    );
  });

  test('the exported image provider is removed from the merged manifest', async () => {
    const [{ provider }] = (await androidManifest()).application;
    const imageProvider = provider.find(({ $ }) => $['android:name'].endsWith('RNWidgetImageProvider'));
    expect(imageProvider.$['tools:node']).toBe('remove');
  });

  test('Gradle compiles library source that passes bitmaps without the image provider', () => {
    expect(readNative('android/build.gradle')).toContain(
      "java.srcDirs = [rootProject.file('widget-library')]",
    );
    const source = readNative('android/widget-library/com/reactnativeandroidwidget/RNWidget.java');
    expect(source).toContain('setImageViewBitmap');
    expect(source).not.toMatch(/RNWidgetImageProvider|setImageViewUri|saveBitmapToDisk/);
  });

  test('the push permission is blocked', async () => {
    expect((await androidPermissions()).blocked).toContain('com.google.android.c2dm.permission.RECEIVE');
  });
});
