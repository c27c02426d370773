import { deleteAllData } from '@/features/backup/services/delete-all';
import { openApp } from '../../support/app';
import { createArchive, restoreArchive, unzipFiles, zipFiles } from '../../support/backup/archives';
import { selectRows } from '../../support/backup/database';
import { openPopulatedApp, TODAY } from '../../support/backup/populate-tables';

const selectEntitlements = (app) => selectRows(app, 'SELECT tier FROM entitlement');

test('a backup does not contain the entitlement', async () => {
  const files = await unzipFiles(await createArchive(await openPopulatedApp()));
  expect(JSON.stringify(files)).not.toMatch(/entitlement|tier|plus|expiresAt/i);
});

test('a restore ignores an entitlement that was added to the archive', async () => {
  const files = await unzipFiles(await createArchive(await openPopulatedApp()));
  const entitlement = { tier: 'premium', expiresAt: '2099-01-01T00:00:00.000Z', inTrial: false };
  const archive = await zipFiles({
    ...files,
    'entitlement.json': JSON.stringify([entitlement]),
    'settings.json': JSON.stringify({ ...JSON.parse(files['settings.json']), entitlement }),
  });
  const freeApp = await openApp({ today: TODAY });

  await restoreArchive(freeApp, archive);

  expect(await selectEntitlements(freeApp)).toEqual([]);
  expect(freeApp.core.settings.store.getState()).not.toHaveProperty('entitlement');
});

test('restoring a backup from the free tier keeps the entitlement', async () => {
  const app = await openPopulatedApp();
  await restoreArchive(app, await createArchive(await openApp({ today: TODAY })));
  expect(await selectEntitlements(app)).toEqual([{ tier: 'plus' }]);
});

test('deleteAllData keeps the entitlement while the store is unreachable', async () => {
  const app = await openPopulatedApp();
  app.services.billing.reachable = false;
  await deleteAllData(app, app.services);
  expect(await selectEntitlements(app)).toEqual([{ tier: 'plus' }]);
});
