import { showToast } from '@/components/ui';
import { bundledAsset } from '@/services/assets/bundled-asset';
import { newId, phoneDevice } from '@/services/device/phone-device';
import type { Services } from '@/services/services.types';
import { browserClock } from './clock';
import { browserExports } from './exports';
import { browserFilePicker } from './file-picker';
import { hideInactiveScreens } from './inactive-screens';
import { browserLocation } from './location';
import { browserNetwork } from './network';
import { browserNotifier } from './notifier';
import { browserPhotos } from './photos';
import { browserPrinter } from './printer';
import { browserSqlite } from './sqlite';
import { browserWidgets } from './widgets';

hideInactiveScreens();

type LocaleWithWeeks = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

export const browserServices: Services = {
  assets: { read: async (path) => new Uint8Array(await (await fetch(bundledAsset(path).uri)).arrayBuffer()) },
  billing: null,
  clock: browserClock,
  device: {
    ...phoneDevice,
    weekStart: () =>
      ((new Intl.Locale(navigator.language) as LocaleWithWeeks).getWeekInfo?.().firstDay ?? 7) % 7,
    openSystemSettings: async () =>
      showToast('In a browser, the developer panel stands in for the system’s settings.'),
  },
  exports: browserExports,
  filePicker: browserFilePicker,
  location: browserLocation,
  network: browserNetwork,
  newId,
  notifier: browserNotifier,
  photos: browserPhotos,
  printer: browserPrinter,
  sqlite: browserSqlite,
  widgets: browserWidgets,
};
