import { dayAt, type DayRange } from '@/utils/day';
import type { BackupPoint } from '../types/backup.types';

/** Returns the range from the earliest to the latest date in `stays` and `points`, or null if both are empty. */
export function getDateRange(stays: readonly DayRange[], points: readonly BackupPoint[]): DayRange | null {
  const days = [
    ...stays.flatMap(({ start, end }) => [start, end]),
    ...points.map(({ timestamp, tzOffsetMin }) => dayAt(timestamp, tzOffsetMin)),
  ];
  if (days.length === 0) return null;
  return { start: days.reduce((a, b) => Math.min(a, b)), end: days.reduce((a, b) => Math.max(a, b)) };
}
