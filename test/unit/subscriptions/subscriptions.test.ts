import { openDatabase } from '@/db/database';
import { createSubscriptions } from '@/features/subscriptions/services/subscriptions.service';
import { describeOffer, describePlan } from '@/features/subscriptions/utils/describe-plan';
import { DAY_MS, fromIso, HOUR_MS } from '@/utils/day';
import { testServices } from '../../support/app';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function openSubscriptions(tier = 'free') {
  const services = testServices('2027-01-07');
  const db = await openDatabase(services.sqlite);
  const restartService = (overrides = {}) => createSubscriptions(db, { ...services, ...overrides });
  const subscriptions = await restartService();
  services.billing.tier = tier;
  await subscriptions.verify();
  return { ...services, db, subscriptions, restartService };
}

const getStanding = (subscriptions) => subscriptions.store.getState().standing;

describe.each([
  ['offline', ({ network }) => (network.online = false)],
  ['with the store unreachable', ({ billing }) => (billing.reachable = false)],
])('%s', (_, disconnect) => {
  test.each([
    ['just before expiry', -1, 'active'],
    ['on day 1 past expiry', 1, 'unconfirmed'],
    ['through the end of day 7', 7 * DAY_MS, 'unconfirmed'],
    ['from the start of day 8', 7 * DAY_MS + 1, 'expired'],
  ])('%s a plan (at %d ms) is %s, on resume and after a restart', async (_when, sinceExpiry, expected) => {
    const app = await openSubscriptions('plus');
    disconnect(app);
    app.clock.instant = app.billing.expiresAt + sinceExpiry;
    await app.subscriptions.verify();
    expect(getStanding(app.subscriptions)).toBe(expected);
    expect(getStanding(await app.restartService())).toBe(expected);
  });
});

test('the store is not called while the device is offline', async () => {
  const { subscriptions, network, billing } = await openSubscriptions('plus');
  network.online = false;
  await subscriptions.verify();
  await expect(subscriptions.purchase('plus_annual')).rejects.toThrow('You’re offline');
  expect(billing.calls).toBe(1);
});

test('a lapse that the store confirms has no grace period', async () => {
  const { subscriptions, clock, billing, restartService } = await openSubscriptions('premium');
  clock.instant = billing.expiresAt + 1;
  await subscriptions.verify();
  expect(getStanding(await restartService())).toBe('free');
  expect(describePlan(subscriptions.store.getState().entitlement, 'free', clock).detail).toBe(
    'Your plan ended Jan 7, 2028. Nothing was deleted.',
  );
});

describe('in the background', () => {
  async function readInBackground(subscriptions) {
    subscriptions.current();
    await flushPromises();
  }

  test('an active plan is not verified', async () => {
    const { subscriptions, clock, billing } = await openSubscriptions('plus');
    clock.instant += DAY_MS;
    await readInBackground(subscriptions);
    expect(billing.calls).toBe(1);
  });

  test('a renewal is detected after expiry', async () => {
    const { subscriptions, clock, billing } = await openSubscriptions('plus');
    clock.instant = billing.expiresAt + 1;
    billing.expiresAt += 365 * DAY_MS;
    await readInBackground(subscriptions);
    expect(getStanding(subscriptions)).toBe('active');
  });

  test('an unreachable store is retried once an hour', async () => {
    const { subscriptions, clock, billing } = await openSubscriptions('plus');
    billing.reachable = false;
    const callCounts = [];
    for (const elapsedMs of [0, HOUR_MS - 1, HOUR_MS]) {
      clock.instant = billing.expiresAt + elapsedMs;
      await readInBackground(subscriptions);
      callCounts.push(billing.calls);
    }
    expect(callCounts).toEqual([2, 2, 3]);
  });
});

test('a store that never responds leaves the last verified tier active', async () => {
  const { billing, restartService } = await openSubscriptions('plus');
  billing.getEntitlement = () => new Promise(() => undefined);
  const subscriptions = await restartService();
  void subscriptions.verify();
  await flushPromises();
  expect(getStanding(subscriptions)).toBe('active');
});

test('a slow check does not undo a purchase made meanwhile', async () => {
  const { subscriptions, billing, restartService } = await openSubscriptions();
  const stale = await billing.getEntitlement();
  let resolveEntitlement;
  billing.getEntitlement = () => new Promise((resolve) => (resolveEntitlement = resolve));
  const verification = subscriptions.verify();
  await subscriptions.purchase('plus_annual');
  resolveEntitlement(stale);
  await verification;
  expect([getStanding(subscriptions), getStanding(await restartService())]).toEqual(['active', 'active']);
});

test.each(['cancelled', 'refused'])('a %s purchase leaves the tier as it was', async (outcome) => {
  const { subscriptions, billing } = await openSubscriptions();
  billing.outcome = outcome;
  expect(await subscriptions.purchase('plus_annual')).toBe(outcome);
  expect(getStanding(subscriptions)).toBe('free');
});

test('a purchase succeeds even if the database write fails', async () => {
  const { subscriptions, db } = await openSubscriptions();
  await db.close();
  expect(await subscriptions.purchase('premium_annual')).toBe('purchased');
  expect(getStanding(subscriptions)).toBe('active');
});

test('restore finds a plan bought on another phone', async () => {
  const { subscriptions, billing } = await openSubscriptions();
  expect(await subscriptions.restore()).toBe(false);
  billing.tier = 'premium';
  expect(await subscriptions.restore()).toBe(true);
  expect(subscriptions.store.getState().entitlement.tier).toBe('premium');
});

test('with no store the tier is free and purchases are unavailable', async () => {
  const subscriptions = await (await openSubscriptions('plus')).restartService({ billing: null });
  await subscriptions.verify();
  expect(getStanding(subscriptions)).toBe('free');
  await expect(subscriptions.products()).rejects.toThrow('Purchases are unavailable');
});

test('only Plus ever offers a trial', async () => {
  const { subscriptions, billing } = await openSubscriptions();
  const products = await billing.getProducts();
  billing.getProducts = async () => products.map((product) => ({ ...product, trialMonths: 3 }));
  expect((await subscriptions.products()).map(({ trialMonths }) => trialMonths)).toEqual([3, 0]);
});

test('a trial that starts on November 30 ends on the last day of February', () => {
  const { terms } = describeOffer(
    { id: 'plus_annual', price: '39,99 €', trialMonths: 3 },
    fromIso('2026-11-30'),
  );
  expect(terms).toMatch(/^Free until Feb 28, 2027, then 39,99 € a year\./);
});
