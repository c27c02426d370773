import type { ProductId, Tier } from '@/services/billing/billing.types';
import { dayOf, partsOf, type Day } from '@/utils/day';

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', plus: 'Plus', premium: 'Premium' };

export const PRODUCT_TIERS: Record<ProductId, Tier> = { plus_annual: 'plus', premium_annual: 'premium' };

/** The same date some months on, or the last day of that month when it is shorter, as the stores bill. */
export function monthsLater(day: Day, months: number): Day {
  const { year, month, date } = partsOf(day);
  return Math.min(dayOf(year, month + months, date), dayOf(year, month + months + 1, 0));
}
