import { useCallback, useEffect, useState } from 'react';

export interface Async<Value> {
  /** Undefined until the first load ends. During a later load it is the previous value. */
  value: Value | undefined;
  /** What the last load threw, if it failed. */
  error: unknown;
  reload: () => void;
}

/** Loads a value, and again whenever `load` changes, so give it a stable function. */
export function useAsync<Value>(load: () => Promise<Value>): Async<Value> {
  const [outcome, setOutcome] = useState<{ value?: Value; error?: unknown }>({});
  const [attempt, setAttempt] = useState(0);
  const reload = useCallback(() => setAttempt((count) => count + 1), []);
  useEffect(() => {
    let current = true;
    load().then(
      (value) => current && setOutcome({ value }),
      (error: unknown) => current && setOutcome({ error }),
    );
    return () => {
      current = false;
    };
  }, [load, attempt]);
  return { value: outcome.value, error: outcome.error, reload };
}
