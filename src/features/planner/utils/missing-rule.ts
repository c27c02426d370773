import type { Ledger } from '@/features/days/types/day.types';
import { isForeign } from '@/features/days/utils/foreign';
import type { Preset, VisaRule } from '@/features/visas/types/rule.types';
import { describePresets } from '@/features/visas/utils/describe-preset';
import { findMissingPresets } from '@/features/visas/utils/preset-matching';
import { countryInSentence } from '@/utils/countries';
import type { PlanCheck } from '../types/check.types';
import { hasVisaCheck } from './plan-check';

export interface MissingRule {
  title: string;
  message: string;
  /** The presets that would add it. Empty if the country has none. */
  presets: Preset[];
}

/** Describes the limit that a trip abroad was not checked against, or returns null if none is known to be missing. */
export function findMissingRule(
  ledger: Ledger,
  rules: readonly VisaRule[],
  check: PlanCheck,
): MissingRule | null {
  const { plan } = check;
  if (!isForeign(plan.country, ledger.home)) return null;
  const presets = findMissingPresets(ledger, rules, plan.country);
  const hasVisaRule = hasVisaCheck(check);
  if (hasVisaRule && presets.length === 0) return null;
  const country = countryInSentence(plan.country);
  return {
    title: hasVisaRule ? `There’s another limit in ${country}` : `No active visa rule covers ${country}`,
    message:
      presets.length > 0 ? describePresets(presets) : 'Check how long your passport or visa lets you stay.',
    presets,
  };
}
