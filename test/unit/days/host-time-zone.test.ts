import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { dayAt, toIso } from '@/utils/day';
import { replayScenario } from '../../../dev/node/replay-scenario';
import dayCases from '../../cases/days.json';
import { fixesArbitrary } from '../../support/arbitraries';

const generatedScenarios = fc.sample(fixesArbitrary, { seed: 5, numRuns: 15 }).map((fixes) => ({
  today: toIso(dayAt(fixes.at(-1).timestamp, 0) + 2),
  fixes: fixes.map(({ timestamp, lat, lon }) => ({ at: new Date(timestamp).toISOString(), lat, lon })),
  rules: [{ preset: 'schengen' }],
  taxYears: [2025],
}));
const scenarios = [...dayCases, ...generatedScenarios];

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'daymark-'));
const scenarioPath = join(temporaryDirectory, 'scenarios.json');

beforeAll(() => writeFileSync(scenarioPath, JSON.stringify(scenarios)));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test.each(['Pacific/Kiritimati', 'America/Adak'])('replay gives the same results with TZ=%s', async (TZ) => {
  const expected = await Promise.all(scenarios.map((scenario) => replayScenario(scenario)));
  const output = execFileSync('npm', ['run', '-s', 'replay', '--', scenarioPath], {
    env: { ...process.env, TZ },
    maxBuffer: Infinity,
  });
  expect(JSON.parse(output)).toEqual(expected);
});
