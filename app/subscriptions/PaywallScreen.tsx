import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { BackHeader, Screen, Section } from '@/components/ui';
import { Benefits } from '@/features/subscriptions/components/Benefits';
import { PaidGate } from '@/features/subscriptions/components/PaidGate';
import { SubscriptionSettings } from '@/features/subscriptions/components/SubscriptionSettings';
import { usePaid } from '@/features/subscriptions/hooks/use-subscriptions';

/** Sells a plan and then returns to where the user was. Someone who has one already sees what it includes. */
export function PaywallScreen(): ReactNode {
  const navigation = useNavigation();
  const paid = usePaid();
  const [cameToBuy] = useState(!paid);
  const isDone = useIsFocused() && cameToBuy && paid;
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <PaidGate>
      <Screen header={<BackHeader title="Your plan" />}>
        <SubscriptionSettings />
        <Section caption="Included">
          <Benefits />
        </Section>
      </Screen>
    </PaidGate>
  );
}
