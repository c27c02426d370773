import { pointsTable } from '@/features/days/services/tables';
import { listBatches } from '@/features/imports/services/batch.service';
import { createImportController } from '@/features/imports/services/import-controller';
import { fileOf } from '../../fakes/file-picker';
import { openApp } from '../../support/app';
import { createFixes, LISBON, SEOUL, toRecordsJson } from '../../support/history-files';
import { listTrips, readFixture } from '../../support/imports';

/** 100 days of hourly fixes, which take more than one write to save. */
const RECORDS_JSON = toRecordsJson(createFixes(LISBON, '2024-11-01T00:00:00Z', 2400, 60));
const IMPORTED_TRIP = 'PT 2024-11-01 2025-02-08';
const BACKGROUND_FIX = { ...SEOUL, timestamp: Date.parse('2025-07-01T03:00:00Z') };
const BACKGROUND_TRIP = 'KR 2025-07-01 2025-07-01';

let app;
let controller;
beforeEach(async () => {
  app = await openApp({ today: '2025-07-01' });
  controller = createImportController(app.core);
});

const getStatus = () => controller.store.getState().status;
const startImport = (content = RECORDS_JSON) => controller.startImport([fileOf(content)]);
const saveImport = () => controller.savePlan(getStatus().review.plan);

/** Calls `action` synchronously on the first status that satisfies `predicate`, and resolves with its result. */
function runOnStatus(predicate, action) {
  return new Promise((resolve) => {
    const unsubscribe = controller.store.subscribe(({ status }) => {
      if (!predicate(status)) return;
      unsubscribe();
      resolve(action(status));
    });
  });
}

const runDuringStage = (expectedStage, action) =>
  runOnStatus(({ stage, fraction }) => stage === expectedStage && fraction > 0, action);

async function expectEmptyDatabase() {
  expect(await app.core.db.read((sql) => pointsTable.select(sql))).toEqual([]);
  expect(await listBatches(app.core)).toEqual([]);
  expect(listTrips(app)).toEqual([]);
}

test('the preview saves nothing', async () => {
  await startImport();
  expect(getStatus().kind).toBe('review');
  await expectEmptyDatabase();
});

test('saving gives the days that were previewed', async () => {
  await startImport(readFixture('timeline-ios.json'));
  const previewedDays = getStatus().review.plan.preview.after.days;
  await saveImport();
  expect(app.ledger().days).toEqual(previewedDays);
});

test('a file that was imported before is reported as unchanged', async () => {
  await startImport(readFixture('stays.csv'));
  await saveImport();
  await startImport(readFixture('stays.csv'));
  expect(getStatus().kind).toBe('unchanged');
});

test('several files are saved as one batch', async () => {
  await controller.startImport([
    fileOf(readFixture('track.gpx'), 'april.gpx'),
    fileOf('JP,2025-06-01,2025-06-10'),
  ]);
  await saveImport();
  expect(await listBatches(app.core)).toMatchObject([
    { title: 'april.gpx and 1 more', pointCount: 9, stayKeys: [expect.any(String)] },
  ]);
});

test('an answer resumes the import', async () => {
  runOnStatus(
    ({ kind }) => kind === 'question',
    ({ submitAnswer }) => submitAnswer(['JP']),
  );
  await startImport('2025-06-01,2025-06-10');
  await saveImport();
  expect(listTrips(app)).toEqual(['JP 2025-06-01 2025-06-10']);
});

describe('cancelling', () => {
  test.each(['reading', 'sorting', 'counting'])('while %s changes nothing', async (stage) => {
    runDuringStage(stage, controller.resetImport);
    await startImport();
    expect(getStatus().kind).toBe('idle');
    await expectEmptyDatabase();
  });

  test.each([
    ['between two writes', (fraction) => fraction > 0 && fraction < 1],
    ['after the last write', (fraction) => fraction === 1],
  ])('a save %s changes nothing', async (_, matchesFraction) => {
    await startImport();
    runOnStatus(({ fraction }) => matchesFraction(fraction), controller.resetImport);
    await saveImport();
    await expectEmptyDatabase();
  });

  test('at a question closes the file', async () => {
    const file = fileOf('2025-06-01,2025-06-10');
    runOnStatus(({ kind }) => kind === 'question', controller.resetImport);
    await controller.startImport([file]);
    expect(file.closed).toBe(true);
  });
});

describe('a failure', () => {
  const failBatchInserts = () =>
    app.core.db.write((sql) =>
      sql.exec("CREATE TRIGGER fail BEFORE INSERT ON batches BEGIN SELECT RAISE(ABORT, 'disk full'); END"),
    );

  test('at the end of a file changes nothing', async () => {
    await startImport(RECORDS_JSON.slice(0, -2));
    expect(getStatus().kind).toBe('failed');
    await expectEmptyDatabase();
  });

  test('while saving rolls back and returns to the preview', async () => {
    await startImport(readFixture('track.gpx'));
    await failBatchInserts();
    await expect(saveImport()).rejects.toMatchObject({ message: expect.stringContaining('disk full') });
    expect(getStatus().kind).toBe('review');
    await expectEmptyDatabase();
  });
});

describe('a background fix', () => {
  test.each(['reading', 'counting', 'saving'])('that arrives while %s is kept', async (stage) => {
    const fixSaved = runDuringStage(stage, () => app.capture([BACKGROUND_FIX]));
    await startImport();
    await saveImport();
    await fixSaved;
    expect(listTrips(app)).toEqual([IMPORTED_TRIP, BACKGROUND_TRIP]);
  });

  test('that arrives during a cancelled save survives the rollback', async () => {
    await startImport();
    const fixSaved = runDuringStage('saving', () => {
      controller.resetImport();
      return app.capture([BACKGROUND_FIX]);
    });
    await saveImport();
    await fixSaved;
    expect(listTrips(app)).toEqual([BACKGROUND_TRIP]);
  });
});
