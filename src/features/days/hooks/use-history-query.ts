import { useCallback, useEffect } from 'react';
import { useAsync, type Async } from '@/hooks/use-async';
import type { Core } from '../types/core.types';
import { useCore } from './use-ledger';

/** Runs `query` on mount and after each change to the ledger. `query` must be a stable function. */
export function useHistoryQuery<Value>(query: (core: Core) => Promise<Value>): Async<Value> {
  const core = useCore();
  const result = useAsync(useCallback(() => query(core), [query, core]));
  const { reload } = result;
  useEffect(() => core.journal.store.subscribe(reload), [core, reload]);
  return result;
}
