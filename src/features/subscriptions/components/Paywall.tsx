import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Icon,
  IconButton,
  Inline,
  Loading,
  Logo,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { useAsync } from '@/hooks/use-async';
import { useServices } from '@/providers/services.context';
import type { ProductId } from '@/services/billing/billing.types';
import { messageOf } from '@/utils/errors';
import { useRestore } from '../hooks/use-restore';
import { useSubscriptionsService } from '../hooks/use-subscriptions';
import { Benefits } from './Benefits';
import { Checkout } from './Checkout';
import { PlanOption } from './PlanOption';

function Offers(): ReactNode {
  const { value: products, error, reload } = useAsync(useSubscriptionsService().products);
  const [chosenId, choose] = useState<ProductId>('plus_annual');
  const chosen = products?.find(({ id }) => id === chosenId) ?? products?.[0];

  if (error) {
    return (
      <Banner
        tone="warning"
        title="Plans couldn’t be loaded"
        message={messageOf(error, 'Try again in a moment.')}
      >
        <Button label="Try again" variant="secondary" onPress={reload} />
      </Banner>
    );
  }
  if (!products || !chosen) return <Loading label="Getting prices from the store" />;
  return (
    <>
      <Section caption="Pick a plan" aside="Tracking and trip export stay free">
        <Stack gap={8} role="radiogroup" aria-label="Plan">
          {products.map((product) => (
            <PlanOption key={product.id} product={product} chosen={product === chosen} onChoose={choose} />
          ))}
        </Stack>
      </Section>
      <Checkout product={chosen} />
    </>
  );
}

/** A whole screen that sells Plus and Premium. */
export function Paywall(): ReactNode {
  const navigation = useNavigation();
  const { billing } = useServices();
  const restore = useRestore();
  return (
    <Screen
      header={
        <View style={styles.header}>
          <Logo size={52} />
          <IconButton icon="close" label="Close" style={styles.close} onPress={() => navigation.goBack()} />
        </View>
      }
    >
      <Stack gap={2} style={styles.intro}>
        <Text variant="title" role="heading" align="center">
          Make every day count
        </Text>
        <Text color="secondary" align="center">
          Plus and Premium unlock the same features.
        </Text>
      </Stack>
      <Benefits />
      {billing ? (
        <Offers />
      ) : (
        <Banner
          tone="accent"
          title="Purchases are unavailable"
          message="This version of Daymark has no store to buy from. Tracking, visa rules and trip export are free."
        />
      )}
      <Stack gap={0}>
        <Inline gap={4} wrap style={styles.centred}>
          {billing && (
            <Button
              label="Restore purchases"
              variant="link"
              busy={restore.busy}
              onPress={() => restore.run()}
            />
          )}
          <Button label="Terms" variant="link" onPress={() => navigation.navigate('Terms')} />
          <Button label="Privacy" variant="link" onPress={() => navigation.navigate('Privacy')} />
        </Inline>
        <Inline gap={6} style={styles.centred}>
          <Icon name="lock-closed" size={13} />
          <Text variant="small" style={styles.shrink}>
            No account. Your travel stays on this phone.
          </Text>
        </Inline>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  intro: { marginBottom: 4 },
  close: { position: 'absolute', top: 0, right: 0 },
  centred: { justifyContent: 'center' },
  shrink: { flexShrink: 1 },
});
