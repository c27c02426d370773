import { replayScenario } from '../../../dev/node/replay-scenario';
import cases from '../../cases/visas.json';

test.each(cases)('worked example: $id', async (scenario) => {
  expect(await replayScenario(scenario)).toMatchObject(scenario.expect);
});
