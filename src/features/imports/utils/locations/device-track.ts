import type { Point } from '@/features/days/types/point.types';
import { judgePoints } from '@/features/days/utils/judge-points';
import { redundantPoints } from '@/features/days/utils/thin-points';
import { DAY_MS } from '@/utils/day';
import type { Interval } from '../../types/batch.types';
import type { YieldControl } from '../../types/import.types';
import { findFlights, markAirbornePoints } from './flights';

/** The points of one `PARTITION_MS` period. */
interface Partition {
  pathPoints: Point[];
  visitPoints: Point[];
}

/** The buffer is thinned at this size, so memory depends on the history's duration and not on the file's size. */
const BUFFER_SIZE = 2000;
const PARTITION_MS = 30 * DAY_MS;
/** Points borrowed from each adjacent partition, to detect a flight that crosses the boundary. */
const CONTEXT_POINT_COUNT = 20;

const comparePoints = (a: Point, b: Point): number =>
  a.timestamp - b.timestamp || a.lat - b.lat || a.lon - b.lon;

/** Drops duplicates, keeping the first of each, and then the points that cannot affect a day. */
function thinPoints(sortedPoints: readonly Point[]): Point[] {
  const points = sortedPoints.filter((point, index) => {
    const previous = sortedPoints[index - 1];
    return !previous || comparePoints(previous, point) !== 0;
  });
  judgePoints(points).forEach(({ verdict, countedIn }, index) => {
    const point = points[index] as Point;
    point.verdict = verdict;
    point.countedIn = countedIn;
  });
  const redundant = redundantPoints(points);
  return points.filter((point) => !redundant.has(point));
}

/** Accumulates and thins one device's points, which may arrive in any order. The same input keeps the same points. */
export class DeviceTrack {
  /** The number of points that are kept so far, excluding the buffer. */
  retainedCount = 0;
  private buffer: Point[] = [];
  private readonly declaredFlights: Interval[] = [];
  private readonly partitions = new Map<number, Partition>();

  addPathPoint(point: Point): void {
    this.buffer.push(point);
    if (this.buffer.length >= BUFFER_SIZE) this.flushBuffer();
  }

  /** A visit point stays on the ground even if a flight overlaps it. */
  addVisitPoint(point: Point): void {
    this.getPartition(point).visitPoints.push(point);
    this.retainedCount += 1;
  }

  addFlight(interval: Interval): void {
    this.declaredFlights.push(interval);
  }

  /** Returns the points to save, sorted by time. */
  async collectPoints(yieldControl: YieldControl): Promise<Point[]> {
    this.flushBuffer();
    const partitions = [...this.partitions].sort(([a], [b]) => a - b).map(([, partition]) => partition);
    const sortPath = (index: number): Point[] => partitions[index]?.pathPoints.sort(comparePoints) ?? [];
    const results: Point[][] = [];
    let previousPath: Point[] = [];
    let path = sortPath(0);
    for (const [index, { visitPoints }] of partitions.entries()) {
      const nextPath = sortPath(index + 1);
      this.markFlights(
        previousPath.slice(-CONTEXT_POINT_COUNT).concat(path, nextPath.slice(0, CONTEXT_POINT_COUNT)),
      );
      results.push(thinPoints(visitPoints.concat(path).sort(comparePoints)));
      previousPath = path;
      path = nextPath;
      await yieldControl((index + 1) / partitions.length);
    }
    return results.flat();
  }

  private markFlights(sortedPoints: readonly Point[]): void {
    const first = sortedPoints[0];
    const last = sortedPoints.at(-1);
    if (!first || !last) return;
    const declared = this.declaredFlights.filter(
      ({ from, to }) => to >= first.timestamp && from <= last.timestamp,
    );
    markAirbornePoints(sortedPoints, declared.concat(findFlights(sortedPoints)));
  }

  /** Marks flights before thinning, which drops the neighbours that reveal a point's speed. */
  private flushBuffer(): void {
    this.buffer.sort(comparePoints);
    this.markFlights(this.buffer);
    const points = thinPoints(this.buffer);
    for (const point of points) this.getPartition(point).pathPoints.push(point);
    this.retainedCount += points.length;
    this.buffer = [];
  }

  private getPartition({ timestamp }: Point): Partition {
    const key = Math.floor(timestamp / PARTITION_MS);
    const partition = this.partitions.get(key) ?? { pathPoints: [], visitPoints: [] };
    this.partitions.set(key, partition);
    return partition;
  }
}
