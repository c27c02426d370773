import type { Entitlement } from '@/services/billing/billing.types';
import type { Clock } from '@/services/clock/clock.types';
import { DAY_MS, dayAt, type Day } from '@/utils/day';

/** How long a plan holds past its expiry while the store cannot say whether it was renewed. */
const GRACE_MS = 7 * DAY_MS;

/** `unconfirmed` is past its expiry with no word from the store, and `expired` is past the grace as well. */
export type Standing = 'free' | 'active' | 'unconfirmed' | 'expired';

/** The last instant at which paid features work if the store is never heard from again. */
export function paidUntil({ tier, expiresAt }: Entitlement): number {
  if (tier === 'free') return -Infinity;
  return expiresAt === null ? Infinity : Date.parse(expiresAt) + GRACE_MS;
}

/** Returns the local date of `paidUntil`. */
export function getLastPaidDay(entitlement: Entitlement, clock: Clock): Day {
  return dayAt(paidUntil(entitlement), clock.readZone()(clock.now()));
}

export function standingAt(entitlement: Entitlement, now: number): Standing {
  if (entitlement.tier === 'free') return 'free';
  const end = paidUntil(entitlement);
  if (now < end - GRACE_MS) return 'active';
  return now <= end ? 'unconfirmed' : 'expired';
}

export function isPaid(standing: Standing): boolean {
  return standing === 'active' || standing === 'unconfirmed';
}
