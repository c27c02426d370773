import { useHistoryQuery } from '@/features/days/hooks/use-history-query';
import type { Core } from '@/features/days/types/core.types';
import type { Stay } from '@/features/days/types/edit.types';
import type { Async } from '@/hooks/use-async';
import { readStays } from '../services/stay.service';

const listStays = ({ db }: Core): Promise<Stay[]> => db.read(readStays);

/** Returns every stay, newest first, and reads them again after each change to the ledger. */
export function useStays(): Async<Stay[]> {
  return useHistoryQuery(listStays);
}
