import { Asset } from 'expo-asset';
import { GEO_ASSETS } from './geo-assets';
import { MAP_ASSETS } from './map-assets';
import { REPORT_ASSETS } from './report-assets';

const MODULES = { ...GEO_ASSETS, ...MAP_ASSETS, ...REPORT_ASSETS };

export function bundledAsset(path: string): Asset {
  const id = MODULES[path];
  if (id === undefined) throw new Error(`The app has no asset ${path}.`);
  return Asset.fromModule(id);
}
