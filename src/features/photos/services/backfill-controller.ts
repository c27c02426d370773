import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '@/features/days/types/core.types';
import { saveBatch } from '@/features/imports/services/batch.service';
import type { Batch } from '@/features/imports/types/batch.types';
import { effectOf } from '@/features/imports/utils/batch-effect';
import type { Photo, Photos } from '@/services/photos/photos.types';
import type { Day, DayRange } from '@/utils/day';
import { UserError } from '@/utils/errors';
import type { ScanProgress, ScanResult } from '../types/backfill.types';
import { analyzePhotos } from './analyze-photos';
import { createDraft, prepareReview, previewSelection, type Review } from './prepare-review';
import { readLibrary } from './read-library';

export type BackfillState =
  | { kind: 'idle' }
  | { kind: 'denied' }
  | { kind: 'failed' }
  | { kind: 'scanning'; progress: ScanProgress }
  | { kind: 'empty'; result: ScanResult }
  /** While `isPreviewStale`, `preview` describes an earlier value of `selectedDays`. */
  | ({ kind: 'review'; isPreviewStale: boolean } & Review)
  | { kind: 'saved'; batch: Batch; filledDayCount: number };

/** The state machine behind the Photo backfill screen. Starting an operation aborts the running one. */
export interface BackfillController {
  store: StoreApi<BackfillState>;
  /** Requests access if necessary, then scans the ascending, disjoint `ranges`. */
  scanLibrary(ranges: readonly DayRange[]): Promise<void>;
  /** Leaves the state unchanged if the picker is cancelled. */
  pickPhotos(): Promise<void>;
  /** Updates the selection synchronously, and resolves once the preview has been recomputed. */
  setDaysSelected(days: readonly Day[], isSelected: boolean): Promise<void>;
  /** On an error, rejects and stays in `review`, so that the save can be retried. */
  saveSelection(): Promise<void>;
  resetBackfill(): void;
}

interface ScanRequest extends Pick<ScanResult, 'source' | 'isAccessLimited'> {
  ranges: readonly DayRange[] | null;
  readPhotos(onProgress: (readCount: number, totalCount: number) => void): Promise<Photo[]>;
}

export function createBackfillController(core: Core, photos: Photos): BackfillController {
  const store = createStore<BackfillState>(() => ({ kind: 'idle' }));
  const setState = (state: BackfillState): void => store.setState(state, true);
  let latestOperationId = 0;

  /** Runs `operation` until a later one starts. From then on `throwIfAborted` throws, and errors are ignored. */
  async function runOperation(operation: (throwIfAborted: () => void) => Promise<void>): Promise<void> {
    latestOperationId += 1;
    const operationId = latestOperationId;
    try {
      await operation(() => {
        if (operationId !== latestOperationId) throw new Error(`Operation ${operationId} was aborted.`);
      });
    } catch (error) {
      if (operationId === latestOperationId) throw error;
    }
  }

  function runScan({ ranges, readPhotos, ...origin }: ScanRequest): Promise<void> {
    return runOperation(async (throwIfAborted) => {
      function reportProgress(progress: ScanProgress): void {
        throwIfAborted();
        setState({ kind: 'scanning', progress });
      }

      reportProgress({ stage: 'reading', readCount: 0, totalCount: 0 });
      const items = await readPhotos((readCount, totalCount) =>
        reportProgress({ stage: 'reading', readCount, totalCount }),
      );
      const analysis = await analyzePhotos(core, items, ranges, (fraction) =>
        reportProgress({ stage: 'matching', fraction }),
      );
      const review = await prepareReview(core, { ...analysis, ...origin }, (fraction) =>
        reportProgress({ stage: 'counting', fraction }),
      );
      throwIfAborted();
      if (review.result.days.length === 0) setState({ kind: 'empty', result: review.result });
      else setState({ kind: 'review', isPreviewStale: false, ...review });
    }).catch(() => setState({ kind: 'failed' }));
  }

  return {
    store,
    async scanLibrary(ranges) {
      let access = await photos.getAccess();
      // On Android, requesting again with limited access would reopen the selection dialog.
      if (access === 'undetermined' || access === 'denied') access = await photos.requestAccess();
      if (access === 'undetermined' || access === 'denied') return setState({ kind: 'denied' });
      await runScan({
        source: 'library',
        isAccessLimited: access === 'limited',
        ranges,
        readPhotos: (onProgress) => readLibrary(photos, ranges, onProgress),
      });
    },
    async pickPhotos() {
      const picked = await photos.pickPhotos();
      if (picked.length === 0) return;
      await runScan({
        source: 'picker',
        isAccessLimited: false,
        ranges: null,
        readPhotos: async () => picked,
      });
    },
    async setDaysSelected(days, isSelected) {
      const state = store.getState();
      if (state.kind !== 'review') return;
      const selectedDays = new Set(state.selectedDays);
      days.forEach((day) => (isSelected ? selectedDays.add(day) : selectedDays.delete(day)));
      setState({ ...state, selectedDays, isPreviewStale: true });
      await runOperation(async (throwIfAborted) => {
        const preview = await previewSelection(core, state.result, selectedDays, throwIfAborted);
        throwIfAborted();
        setState({ ...state, selectedDays, preview, isPreviewStale: false });
      });
    },
    async saveSelection() {
      const state = store.getState();
      if (state.kind !== 'review') return;
      const before = core.journal.store.getState();
      const batch = await saveBatch(core, createDraft(state.result, state.selectedDays));
      if (!batch) throw new UserError('These photos are already in your history.');
      const { filled } = effectOf({ ...state.preview, before, after: core.journal.store.getState() });
      latestOperationId += 1;
      setState({ kind: 'saved', batch, filledDayCount: filled.length });
    },
    resetBackfill() {
      latestOperationId += 1;
      setState({ kind: 'idle' });
    },
  };
}
