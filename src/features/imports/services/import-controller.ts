import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '@/features/days/types/core.types';
import type { PickedFile } from '@/services/file-picker/file-picker.types';
import type { Batch, BatchPreview } from '../types/batch.types';
import type { ImportCallbacks, ImportPlan, ImportReview, ImportStage, Question } from '../types/import.types';
import { addsNothing, saveBatch, undoBatch } from './batch.service';
import { prepareImport } from './prepare-import';
import { getImportTitle } from './read-files';

export type ImportStatus =
  | { kind: 'idle' }
  | { kind: 'running'; stage: ImportStage; fraction: number }
  | { kind: 'question'; question: Question; submitAnswer: (values: string[]) => void }
  | { kind: 'review'; review: ImportReview }
  /** The history already contains every point and stay of the files. */
  | { kind: 'unchanged'; skipped: ImportReview['skipped'] }
  | { kind: 'saved'; batch: Batch; preview: BatchPreview }
  | { kind: 'failed'; error: unknown };

export interface ImportState {
  /** The selected files' display name. Undefined while idle. */
  title?: string;
  status: ImportStatus;
}

/** The state machine behind the Import screen. It runs one operation at a time. */
export interface ImportController {
  store: StoreApi<ImportState>;
  /** Never rejects: an error becomes the `failed` status. */
  startImport(files: readonly PickedFile[]): Promise<void>;
  /** On an error, restores the previous status and rejects, so that the save can be retried. */
  savePlan(plan: ImportPlan): Promise<void>;
  /** Aborts the running operation, if any, and returns to `idle`. An aborted save leaves no data behind. */
  resetImport(): void;
}

const createAbortError = (): Error => new Error('The import was aborted.');

export function createImportController(core: Core): ImportController {
  const store = createStore<ImportState>(() => ({ status: { kind: 'idle' } }));
  let abortController = new AbortController();

  function beginOperation(): AbortSignal {
    abortController.abort();
    abortController = new AbortController();
    return abortController.signal;
  }

  /** Throws once `signal` is aborted, which unwinds the operation and rolls back its transaction. */
  function setStatus(signal: AbortSignal, status: ImportStatus): void {
    if (signal.aborted) throw createAbortError();
    store.setState({ status });
  }

  function createCallbacks(signal: AbortSignal): ImportCallbacks {
    return {
      reportProgress: (stage, fraction) => setStatus(signal, { kind: 'running', stage, fraction }),
      async askQuestion(question) {
        const previousStatus = store.getState().status;
        const values = await new Promise<string[]>((resolve, reject) => {
          signal.addEventListener('abort', () => reject(createAbortError()));
          setStatus(signal, { kind: 'question', question, submitAnswer: resolve });
        });
        setStatus(signal, previousStatus);
        return values;
      },
    };
  }

  return {
    store,
    async startImport(files) {
      const signal = beginOperation();
      store.setState({
        title: getImportTitle(files),
        status: { kind: 'running', stage: 'reading', fraction: 0 },
      });
      try {
        const review = await prepareImport(core, files, createCallbacks(signal));
        const isUnchanged = addsNothing(review.plan.preview);
        setStatus(
          signal,
          isUnchanged ? { kind: 'unchanged', skipped: review.skipped } : { kind: 'review', review },
        );
      } catch (error) {
        if (!signal.aborted) setStatus(signal, { kind: 'failed', error });
      }
    },
    async savePlan({ draft, preview }) {
      const signal = beginOperation();
      const previousStatus = store.getState().status;
      const { reportProgress } = createCallbacks(signal);
      reportProgress('saving', 0);
      let batch: Batch | null;
      try {
        batch = await saveBatch(core, draft, (fraction) => reportProgress('saving', fraction));
      } catch (error) {
        if (signal.aborted) return;
        setStatus(signal, previousStatus);
        throw error;
      }
      if (!signal.aborted) {
        setStatus(signal, batch ? { kind: 'saved', batch, preview } : { kind: 'unchanged', skipped: [] });
      } else if (batch) {
        // The abort came after the last progress report, so the transaction has committed.
        await undoBatch(core, batch.id);
      }
    },
    resetImport() {
      abortController.abort();
      store.setState({ status: { kind: 'idle' } }, true);
    },
  };
}
