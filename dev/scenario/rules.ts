import type { Ledger } from '@/features/days/types/day.types';
import { BLANK_RULE, findPreset } from '@/features/visas/constants/presets';
import type { VisasService } from '@/features/visas/services/visas.service';
import type { RuleFields } from '@/features/visas/types/rule.types';
import { ruleStatus } from '@/features/visas/utils/rule-status';
import { fromIso, toIso } from '@/utils/day';
import type { ScenarioRule } from './scenario.types';

export interface RuleResult {
  used: number;
  remaining: number;
  overBy: number;
  lastSafeDay: string | null;
  unknownDays: number;
}

function toFields({ preset, countries = [], maxDays = NaN, windowDays }: ScenarioRule): RuleFields {
  if (preset === undefined)
    return { ...BLANK_RULE, countryCodes: countries, maxDays, windowDays: windowDays ?? null };
  const found = findPreset(preset);
  if (!found) throw new Error(`There is no preset named "${preset}".`);
  return found.fields;
}

/** Adds each rule as the form would. A preset that the app had beforehand is left as it is. */
export async function addRules(visas: VisasService, rules: readonly ScenarioRule[]): Promise<void> {
  const existing = visas.store.getState().rules;
  for (const rule of rules) {
    if (existing.some(({ presetId }) => presetId === rule.preset)) continue;
    await visas.save({ ...toFields(rule), countFrom: rule.countFrom ? fromIso(rule.countFrom) : null });
  }
}

/** One result a rule, in the order in which the rules were added. */
export function ruleResults(visas: VisasService, ledger: Ledger): RuleResult[] {
  return visas.store.getState().rules.map((rule) => {
    const { used, remaining, overBy, lastSafeDay, unknownDays } = ruleStatus(ledger, rule);
    return {
      used,
      remaining,
      overBy,
      lastSafeDay: lastSafeDay === null ? null : toIso(lastSafeDay),
      unknownDays,
    };
  });
}
