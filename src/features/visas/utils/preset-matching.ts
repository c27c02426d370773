import type { Ledger } from '@/features/days/types/day.types';
import { tripsOf } from '@/features/trips/utils/trips';
import type { CountryCode } from '@/utils/countries';
import { findPreset, PRESETS } from '../constants/presets';
import type { Preset, RuleFields } from '../types/rule.types';
import { areaTest, type Area } from './area';
import { getCurrentCountry } from './projection';

/** Returns the preset that `rule` was created from, unless the rule no longer covers that preset's area. */
export function findSourcePreset(rule: Area & Pick<RuleFields, 'presetId'>): Preset | undefined {
  const preset = findPreset(rule.presetId);
  if (!preset || preset.fields.zone !== rule.zone) return undefined;
  return preset.fields.countryCodes.every((code) => rule.countryCodes.includes(code)) ? preset : undefined;
}

/** Whether `rule` counts tax residence, and so says nothing about how long a visitor may stay. */
export function isTaxRule(rule: RuleFields): boolean {
  return findSourcePreset(rule)?.purpose === 'tax';
}

/**
 * Returns the stay presets that cover `country`, or its tax presets if there are none, except those that have
 * a rule. A custom rule for `country` replaces all of them. Presets that cover the home country are excluded.
 */
export function findMissingPresets(
  { home, today }: Ledger,
  rules: readonly RuleFields[],
  country: CountryCode | null,
): Preset[] {
  const coveringRules = rules.filter((rule) => areaTest(rule)(country, today));
  if (coveringRules.some((rule) => !findSourcePreset(rule))) return [];
  const presets = PRESETS.filter(({ fields }) => {
    const isInArea = areaTest(fields);
    return isInArea(country, today) && !isInArea(home, today);
  });
  const stayPresets = presets.filter((preset) => preset.purpose === 'stay');
  const candidates = stayPresets.length > 0 ? stayPresets : presets;
  return candidates.filter((preset) => !coveringRules.some((rule) => findSourcePreset(rule) === preset));
}

/** Returns the current country's missing presets, except those in `offeredIds`. */
export function findPresetsToOffer(
  ledger: Ledger,
  rules: readonly RuleFields[],
  offeredIds: readonly string[],
): Preset[] {
  return findMissingPresets(ledger, rules, getCurrentCountry(ledger)).filter(
    ({ id }) => !offeredIds.includes(id),
  );
}

/** Returns the missing presets of the countries visited in the last year, most recent first. */
export function findSuggestedPresets(ledger: Ledger, rules: readonly RuleFields[]): Preset[] {
  const countries = tripsOf(ledger)
    .filter((trip) => trip.end > ledger.today - 365)
    .map((trip) => trip.country)
    .reverse();
  const presets = [...new Set(countries)].flatMap((country) => findMissingPresets(ledger, rules, country));
  return [...new Set(presets)];
}
