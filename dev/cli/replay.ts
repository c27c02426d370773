import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { replayScenario } from '../node/replay-scenario';
import type { Scenario } from '../scenario/scenario.types';

async function main(argument: string | undefined): Promise<void> {
  if (!argument) throw new Error('Usage: npm run -s replay -- FILE.json');
  const path = resolve(process.env.INIT_CWD ?? '.', argument);
  const scenarios: unknown = JSON.parse(new TextDecoder().decode(await readFile(path)));
  if (!Array.isArray(scenarios)) throw new Error(`${argument} must hold an array of scenarios.`);
  const results: object[] = [];
  for (const scenario of scenarios as Scenario[]) results.push(await replayScenario(scenario, dirname(path)));
  process.stdout.write(`${JSON.stringify(results)}\n`);
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
