import type { ReactNode } from 'react';
import { Button, ProgressRing, Stack, Text } from '@/components/ui';
import { PageIntro } from '@/features/settings/components/PageIntro';
import type { ImportStage } from '../types/import.types';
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
  const ring = (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ marginBottom: 12 }}
    >
      <ProgressRing size={148} value={percent} max={100}>
        <Text variant="hero">{`${percent}%`}</Text>
      </ProgressRing>
    </Stack>
  );
  return (
    <ImportFrame
      fileName={fileName}
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <Stack style={{ flexGrow: 1, justifyContent: 'center' }}>
        <PageIntro
          art={ring}
          title={label}
          message="Keep Daymark open. Years of history can take a few minutes."
        />
      </Stack>
    </ImportFrame>
  );
}
