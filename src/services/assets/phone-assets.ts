import { File } from 'expo-file-system';
import type { Assets } from './assets.types';
import { bundledAsset } from './bundled-asset';

export const phoneAssets: Assets = {
  async read(path) {
    // In a release build this uses no network: it finds the file in the app, or copies it out of the APK.
    const asset = await bundledAsset(path).downloadAsync();
    return new File(asset.localUri ?? asset.uri).bytes();
  },
};
