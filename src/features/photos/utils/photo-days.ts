import type { DayRecord, Ledger } from '@/features/days/types/day.types';
import type { Point } from '@/features/days/types/point.types';
import { isForeign } from '@/features/days/utils/foreign';
import { recordOn } from '@/features/days/utils/ledger';
import { dateOf } from '@/features/days/utils/place-fix';
import { isRedundant } from '@/features/days/utils/thin-points';
import type { YieldControl } from '@/features/imports/types/import.types';
import type { CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import type { PhotoCluster, PhotoDay } from '../types/backfill.types';

/** Thins `points` (sorted by time) by the intake's rule, and counts the photos behind each retained point. */
export async function clusterPoints(
  points: readonly Point[],
  yieldControl: YieldControl,
): Promise<PhotoCluster[]> {
  const clusters: PhotoCluster[] = [];
  for (const [index, point] of points.entries()) {
    const cluster = clusters.at(-1);
    const next = points[index + 1];
    if (cluster && next && isRedundant(cluster.point, point, next)) cluster.photoCount += 1;
    else clusters.push({ point, day: dateOf(point, 'position'), photoCount: 1 });
    await yieldControl(index / points.length);
  }
  return clusters;
}

function contradictsRecord(country: CountryCode | null, record: DayRecord | undefined): boolean {
  if (!record || record.isGap) return false;
  return country === null ? record.reason === 'abroad' : !record.countries.includes(country);
}

/** Groups `clusters` (sorted by time) by local date, oldest first. */
export function groupByDay(
  clusters: readonly PhotoCluster[],
  ledger: Ledger,
  outlierDays: ReadonlySet<Day>,
): PhotoDay[] {
  const photoDays = new Map<Day, PhotoDay>();
  for (const { day, point, photoCount } of clusters) {
    let photoDay = photoDays.get(day);
    if (!photoDay) {
      const warning = outlierDays.has(day) ? 'outlier' : null;
      photoDay = { day, points: [], photoCount: 0, countries: [], record: recordOn(ledger, day), warning };
      photoDays.set(day, photoDay);
    }
    photoDay.points.push(point);
    photoDay.photoCount += photoCount;
    if (photoDay.countries.includes(point.countryCode)) continue;
    photoDay.countries.push(point.countryCode);
    if (contradictsRecord(point.countryCode, photoDay.record)) photoDay.warning = 'conflict';
  }
  return [...photoDays.values()].sort((a, b) => a.day - b.day);
}

/** False if the day already has direct evidence for the same countries, or an override that ignores points. */
export function addsEvidence({ record, warning }: PhotoDay): boolean {
  if (!record || record.isGap || record.source === 'assumed') return true;
  return warning === 'conflict' && record.overrideCountry === null;
}

function isEntirelyForeign({ countries }: PhotoDay, home: CountryCode): boolean {
  return countries.every((country) => isForeign(country, home));
}

/** Whether `photoDay` shows that the adjacent `neighbour` may be a day of arrival or departure, and so not full. */
export function revealsTravelDay(photoDay: PhotoDay, neighbour: PhotoDay, home: CountryCode): boolean {
  return !isEntirelyForeign(photoDay, home) && isEntirelyForeign(neighbour, home);
}

/**
 * An outlier that is not foreign starts selected. If it were a real visit home, omitting it would let the day
 * be assumed abroad and count toward 330.
 */
export function getDefaultSelection(photoDays: readonly PhotoDay[], home: CountryCode): Set<Day> {
  const isSelected = (photoDay: PhotoDay): boolean =>
    photoDay.warning === null || (photoDay.warning === 'outlier' && !isEntirelyForeign(photoDay, home));
  return new Set(photoDays.filter(isSelected).map(({ day }) => day));
}
