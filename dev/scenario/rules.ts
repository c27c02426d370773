import type { Ledger } from '@/features/days/types/day.types';
import type { VisasService } from '@/features/visas/services/visas.service';
import type { ScenarioRule } from './scenario.types';

export interface RuleResult {
  used: number;
  remaining: number;
  overBy: number;
  lastSafeDay: string | null;
  unknownDays: number;
}

export async function addRules(visas: VisasService, rules: readonly ScenarioRule[]): Promise<void> {}

/** One result a rule, in the order in which the rules were added. */
export function ruleResults(visas: VisasService, ledger: Ledger): RuleResult[] {
  return [];
}
