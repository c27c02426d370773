import { replayScenario } from '../../../dev/node/replay-scenario';
import { FIXTURE_DIRECTORY } from '../../support/imports';

const replayImport = (path) => replayScenario({ today: '2025-07-01', imports: [path] }, FIXTURE_DIRECTORY);

test('replay imports a file by its path relative to the scenario', async () => {
  expect((await replayImport('stays.csv')).trips).toEqual([
    { country: 'PT', start: '2025-04-02', end: '2025-04-23', days: 22 },
    { country: 'TR', start: '2025-04-23', end: '2025-05-01', days: 9 },
    { country: 'NA', start: '2025-05-01', end: '2025-05-14', days: 14 },
    { country: 'GB', start: '2025-05-14', end: '2025-06-03', days: 21 },
  ]);
});

test('replay reports a question as the error', async () => {
  expect(await replayImport('takeout-records-two-devices.json')).toEqual({
    error: expect.stringContaining('Which devices did you carry?'),
  });
});
