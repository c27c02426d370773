import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Card, EmptyState, RowGroup, Section } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { useRules } from '../hooks/use-visas';
import { findSuggestedPresets } from '../utils/preset-matching';
import { ActiveRules } from './ActiveRules';
import { PresetList } from './PresetList';
import { RuleRow } from './RuleRow';

const MAX_SUGGESTIONS = 3;

/** Lists active rules, inactive rules, and presets for recently visited countries. */
export function RuleList(): ReactNode {
  const navigation = useNavigation();
  const rules = useRules();
  const suggestedPresets = findSuggestedPresets(useLedger(), rules).slice(0, MAX_SUGGESTIONS);
  const inactiveRules = rules.filter((rule) => !rule.active);
  const openPresets = (): void => navigation.navigate('VisaPresets');
  return (
    <>
      <ActiveRules />
      {rules.length > 0 ? (
        <Button label="Add a rule" icon="add-circle-outline" variant="secondary" onPress={openPresets} />
      ) : (
        <Card>
          <EmptyState
            icon="id-card-outline"
            title="Always know your last safe day"
            message="Add a limit, such as Schengen’s 90 days in any 180, and Daymark counts your travel against it."
          >
            <Button label="Add a rule" onPress={openPresets} />
          </EmptyState>
        </Card>
      )}
      {inactiveRules.length > 0 && (
        <Section caption="Not active">
          <RowGroup>
            {inactiveRules.map((rule) => (
              <RuleRow
                key={rule.id}
                rule={rule}
                onPress={() => navigation.navigate('VisaRule', { id: rule.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {suggestedPresets.length > 0 && (
        <Section caption="Rules you could add" aside="From your travels">
          <PresetList presets={suggestedPresets} />
        </Section>
      )}
    </>
  );
}
