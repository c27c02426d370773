import type { Core } from '@/features/days/types/core.types';
import type { Point } from '@/features/days/types/point.types';
import type { YieldControl } from '@/features/imports/types/import.types';
import { createTimeSlicer } from '@/features/imports/utils/time-slicer';
import type { Photo } from '@/services/photos/photos.types';
import { dayAt, type Day, type DayRange } from '@/utils/day';
import type { PhotoAnalysis, PhotoCluster, PhotoDay, SkipCounts, SkipReason } from '../types/backfill.types';
import { locatePhoto } from '../utils/locate-photo';
import { findOutlierDays } from '../utils/outliers';
import { addsEvidence, clusterPoints, groupByDay, revealsTravelDay } from '../utils/photo-days';
import { findPlausibleRoute } from '../utils/plausible-route';
import { compareWithHistory } from './compare-with-history';

const STEPS = ['locate', 'cluster', 'compare', 'route'] as const;

/**
 * Finds the days that `photos` can add to the history, and counts the unusable photos by reason. Photos outside
 * `ranges` (null: no restriction) serve as context, and are offered only if they reveal a travel day in `ranges`.
 * Throwing from `onProgress` stops the analysis.
 */
export async function analyzePhotos(
  { db, geo, clock, journal }: Core,
  photos: readonly Photo[],
  ranges: readonly DayRange[] | null,
  onProgress: (fraction: number) => void,
): Promise<PhotoAnalysis> {
  const ledger = journal.store.getState();
  const now = clock.now();
  const deviceOffsetMin = clock.readZone()(now);
  const yieldControl = createTimeSlicer(onProgress);
  const skipCounts: SkipCounts = {};

  function createStepSlicer(step: (typeof STEPS)[number]): YieldControl {
    return (fraction) => yieldControl((STEPS.indexOf(step) + fraction) / STEPS.length);
  }

  function isInScope(day: Day): boolean {
    return ranges === null || ranges.some(({ start, end }) => day >= start && day <= end);
  }

  function countSkipped(
    { day, photoCount }: Pick<PhotoCluster, 'day' | 'photoCount'>,
    reason: SkipReason,
  ): void {
    if (isInScope(day)) skipCounts[reason] = (skipCounts[reason] ?? 0) + photoCount;
  }

  const points: Point[] = [];
  const yieldWhileLocating = createStepSlicer('locate');
  for (const [index, photo] of photos.entries()) {
    const result = locatePhoto(geo, photo, now);
    if (typeof result === 'object') points.push(result);
    else countSkipped({ day: dayAt(photo.takenAt ?? now, deviceOffsetMin), photoCount: 1 }, result);
    await yieldWhileLocating(index / photos.length);
  }
  points.sort((a, b) => a.timestamp - b.timestamp || a.lat - b.lat || a.lon - b.lon);

  const clusters = await clusterPoints(points, createStepSlicer('cluster'));
  const candidates = await compareWithHistory(db, clusters, countSkipped, createStepSlicer('compare'));
  const route = await findPlausibleRoute(candidates, ledger, createStepSlicer('route'));
  const plausibleClusters: PhotoCluster[] = [];
  for (const cluster of candidates) {
    if (route.has(cluster)) plausibleClusters.push(cluster);
    else countSkipped(cluster, 'implausible');
  }
  await yieldControl(1);
  const outlierDays = findOutlierDays(plausibleClusters);
  await yieldControl(1);

  const days: PhotoDay[] = [];
  const photoDays = groupByDay(plausibleClusters, ledger, outlierDays);
  for (const [index, photoDay] of photoDays.entries()) {
    const affectsScope = [photoDays[index - 1], photoDays[index + 1]].some(
      (neighbour) =>
        neighbour && revealsTravelDay(photoDay, neighbour, ledger.home) && isInScope(neighbour.day),
    );
    if (photoDay.day > ledger.today) countSkipped(photoDay, 'future');
    else if (!addsEvidence(photoDay)) countSkipped(photoDay, 'alreadyRecorded');
    else if (isInScope(photoDay.day) || affectsScope) days.push(photoDay);
  }
  return { days, skipCounts };
}
