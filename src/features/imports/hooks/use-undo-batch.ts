import { showToast, useAction } from '@/components/ui';
import type { Action } from '@/components/ui/use-action';
import { useCore } from '@/features/days/hooks/use-ledger';
import { undoBatch } from '../services/batch.service';
import type { Batch } from '../types/batch.types';
import { BATCH_LABELS } from '../utils/describe-batch';

/** Returns an action that undoes a batch, calls `onUndone` and shows a toast. */
export function useUndoBatch(onUndone: () => void): Action<[Batch]> {
  const core = useCore();
  return useAction(async ({ id, kind }: Batch) => {
    await undoBatch(core, id);
    onUndone();
    showToast(BATCH_LABELS[kind].undoneMessage);
  }, 'That couldn’t be undone. Nothing was changed, so try again.');
}
