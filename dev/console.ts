import type { Launch } from '../app/runtime/launch';
import { loadSample } from './sample/load-sample';
import { applyScenario } from './scenario/apply-scenario';
import type { Scenario } from './scenario/scenario.types';

/** Puts the running app at `daymark` in the debugger's console, where browser tests and benchmarks also find it. */
export function exposeConsole(launched: Launch): void {
  const daymark = {
    ...launched,
    async seed(history: Scenario | 'sample'): Promise<void> {
      const { core, visas, refresh } = await launched.runtime();
      await (history === 'sample' ? loadSample(core, visas) : applyScenario(core, visas, history));
      await refresh();
    },
  };
  Object.assign(globalThis, { daymark });
}
