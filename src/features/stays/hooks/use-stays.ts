import { useCallback, useEffect } from 'react';
import { useCore } from '@/features/days/hooks/use-ledger';
import type { Stay } from '@/features/days/types/edit.types';
import { useAsync, type Async } from '@/hooks/use-async';
import { readStays } from '../services/stay.service';

/** Every stay, newest first, read again after each change to the history. */
export function useStays(): Async<Stay[]> {
  const { db, journal } = useCore();
  const stays = useAsync(useCallback(() => db.read(readStays), [db]));
  const { reload } = stays;
  useEffect(() => journal.store.subscribe(reload), [journal, reload]);
  return stays;
}
