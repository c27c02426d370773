import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, CardHeader, Divider, Text, Touchable } from '@/components/ui';
import type { CountryCode } from '@/utils/countries';
import type { PlanReview } from '../types/check.types';
import { PlanSummary } from './PlanSummary';

interface Props {
  reviews: readonly PlanReview[];
  /** Preselected in the form for a new trip. */
  defaultCountry?: CountryCode;
}

export function PlansCard({ reviews, defaultCountry }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeader caption={reviews.length === 1 ? 'Planned trip' : 'Planned trips'}>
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
      {reviews.length === 0 && <Text variant="detail">See whether a trip fits before you book it.</Text>}
      {reviews.map((review, index) => (
        <Fragment key={review.plan.id}>
          {index > 0 && <Divider />}
          <Touchable testID="plan" onPress={() => navigation.navigate('EditPlan', { id: review.plan.id })}>
            <PlanSummary review={review} />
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
