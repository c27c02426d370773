import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Logo, Pill, Row, RowGroup, Section, useAction } from '@/components/ui';
import { useServices } from '@/providers/services.context';
import { useRestore } from '../hooks/use-restore';
import { useSubscriptionsService } from '../hooks/use-subscriptions';
import { describePlan } from '../utils/describe-plan';
import { isPaid } from '../utils/entitlement';

const STORE =
  Platform.OS === 'android'
    ? { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' }
    : { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' };

export function SubscriptionSettings(): ReactNode {
  const navigation = useNavigation();
  const { billing, clock, device } = useServices();
  const { entitlement, standing } = useStore(useSubscriptionsService().store);
  const { badge, ...words } = describePlan(entitlement, standing, clock);
  const restore = useRestore();
  const manage = useAction(() => device.openUrl(STORE.url), 'The store couldn’t be opened.');
  return (
    <Section caption="Subscription">
      <RowGroup>
        <Row {...words} leading={<Logo size={40} />} trailing={badge && <Pill {...badge} />} />
        {!isPaid(standing) && (
          <Row
            icon="sparkles-outline"
            title="See plans"
            detail="Form 2555, alerts, widgets and photos"
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {standing !== 'free' && (
          <Row
            icon="card-outline"
            title="Manage subscription"
            detail={`Change or cancel it in ${STORE.name}`}
            onPress={() => manage.run()}
          />
        )}
        {billing && (
          <Row
            icon="refresh-outline"
            title="Restore purchases"
            detail={restore.busy ? 'Asking the store…' : undefined}
            chevron={false}
            disabled={restore.busy}
            onPress={() => restore.run()}
          />
        )}
      </RowGroup>
    </Section>
  );
}
