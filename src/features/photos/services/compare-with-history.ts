import type { Database } from '@/db/database';
import { readUtcDays } from '@/features/days/services/points';
import type { Point } from '@/features/days/types/point.types';
import { isJump, judgePoints } from '@/features/days/utils/judge-points';
import type { YieldControl } from '@/features/imports/types/import.types';
import { dayAt, type DayRange } from '@/utils/day';
import { CONTEXT_DAYS } from '../constants/limits';
import type { PhotoCluster, SkipReason } from '../types/backfill.types';

type OnSkip = (cluster: PhotoCluster, reason: SkipReason) => void;

/** The clusters of a range of UTC dates. */
interface Chunk extends DayRange {
  clusters: PhotoCluster[];
}

/** Bounds the rows that one query returns. */
const MAX_CHUNK_DAYS = 45;

function splitIntoChunks(clusters: readonly PhotoCluster[]): Chunk[] {
  const chunks: Chunk[] = [];
  for (const cluster of clusters) {
    const utcDay = dayAt(cluster.point.timestamp, 0);
    const chunk = chunks.at(-1);
    if (chunk && utcDay - chunk.start < MAX_CHUNK_DAYS) {
      chunk.end = utcDay;
      chunk.clusters.push(cluster);
    } else {
      chunks.push({ start: utcDay, end: utcDay, clusters: [cluster] });
    }
  }
  return chunks;
}

/** Returns the photo points that the intake would ignore in favour of a background point in the same hour. */
function findSupersededPoints(clusters: readonly PhotoCluster[], storedPoints: readonly Point[]): Set<Point> {
  if (storedPoints.length === 0) return new Set();
  const points = [...storedPoints, ...clusters.map(({ point }) => point)];
  points.sort((a, b) => a.timestamp - b.timestamp);
  const judgements = judgePoints(points);
  return new Set(points.filter((_, index) => judgements[index]?.verdict === 'superseded'));
}

function filterChunk({ clusters }: Chunk, storedPoints: readonly Point[], onSkip: OnSkip): PhotoCluster[] {
  const supersededPoints = findSupersededPoints(clusters, storedPoints);
  const countedPoints = storedPoints.filter(({ verdict }) => verdict !== 'stray' && verdict !== 'superseded');
  const retained: PhotoCluster[] = [];
  let nextIndex = 0;
  for (const cluster of clusters) {
    const { point } = cluster;
    while ((countedPoints[nextIndex]?.timestamp ?? Infinity) <= point.timestamp) nextIndex += 1;
    const previousStored = countedPoints[nextIndex - 1];
    const nextStored = countedPoints[nextIndex];
    const isUnreachable = [previousStored, nextStored].some((stored) => stored && isJump(stored, point));
    if (isUnreachable) onSkip(cluster, 'implausible');
    else if (supersededPoints.has(point)) onSkip(cluster, 'alreadyRecorded');
    else retained.push({ ...cluster, previousStored, nextStored });
  }
  return retained;
}

/**
 * Returns the `clusters` (sorted by time) that are consistent with the stored points, with their stored
 * neighbours attached. Calls `onSkip` for each of the others.
 */
export async function compareWithHistory(
  db: Database,
  clusters: readonly PhotoCluster[],
  onSkip: OnSkip,
  yieldControl: YieldControl,
): Promise<PhotoCluster[]> {
  const chunks = splitIntoChunks(clusters);
  const retainedByChunk: PhotoCluster[][] = [];
  for (const [index, chunk] of chunks.entries()) {
    const range = { start: chunk.start - CONTEXT_DAYS, end: chunk.end + CONTEXT_DAYS };
    const storedPoints = await db.read((sql) => readUtcDays(sql, range));
    retainedByChunk.push(filterChunk(chunk, storedPoints, onSkip));
    await yieldControl(index / chunks.length);
  }
  return retainedByChunk.flat();
}
