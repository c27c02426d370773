import { randomUUID } from 'node:crypto';
import { fromIso } from '@/utils/day';
import { launch } from '../../app/runtime/launch';
import { nodeAssets } from '../../dev/node/assets';
import { clockAt } from '../../dev/node/clock';
import { nodeSqlite } from '../../dev/node/sqlite';
import { applyScenario } from '../../dev/scenario/apply-scenario';
import { fakeBilling } from '../fakes/billing';
import { fakeDevice } from '../fakes/device';
import { fakeExports } from '../fakes/exports';
import { fakeFilePicker } from '../fakes/file-picker';
import { fakeLocation } from '../fakes/location';
import { fakeNetwork } from '../fakes/network';
import { fakeNotifier } from '../fakes/notifier';
import { fakePhotos } from '../fakes/photos';
import { fakePrinter } from '../fakes/printer';
import { fakeWidgets } from '../fakes/widgets';

/** Real SQLite and the real boundary file, a clock that stands at 23:00 UTC on `today`, and fakes for the rest. */
export function testServices(today = '2027-01-07', overrides = {}) {
  const clock = overrides.clock ?? clockAt(fromIso(today), 23);
  return {
    assets: nodeAssets,
    billing: fakeBilling(clock),
    clock,
    device: fakeDevice(),
    exports: fakeExports(),
    filePicker: fakeFilePicker(),
    location: fakeLocation(clock),
    network: fakeNetwork(),
    newId: randomUUID,
    notifier: fakeNotifier(clock),
    photos: fakePhotos(),
    printer: fakePrinter(),
    sqlite: nodeSqlite(),
    widgets: fakeWidgets(),
    ...overrides,
  };
}

/** The whole app with no screen, after a scenario has been played into it. */
export async function openApp(scenario = {}, overrides = {}) {
  const services = testServices(scenario.today, overrides);
  const { runtime, capture } = launch(services);
  const app = await runtime();
  await applyScenario(app.core, app.visas, scenario);
  await app.refresh();
  return { ...app, services, capture, ledger: () => app.core.journal.store.getState() };
}
