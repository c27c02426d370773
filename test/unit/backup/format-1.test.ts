import { copyFileSync, readFileSync } from 'node:fs';
import { pointsTable } from '@/features/days/services/tables';
import { listBatches, undoBatch } from '@/features/imports/services/batch.service';
import { taxAnswersTable } from '@/features/reports/services/tables';
import { tripsOf } from '@/features/trips/utils/trips';
import { fromIso, toIso } from '@/utils/day';
import { launch } from '../../../app/runtime/launch';
import { nodeSqlite } from '../../../dev/node/sqlite';
import { openApp, testServices } from '../../support/app';
import { restoreArchive } from '../../support/backup/archives';
import { setUpDatabasePath } from '../../support/backup/database';
import { createRange, TODAY } from '../../support/backup/populate-tables';

const FIXTURE_DIRECTORY = 'test/fixtures/format-1';

const getDatabasePath = setUpDatabasePath();

function openDatabaseFixture() {
  copyFileSync(`${FIXTURE_DIRECTORY}/daymark.db`, getDatabasePath());
  return launch(testServices(TODAY, { sqlite: nodeSqlite(getDatabasePath()) })).runtime();
}

async function restoreBackupFixture() {
  const app = await openApp({ today: TODAY });
  await restoreArchive(app, readFileSync(`${FIXTURE_DIRECTORY}/backup.zip`));
  return app;
}

function getTrips({ core }) {
  const trips = tripsOf(core.journal.store.getState());
  return trips.map(({ country, start, end }) => `${country} ${toIso(start)} ${toIso(end)}`);
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the format 1 %s', (_, openFixture) => {
  let app;

  beforeEach(async () => {
    app = await openFixture();
  });

  test('yields the trips of its points, stays and edits', () => {
    expect(getTrips(app)).toEqual([
      'FR 2025-01-01 2025-01-19',
      'US 2025-01-20 2025-01-20',
      'FR 2025-01-21 2025-01-31',
      'PT 2025-03-01 2025-03-02',
      'JP 2025-05-01 2025-05-03',
      'TH 2025-07-01 2025-07-10',
      'MX 2025-09-01 2025-09-01',
    ]);
  });

  test('keeps the in-transit marks of its edits and stays', () => {
    const transitRecords = app.core.journal.store.getState().days.filter((record) => record.inTransit);
    expect(transitRecords.map(({ day }) => toIso(day))).toEqual(['2025-01-10', '2025-07-10']);
  });

  test('keeps the recorded fields of a point', async () => {
    const [firstPoint] = await app.core.db.read((sql) => pointsTable.select(sql, 'ORDER BY timestamp'));
    expect(firstPoint).toMatchObject({
      timestamp: Date.parse('2025-03-01T12:00:00Z'),
      tzOffsetMin: 0,
      lat: 38.722312,
      lon: -9.149345,
      accuracyM: 20,
      speed: 1.5,
      altitude: 77.25,
      source: 'background',
    });
  });

  test('keeps its settings', () => {
    expect(app.core.settings.store.getState()).toMatchObject({
      onboardingDone: true,
      homeCountry: 'US',
      taxHomeStart: fromIso('2025-01-05'),
      accuracyMode: 'precise',
      timeZoneMode: 'position',
      appearance: 'dark',
      alertsOn: true,
      alertLeadDays: [14, 3],
      alertHour: 8,
    });
  });

  test('keeps its visa rule', () => {
    expect(app.visas.store.getState().rules).toMatchObject([
      {
        name: '=Schengen, "tourist" stays',
        zone: 'schengen',
        maxDays: 90,
        windowDays: 180,
        countFrom: fromIso('2025-01-02'),
        exemptions: [createRange('2025-01-25', '2025-01-28')],
      },
    ]);
  });

  test('keeps its planned trip', () => {
    expect(app.planner.store.getState().plans).toMatchObject([
      { country: 'IT', ...createRange('2026-02-01', '2026-02-14') },
    ]);
  });

  test('keeps its tax answers', async () => {
    expect(await app.core.db.read(taxAnswersTable.select)).toMatchObject([
      {
        taxYear: 2025,
        filerName: 'Zoë "Filer" O\'Example',
        residenceCountry: 'PT',
        residenceStart: fromIso('2024-01-01'),
        usWork: [{ ...createRange('2025-01-20', '2025-01-20'), days: 1, income: 450 }],
      },
    ]);
  });

  test('keeps its imports reversible', async () => {
    for (const batch of await listBatches(app.core)) await undoBatch(app.core, batch.id);
    expect(getTrips(app).at(-1)).toBe('PT 2025-03-01 2025-03-02');
  });
});

test('the format 1 database keeps its entitlement', async () => {
  const { subscriptions } = await openDatabaseFixture();
  expect(subscriptions.store.getState().entitlement.tier).toBe('plus');
});
