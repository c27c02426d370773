import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui';
import { PRESETS } from '../constants/presets';
import type { Preset } from '../types/rule.types';
import { RuleRow } from './RuleRow';

/** Lists the presets with `purpose`. Each row opens the editor with the preset's values. */
export function PresetList({ purpose }: Pick<Preset, 'purpose'>): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      {PRESETS.filter((preset) => preset.purpose === purpose).map(({ id, fields }) => (
        <RuleRow key={id} rule={fields} onPress={() => navigation.navigate('AddVisaRule', { preset: id })} />
      ))}
    </RowGroup>
  );
}
