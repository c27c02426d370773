import type { Entitlement, Product } from '@/services/billing/billing.types';
import type { Clock } from '@/services/clock/clock.types';
import type { Tone } from '@/theme/colors';
import { dayAt, type Day } from '@/utils/day';
import { formatDay } from '@/utils/format';
import { paidUntil, type Standing } from './entitlement';
import { monthsLater, PRODUCT_TIERS, TIER_NAMES } from './plans';

interface PlanWords {
  title: string;
  detail: string;
  badge: { label: string; tone: Tone } | null;
}

/** The plan that the user has. */
export function describePlan(entitlement: Entitlement, standing: Standing, clock: Clock): PlanWords {
  const dateOf = (instant: number): string => formatDay(dayAt(instant, clock.readZone()(instant)));
  const title = `Daymark ${TIER_NAMES[entitlement.tier]}`;
  const expiry = entitlement.expiresAt && dateOf(Date.parse(entitlement.expiresAt));
  switch (standing) {
    case 'free':
      return {
        title,
        detail: expiry
          ? `Your plan ended ${expiry}. Nothing was deleted.`
          : 'Tracking, visa rules and trip export',
        badge: null,
      };
    case 'active':
      return {
        title,
        detail: expiry
          ? `${entitlement.inTrial ? 'Free' : 'Paid'} until ${expiry}`
          : 'Every feature is unlocked',
        badge: { label: entitlement.inTrial ? 'Trial' : 'Active', tone: 'success' },
      };
    case 'unconfirmed':
      return {
        title,
        detail: `Go online by ${dateOf(paidUntil(entitlement))} to confirm that it renewed.`,
        badge: { label: 'Offline', tone: 'warning' },
      };
    case 'expired':
      return {
        title,
        detail: 'Go online to confirm that it renewed. Nothing was deleted.',
        badge: { label: 'Paused', tone: 'warning' },
      };
  }
}

/** The button that buys a product, and the terms that the stores require beside it. */
export function describeOffer(
  { id, price, trialMonths }: Product,
  today: Day,
): { action: string; terms: string } {
  const renewal = 'Renews unless you cancel at least 24 hours before the period ends.';
  return trialMonths > 0
    ? {
        action: `Start ${trialMonths}-month free trial`,
        terms: `Free until ${formatDay(monthsLater(today, trialMonths))}, then ${price} a year. ${renewal}`,
      }
    : {
        action: `Subscribe to ${TIER_NAMES[PRODUCT_TIERS[id]]}`,
        terms: `${price} today, then every year. ${renewal}`,
      };
}
