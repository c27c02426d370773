import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Button, showToast, Text, useAction } from '@/components/ui';
import { useServices } from '@/providers/services.context';
import type { Product } from '@/services/billing/billing.types';
import { todayOn } from '@/services/clock/clock.types';
import { messageOf } from '@/utils/errors';
import { useSubscriptionsService } from '../hooks/use-subscriptions';
import { describeOffer } from '../utils/describe-plan';
import { PRODUCT_TIERS, TIER_NAMES } from '../utils/plans';

interface Setback {
  title: string;
  message: string;
}

const SETBACKS = {
  cancelled: { title: 'Purchase canceled', message: 'You weren’t charged. Try again whenever you’re ready.' },
  refused: {
    title: 'The store declined the purchase',
    message: 'You weren’t charged. Check your payment method in the store, then try again.',
  },
};

/** The button that buys a product, with its terms and whatever went wrong last time. */
export function Checkout({ product }: { product: Product }): ReactNode {
  const subscriptions = useSubscriptionsService();
  const { action, terms } = describeOffer(product, todayOn(useServices().clock));
  const [setback, setSetback] = useState<Setback | null>(null);
  const buy = useAction(() => {
    setSetback(null);
    return subscriptions.purchase(product.id).then(
      (outcome) =>
        outcome === 'purchased'
          ? showToast(`Welcome to Daymark ${TIER_NAMES[PRODUCT_TIERS[product.id]]}`)
          : setSetback(SETBACKS[outcome]),
      (error: unknown) =>
        setSetback({
          title: 'The purchase didn’t finish',
          message: messageOf(error, 'Try again in a moment.'),
        }),
    );
  });
  return (
    <>
      {setback && (
        <View role="alert">
          <Banner tone="warning" {...setback} />
        </View>
      )}
      <Button label={action} busy={buy.busy} onPress={() => buy.run()} />
      <Text variant="small" align="center">
        {terms}
      </Text>
    </>
  );
}
