import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, Chip, Inline, Section } from '@/components/ui';
import { useSubscriptionsService } from '@/features/subscriptions/hooks/use-subscriptions';
import { describePlan } from '@/features/subscriptions/utils/describe-plan';
import { useServices } from '@/providers/services.context';
import { expire, grant, NEW_ACCOUNT, useSandbox, type StoreMode } from '../billing/sandbox-billing';

const MODES: [StoreMode, string][] = [
  ['normal', 'Working'],
  ['slow', 'Slow'],
  ['unreachable', 'Unreachable'],
  ['cancelled', 'User cancels'],
  ['refused', 'Store refuses'],
];

const CHANGES = {
  'Grant Plus': () => grant('plus_annual'),
  'Expire the plan': expire,
  'New store account': () => useSandbox.setState(NEW_ACCOUNT),
};

export function BillingSection(): ReactNode {
  const { store, verify } = useSubscriptionsService();
  const { entitlement, standing } = useStore(store);
  const { title, detail } = describePlan(entitlement, standing, useServices().clock);
  const current = useSandbox(({ mode }) => mode);
  return (
    <Section caption="Sandbox store" aside={title} footnote={detail}>
      <Inline gap={8} wrap role="radiogroup" aria-label="How the store behaves">
        {MODES.map(([mode, label]) => (
          <Chip
            key={mode}
            label={label}
            selected={mode === current}
            onPress={() => useSandbox.setState({ mode })}
          />
        ))}
      </Inline>
      <Inline gap={8} wrap>
        {Object.entries(CHANGES).map(([label, change]) => (
          <Button
            key={label}
            label={label}
            variant="secondary"
            onPress={() => {
              change();
              void verify();
            }}
          />
        ))}
      </Inline>
    </Section>
  );
}
