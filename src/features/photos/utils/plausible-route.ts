import type { Ledger } from '@/features/days/types/day.types';
import { isJump, MAX_JUMP_MS } from '@/features/days/utils/judge-points';
import { recordOn } from '@/features/days/utils/ledger';
import type { YieldControl } from '@/features/imports/types/import.types';
import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { CONTEXT_DAYS } from '../constants/limits';
import type { PhotoCluster } from '../types/backfill.types';

/** The highest-scoring route that ends at `cluster`, as a linked list. */
interface Route {
  cluster: PhotoCluster;
  score: number;
  previous: Route | undefined;
}

/** A cluster's score is the number of dates within `CONTEXT_DAYS` that have a record or photo in its country. */
function createScorer(clusters: readonly PhotoCluster[], ledger: Ledger): (cluster: PhotoCluster) => number {
  const daysByCountry = new Map<CountryCode | null, Set<Day>>();
  for (const { day, point } of clusters) {
    daysByCountry.set(point.countryCode, (daysByCountry.get(point.countryCode) ?? new Set<Day>()).add(day));
  }
  return ({ day: centerDay, point: { countryCode } }) => {
    let score = 0;
    for (let day = centerDay - CONTEXT_DAYS; day <= centerDay + CONTEXT_DAYS; day += 1) {
      const isRecorded = countryCode !== null && recordOn(ledger, day)?.countries.includes(countryCode);
      if (isRecorded || daysByCountry.get(countryCode)?.has(day)) score += 1;
    }
    return score;
  };
}

function hasHigherScore(route: Route, other: Route | undefined): boolean {
  return route.score > (other?.score ?? 0);
}

/**
 * Returns the highest-scoring subsequence of `clusters` (sorted by time) in which each cluster is reachable
 * from the one before. Unlike the intake's stray rule, it also excludes a whole series of forwarded photos.
 */
export async function findPlausibleRoute(
  clusters: readonly PhotoCluster[],
  ledger: Ledger,
  yieldControl: YieldControl,
): Promise<Set<PhotoCluster>> {
  const getScore = createScorer(clusters, ledger);
  /** The routes that ended within `MAX_JUMP_MS`, newest first. Any older route can be continued. */
  const recentRoutes: Route[] = [];
  let bestOlderRoute: Route | undefined;
  let bestRoute: Route | undefined;

  for (const [index, cluster] of clusters.entries()) {
    const cutoffTime = cluster.point.timestamp - MAX_JUMP_MS;
    let oldest = recentRoutes.at(-1);
    while (oldest && oldest.cluster.point.timestamp < cutoffTime) {
      if (hasHigherScore(oldest, bestOlderRoute)) bestOlderRoute = oldest;
      recentRoutes.pop();
      oldest = recentRoutes.at(-1);
    }

    let previous = bestOlderRoute;
    for (const route of recentRoutes) {
      if (hasHigherScore(route, previous) && !isJump(route.cluster.point, cluster.point)) previous = route;
    }
    const route = { cluster, previous, score: (previous?.score ?? 0) + getScore(cluster) };
    recentRoutes.unshift(route);
    if (hasHigherScore(route, bestRoute)) bestRoute = route;
    await yieldControl(index / clusters.length);
  }

  const routeClusters = new Set<PhotoCluster>();
  for (let route = bestRoute; route; route = route.previous) routeClusters.add(route.cluster);
  return routeClusters;
}
