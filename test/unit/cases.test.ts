import { replayScenario } from '../../dev/node/replay-scenario';
import days from '../cases/days.json';
import noise from '../cases/noise.json';
import presence from '../cases/presence.json';

describe.each(Object.entries({ days, noise, presence }))('worked examples: %s', (_, cases) => {
  test.each(cases)('$id', async (scenario) => {
    expect(await replayScenario(scenario)).toMatchObject(scenario.expect);
  });
});
