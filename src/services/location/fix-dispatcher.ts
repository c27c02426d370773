import type { Fix } from './fix.types';
import type { FixHandler } from './location.types';

/** Passes fixes to the handler. It starts enabled, because a headless launch never calls `Location.start`. */
interface FixDispatcher {
  setHandler(handler: FixHandler): void;
  isEnabled(): boolean;
  enable(): void;
  /** No-op while disabled. If the handler rejects, `fixes` are retried with the next batch. */
  dispatch(fixes: Fix[]): Promise<void>;
  /** Resolves once every pending handler call has settled, and discards the fixes that await a retry. */
  disable(): Promise<void>;
}

/** Bounds memory while every write fails, for example on a full disk. */
const MAX_RETRY_FIX_COUNT = 5000;

export function createFixDispatcher(): FixDispatcher {
  const pendingCalls = new Set<Promise<void>>();
  let handler: FixHandler | undefined;
  let enabled = true;
  let retryFixes: Fix[] = [];

  return {
    setHandler(nextHandler) {
      handler = nextHandler;
    },
    isEnabled: () => enabled,
    enable() {
      enabled = true;
    },
    async dispatch(fixes) {
      if (!enabled || !handler) return;
      const batch = [...retryFixes, ...fixes];
      retryFixes = [];
      const call = handler(batch).catch((error: unknown) => {
        // The OS never redelivers a batch.
        retryFixes = [...retryFixes, ...batch].slice(-MAX_RETRY_FIX_COUNT);
        throw error;
      });
      pendingCalls.add(call);
      await call.finally(() => pendingCalls.delete(call));
    },
    async disable() {
      enabled = false;
      await Promise.allSettled([...pendingCalls]);
      retryFixes = [];
    },
  };
}
