import { setImmediate } from 'node:timers/promises';

/**
 * One run of the app. Every native and SQL call goes through `step`, which never settles after `kill`, so
 * the app's code stops at that call as it would in a terminated process.
 */
export function createAppProcess() {
  let notifyExit;
  const exited = new Promise((resolve) => (notifyExit = resolve));
  const appProcess = {
    isAlive: true,
    exited,
    /** The functions passed to `defineTask`, by task name. */
    executors: new Map(),
    stepsUntilKill: Infinity,
    kill() {
      appProcess.isAlive = false;
      notifyExit();
    },
    async step(call) {
      if (appProcess.stepsUntilKill === 0) appProcess.kill();
      appProcess.stepsUntilKill -= 1;
      return appProcess.isAlive ? call() : new Promise(() => undefined);
    },
    /** Resolves when `work` has finished or the process was killed, and all pending microtasks have run. */
    async run(work) {
      const result = await Promise.race([work(), exited]);
      await setImmediate();
      return result;
    },
  };
  return appProcess;
}
