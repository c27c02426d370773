import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

/** A path in the copy of the app that `expo prebuild` ran in, such as `ios/Daymark/Info.plist`. */
export const nativePath = (path) => join(process.env.DAYMARK_NATIVE, path);

export const readNative = (path) => readFileSync(nativePath(path), 'utf8');

export const readPlist = (path) => plist.parse(readNative(path));

export const infoPlist = () => readPlist('ios/Daymark/Info.plist');

export const entitlements = () => readPlist('ios/Daymark/Daymark.entitlements');

/** The `<manifest>` element. Attributes are under `$`, and children in arrays by tag. */
export async function androidManifest() {
  const path = nativePath('android/app/src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
}

/** Short names, sorted: those that the app asks for, and those that it strikes from its libraries' manifests. */
export async function androidPermissions() {
  const entries = (await androidManifest())['uses-permission'].map(({ $ }) => $);
  const names = (removed) =>
    entries
      .filter((entry) => (entry['tools:node'] === 'remove') === removed)
      .map((entry) => entry['android:name'].replace('android.permission.', ''))
      .sort();
  return { asked: names(false), blocked: names(true) };
}
