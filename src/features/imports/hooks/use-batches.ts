import { useCallback, useEffect } from 'react';
import { useCore } from '@/features/days/hooks/use-ledger';
import { useAsync, type Async } from '@/hooks/use-async';
import { listBatches } from '../services/batch.service';
import type { Batch } from '../types/batch.types';

/** The saved batches, newest first, read again whenever the history changes. */
export function useBatches(): Async<Batch[]> {
  const core = useCore();
  const batches = useAsync(useCallback(() => listBatches(core), [core]));
  useEffect(() => core.journal.store.subscribe(batches.reload), [core, batches.reload]);
  return batches;
}
