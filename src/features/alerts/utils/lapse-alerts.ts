import type { Subscription } from '@/features/subscriptions/services/subscriptions.service';
import { getLastPaidDay } from '@/features/subscriptions/utils/entitlement';
import { todayOn, type Clock } from '@/services/clock/clock.types';
import { dayAt } from '@/utils/day';
import type { Alert } from '../types/alert.types';

const PLANS_PATH = 'plans';

/** Returns the notice that alerts have stopped or are about to, so that the user does not keep relying on them. */
export function planLapseAlerts({ entitlement, standing }: Subscription, clock: Clock): Alert[] {
  if (entitlement.expiresAt === null) return [];
  // One day before the UTC date is on or before the local date of the expiry in every time zone.
  const eventStartDay = dayAt(Date.parse(entitlement.expiresAt), 0) - 1;
  const today = todayOn(clock);
  if (standing === 'unconfirmed') {
    return [
      {
        id: 'plan-unconfirmed',
        title: 'Visa alerts are about to pause',
        body: 'Open Daymark while you’re online, so that it can confirm your plan.',
        path: PLANS_PATH,
        dueDay: getLastPaidDay(entitlement, clock) - 1,
        eventStartDay,
        isImmediate: false,
      },
    ];
  }
  if (standing !== 'free' || today < eventStartDay) return [];
  return [
    {
      id: 'plan-ended',
      title: 'Visa alerts are off',
      body: 'Your plan has ended, so you won’t be warned before a limit. Your deadlines are still in the app.',
      path: PLANS_PATH,
      dueDay: today,
      eventStartDay,
      isImmediate: true,
    },
  ];
}
