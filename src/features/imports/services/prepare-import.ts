import type { Core } from '@/features/days/types/core.types';
import type { PickedFile } from '@/services/file-picker/file-picker.types';
import type { ImportCallbacks, ImportPlan, ImportReview } from '../types/import.types';
import { findTravelDays, markTravelDays } from '../utils/travel-days';
import { previewBatch } from './batch.service';
import { readFiles } from './read-files';

/** Reads and closes `files`, and previews their effect on the ledger. Nothing is saved. */
export async function prepareImport(
  core: Core,
  files: readonly PickedFile[],
  callbacks: ImportCallbacks,
): Promise<ImportReview> {
  async function createPlan(draft: ImportPlan['draft']): Promise<ImportPlan> {
    const preview = await previewBatch(core, draft, (fraction) =>
      callbacks.reportProgress('counting', fraction),
    );
    return { draft, preview };
  }

  const closeFiles = (): void => files.forEach((file) => file.close());
  const { draft, homeTravelDays, skipped, warnings } = await readFiles(core, files, callbacks).finally(
    closeFiles,
  );
  const unmarkedPlan = await createPlan(draft);
  const travelDays = findTravelDays(unmarkedPlan, homeTravelDays);
  const plan =
    travelDays.length === 0
      ? unmarkedPlan
      : await createPlan({ ...draft, stays: markTravelDays(unmarkedPlan, travelDays) });
  return { plan, unmarkedPlan, travelDays, skipped, warnings };
}
