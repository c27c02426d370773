import { countryInSentence } from '@/utils/countries';
import { overlap, rangeLength, type DayRange } from '@/utils/day';
import { formatRange } from '@/utils/format';
import type { BackupSettings, DataSummary } from '../types/backup.types';

type DataWithSettings = DataSummary & { settings: BackupSettings };

export function hasUserData({ rowCounts }: DataSummary): boolean {
  return Object.values(rowCounts).some((rowCount) => rowCount > 0);
}

/** Returns the parts of `range` before and after `excluded`. */
function subtractRange(range: DayRange, excluded: DayRange | null): DayRange[] {
  if (!excluded) return [range];
  return [
    overlap(range, { start: -Infinity, end: excluded.start - 1 }),
    overlap(range, { start: excluded.end + 1, end: Infinity }),
  ].filter((part) => rangeLength(part) > 0);
}

/** Returns one user-facing sentence for each consequence of replacing `current` with `backup`. */
export function describeRestore(backup: DataWithSettings, current: DataWithSettings): string[] {
  const sentences = [
    hasUserData(current)
      ? 'Your history and settings become the backup’s. This can’t be undone.'
      : 'This phone has no history yet, so only your settings are replaced.',
  ];
  const lostRanges = current.dateRange ? subtractRange(current.dateRange, backup.dateRange) : [];
  if (lostRanges.length > 0) {
    sentences.push(
      `You will lose your record of ${lostRanges.map((range) => formatRange(range)).join(' and ')}.`,
    );
  }
  if (backup.settings.homeCountry !== current.settings.homeCountry) {
    sentences.push(`Your home country will be ${countryInSentence(backup.settings.homeCountry)}.`);
  }
  if (backup.settings.trackingOn !== current.settings.trackingOn) {
    sentences.push(`Tracking will be turned ${backup.settings.trackingOn ? 'on' : 'off'}.`);
  }
  return sentences;
}
