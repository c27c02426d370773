import { monthsLater, PRODUCT_TIERS } from '@/features/subscriptions/utils/plans';
import type { Billing, Entitlement, ProductId, Tier } from '@/services/billing/billing.types';
import { todayOn } from '@/services/clock/clock.types';
import { DAY_MS } from '@/utils/day';
import { browserClock as clock } from '../browser/clock';
import { stored } from '../stored';

export type StoreMode = 'normal' | 'slow' | 'unreachable' | 'cancelled' | 'refused';

interface Account {
  tier: Tier;
  /** Null, on a paid tier, is a plan that never ends. */
  expiresAt: string | null;
  inTrial: boolean;
  trialUsed: boolean;
}

export const NEW_ACCOUNT: Account = { tier: 'free', expiresAt: null, inTrial: false, trialUsed: false };

export const useSandbox = stored<Account & { mode: StoreMode }>('billing', {
  ...NEW_ACCOUNT,
  mode: 'normal',
});

const SLOW_MS = 5000;

const trialMonthsOf = (id: ProductId): number =>
  id === 'plus_annual' && !useSandbox.getState().trialUsed ? 3 : 0;

async function reach(): Promise<StoreMode> {
  const { mode } = useSandbox.getState();
  if (mode === 'unreachable') throw new Error('The sandbox store is unreachable.');
  if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
  return mode;
}

function entitlement(): Entitlement {
  const { tier, expiresAt, inTrial } = useSandbox.getState();
  const lastVerified = new Date(clock.now()).toISOString();
  return expiresAt !== null && Date.parse(expiresAt) <= clock.now()
    ? { tier: 'free', expiresAt, inTrial: false, lastVerified }
    : { tier, expiresAt, inTrial, lastVerified };
}

/** Starts a period of a product: its trial if the account may have one, and otherwise a year. */
export function grant(id: ProductId): void {
  const today = todayOn(clock);
  const trialMonths = trialMonthsOf(id);
  const days = monthsLater(today, trialMonths || 12) - today;
  useSandbox.setState(({ trialUsed }) => ({
    tier: PRODUCT_TIERS[id],
    expiresAt: new Date(clock.now() + days * DAY_MS).toISOString(),
    inTrial: trialMonths > 0,
    trialUsed: trialUsed || trialMonths > 0,
  }));
}

export function expire(): void {
  useSandbox.setState({ expiresAt: new Date(clock.now()).toISOString() });
}

/** A store that charges nothing. Its plans do not renew. */
export const sandboxBilling: Billing = {
  async getProducts() {
    await reach();
    return [
      { id: 'plus_annual', price: '$39.99', trialMonths: trialMonthsOf('plus_annual') },
      { id: 'premium_annual', price: '$34.99', trialMonths: trialMonthsOf('premium_annual') },
    ];
  },
  async purchase(id) {
    const mode = await reach();
    if (mode === 'cancelled' || mode === 'refused') return { outcome: mode };
    grant(id);
    return { outcome: 'purchased', entitlement: entitlement() };
  },
  restore: () => reach().then(entitlement),
  getEntitlement: () => reach().then(entitlement),
};
