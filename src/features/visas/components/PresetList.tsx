import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui';
import type { Preset } from '../types/rule.types';
import { RuleRow } from './RuleRow';

/** Each row opens the editor with the preset's values. */
export function PresetList({ presets }: { presets: readonly Preset[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {presets.map(({ id, fields }) => (
        <RuleRow key={id} rule={fields} onPress={() => navigation.navigate('AddVisaRule', { preset: id })} />
      ))}
    </RowGroup>
  );
}
