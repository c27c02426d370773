import type { Stay } from '@/features/days/types/edit.types';
import type { Trip } from '@/features/trips/utils/trips';
import { overlap, rangeLength } from '@/utils/day';

/** Returns the stay in the country of `trip` that covers the most of its days, if any covers one. */
export function findStayForTrip(stays: readonly Stay[], trip: Trip): Stay | undefined {
  const countSharedDays = (stay: Stay): number => rangeLength(overlap(stay, trip));
  return stays
    .filter((stay) => stay.country === trip.country && countSharedDays(stay) > 0)
    .sort((a, b) => countSharedDays(b) - countSharedDays(a))[0];
}
