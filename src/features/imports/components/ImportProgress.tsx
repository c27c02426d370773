import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import type { ImportStage } from '../types/import.types';
import { BatchProgress } from './BatchProgress';
import { ImportFrame } from './ImportFrame';

interface Props {
  fileName?: string;
  stage: ImportStage;
  fraction: number;
  onCancel: () => void;
}

/** The first three stages share one ring. No range reaches 100, because days are recomputed after the last progress report. */
const STAGES: Record<ImportStage, { label: string; startPercent: number; endPercent: number }> = {
  reading: { label: 'Reading your history', startPercent: 0, endPercent: 75 },
  sorting: { label: 'Finding flights and borders', startPercent: 75, endPercent: 80 },
  counting: { label: 'Counting your days', startPercent: 80, endPercent: 95 },
  saving: { label: 'Saving your days', startPercent: 0, endPercent: 90 },
};

export function ImportProgress({ fileName, stage, fraction, onCancel }: Props): ReactNode {
  const { label, startPercent, endPercent } = STAGES[stage];
  const percent = Math.round(startPercent + fraction * (endPercent - startPercent));
  return (
    <ImportFrame
      fileName={fileName}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <BatchProgress
        title={label}
        message="Keep Daymark open. Years of history can take a few minutes."
        percent={percent}
      />
    </ImportFrame>
  );
}
