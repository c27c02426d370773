import type { Clock } from '@/services/clock/clock.types';
import { dayAt } from '@/utils/day';
import { formatDay, formatTime } from '@/utils/format';
import type { Report } from '../types/report.types';

export function getFileExtension({ path }: Report): string {
  return path.slice(path.lastIndexOf('.') + 1);
}

/** Formats `createdAt` in the device's current time zone, as in "Jan 7, 2027 at 8:05 PM". */
export function formatCreatedAt({ createdAt }: Report, clock: Clock): string {
  const offsetMin = clock.readZone()(createdAt);
  return `${formatDay(dayAt(createdAt, offsetMin))} at ${formatTime(createdAt, offsetMin)}`;
}
