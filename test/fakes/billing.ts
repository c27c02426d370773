import { DAY_MS } from '@/utils/day';

/** A store account. For a paying user, assign `tier` and then call `subscriptions.verify()`. */
export function fakeBilling(clock) {
  const billing = {
    tier: 'free',
    expiresAt: clock.now() + 365 * DAY_MS,
    reachable: true,
    outcome: 'purchased',
    calls: 0,
    getProducts: async () =>
      answer([
        { id: 'plus_annual', price: '$39.99', trialMonths: 3 },
        { id: 'premium_annual', price: '$34.99', trialMonths: 0 },
      ]),
    async purchase(productId) {
      if (answer(billing.outcome) !== 'purchased') return { outcome: billing.outcome };
      billing.tier = productId === 'plus_annual' ? 'plus' : 'premium';
      return { outcome: 'purchased', entitlement: entitlement() };
    },
    restore: async () => answer(entitlement()),
    getEntitlement: async () => answer(entitlement()),
  };

  function answer(value) {
    billing.calls += 1;
    if (!billing.reachable) throw new Error('The store is unreachable.');
    return value;
  }

  function entitlement() {
    return {
      tier: clock.now() < billing.expiresAt ? billing.tier : 'free',
      expiresAt: billing.tier === 'free' ? null : new Date(billing.expiresAt).toISOString(),
      inTrial: false,
      lastVerified: new Date(clock.now()).toISOString(),
    };
  }

  return billing;
}
