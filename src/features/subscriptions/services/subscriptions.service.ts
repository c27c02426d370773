import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import { defineTable } from '@/db/table';
import type { Billing, Entitlement, Product, ProductId, Purchase } from '@/services/billing/billing.types';
import type { Services } from '@/services/services.types';
import { HOUR_MS } from '@/utils/day';
import { UserError } from '@/utils/errors';
import { isPaid, standingAt, type Standing } from '../utils/entitlement';

export interface Subscription {
  entitlement: Entitlement;
  standing: Standing;
}

export interface SubscriptionsService {
  store: StoreApi<Subscription>;
  /** Asks the store for the entitlement. Never rejects: with no answer, the last one stands. */
  verify(): Promise<void>;
  /** The subscription as of this instant, for work in the background. It never waits for the store. */
  current(): Subscription;
  products(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<Purchase['outcome']>;
  /** Gives whether the store account has a plan. */
  restore(): Promise<boolean>;
}

const entitlementTable = defineTable<Entitlement>('entitlement', {
  tier: 'plain',
  expiresAt: 'plain',
  inTrial: 'boolean',
  lastVerified: 'plain',
});

const NEVER_VERIFIED: Entitlement = {
  tier: 'free',
  expiresAt: null,
  inTrial: false,
  lastVerified: new Date(0).toISOString(),
};

export async function createSubscriptions(
  db: Database,
  { billing, clock, network }: Pick<Services, 'billing' | 'clock' | 'network'>,
): Promise<SubscriptionsService> {
  const asOfNow = (entitlement: Entitlement): Subscription => ({
    entitlement,
    standing: standingAt(entitlement, clock.now()),
  });
  const [saved = NEVER_VERIFIED] = billing ? await db.read(entitlementTable.select) : [];
  const store = createStore(() => asOfNow(saved));
  let lastAsked = -Infinity;

  async function ask<Answer>(question: (billing: Billing) => Promise<Answer>): Promise<Answer> {
    if (!billing) throw new UserError('Purchases are unavailable in this version of Daymark.');
    if (!(await network.isOnline())) throw new UserError('You’re offline. Connect and try again.');
    return question(billing).catch(() => {
      throw new UserError('The store can’t be reached. Try again in a moment.');
    });
  }

  async function accept(entitlement: Entitlement): Promise<void> {
    store.setState(asOfNow(entitlement));
    // A full disk must not turn a paid purchase into a failure. The next check saves it.
    await db
      .write(async (sql) => {
        await entitlementTable.remove(sql);
        await entitlementTable.insert(sql, [entitlement]);
      })
      .catch(() => undefined);
  }

  function keepTime(): Subscription {
    const subscription = asOfNow(store.getState().entitlement);
    if (subscription.standing !== store.getState().standing) store.setState(subscription);
    return subscription;
  }

  async function verify(): Promise<void> {
    lastAsked = clock.now();
    const before = keepTime().entitlement;
    const answer = await ask((shop) => shop.getEntitlement()).catch(() => null);
    // A slow answer must not undo a purchase that was made while it was on its way.
    if (answer && store.getState().entitlement === before) await accept(answer);
  }

  return {
    store,
    verify,
    current() {
      const subscription = keepTime();
      // A plan renews by itself, so someone who only looks at the widget must not lose it.
      const mayHaveRenewed = subscription.standing === 'unconfirmed' || subscription.standing === 'expired';
      if (mayHaveRenewed && clock.now() - lastAsked >= HOUR_MS) void verify();
      return subscription;
    },
    async products() {
      const products = await ask((shop) => shop.getProducts());
      if (products.length === 0) throw new UserError('The store has no plans on sale here right now.');
      return products.map((product) =>
        product.id === 'plus_annual' ? product : { ...product, trialMonths: 0 },
      );
    },
    async purchase(productId) {
      const purchase = await ask((shop) => shop.purchase(productId));
      if (purchase.outcome === 'purchased') await accept(purchase.entitlement);
      return purchase.outcome;
    },
    async restore() {
      await accept(await ask((shop) => shop.restore()));
      return isPaid(store.getState().standing);
    },
  };
}
