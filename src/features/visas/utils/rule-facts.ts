import { countryInSentence, countryName } from '@/utils/countries';
import { formatDay, formatList, formatRange } from '@/utils/format';
import { ZONES, type Zone } from '../constants/zones';
import type { Preset, RuleFields } from '../types/rule.types';
import { describeSource } from './describe-preset';
import { describeLimit } from './describe-rule';
import { findSourcePreset } from './preset-matching';

interface RuleFact {
  title: string;
  text: string;
}

function describeZone({ name, members, openBorders, joined }: Zone): string {
  const joinDates = Object.entries(joined).map(
    ([code, day]) => `${countryName(code)} from ${formatDay(day)}`,
  );
  return `The ${members.length} countries of the ${name}, with ${formatList(openBorders.map(countryInSentence))}. It includes ${formatList(joinDates)}.`;
}

function describeArea({ zone, countryCodes }: RuleFields): string {
  if (!zone) return formatList(countryCodes.map(countryName));
  const additions =
    countryCodes.length > 0 ? ` You added ${formatList(countryCodes.map(countryInSentence))}.` : '';
  return describeZone(ZONES[zone]) + additions;
}

function describeOrigin(rule: RuleFields, preset: Preset): string {
  const presetLimit = describeLimit(preset.fields);
  const note = presetLimit === describeLimit(rule) ? preset.note : `You changed it from ${presetLimit}.`;
  return `${note}\n${describeSource(preset)}`;
}

/** Describes the settings of `rule` and the source of its preset. */
export function listRuleFacts(rule: RuleFields): RuleFact[] {
  const { counting, countFrom, exemptions } = rule;
  const preset = findSourcePreset(rule);
  const exclusions = [
    ...(countFrom === null ? [] : [`Before ${formatDay(countFrom)}`]),
    ...exemptions.map((period) => formatRange(period)),
  ];
  const facts = [
    { title: 'Where', text: describeArea(rule) },
    {
      title: 'What uses a day',
      text: counting === 'midnight' ? 'Being there at midnight.' : 'Any time there, however short.',
    },
    { title: 'Days that don’t count', text: exclusions.join('\n') },
    { title: 'Preset', text: preset ? describeOrigin(rule, preset) : '' },
  ];
  return facts.filter((fact) => fact.text !== '');
}
