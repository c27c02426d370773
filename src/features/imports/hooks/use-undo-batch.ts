import { showToast, useAction } from '@/components/ui';
import type { Action } from '@/components/ui/use-action';
import { useCore } from '@/features/days/hooks/use-ledger';
import { undoBatch } from '../services/batch.service';
import type { Batch } from '../types/batch.types';

/** Returns an action that undoes a batch, calls `onUndone` and shows `toastMessage`. */
export function useUndoBatch(toastMessage: string, onUndone: () => void): Action<[Batch]> {
  const core = useCore();
  return useAction(async ({ id }: Batch) => {
    await undoBatch(core, id);
    onUndone();
    showToast(toastMessage);
  }, 'That couldn’t be undone. Nothing was changed, so try again.');
}
