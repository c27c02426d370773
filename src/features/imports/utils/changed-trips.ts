import { tripsOf, type Trip } from '@/features/trips/utils/trips';
import type { BatchPreview } from '../types/batch.types';

/** Returns the trips that a batch adds or changes, newest first. */
export function findChangedTrips({ before, after }: BatchPreview): Trip[] {
  const previousEnds = new Map(tripsOf(before).map(({ id, end }) => [id, end]));
  return tripsOf(after)
    .filter(({ id, end }) => previousEnds.get(id) !== end)
    .reverse();
}
