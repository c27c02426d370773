import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Card, EmptyState, RowGroup, Section } from '@/components/ui';
import { useRules } from '../hooks/use-visas';
import { ActiveRules } from './ActiveRules';
import { RuleRow } from './RuleRow';

/** Lists active rules, then inactive ones. */
export function RuleList(): ReactNode {
  const navigation = useNavigation();
  const rules = useRules();
  const inactiveRules = rules.filter((rule) => !rule.active);
  const openPresets = (): void => navigation.navigate('VisaPresets');

  if (rules.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="id-card-outline"
          title="Always know your last safe day"
          message="Add a limit, such as Schengen’s 90 days in any 180, and Daymark counts your travel against it."
        >
          <Button label="Add a rule" onPress={openPresets} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <>
      <ActiveRules />
      <Button label="Add a rule" icon="add-circle-outline" variant="secondary" onPress={openPresets} />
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
    </>
  );
}
