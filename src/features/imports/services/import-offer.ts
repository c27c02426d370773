import { defineLocalState } from '@/db/local-state';
import type { Core } from '@/features/days/types/core.types';
import { listBatches } from './batch.service';

/** A history of this length already covers the period of the 330-day test. */
const SUFFICIENT_HISTORY_DAYS = 365;

const offerDismissed = defineLocalState('importOfferDismissed', false);

/** Whether Home should suggest an import: the history is short, and the user has neither imported a file nor declined. */
export async function shouldOfferImport(core: Core): Promise<boolean> {
  if (core.journal.store.getState().days.length >= SUFFICIENT_HISTORY_DAYS) return false;
  if (await core.db.read(offerDismissed.read)) return false;
  const batches = await listBatches(core);
  return !batches.some(({ kind }) => kind === 'file');
}

export function dismissImportOffer({ db }: Core): Promise<void> {
  return db.write((sql) => offerDismissed.write(sql, true));
}
