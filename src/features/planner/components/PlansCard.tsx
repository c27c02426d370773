import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, CardHeader, Divider, Text, Touchable } from '@/components/ui';
import type { CountryCode } from '@/utils/countries';
import type { PlanCheck } from '../types/check.types';
import { PlanSummary } from './PlanSummary';

interface Props {
  checks: readonly PlanCheck[];
  /** Preselected in the form for a new trip. */
  defaultCountry?: CountryCode;
}

export function PlansCard({ checks, defaultCountry }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeader caption={checks.length === 1 ? 'Planned trip' : 'Planned trips'}>
        <Button
          label="Plan a trip"
          icon="add"
          variant="link"
          style={styles.addButton}
          onPress={() =>
            navigation.navigate('AddPlan', defaultCountry ? { country: defaultCountry } : undefined)
          }
        />
      </CardHeader>
      {checks.length === 0 && <Text variant="detail">See whether a trip fits before you book it.</Text>}
      {checks.map((check, index) => (
        <Fragment key={check.plan.id}>
          {index > 0 && <Divider />}
          <Touchable testID="plan" onPress={() => navigation.navigate('EditPlan', { id: check.plan.id })}>
            <PlanSummary check={check} />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps the 44-point touch target without making the header taller than its caption.
  addButton: { marginVertical: -12, marginRight: -8 },
});
