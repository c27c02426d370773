import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Card, EmptyState, Text } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { useRules } from '@/features/visas/hooks/use-visas';
import { usePlans } from '../hooks/use-planner';
import { describeTotalImpact } from '../utils/describe-impact';
import { reviewPlans } from '../utils/plan-review';
import { PastPlans } from './PastPlans';
import { PlansCard } from './PlansCard';
import { PresenceImpactCard } from './PresenceImpactCard';

/** Lists the planned trips with their verdicts and their combined effect on the 330-day test. */
export function Planner(): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const rules = useRules();
  const plans = usePlans();
  const reviews = reviewPlans(ledger, rules, plans);
  return (
    <>
      {reviews.length === 0 ? (
        <Card>
          <EmptyState
            icon="airplane-outline"
            title="Try a trip before you book it"
            message="See if it fits your rules, and what it does to your 330-day count."
          >
            <Button label="Plan a trip" onPress={() => navigation.navigate('AddPlan')} />
          </EmptyState>
        </Card>
      ) : (
        <>
          <PlansCard reviews={reviews} />
          <PresenceImpactCard impact={describeTotalImpact(ledger, plans)} />
          <Text variant="small" align="center">
            Plans are never counted or exported as travel. Days between them are taken to be abroad and
            outside your rules’ countries.
          </Text>
        </>
      )}
      <PastPlans />
    </>
  );
}
