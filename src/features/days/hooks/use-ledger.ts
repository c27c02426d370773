import { useStore } from 'zustand';
import { createServiceContext } from '@/providers/service-context';
import type { Core } from '../types/core.types';
import type { Ledger } from '../types/day.types';

export const [CoreContext, useCore] = createServiceContext<Core>('Core');

export function useLedger(): Ledger {
  return useStore(useCore().journal.store);
}
