import { phoneAssets } from './assets/phone-assets';
import { phoneClock } from './clock/phone-clock';
import { newId, phoneDevice } from './device/phone-device';
import { phoneExports } from './exports/phone-exports';
import { phoneFilePicker } from './file-picker/phone-file-picker';
import { phoneLocation } from './location/phone-location';
import { phoneNetwork } from './network/phone-network';
import { phoneNotifier } from './notifier/phone-notifier';
import { phonePhotos } from './photos/phone-photos';
import { phonePrinter } from './printer/phone-printer';
import type { Services } from './services.types';
import { phoneSqlite } from './sqlite/phone-sqlite';
import { phoneWidgets } from './widgets/phone-widgets';

export const phoneServices: Services = {
  assets: phoneAssets,
  billing: null,
  clock: phoneClock,
  device: phoneDevice,
  exports: phoneExports,
  filePicker: phoneFilePicker,
  location: phoneLocation,
  network: phoneNetwork,
  newId,
  notifier: phoneNotifier,
  photos: phonePhotos,
  printer: phonePrinter,
  sqlite: phoneSqlite,
  widgets: phoneWidgets,
};
