import type { Core } from '@/features/days/types/core.types';
import type { DayRecord } from '@/features/days/types/day.types';
import { recordOn } from '@/features/days/utils/ledger';
import { previewBatch, type OnProgress } from '@/features/imports/services/batch.service';
import type { BatchDraft, BatchPreview } from '@/features/imports/types/batch.types';
import type { Day } from '@/utils/day';
import type { PhotoDay, PhotoSource, ScanResult } from '../types/backfill.types';
import { getDefaultSelection } from '../utils/photo-days';

export interface Review {
  result: ScanResult;
  selectedDays: ReadonlySet<Day>;
  preview: BatchPreview;
}

const BATCH_TITLES: Record<PhotoSource, string> = { library: 'Photo scan', picker: 'Chosen photos' };

export function createDraft({ source, days }: ScanResult, selectedDays: ReadonlySet<Day>): BatchDraft {
  const points = days.flatMap((photoDay) => (selectedDays.has(photoDay.day) ? photoDay.points : []));
  return { kind: 'photos', title: BATCH_TITLES[source], points };
}

/** Previews saving `selectedDays`. An empty selection has no range of its own, so it takes that of `result`. */
export async function previewSelection(
  core: Core,
  result: ScanResult,
  selectedDays: ReadonlySet<Day>,
  onProgress?: OnProgress,
): Promise<BatchPreview> {
  const preview = await previewBatch(core, createDraft(result, selectedDays), onProgress);
  const first = result.days[0];
  const last = result.days.at(-1);
  if (selectedDays.size > 0 || !first || !last) return preview;
  return { ...preview, range: { start: first.day, end: last.day } };
}

/** Replaces with null each country that `record` lacks because its photos were taken in flight. */
function omitOverflights(photoDay: PhotoDay, record: DayRecord): PhotoDay {
  const countries = photoDay.countries.map((country) =>
    country && record.countries.includes(country) ? country : null,
  );
  return { ...photoDay, countries: [...new Set(countries)] };
}

/** Omits the days for which the intake would store nothing: their points are stored or were deleted by the user. */
function omitUnchangedDays(result: ScanResult, { before, after }: BatchPreview): ScanResult {
  const days: PhotoDay[] = [];
  const skipCounts = { ...result.skipCounts };
  for (const photoDay of result.days) {
    const countBefore = recordOn(before, photoDay.day)?.pointCount ?? 0;
    const recordAfter = recordOn(after, photoDay.day);
    if (recordAfter && recordAfter.pointCount > countBefore)
      days.push(omitOverflights(photoDay, recordAfter));
    else skipCounts.alreadyRecorded = (skipCounts.alreadyRecorded ?? 0) + photoDay.photoCount;
  }
  return { ...result, days, skipCounts };
}

/** Selects the default days of `scanResult` and previews their effect on the ledger. Nothing is saved. */
export async function prepareReview(
  core: Core,
  scanResult: ScanResult,
  onProgress: OnProgress,
): Promise<Review> {
  const allDays = new Set(scanResult.days.map(({ day }) => day));
  const fullPreview = await previewSelection(core, scanResult, allDays, onProgress);
  const result = omitUnchangedDays(scanResult, fullPreview);
  const selectedDays = getDefaultSelection(result.days, fullPreview.before.home);
  const preview =
    selectedDays.size === allDays.size
      ? fullPreview
      : await previewSelection(core, result, selectedDays, () => onProgress(1));
  return { result, selectedDays, preview };
}
