import type { Assets } from './assets/assets.types';
import type { Billing } from './billing/billing.types';
import type { Clock } from './clock/clock.types';
import type { Device } from './device/device.types';
import type { Exports } from './exports/exports.types';
import type { FilePicker } from './file-picker/file-picker.types';
import type { Location } from './location/location.types';
import type { Network } from './network/network.types';
import type { Notifier } from './notifier/notifier.types';
import type { Photos } from './photos/photos.types';
import type { Printer } from './printer/printer.types';
import type { Sqlite } from './sqlite/sqlite.types';
import type { Widgets } from './widgets/widgets.types';

/** Everything outside the app. An entry point hands these to `start`. */
export interface Services {
  assets: Assets;
  /** Null while there is no store to buy from. */
  billing: Billing | null;
  clock: Clock;
  device: Device;
  exports: Exports;
  filePicker: FilePicker;
  location: Location;
  network: Network;
  newId: () => string;
  notifier: Notifier;
  photos: Photos;
  printer: Printer;
  sqlite: Sqlite;
  widgets: Widgets;
}
