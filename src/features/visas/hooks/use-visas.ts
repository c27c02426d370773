import { useStore } from 'zustand';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { createServiceContext } from '@/providers/service-context';
import type { VisasService } from '../services/visas.service';
import type { VisaRule } from '../types/rule.types';
import type { RuleStatus } from '../types/status.types';
import { activeStatuses } from '../utils/rule-status';

export const [VisasContext, useVisasService] = createServiceContext<VisasService>('Visas');

export function useRules(): readonly VisaRule[] {
  return useStore(useVisasService().store, (state) => state.rules);
}

/** Most urgent first. */
export function useActiveStatuses(): readonly RuleStatus[] {
  return activeStatuses(useLedger(), useRules());
}
