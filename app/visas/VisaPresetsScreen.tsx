import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BackHeader, Row, RowGroup, Screen, Section } from '@/components/ui';
import { PresetList } from '@/features/visas/components/PresetList';
import { PRESETS } from '@/features/visas/constants/presets';

export function VisaPresetsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<BackHeader title="Add a rule" />}>
      <RowGroup>
        <Row
          icon="options-outline"
          title="Your own rule"
          detail="Any countries, any limit"
          onPress={() => navigation.navigate('AddVisaRule')}
        />
      </RowGroup>
      <Section caption="Visitor limits" aside="For a US passport">
        <PresetList presets={PRESETS.filter((preset) => preset.purpose === 'stay')} />
      </Section>
      <Section
        caption="Tax residence"
        footnote="Rules change, and yours may differ. You can edit any of these. This isn’t legal advice."
      >
        <PresetList presets={PRESETS.filter((preset) => preset.purpose === 'tax')} />
      </Section>
    </Screen>
  );
}
