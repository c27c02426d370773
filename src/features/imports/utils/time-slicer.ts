import type { YieldControl } from '../types/import.types';

const TIME_SLICE_MS = 40;

/**
 * Returns a function that calls `onProgress` and yields to the event loop once per `TIME_SLICE_MS` of work.
 * Timers are suspended in the background, so it must not be awaited inside a database transaction.
 */
export function createTimeSlicer(onProgress: (fraction: number) => void): YieldControl {
  let sliceStart = -Infinity;
  return async (fraction) => {
    if (performance.now() - sliceStart < TIME_SLICE_MS) return;
    onProgress(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = performance.now();
  };
}
