import { undoBatch } from '@/features/imports/services/batch.service';
import { fromIso } from '@/utils/day';
import { applyScenario } from '../../../dev/scenario/apply-scenario';
import { getDayRecord } from '../../support/imports';
import { createPhoto, createRange, formatDays, MARCH, PARIS_TO_LONDON, scanPhotos } from './support';

const GAP_DATES = ['2025-03-10', '2025-03-11', '2025-03-12'];
const PHOTOS = [
  createPhoto('Paris', '2025-03-10T12:00Z'),
  createPhoto('Berlin', '2025-03-11T12:00Z'),
  createPhoto('London', '2025-03-12T12:00Z'),
];

const scanGap = () => scanPhotos(PHOTOS, PARIS_TO_LONDON);
const getSources = (app) => GAP_DATES.map((date) => getDayRecord(app, date).source);

test('a scan saves nothing', async () => {
  const { app } = await scanGap();
  await app.core.journal.reload();
  expect(getSources(app)).toEqual([null, null, null]);
});

test('accepting all makes each gap day photo-sourced', async () => {
  const { app, controller } = await scanGap();
  await controller.saveSelection();
  expect(getSources(app)).toEqual(['photo', 'photo', 'photo']);
});

test('an unselected day stays a gap', async () => {
  const { app, controller } = await scanGap();
  await controller.setDaysSelected([fromIso('2025-03-11')], false);
  await controller.saveSelection();
  expect(getSources(app)).toEqual(['photo', null, 'photo']);
});

test('after concurrent selection changes, the preview equals the saved ledger', async () => {
  const { app, controller, getState } = await scanGap();
  await Promise.all([
    controller.setDaysSelected([fromIso('2025-03-10')], false),
    controller.setDaysSelected([fromIso('2025-03-11')], false),
  ]);
  const { preview } = getState();
  await controller.saveSelection();
  expect(app.ledger().days).toEqual(preview.after.days);
});

test('saving while the preview is stale reports the current selection', async () => {
  const { controller, getState } = await scanGap();
  await Promise.all([controller.setDaysSelected([fromIso('2025-03-11')], false), controller.saveSelection()]);
  expect(getState()).toMatchObject({ kind: 'saved', filledDayCount: 2 });
});

test('an empty selection is previewed with the range of the days found', async () => {
  const { controller, getState } = await scanGap();
  await controller.setDaysSelected(GAP_DATES.map(fromIso), false);
  expect(getState().preview.range).toEqual(createRange('2025-03-10', '2025-03-12'));
});

test('a failed save keeps the review for a retry', async () => {
  const { app, controller, getState } = await scanGap();
  jest.spyOn(app.core.journal, 'change').mockRejectedValueOnce(new Error('Disk full.'));
  await expect(controller.saveSelection()).rejects.toThrow('Disk full.');
  await controller.saveSelection();
  expect(getState()).toMatchObject({ kind: 'saved', filledDayCount: 3 });
});

test('undo restores the previous ledger', async () => {
  const { app, controller, getState } = await scanGap();
  const expectedDays = app.ledger().days;
  await controller.saveSelection();
  await undoBatch(app.core, getState().batch.id);
  expect(app.ledger().days).toEqual(expectedDays);
});

test('a second scan offers nothing', async () => {
  const { controller, getState } = await scanGap();
  await controller.saveSelection();
  await controller.scanLibrary([MARCH]);
  expect(getState()).toMatchObject({ kind: 'empty', result: { skipCounts: { alreadyRecorded: 3 } } });
});

test('photo points that the user deleted are not offered again', async () => {
  const { app, controller, getState } = await scanGap();
  await controller.saveSelection();
  await applyScenario(app.core, app.visas, { edits: [{ date: '2025-03-11', deletePoints: true }] });
  await controller.scanLibrary([MARCH]);
  expect([getDayRecord(app, '2025-03-11').isGap, formatDays(getState().result)]).toEqual([true, []]);
});
