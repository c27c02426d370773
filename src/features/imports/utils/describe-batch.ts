import { formatList, plural } from '@/utils/format';
import type { Batch, BatchKind } from '../types/batch.types';

interface BatchLabels {
  screenTitle: string;
  /** Completes "Undo this …?". */
  noun: string;
  undoneMessage: string;
  repeatLabel: string;
}

export const BATCH_LABELS: Record<BatchKind, BatchLabels> = {
  file: {
    screenTitle: 'Import history',
    noun: 'import',
    undoneMessage: 'Import undone',
    repeatLabel: 'Import another',
  },
  photos: {
    screenTitle: 'Photo backfill',
    noun: 'backfill',
    undoneMessage: 'Backfill undone',
    repeatLabel: 'Scan more',
  },
};

/** Returns "12 locations and 3 stays". Points are thinned, so `pointCount` is not a number of photos. */
export function describeBatchContents({
  pointCount,
  stayKeys,
}: Pick<Batch, 'pointCount' | 'stayKeys'>): string {
  return formatList([
    ...(pointCount > 0 ? [plural(pointCount, 'location')] : []),
    ...(stayKeys.length > 0 ? [plural(stayKeys.length, 'stay')] : []),
  ]);
}
