import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { BatchProgress } from '@/features/imports/components/BatchProgress';
import { formatNumber, plural } from '@/utils/format';
import type { ScanProgress } from '../types/backfill.types';
import { BackfillFrame } from './BackfillFrame';

interface Props {
  progress: ScanProgress;
  onCancel: () => void;
}

const KEEP_OPEN_MESSAGE = 'Keep Daymark open. Nothing is saved yet.';

/** The stages share one ring. It stops short of 100, because days are recomputed after the last report. */
function describeProgress(progress: ScanProgress): { title: string; message: string; percent: number } {
  if (progress.stage === 'reading') {
    const { readCount, totalCount } = progress;
    const status =
      totalCount > 0 ? `${formatNumber(readCount)} of ${plural(totalCount, 'photo')}` : 'Starting';
    const percent = Math.round((80 * readCount) / Math.max(1, totalCount));
    return { title: 'Reading your photos', message: `${status}\n${KEEP_OPEN_MESSAGE}`, percent };
  }
  const isMatching = progress.stage === 'matching';
  return {
    title: isMatching ? 'Finding the countries' : 'Counting your days',
    message: `All photos read\n${KEEP_OPEN_MESSAGE}`,
    percent: (isMatching ? 80 : 89) + Math.round(9 * progress.fraction),
  };
}

export function BackfillProgress({ progress, onCancel }: Props): ReactNode {
  return (
    <BackfillFrame footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}>
      <BatchProgress {...describeProgress(progress)} />
    </BackfillFrame>
  );
}
