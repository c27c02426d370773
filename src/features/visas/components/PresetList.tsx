import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui';
import { useRules } from '../hooks/use-visas';
import type { Preset } from '../types/rule.types';
import { findSourcePreset } from '../utils/preset-matching';
import { RuleRow } from './RuleRow';

/** Each row opens the editor with the preset's values, or the rule that was already created from it. */
export function PresetList({ presets }: { presets: readonly Preset[] }): ReactNode {
  const navigation = useNavigation();
  const rules = useRules();
  return (
    <RowGroup>
      {presets.map((preset) => {
        const existingRule = rules.find((rule) => findSourcePreset(rule) === preset);
        return (
          <RuleRow
            key={preset.id}
            rule={preset.fields}
            detail={existingRule && 'Already in your rules'}
            onPress={() =>
              existingRule
                ? navigation.navigate('VisaRule', { id: existingRule.id })
                : navigation.navigate('AddVisaRule', { preset: preset.id })
            }
          />
        );
      })}
    </RowGroup>
  );
}
